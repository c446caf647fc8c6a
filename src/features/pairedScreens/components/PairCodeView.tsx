import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CountdownProgress } from "../../../components/CountdownProgress";
import { layoutStyles } from "../../../components/layoutStyles";
import { ListRow } from "../../../components/ListRow";
import { SectionLabel } from "../../../components/SectionLabel";
import { useClockValue } from "../../../hooks/useClockValue";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import {
  createRunningCountdown,
  formatCountdown,
  getRemainingSeconds,
} from "../../../models/countdown";
import { CODE_LIFETIME_MS } from "../../../models/limits";

interface Props {
  code: string;
  expiresAtMs: number;
  screenName: string;
}

export function PairCodeView({ code, expiresAtMs, screenName }: Props) {
  const { t } = useTranslation("pairedScreens");
  const isShortWindow = useIsShortWindow();
  const countdown = createRunningCountdown(CODE_LIFETIME_MS, expiresAtMs);
  const remainingSeconds = useClockValue(
    (nowMs) => getRemainingSeconds(countdown, nowMs),
    { phaseMs: expiresAtMs },
  );
  return (
    <View style={[styles.view, isShortWindow && styles.row]}>
      <Card style={[styles.card, isShortWindow && layoutStyles.fill]}>
        <SectionLabel numberOfLines={2} style={styles.centered}>
          {screenName}
        </SectionLabel>
        <View
          accessible
          role="status"
          aria-label={t("pair.codeLabel", { digits: [...code].join(" ") })}
        >
          <AppText
            allowFontScaling={false}
            style={[timeTextStyle, styles.code]}
          >{`${code.slice(0, 3)} ${code.slice(3)}`}</AppText>
        </View>
        <CountdownProgress countdown={countdown} tone="primary" />
        <AppText tone="muted" style={[styles.centered, styles.digits]}>
          {t("pair.expiresIn", { time: formatCountdown(remainingSeconds) })}
        </AppText>
      </Card>
      <View style={isShortWindow && layoutStyles.fill}>
        <ListRow icon="numeric-1-circle-outline" title={t("pair.step1")} />
        <ListRow icon="numeric-2-circle-outline" title={t("pair.step2")} />
        <ListRow icon="numeric-3-circle-outline" title={t("pair.step3")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: spacing.base },
  row: { alignItems: "center", flexDirection: "row" },
  card: { gap: spacing.md, minWidth: 272, paddingVertical: spacing.lg },
  centered: { textAlign: "center" },
  code: { fontSize: 72, lineHeight: 80, textAlign: "center" },
  digits: { fontVariant: ["tabular-nums"] },
});
