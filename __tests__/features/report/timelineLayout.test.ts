import { layOutTimeline } from "../../../src/features/report/timelineLayout";
import { getInstant, getTimeMs } from "../../support/builders";
import { buildReportSet } from "../../support/reportBuilders";

const NOW_MS = getTimeMs("20:00");

test("a late set that ran over is drawn to scale", () => {
  const set = buildReportSet({
    startedAt: getInstant("19:10"),
    endedAt: getInstant("20:00"),
    overrunSeconds: 300,
  });

  const [item] = layOutTimeline([set], "Europe/London", NOW_MS, 600).items;

  expect(item!.actual!.left).toBeCloseTo(100);
  expect(item!.overrunWidth).toBeCloseTo(50);
});

test("a live set is drawn up to now", () => {
  const set = buildReportSet({
    state: "overrun",
    endedAt: null,
    overrunSeconds: null,
  });

  const [item] = layOutTimeline([set], "Europe/London", NOW_MS, 600).items;

  expect(item!.actual!.width).toBeCloseTo(599);
});

test("ticks fall on local hours in a half-hour zone", () => {
  const { ticks } = layOutTimeline(
    [buildReportSet()],
    "Asia/Kolkata",
    NOW_MS,
    600,
  );

  expect(ticks.map(({ timeMs }) => timeMs)).toEqual([
    getTimeMs("18:30"),
    getTimeMs("19:30"),
  ]);
});

test("a set played months before its plan keeps the drawing bounded", () => {
  const set = buildReportSet({ startedAt: "2027-01-01T12:00:00.000Z" });

  const { width, ticks } = layOutTimeline([set], "Europe/London", NOW_MS, 300);

  expect(width).toBe(2400);
  expect(ticks.length).toBeLessThan(40);
});
