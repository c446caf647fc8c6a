export type TextError = "empty" | "tooLong" | "invalidCharacter";

// The server trims U+0085 too, which String.prototype.trim keeps.
const SURROUNDING_SPACE_PATTERN = /^[\s\u0085]+|[\s\u0085]+$/g;

export function normalizeText(text: string): string {
  return text.replace(SURROUNDING_SPACE_PATTERN, "").normalize("NFC");
}

/** Counts Unicode code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

export function getTextError(
  text: string,
  maxLength: number,
): TextError | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return "empty";
  if (characterCount > maxLength) return "tooLong";
  return text.includes("\0") ? "invalidCharacter" : null;
}
