/** Returns NaN unless `text` is a whole number. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Returns null unless `text` is a whole number from 1 to `maxMinutes`. */
export function parseMinutes(text: string, maxMinutes: number): number | null {
  const minutes = parseWholeNumber(text);
  return minutes >= 1 && minutes <= maxMinutes ? minutes : null;
}
