import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { layoutStyles } from "../../../components/layoutStyles";
import { EmergencyReceiptLine } from "../../../components/ReceiptLine";
import { SectionLabel } from "../../../components/SectionLabel";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useSendAction } from "../../../hooks/useSendAction";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { Emergency } from "../../../models/protocol";

interface Props {
  emergency: Emergency;
  isInOpenShow: boolean;
  /** The card's index in the list. A change moves the control, which disarms it. */
  index: number;
}

export function ActiveEmergencyCard({ emergency, isInOpenShow, index }: Props) {
  const { t } = useTranslation("emergency");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter();
  const sendAction = useSendAction();
  const { id, showId, showName, stageName, text, raisedByName, raisedAt } =
    emergency;
  const textStyle = { color: colors.onEmergency };
  return (
    <Card
      role="region"
      aria-label={text}
      style={[styles.card, { backgroundColor: colors.emergency }]}
    >
      <View style={layoutStyles.row}>
        <Icon name="alert-octagon" size={16} color={colors.onEmergency} />
        <SectionLabel numberOfLines={3} style={[layoutStyles.fill, textStyle]}>
          {[t("active"), !isInOpenShow && showName, stageName ?? t("allStages")]
            .filter(Boolean)
            .join(" · ")}
        </SectionLabel>
      </View>
      <AppText variant="titleLarge" style={textStyle}>
        {text}
      </AppText>
      <AppText
        style={textStyle}
      >{`${raisedByName} · ${formatTime(raisedAt)}`}</AppText>
      <TwoTapButton
        variant="onEmergency"
        label={t("clear")}
        effect={t("clearEffect")}
        targetKey={index}
        onConfirm={() =>
          sendAction({
            name: "emergency.clear",
            payload: { showId, emergencyId: id },
          })
        }
      />
      <EmergencyReceiptLine emergency={emergency} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
