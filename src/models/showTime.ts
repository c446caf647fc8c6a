import { tzOffset } from "@date-fns/tz";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./instant";
import type { Show } from "./protocol";

export type ShowDay = Pick<Show, "date" | "timeZone">;

/** A wall-clock time in a show's time zone. */
export interface LocalTime {
  hours: number;
  minutes: number;
}

/** A show's day runs until this hour of the next date. */
const DAY_END_HOUR = 6;

function getOffsetMs(timeZone: string, timeMs: number): number {
  return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

/** Returns a Date whose UTC fields read as the wall clock in `timeZone`. */
function getWallClock(timeMs: number, timeZone: string): Date {
  return new Date(timeMs + getOffsetMs(timeZone, timeMs));
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const wallClock = getWallClock(timeMs, timeZone);
  return { hours: wallClock.getUTCHours(), minutes: wallClock.getUTCMinutes() };
}

/** Returns the `YYYY-MM-DD` date of the show day that contains `timeMs`. */
export function getShowDate(timeMs: number, timeZone: string): string {
  const wallClockMs = getWallClock(timeMs, timeZone).getTime();
  return new Date(wallClockMs - DAY_END_HOUR * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * Returns the instant of `time` on a show's day, or null if a clock change
 * skips it. A repeated time resolves to its first occurrence.
 */
export function resolveLocalTime(
  { date, timeZone }: ShowDay,
  time: LocalTime,
): number | null {
  const wallClockMs =
    Date.parse(`${date}T00:00:00Z`) +
    (time.hours < DAY_END_HOUR ? DAY_MS : 0) +
    time.hours * HOUR_MS +
    time.minutes * MINUTE_MS;
  const candidates = [-DAY_MS, DAY_MS]
    .map(
      (distanceMs) =>
        wallClockMs - getOffsetMs(timeZone, wallClockMs + distanceMs),
    )
    .filter(
      (timeMs) => getWallClock(timeMs, timeZone).getTime() === wallClockMs,
    );
  return candidates.length === 0 ? null : Math.min(...candidates);
}

/** Parses the API's `HH:mm`. */
export function parseLocalTime(text: string): LocalTime {
  return { hours: Number(text.slice(0, 2)), minutes: Number(text.slice(3)) };
}

/** Formats `20:41` or `8:41 PM`. The 24-hour form is also the API's. */
export function formatLocalTime(
  { hours, minutes }: LocalTime,
  uses24HourClock: boolean,
): string {
  const minutesText = String(minutes).padStart(2, "0");
  return uses24HourClock
    ? `${String(hours).padStart(2, "0")}:${minutesText}`
    : `${hours % 12 || 12}:${minutesText}\u00a0${hours < 12 ? "AM" : "PM"}`;
}
