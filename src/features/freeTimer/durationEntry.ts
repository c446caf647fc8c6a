import { MAX_LOCAL_TIMER_SECONDS } from "../../models/LocalTimer";

/** An entry is up to six digits, HHMMSS, typed from the right with no leading zero. */
const MAX_DIGIT_COUNT = 6;

export type DurationError = "zero" | "tooLong";

function trimLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, "");
}

export function appendDigits(entry: string, digits: string): string {
  return trimLeadingZeros(entry + digits).slice(0, MAX_DIGIT_COUNT);
}

export function splitEntry(entry: string) {
  const digits = entry.padStart(MAX_DIGIT_COUNT, "0");
  return {
    hours: digits.slice(0, 2),
    minutes: digits.slice(2, 4),
    seconds: digits.slice(4),
  };
}

/** Minutes and seconds above 59 carry over, so "90" is a minute and a half. */
export function getEntrySeconds(entry: string): number {
  const { hours, minutes, seconds } = splitEntry(entry);
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function createEntry(durationSeconds: number): string {
  const hours = Math.floor(durationSeconds / 3600);
  const minutes = Math.floor(durationSeconds / 60) % 60;
  return trimLeadingZeros(
    String(hours * 10_000 + minutes * 100 + (durationSeconds % 60)),
  );
}

export function getDurationError(seconds: number): DurationError | null {
  if (seconds === 0) return "zero";
  return seconds > MAX_LOCAL_TIMER_SECONDS ? "tooLong" : null;
}
