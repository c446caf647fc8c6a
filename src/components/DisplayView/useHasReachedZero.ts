import { useClockValue } from "../../hooks/useClockValue";
import { type Countdown, getRemainingMs } from "../../models/countdown";

export function useHasReachedZero(countdown: Countdown | null): boolean {
  return useClockValue(
    (nowMs) => countdown !== null && getRemainingMs(countdown, nowMs) <= 0,
    { phaseMs: countdown?.endsAtMs },
  );
}
