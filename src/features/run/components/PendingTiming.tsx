import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { formatCountdown } from "../../../models/countdown";
import { DAY_MS, SECOND_MS } from "../../../models/instant";
import type { Stage, StageSet } from "../../../models/protocol";
import { getExpectedSlots, getMinutesBehind } from "../../../models/schedule";
import { TimingLine } from "./TimingLine";

/** Later than this the show is over, and a count of minutes would be noise. */
const MAX_MINUTES_BEHIND = 12 * 60;

interface Props {
  stage: Stage;
  set: StageSet;
}

function DueInText({ stage }: Pick<Props, "stage">) {
  const { t } = useTranslation("run");
  const { clock } = useAppServices();
  const getStartMs = (nowMs: number) =>
    getExpectedSlots(stage, nowMs)[0]?.startMs ?? nowMs;
  const text = useClockValue(
    (nowMs) => {
      const dueInMs = getStartMs(nowMs) - nowMs;
      if (dueInMs >= DAY_MS)
        return t("timing.dueInDays", { count: Math.round(dueInMs / DAY_MS) });
      return dueInMs > 0
        ? t("timing.dueIn", {
            time: formatCountdown(Math.ceil(dueInMs / SECOND_MS)),
          })
        : t("timing.dueNow");
    },
    { phaseMs: getStartMs(clock.getNowMs()) },
  );
  return (
    <AppText tone="muted" style={styles.digits}>
      {text}
    </AppText>
  );
}

export function PendingTiming({ stage, set }: Props) {
  const { t } = useTranslation("run");
  const formatTime = useTimeFormatter();
  const minutesBehind = useClockValue((nowMs) =>
    getMinutesBehind(stage, nowMs),
  );
  const isBehind = minutesBehind > 0 && minutesBehind <= MAX_MINUTES_BEHIND;
  return (
    <TimingLine>
      <AppText tone={isBehind ? "warning" : "muted"}>
        {isBehind
          ? t("timing.behind", { minutes: minutesBehind })
          : t("timing.planned", { time: formatTime(set.plannedStart) })}
      </AppText>
      {minutesBehind <= MAX_MINUTES_BEHIND && <DueInText stage={stage} />}
    </TimingLine>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
});
