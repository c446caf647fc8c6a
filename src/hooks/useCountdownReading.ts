import { useTranslation } from "react-i18next";

import {
  type Countdown,
  getCountdownPhase,
  getRemainingSeconds,
} from "../models/countdown";
import { useClockValue } from "./useClockValue";

/** Re-renders its caller every second, so only a component that draws digits calls it. */
export function useCountdownReading(
  countdown: Countdown,
  isDeviceClock = false,
) {
  const { t } = useTranslation();
  const clockOptions = {
    phaseMs: countdown.endsAtMs ?? undefined,
    isDeviceClock,
  };
  const seconds = useClockValue(
    (nowMs) => getRemainingSeconds(countdown, nowMs),
    clockOptions,
  );
  const phase = useClockValue(
    (nowMs) => getCountdownPhase(countdown, nowMs),
    clockOptions,
  );
  // Whole minutes: a focused screen reader repeats every change of the label.
  const count = Math.floor(Math.abs(seconds) / 60);
  const direction = phase === "overrun" ? "Over" : "Left";
  const label =
    count === 0
      ? t(`countdown.underMinute${direction}`)
      : t(`countdown.minutes${direction}`, { count });
  return { seconds, phase, label };
}
