import { format, parseISO } from "date-fns";

import { DAY_MS, formatInstant } from "./instant";

/** `date` and the result are `YYYY-MM-DD`. */
export function addDaysToDate(date: string, dayCount: number): string {
  const timeMs = Date.parse(`${date}T00:00:00Z`) + dayCount * DAY_MS;
  return formatInstant(timeMs).slice(0, 10);
}

/** Formats a `YYYY-MM-DD` date as "Sat 17 July". */
export function formatShowDate(date: string): string {
  return format(parseISO(date), "EEE d MMMM");
}
