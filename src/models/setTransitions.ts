import { formatInstant, parseInstant, SECOND_MS } from "./instant";
import type { StageSet } from "./protocol";

export const UNPLAYED_FIELDS = {
  state: "pending",
  startedAt: null,
  pausedAt: null,
  endedAt: null,
  pausedTotalSeconds: 0,
  extendedSeconds: 0,
} as const;

export function getPausedTotalMs(set: StageSet): number {
  return Math.round(set.pausedTotalSeconds * SECOND_MS);
}

export function startSet(set: StageSet, timeMs: number): StageSet {
  return { ...set, state: "running", startedAt: formatInstant(timeMs) };
}

export function pauseSet(set: StageSet, timeMs: number): StageSet {
  return { ...set, state: "paused", pausedAt: formatInstant(timeMs) };
}

export function resumeSet(set: StageSet, timeMs: number): StageSet {
  const pauseMs = set.pausedAt ? timeMs - parseInstant(set.pausedAt) : 0;
  return {
    ...set,
    state: "running",
    pausedAt: null,
    pausedTotalSeconds: (getPausedTotalMs(set) + pauseMs) / SECOND_MS,
  };
}

export function endSet(set: StageSet, timeMs: number): StageSet {
  return {
    ...resumeSet(set, timeMs),
    state: "done",
    endedAt: formatInstant(timeMs),
  };
}
