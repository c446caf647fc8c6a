import { useClockValue } from "../../../hooks/useClockValue";
import { SECOND_MS } from "../../../models/instant";

/** Counts down on the device's clock, and stays at zero once it has passed. */
export function useSecondsUntil(deadlineMs = 0): number {
  return useClockValue(
    (nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS)),
    { phaseMs: deadlineMs, isDeviceClock: true },
  );
}
