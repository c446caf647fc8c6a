import { MINUTE_MS, parseInstant, SECOND_MS } from "./instant";
import type { SetState, StageSet } from "./protocol";
import { getPausedTotalMs } from "./setTransitions";

const MINUS_SIGN = "\u2212";
const MAX_WARNING_MS = 5 * MINUTE_MS;

/** A countdown as instants and durations. It is the same for a set and the free timer. */
export type Countdown = { totalMs: number } & (
  | { endsAtMs: number; frozenRemainingMs: null }
  | { endsAtMs: null; frozenRemainingMs: number }
);

export type CountdownPhase = "normal" | "warning" | "overrun";

export function createRunningCountdown(
  totalMs: number,
  endsAtMs: number,
): Countdown {
  return { totalMs, endsAtMs, frozenRemainingMs: null };
}

export function createFrozenCountdown(
  totalMs: number,
  frozenRemainingMs: number,
): Countdown {
  return { totalMs, endsAtMs: null, frozenRemainingMs };
}

export function getSetCountdown(set: StageSet): Countdown {
  const totalMs = (set.durationSeconds + set.extendedSeconds) * SECOND_MS;
  if (set.startedAt === null) return createFrozenCountdown(totalMs, totalMs);
  const endsAtMs =
    parseInstant(set.startedAt) + getPausedTotalMs(set) + totalMs;
  const frozenAt = set.pausedAt ?? set.endedAt;
  return frozenAt === null
    ? createRunningCountdown(totalMs, endsAtMs)
    : createFrozenCountdown(totalMs, endsAtMs - parseInstant(frozenAt));
}

/** Negative in overrun. Never above `totalMs`, even on a clock that is slightly behind. */
export function getRemainingMs(countdown: Countdown, nowMs: number): number {
  return countdown.endsAtMs === null
    ? countdown.frozenRemainingMs
    : Math.min(countdown.totalMs, countdown.endsAtMs - nowMs);
}

/** The signed remainder, rounded up: the number that the digits show. */
export function getRemainingSeconds(
  countdown: Countdown,
  nowMs: number,
): number {
  // Adding zero turns -0 into 0.
  return Math.ceil(getRemainingMs(countdown, nowMs) / SECOND_MS) + 0;
}

export function getCountdownPhase(
  countdown: Countdown,
  nowMs: number,
): CountdownPhase {
  const remainingMs = getRemainingMs(countdown, nowMs);
  if (remainingMs <= 0) return "overrun";
  const warningMs =
    countdown.totalMs > MAX_WARNING_MS ? MAX_WARNING_MS : countdown.totalMs / 5;
  return remainingMs <= warningMs ? "warning" : "normal";
}

/** Derives `overrun` from the time. Stored sets never hold that state. */
export function getSetState(set: StageSet, nowMs: number): SetState {
  if (set.state !== "running" && set.state !== "overrun") return set.state;
  return getRemainingMs(getSetCountdown(set), nowMs) <= 0
    ? "overrun"
    : "running";
}

/** Formats M:SS, or H:MM:SS from one hour or when `alwaysShowsHours` is set. */
export function formatCountdown(
  remainingSeconds: number,
  alwaysShowsHours = false,
): string {
  const totalSeconds = Math.abs(remainingSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number) => String(value).padStart(2, "0");
  const leadingText =
    hours > 0 || alwaysShowsHours ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${remainingSeconds < 0 ? MINUS_SIGN : ""}${leadingText}:${padDigits(totalSeconds % 60)}`;
}
