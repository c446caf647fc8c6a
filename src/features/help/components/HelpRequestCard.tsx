import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { layoutStyles } from "../../../components/layoutStyles";
import { StateChip } from "../../../components/StateChip";
import type { Tone } from "../../../components/tone";
import { useElapsedText } from "../../../hooks/useElapsedText";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useSendAction } from "../../../hooks/useSendAction";
import type { HelpRequest, HelpRequestState } from "../../../models/protocol";

const STATE_STYLES = {
  open: ["hand-back-right", "overrun"],
  acknowledged: ["run-fast", "warning"],
  resolved: ["check", "running"],
} as const satisfies Record<HelpRequestState, [IconName, Tone]>;

interface Props {
  request: HelpRequest;
}

/** Its height is the same in every state, so that answering one request moves no other's buttons. */
export function HelpRequestCard({ request }: Props) {
  const { t } = useTranslation("help");
  const sendAction = useSendAction();
  const isLargeText = useIsLargeText();
  const actionStyle = [styles.action, !isLargeText && layoutStyles.fill];
  const elapsed = useElapsedText(request.createdAt);
  const { id, state, reason, stageName, screenName, artist } = request;
  const [icon, tone] = STATE_STYLES[state];
  // Every card's buttons have the same labels, so the hint identifies the request.
  const accessibilityHint = `${reason}, ${stageName}`;
  const updateRequest = (nextState: HelpRequestState) =>
    sendAction({
      name: "help.update",
      payload: { helpRequestId: id, state: nextState },
    });
  return (
    <Card role="region" aria-label={reason} style={styles.card}>
      <View style={layoutStyles.row}>
        <StateChip icon={icon} tone={tone} label={t(`state.${state}`)} />
        <AppText tone="muted" numberOfLines={1} style={styles.elapsed}>
          {t("ago", { elapsed })}
        </AppText>
      </View>
      <View>
        <AppText variant="titleLarge">{reason}</AppText>
        <AppText variant="bodyLarge">{`${stageName} · ${screenName}`}</AppText>
        {artist ? <AppText tone="muted">{artist}</AppText> : null}
      </View>
      {/* Resolve keeps its position, so that a double tap on Acknowledge cannot land on it. */}
      <View style={isLargeText ? styles.stackedActions : layoutStyles.row}>
        <View style={actionStyle}>
          {state === "open" ? (
            <Button
              variant="primary"
              label={t("acknowledge")}
              accessibilityHint={accessibilityHint}
              onPress={() => updateRequest("acknowledged")}
            />
          ) : (
            <AppText variant="titleSmall" tone={tone} numberOfLines={2}>
              {t(`handler.${state}`, { name: request.handledByName })}
            </AppText>
          )}
        </View>
        <View style={actionStyle}>
          {state !== "resolved" && (
            <Button
              label={t("resolve")}
              accessibilityHint={accessibilityHint}
              onPress={() => updateRequest("resolved")}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  elapsed: { flex: 1, textAlign: "right" },
  stackedActions: { gap: spacing.sm },
  action: { justifyContent: "center", minHeight: sizes.control },
});
