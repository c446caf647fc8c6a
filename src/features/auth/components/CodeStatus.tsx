import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { formatCountdown } from "../../../models/countdown";

interface Props {
  /** Each countdown is hidden at zero. */
  expirySeconds: number;
  resendWaitSeconds: number;
  isChecking: boolean;
  isSlow: boolean;
}

export function CodeStatus({
  expirySeconds,
  resendWaitSeconds,
  isChecking,
  isSlow,
}: Props) {
  const { t } = useTranslation("auth");
  const { colors } = useAppTheme();
  if (isChecking || isSlow) {
    return (
      <View aria-live="polite" style={styles.row}>
        <ActivityIndicator aria-hidden size={16} color={colors.primary} />
        <AppText tone="muted" style={styles.leadingText}>
          {t(isSlow ? "slow" : "code.checking")}
        </AppText>
      </View>
    );
  }
  if (expirySeconds === 0 && resendWaitSeconds === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {expirySeconds > 0 && (
        <AppText tone="muted" style={[styles.leadingText, styles.time]}>
          {t("code.expiresIn", { time: formatCountdown(expirySeconds) })}
        </AppText>
      )}
      {resendWaitSeconds > 0 && (
        <AppText tone="muted" style={styles.time}>
          {t("code.resendIn", { time: formatCountdown(resendWaitSeconds) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  leadingText: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
