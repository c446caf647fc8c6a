import {
  type Countdown,
  createFrozenCountdown,
  createRunningCountdown,
  getRemainingMs,
} from "./countdown";
import { SECOND_MS } from "./instant";

/** The free timer. Its instants are on the device's wall clock. */
export interface LocalTimer {
  durationSeconds: number;
  /** Moved forward by each pause. Null unless the timer is running. */
  startedAtMs: number | null;
  /** Null unless the timer is paused. */
  pausedRemainingMs: number | null;
}

export const MAX_LOCAL_TIMER_SECONDS = 24 * 3600 - 1;

export function createLocalTimer(durationSeconds: number): LocalTimer {
  return { durationSeconds, startedAtMs: null, pausedRemainingMs: null };
}

/** True while running or paused. */
export function isLocalTimerStarted(timer: LocalTimer): boolean {
  return timer.startedAtMs !== null || timer.pausedRemainingMs !== null;
}

export function getLocalTimerCountdown(timer: LocalTimer): Countdown {
  const totalMs = timer.durationSeconds * SECOND_MS;
  return timer.startedAtMs === null
    ? createFrozenCountdown(totalMs, timer.pausedRemainingMs ?? totalMs)
    : createRunningCountdown(totalMs, timer.startedAtMs + totalMs);
}

/** Starts a new timer, or resumes a paused one. */
export function startLocalTimer(timer: LocalTimer, nowMs: number): LocalTimer {
  const countdown = getLocalTimerCountdown(timer);
  const elapsedMs = countdown.totalMs - getRemainingMs(countdown, nowMs);
  return { ...timer, startedAtMs: nowMs - elapsedMs, pausedRemainingMs: null };
}

export function pauseLocalTimer(timer: LocalTimer, nowMs: number): LocalTimer {
  return {
    ...timer,
    startedAtMs: null,
    pausedRemainingMs: getRemainingMs(getLocalTimerCountdown(timer), nowMs),
  };
}
