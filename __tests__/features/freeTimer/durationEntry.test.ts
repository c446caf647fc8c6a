import {
  appendDigits,
  createEntry,
  getDurationError,
  getEntrySeconds,
} from "../../../src/features/freeTimer/durationEntry";

it.each([
  ["", "0", ""],
  ["5", "00", "500"],
  ["12345", "00", "123450"],
  ["123456", "7", "123456"],
])("appendDigits(%p, %p) is %p", (entry, digits, expectedEntry) => {
  expect(appendDigits(entry, digits)).toBe(expectedEntry);
});

it("carries seconds above 59 into minutes", () => {
  expect(getEntrySeconds("190")).toBe(150);
});

it.each([0, 5, 300, 3600, 86_399])(
  "converts %i seconds to an entry and back",
  (seconds) => {
    expect(getEntrySeconds(createEntry(seconds))).toBe(seconds);
  },
);

it.each([
  [0, "zero"],
  [1, null],
  [86_399, null],
  [86_400, "tooLong"],
])("getDurationError(%i) is %p", (seconds, expectedError) => {
  expect(getDurationError(seconds)).toBe(expectedError);
});
