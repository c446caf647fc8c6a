import * as fc from "fast-check";

import {
  createCompressor,
  createDecompressor,
} from "../../../src/core/localLink/messageCompression";

function compressAndDecompress(messages: string[]): string[] {
  return messages.map(createCompressor()).map(createDecompressor(Infinity));
}

test("any sequence of messages survives compression", () => {
  const text = fc.string({ unit: fc.constantFrom("{", "}", "\n", "1", '"') });
  const message = fc
    .array(fc.record({ text }))
    .map((items) => JSON.stringify({ items }));
  fc.assert(
    fc.property(fc.array(message), (messages) => {
      expect(compressAndDecompress(messages)).toEqual(messages);
    }),
    { seed: 1 },
  );
});

test("both ends agree after their dictionaries are emptied", () => {
  const messages = ["a", "b", "c", "a", "a"].map((character) =>
    JSON.stringify({ item: { text: character.repeat(800_000) } }),
  );
  expect(compressAndDecompress(messages)).toEqual(messages);
});

test("an unknown index is refused", () => {
  expect(() => createDecompressor(100)("7")).toThrow("index must be below 0");
});

test("a message that expands past the limit is refused", () => {
  expect(() => createDecompressor(10)('{"a":\n0\n0')).toThrow("at most 10");
});
