import { applySetCommand } from "../../src/models/applySetCommand";
import {
  createRunningCountdown,
  formatCountdown,
  getCountdownPhase,
  getRemainingSeconds,
  getSetCountdown,
  getSetState,
} from "../../src/models/countdown";
import type { Stage, StageSet } from "../../src/models/protocol";
import { createSetDraft } from "../../src/models/setDrafts";
import {
  buildSet,
  buildStage,
  getInstant,
  getTimeMs,
} from "../support/builders";

const runningSet = buildSet({
  state: "running",
  startedAt: getInstant("20:00"),
  durationSeconds: 1800,
});

function readSet(set: StageSet, localTime: string) {
  const nowMs = getTimeMs(localTime);
  return [
    formatCountdown(getRemainingSeconds(getSetCountdown(set), nowMs)),
    getSetState(set, nowMs),
  ];
}

test.each([
  [500, 3, false],
  [1500, 2, false],
  [2500, 1, false],
  [3500, 0, true],
  [4500, -1, true],
])(
  "a 3 s timer read at %i ms shows %i",
  (nowMs, expectedSeconds, isOverrun) => {
    const countdown = createRunningCountdown(3000, 3000);
    expect(getRemainingSeconds(countdown, nowMs)).toBe(expectedSeconds);
    expect(getCountdownPhase(countdown, nowMs) === "overrun").toBe(isOverrun);
  },
);

test.each([
  [5, "0:05"],
  [3599, "59:59"],
  [3600, "1:00:00"],
  [-72, "\u22121:12"],
])("a set with %i s left reads %s", (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test("the free timer always reads H:MM:SS", () => {
  expect(formatCountdown(-1, true)).toBe("\u22120:00:01");
});

test("overrun is derived from time, with the set unchanged", () => {
  expect(getSetState(runningSet, getTimeMs("20:29:59"))).toBe("running");
  expect(getSetState(runningSet, getTimeMs("20:30"))).toBe("overrun");
});

test("at −3:00, +1 gives −2:00 in overrun and +5 then gives 3:00 running", () => {
  function extendSet(stage: Stage, seconds: number): Stage {
    const { payload } = createSetDraft(stage.sets[0]!, "extend", { seconds });
    const result = applySetCommand(stage, {
      ...payload,
      actionId: "extend",
      issuedAt: getInstant("20:33"),
    });
    return result.error === null ? result.value : stage;
  }
  const extendedOnce = extendSet(buildStage({ sets: [runningSet] }), 60);
  expect(readSet(extendedOnce.sets[0]!, "20:33")).toEqual([
    "\u22122:00",
    "overrun",
  ]);
  expect(readSet(extendSet(extendedOnce, 300).sets[0]!, "20:33")).toEqual([
    "3:00",
    "running",
  ]);
});

test("a paused set is frozen", () => {
  expect(
    readSet(
      { ...runningSet, state: "paused", pausedAt: getInstant("20:10") },
      "23:00",
    ),
  ).toEqual(["20:00", "paused"]);
});

test("a clock that is slightly behind never shows more than the duration", () => {
  expect(readSet(runningSet, "19:59:59.900")).toEqual(["30:00", "running"]);
});

test.each([
  [1800, 301, "normal"],
  [1800, 300, "warning"],
  [60, 13, "normal"],
  [60, 12, "warning"],
])(
  "a %i s timer with %i s left is %s",
  (totalSeconds, remainingSeconds, expectedPhase) => {
    expect(
      getCountdownPhase(
        createRunningCountdown(totalSeconds * 1000, remainingSeconds * 1000),
        0,
      ),
    ).toBe(expectedPhase);
  },
);
