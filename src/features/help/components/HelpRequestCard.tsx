import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { StateChip } from "../../../components/StateChip";
import { useElapsedText } from "../../../hooks/useElapsedText";
import { useSendAction } from "../../../hooks/useSendAction";
import type { HelpRequest, HelpRequestState } from "../../../models/protocol";

interface Props {
  request: HelpRequest;
}

export function HelpRequestCard({ request }: Props) {
  const { t } = useTranslation("help");
  const sendAction = useSendAction();
  const elapsedText = useElapsedText(request.createdAt);
  const isOpen = request.state === "open";
  const details = [
    request.artist,
    t("ago", { elapsed: elapsedText }),
    !isOpen && t("isOnIt", { name: request.handledByName }),
  ];
  const updateRequest = (state: HelpRequestState) =>
    sendAction({
      name: "help.update",
      payload: { helpRequestId: request.id, state },
    });
  return (
    <Card role="region" aria-label={request.reason} style={styles.card}>
      <View style={layoutStyles.row}>
        <SectionLabel
          numberOfLines={2}
          style={layoutStyles.fill}
        >{`${request.stageName} · ${request.screenName}`}</SectionLabel>
        {isOpen ? (
          <StateChip
            icon="hand-back-right"
            tone="overrun"
            label={t("state.open")}
          />
        ) : (
          <StateChip
            icon="run-fast"
            tone="warning"
            label={t("state.acknowledged")}
          />
        )}
      </View>
      <View>
        <AppText variant="titleLarge">{request.reason}</AppText>
        <AppText tone="muted">{details.filter(Boolean).join(" · ")}</AppText>
      </View>
      {/* Acknowledge stays once pressed, so that a double tap cannot land on Resolve. */}
      <View style={layoutStyles.row}>
        <Button
          variant="primary"
          label={t("acknowledge")}
          isDisabled={!isOpen}
          onPress={() => updateRequest("acknowledged")}
          style={layoutStyles.fill}
        />
        <Button
          label={t("resolve")}
          onPress={() => updateRequest("resolved")}
          style={layoutStyles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
