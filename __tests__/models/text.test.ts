import { getTextError, normalizeText } from "../../src/models/text";

test("text is trimmed and composed", () => {
  expect(normalizeText("\u00a0 Ko\u0304ji \n")).toBe("Kōji");
});

test.each([
  ["120 emoji", "🎸".repeat(120), null],
  ["120 decomposed letters", "e\u0301".repeat(120), null],
  ["121 letters", "a".repeat(121), "tooLong"],
  ["only spaces", " \t ", "empty"],
  ["a NUL", "a\0b", "invalidCharacter"],
])(
  "with a limit of 120, %s gives the expected error",
  (_description, text, expectedError) => {
    expect(getTextError(text, 120)).toBe(expectedError);
  },
);
