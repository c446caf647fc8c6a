import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { useClockValue } from "../../../hooks/useClockValue";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { getSetCountdown, getSetState } from "../../../models/countdown";
import { floorToMinute } from "../../../models/instant";
import type { Stage, StageSet } from "../../../models/protocol";
import { getExpectedEndMs, getMinutesBehind } from "../../../models/schedule";
import { TimingLine } from "./TimingLine";

interface Props {
  stage: Stage;
  set: StageSet;
}

export function LiveTiming({ stage, set }: Props) {
  const { t } = useTranslation("run");
  const formatTime = useTimeFormatter();
  const { endsAtMs } = getSetCountdown(set);
  const endKind = useClockValue(
    (nowMs) => {
      if (endsAtMs === null) return "endsIfResumed";
      return getSetState(set, nowMs) === "overrun" ? "wasDue" : "ends";
    },
    { phaseMs: endsAtMs },
  );
  const endMs = useClockValue((nowMs) =>
    floorToMinute(endsAtMs ?? getExpectedEndMs(set, nowMs)),
  );
  const minutesBehind = useClockValue((nowMs) =>
    getMinutesBehind(stage, nowMs),
  );
  return (
    <TimingLine>
      <AppText tone="muted" numberOfLines={1} style={styles.end}>
        {t(`timing.${endKind}`, { time: formatTime(endMs) })}
      </AppText>
      <AppText tone={minutesBehind > 0 ? "warning" : "muted"}>
        {minutesBehind > 0
          ? t("timing.behind", { minutes: minutesBehind })
          : t("timing.onTime")}
      </AppText>
    </TimingLine>
  );
}

const styles = StyleSheet.create({ end: { flexShrink: 1 } });
