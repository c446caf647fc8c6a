import type { ComponentProps } from "react";

import { useClockValue } from "../hooks/useClockValue";
import {
  type Countdown,
  getCountdownPhase,
  getRemainingMs,
} from "../models/countdown";
import { ProgressBar } from "./ProgressBar";

/** The bar re-renders this many times over a countdown, not on every tick. */
const STEP_COUNT = 200;

interface Props extends Partial<
  Omit<ComponentProps<typeof ProgressBar>, "fraction">
> {
  countdown: Countdown;
  isDeviceClock?: boolean;
}

/** Drains with the remaining time, and is full in overrun. */
export function CountdownProgress({
  countdown,
  isDeviceClock,
  tone,
  ...barProps
}: Props) {
  const clockOptions = {
    phaseMs: countdown.endsAtMs ?? undefined,
    isDeviceClock,
  };
  const phase = useClockValue(
    (nowMs) => getCountdownPhase(countdown, nowMs),
    clockOptions,
  );
  const remainingStepCount = useClockValue((nowMs) => {
    const remainingMs = getRemainingMs(countdown, nowMs);
    return remainingMs <= 0
      ? STEP_COUNT
      : Math.ceil((remainingMs / countdown.totalMs) * STEP_COUNT);
  }, clockOptions);
  return (
    <ProgressBar
      {...barProps}
      fraction={remainingStepCount / STEP_COUNT}
      tone={tone ?? (phase === "normal" ? "running" : phase)}
    />
  );
}
