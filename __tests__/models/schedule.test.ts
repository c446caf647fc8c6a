import type { StageSet } from "../../src/models/protocol";
import {
  getExpectedSlots,
  getMinutesBehind,
  getMinutesPastCurfew,
} from "../../src/models/schedule";
import {
  buildSet,
  buildShow,
  buildStage,
  getInstant,
  getTimeMs,
} from "../support/builders";

function buildEvening(firstSet: Partial<StageSet>, secondStart = "19:00") {
  return buildStage({
    sets: [
      buildSet({
        plannedStart: getInstant("18:00"),
        durationSeconds: 2400,
        ...firstSet,
      }),
      buildSet({
        plannedStart: getInstant(secondStart),
        durationSeconds: 3600,
      }),
    ],
  });
}

const buildEndedFields = (localTime: string): Partial<StageSet> => ({
  state: "done",
  startedAt: getInstant("18:00"),
  endedAt: getInstant(localTime),
});

const getLastStartMs = (stage: ReturnType<typeof buildStage>, now: string) =>
  getExpectedSlots(stage, getTimeMs(now)).at(-1)?.startMs;

test("a set that ends at 18:52 moves the next from 19:00 to 19:07", () => {
  expect(getLastStartMs(buildEvening(buildEndedFields("18:52")), "18:53")).toBe(
    getTimeMs("19:07"),
  );
});

test("that stage is 7 minutes behind", () => {
  expect(
    getMinutesBehind(
      buildEvening(buildEndedFields("18:52")),
      getTimeMs("18:53"),
    ),
  ).toBe(7);
});

test("an early end never moves a set before its plan", () => {
  expect(getLastStartMs(buildEvening(buildEndedFields("18:20")), "18:21")).toBe(
    getTimeMs("19:00"),
  );
});

test("a planned gap below the minimum is the changeover needed", () => {
  expect(
    getLastStartMs(buildEvening(buildEndedFields("18:52"), "18:45"), "18:53"),
  ).toBe(getTimeMs("18:57"));
});

test("a planned overlap needs no changeover", () => {
  expect(
    getLastStartMs(buildEvening(buildEndedFields("18:52"), "18:30"), "18:52"),
  ).toBe(getTimeMs("18:52"));
});

test("a set in overrun is expected to end now", () => {
  expect(
    getLastStartMs(
      buildEvening({ state: "running", startedAt: getInstant("18:00") }),
      "18:55",
    ),
  ).toBe(getTimeMs("19:10"));
});

test("a hold moves every later time", () => {
  const stage = buildEvening({
    state: "paused",
    startedAt: getInstant("18:00"),
    pausedAt: getInstant("18:30"),
  });
  expect(getLastStartMs(stage, "19:30")).toBe(getTimeMs("19:55"));
});

test("no pending set is expected to start before now", () => {
  expect(
    getExpectedSlots(buildEvening({}), getTimeMs("18:20"))[0]?.startMs,
  ).toBe(getTimeMs("18:20"));
});

test("a skipped set delays nothing", () => {
  expect(getLastStartMs(buildEvening({ state: "done" }), "18:59")).toBe(
    getTimeMs("19:00"),
  );
});

test.each([
  ["20:07", 0],
  ["20:00", 7],
  ["06:00", 0],
  [null, 0],
])(
  "a last expected end of 20:07 passes a curfew of %s by %i minutes",
  (curfew, expectedMinutes) => {
    const stage = { ...buildEvening(buildEndedFields("18:52")), curfew };
    expect(getMinutesPastCurfew(stage, buildShow(), getTimeMs("18:53"))).toBe(
      expectedMinutes,
    );
  },
);
