import { createShowSections } from "../../../src/features/shows/services/showSections";
import type { ShowSummary } from "../../../src/models/protocol";
import { buildShow, getTimeMs } from "../../support/builders";

function buildSummary(overrides: Partial<ShowSummary>): ShowSummary {
  return {
    ...buildShow(),
    stageNames: [],
    setCount: 0,
    isLive: false,
    ...overrides,
  };
}

test("today comes first, then upcoming and past, each nearest first", () => {
  const shows = ["01", "30", "17", "16", "18"].map((day) =>
    buildSummary({ date: `2027-07-${day}` }),
  );

  const sections = createShowSections(shows, getTimeMs("20:00"));

  expect(
    sections.map(({ key, data }) => [
      key,
      ...data.map(({ date }) => date.slice(-2)),
    ]),
  ).toEqual([
    ["today", "17"],
    ["upcoming", "18", "30"],
    ["past", "16", "01"],
  ]);
});

test.each([
  ["last night's show before 06:00", { date: "2027-07-16" }, "05:59"],
  [
    "a live show of another date",
    { date: "2027-07-01", isLive: true },
    "20:00",
  ],
  [
    "a show whose own zone is a day ahead",
    { date: "2027-07-18", timeZone: "Pacific/Auckland" },
    "20:00",
  ],
])("%s is today's", (_name, overrides, localTime) => {
  const [section] = createShowSections(
    [buildSummary(overrides)],
    getTimeMs(localTime),
  );

  expect(section?.key).toBe("today");
});
