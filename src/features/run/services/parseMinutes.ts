import { parseWholeNumber } from "../../../models/wholeNumber";

/** Returns null unless `text` is a whole number from 1 to `maxMinutes`. */
export function parseMinutes(text: string, maxMinutes: number): number | null {
  const minutes = parseWholeNumber(text);
  return minutes >= 1 && minutes <= maxMinutes ? minutes : null;
}
