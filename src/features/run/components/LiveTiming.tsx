import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { useClockValue } from "../../../hooks/useClockValue";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { getSetCountdown, getSetState } from "../../../models/countdown";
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
  const endText = useClockValue(
    (nowMs) => {
      if (endsAtMs === null)
        return t("timing.endsIfResumed", {
          time: formatTime(getExpectedEndMs(set, nowMs)),
        });
      return t(
        getSetState(set, nowMs) === "overrun" ? "timing.wasDue" : "timing.ends",
        { time: formatTime(endsAtMs) },
      );
    },
    { phaseMs: endsAtMs },
  );
  const minutesBehind = useClockValue((nowMs) =>
    getMinutesBehind(stage, nowMs),
  );
  return (
    <TimingLine>
      <AppText tone="muted" numberOfLines={1}>
        {endText}
      </AppText>
      <AppText tone={minutesBehind > 0 ? "warning" : "muted"}>
        {minutesBehind > 0
          ? t("timing.behind", { minutes: minutesBehind })
          : t("timing.onTime")}
      </AppText>
    </TimingLine>
  );
}
