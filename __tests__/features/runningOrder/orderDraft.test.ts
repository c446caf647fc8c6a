import * as fc from "fast-check";

import { rebaseOrder } from "../../../src/features/runningOrder/services/orderDraft";

const idList = fc.shuffledSubarray([..."abcdefgh"]);

test("a rebased draft never loses or duplicates a set", () => {
  fc.assert(
    fc.property(idList, idList, (draftIds, currentIds) => {
      expect(rebaseOrder(draftIds, currentIds).sort()).toEqual(
        [...currentIds].sort(),
      );
    }),
    { seed: 7 },
  );
});

test("a set added after the draft was made keeps its index", () => {
  expect(rebaseOrder(["b", "a"], ["a", "new", "b"])).toEqual(["b", "new", "a"]);
});
