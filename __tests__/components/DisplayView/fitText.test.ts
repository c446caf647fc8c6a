import * as fc from "fast-check";

import {
  collapseWhiteSpace,
  fitDigits,
  fitText,
} from "../../../src/components/DisplayView/fitText";
import { getCharacterWidthEm } from "../../../src/components/DisplayView/textMetrics";

const BOX = { width: 600, height: 200 };

/** A reference layout: greedy wrapping at spaces, and inside a word that exceeds a line. */
function countWrappedLines(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const word of text.split(" ")) {
    const widths = [...word].map(getCharacterWidthEm);
    const wordWidthEm = widths.reduce((sum, width) => sum + width, 0);
    if (usedWidthEm > 0 && usedWidthEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      usedWidthEm = 0;
    }
    for (const width of widths) {
      if (usedWidthEm + width > lineWidthEm) {
        lineCount += 1;
        usedWidthEm = 0;
      }
      usedWidthEm += width;
    }
    usedWidthEm += getCharacterWidthEm(" ");
  }
  return lineCount;
}

describe("fitText", () => {
  it("keeps the maximum size for text that fits", () => {
    expect(fitText("Go", BOX, 80).fontSize).toBe(80);
  });

  it("shrinks a short word instead of breaking it", () => {
    const { fontSize } = fitText(
      "SOUNDCHECK",
      { width: 300, height: 900 },
      200,
    );
    expect(countWrappedLines("SOUNDCHECK", 300 / fontSize)).toBe(1);
  });

  it("breaks a 120-character word instead of shrinking it to one line", () => {
    expect(fitText("W".repeat(120), BOX, 200).fontSize).toBeGreaterThan(24);
  });

  it("gives Arabic taller lines than Latin", () => {
    expect(fitText("شكرا", BOX, 40).lineHeight).toBeGreaterThan(
      fitText("Thanks", BOX, 40).lineHeight,
    );
  });

  it("returns a positive size for a box with no area", () => {
    expect(fitText("Go", { width: 0, height: -5 }, 0).fontSize).toBeGreaterThan(
      0,
    );
  });

  it("keeps any text of up to 200 characters inside any box", () => {
    const characters = fc.constantFrom(..."WWil.aeo  歌ン🎸شЖ");
    fc.assert(
      fc.property(
        fc.string({
          unit: characters,
          minLength: 1,
          maxLength: 200,
          size: "max",
        }),
        fc.integer({ min: 200, max: 1900 }),
        fc.integer({ min: 60, max: 1000 }),
        (rawText, width, height) => {
          const text = collapseWhiteSpace(rawText.trim());
          const { fontSize, lineHeight } = fitText(
            text,
            { width, height },
            300,
          );
          const lineCount = countWrappedLines(text, width / fontSize);
          expect(lineCount * lineHeight).toBeLessThanOrEqual(height);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("fitDigits", () => {
  const TALL_BOX = { width: 350, height: 600 };

  it("keeps its size from 10:00 to 9:59", () => {
    expect(fitDigits("9:59", TALL_BOX)).toBe(fitDigits("10:00", TALL_BOX));
  });

  it("shrinks for a sign and hours", () => {
    expect(fitDigits("−1:00:00", TALL_BOX)).toBeLessThan(
      fitDigits("10:00", TALL_BOX),
    );
  });

  it("fills the height of a wide box", () => {
    expect(fitDigits("10:00", { width: 2000, height: 70 })).toBeCloseTo(100);
  });
});
