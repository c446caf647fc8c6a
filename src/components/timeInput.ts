import type { LocalTime } from "../models/showTime";

/** Keeps up to four digits and puts the colon before the last two: `930` is `9:30`. */
export function maskTimeInput(text: string): string {
  const digits = text.replace(/\D/g, "").slice(0, 4);
  return digits.length < 3
    ? digits
    : `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

/**
 * Parses masked text; one or two digits are a whole hour. `isPm` is null on a
 * 24-hour clock, and applies only to the hours 1 to 12.
 */
export function parseTimeInput(
  text: string,
  isPm: boolean | null,
): LocalTime | null {
  const [hours = 0, minutes = 0] = text.split(":").map(Number);
  if (text === "" || hours > 23 || minutes > 59) {
    return null;
  }
  return isPm === null || hours === 0 || hours > 12
    ? { hours, minutes }
    : { hours: (hours % 12) + (isPm ? 12 : 0), minutes };
}
