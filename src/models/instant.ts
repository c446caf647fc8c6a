export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts an RFC 3339 instant to milliseconds since the Unix epoch. */
export function parseInstant(instant: string): number {
  return Date.parse(instant);
}

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}
