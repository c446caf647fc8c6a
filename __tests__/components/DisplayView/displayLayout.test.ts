import {
  getDisplayLayout,
  getPage,
  NO_INSETS,
} from "../../../src/components/DisplayView/displayLayout";

describe("getDisplayLayout", () => {
  it("clears a camera cutout and stays centered", () => {
    const { padding } = getDisplayLayout(
      { width: 844, height: 390 },
      { ...NO_INSETS, left: 59 },
    );
    expect([padding.left, padding.right]).toEqual([59, 59]);
  });

  it("keeps the footer tall enough to tap on the smallest phone", () => {
    const { footerHeight } = getDisplayLayout(
      { width: 568, height: 320 },
      NO_INSETS,
    );
    expect(footerHeight).toBeGreaterThanOrEqual(48);
  });
});

describe("getPage", () => {
  it.each([
    [0, ["a", "b"]],
    [2, ["e"]],
    [3, ["a", "b"]],
  ])("returns step %i's items", (stepIndex, expectedItems) => {
    expect(getPage([..."abcde"], 2, stepIndex).items).toEqual(expectedItems);
  });

  it("has one empty page for no items", () => {
    expect(getPage([], 2, 7)).toEqual({
      items: [],
      pageIndex: 0,
      pageCount: 1,
    });
  });
});
