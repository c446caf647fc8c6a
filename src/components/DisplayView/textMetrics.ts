/**
 * Upper bounds of glyph advances in em. Text is fitted from these estimates
 * before it is drawn, so a display never shows an unfitted frame.
 */

/** Barlow Bold's advances, rounded up. No other face of the app is wider. */
const ASCII_WIDTHS: [width: number, characters: string][] = [
  [0.21, " '"],
  [0.3, "`l|,.Iij"],
  [0.4, '!();"*1:frt{}'],
  [0.5, "-[]+/7<=>\\^z"],
  [0.55, "35689?_acehknsuvxy~"],
  [0.6, "$02EFJLPQSTZbdgopq"],
  [0.65, "4BCDGHKORUVXY"],
  [0.75, "#AN&M"],
  [0.9, "w%@mW"],
];

const WIDTH_BY_CHARACTER = new Map(
  ASCII_WIDTHS.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

const LATIN_LINE_HEIGHT = 1.15;

/** Consecutive Unicode ranges. Outside Latin, the system's fonts draw them. */
const SCRIPT_RANGES = [
  // Latin
  { lastCodePoint: 0x2ff, width: 0.8, lineHeight: LATIN_LINE_HEIGHT },
  // Combining marks
  { lastCodePoint: 0x36f, width: 0, lineHeight: 1.3 },
  // Greek, Cyrillic, Armenian, Hebrew
  { lastCodePoint: 0x5ff, width: 0.85, lineHeight: 1.3 },
  // Arabic
  { lastCodePoint: 0x8ff, width: 0.75, lineHeight: 1.5 },
  // Indic and Southeast Asian scripts
  { lastCodePoint: 0x1fff, width: 1.05, lineHeight: 1.5 },
  // Punctuation
  { lastCodePoint: 0x206f, width: 1, lineHeight: LATIN_LINE_HEIGHT },
  // Symbols, many of which are drawn as emoji
  { lastCodePoint: 0x2e7f, width: 1.35, lineHeight: 1.3 },
  // Chinese, Japanese, Korean
  { lastCodePoint: 0xffff, width: 1.02, lineHeight: 1.3 },
];
const EMOJI_METRICS = { width: 1.35, lineHeight: 1.3 };

function getScriptMetrics(character: string) {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    SCRIPT_RANGES.find(({ lastCodePoint }) => codePoint <= lastCodePoint) ??
    EMOJI_METRICS
  );
}

export function getCharacterWidthEm(character: string): number {
  return WIDTH_BY_CHARACTER.get(character) ?? getScriptMetrics(character).width;
}

export function getLineHeightEm(text: string): number {
  return Math.max(
    LATIN_LINE_HEIGHT,
    ...[...text].map((character) => getScriptMetrics(character).lineHeight),
  );
}

/** Barlow Semi Condensed SemiBold with tabular figures. */
export const TIME_FONT_METRICS = {
  digitWidth: 0.51,
  colonWidth: 0.31,
  digitHeight: 0.7,
  ascent: 1,
  lineHeight: 1.2,
};
