import {
  getCharacterWidthEm,
  getLineHeightEm,
  TIME_FONT_METRICS,
} from "./textMetrics";

export interface Size {
  width: number;
  height: number;
}

const MIN_FONT_SIZE = 1;
const FONT_SIZE_STEP_RATIO = 0.97;
/** Android rounds a font size up to whole pixels. */
const USABLE_WIDTH_RATIO = 0.98;
/** A word up to this width shrinks the text instead of breaking across lines. */
const MAX_UNBROKEN_WORD_WIDTH_EM = 9;
const WORD_PATTERN = /[^ -]*-|[^ -]+| /g;

interface Word {
  widthEm: number;
  maxCharacterWidthEm: number;
  isSpace: boolean;
}

/** Replaces line breaks and runs of white space, which would waste the box. */
export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, " ");
}

function splitWords(text: string): Word[] {
  return (text.match(WORD_PATTERN) ?? []).map((word) => {
    const widths = [...word].map(getCharacterWidthEm);
    return {
      widthEm: widths.reduce((sum, width) => sum + width, 0),
      maxCharacterWidthEm: Math.max(...widths),
      isSpace: word === " ",
    };
  });
}

/** An upper bound for greedy wrapping. Infinity if a short word would break. */
function countLines(words: Word[], lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const { widthEm, maxCharacterWidthEm, isSpace } of words) {
    if (isSpace || usedWidthEm + widthEm <= lineWidthEm) {
      usedWidthEm += widthEm;
      continue;
    }
    if (usedWidthEm > 0) lineCount += 1;
    usedWidthEm = widthEm;
    if (widthEm <= lineWidthEm) continue;
    // A line that breaks inside a word can end up to one character short.
    const filledWidthEm = lineWidthEm - maxCharacterWidthEm;
    if (widthEm <= MAX_UNBROKEN_WORD_WIDTH_EM || filledWidthEm <= 0)
      return Infinity;
    const fullLineCount = Math.ceil(widthEm / filledWidthEm) - 1;
    lineCount += fullLineCount;
    usedWidthEm -= fullLineCount * filledWidthEm;
  }
  return lineCount;
}

/** The largest type, up to `maxFontSize`, at which `text` wraps inside `box`. */
export function fitText(text: string, box: Size, maxFontSize: number) {
  const words = splitWords(text);
  const lineHeightEm = getLineHeightEm(text);
  const lineWidth = box.width * USABLE_WIDTH_RATIO;
  let fontSize = Math.max(MIN_FONT_SIZE, maxFontSize);
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(words, lineWidth / fontSize) * lineHeightEm * fontSize >
      box.height
  ) {
    fontSize *= FONT_SIZE_STEP_RATIO;
  }
  return { fontSize, lineHeight: fontSize * lineHeightEm };
}

function getDigitsWidthEm(digits: string): number {
  const { colonWidth, digitWidth } = TIME_FONT_METRICS;
  return [...digits].reduce(
    (sum, character) => sum + (character === ":" ? colonWidth : digitWidth),
    0,
  );
}

/**
 * The font size at which the glyphs of `digits` fill `box`. Anything shorter
 * than 00:00 is sized like it, so the type does not jump at 9:59.
 */
export function fitDigits(digits: string, box: Size): number {
  const widthEm = Math.max(getDigitsWidthEm(digits), getDigitsWidthEm("00:00"));
  return Math.max(
    MIN_FONT_SIZE,
    Math.min(box.width / widthEm, box.height / TIME_FONT_METRICS.digitHeight),
  );
}
