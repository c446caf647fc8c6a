import { DAY_MS, formatInstant } from "./instant";

/** `date` and the result are `YYYY-MM-DD`. */
export function addDaysToDate(date: string, dayCount: number): string {
  const timeMs = Date.parse(`${date}T00:00:00Z`) + dayCount * DAY_MS;
  return formatInstant(timeMs).slice(0, 10);
}
