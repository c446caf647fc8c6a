import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { useClockValue } from "../../../hooks/useClockValue";
import {
  formatCountdown,
  getRemainingSeconds,
  getSetCountdown,
} from "../../../models/countdown";
import type { StageSet } from "../../../models/protocol";

interface Props {
  set: StageSet;
}

/** The only part of the list that re-renders every second. */
export function RemainingTime({ set }: Props) {
  const { t } = useTranslation("runningOrder");
  const countdown = getSetCountdown(set);
  const seconds = useClockValue(
    (nowMs) => getRemainingSeconds(countdown, nowMs),
    { phaseMs: countdown.endsAtMs ?? undefined },
  );
  const time = formatCountdown(Math.abs(seconds));
  return (
    <AppText tone={seconds > 0 ? "muted" : "overrun"} style={styles.time}>
      {t(seconds > 0 ? "row.left" : "row.over", { time })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ["tabular-nums"] },
});
