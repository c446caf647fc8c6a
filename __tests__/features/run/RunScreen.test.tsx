import { screen } from "@testing-library/react-native";

import type { Stage, StageSet } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  SHOW_ID,
} from "../../support/builders";
import {
  fillField,
  getButton,
  getField,
  pressButton,
  pressTwice,
} from "../../support/controlSteps";
import { advanceTime, renderApp } from "../../support/renderApp";

const buildLiveSet = (overrides: Partial<StageSet> = {}) =>
  buildSet({ state: "running", startedAt: getInstant("20:00"), ...overrides });
const buildNextSet = () =>
  buildSet({ artist: "Saint Cassette", plannedStart: getInstant("20:45") });

async function renderRun(
  sets: StageSet[],
  localTime = "20:10",
  stageOverrides: Partial<Stage> = {},
  otherStages: Stage[] = [],
) {
  const app = await renderApp({
    snapshot: buildSnapshot({
      stages: [buildStage({ sets, ...stageOverrides }), ...otherStages],
    }),
    localTime,
  });
  return {
    ...app,
    getSet: (setIndex = 0, stageIndex = 0) =>
      app.server.getState(SHOW_ID).stages[stageIndex]!.sets[setIndex]!,
  };
}

test.each([
  ["No sets yet", [], "20:10"],
  ["Pending", [buildSet()], "19:50"],
  ["Running", [buildLiveSet()], "20:10"],
  ["Ending soon", [buildLiveSet()], "20:26"],
  ["Overrun", [buildLiveSet()], "20:31"],
  [
    "Paused",
    [buildLiveSet({ state: "paused", pausedAt: getInstant("20:05") })],
    "20:10",
  ],
  [
    "Between sets",
    [
      buildLiveSet({ state: "done", endedAt: getInstant("20:30") }),
      buildNextSet(),
    ],
    "20:35",
  ],
  [
    "Finished",
    [buildLiveSet({ state: "done", endedAt: getInstant("20:30") })],
    "20:35",
  ],
])("a card reads %s", async (expectedText, sets, localTime) => {
  await renderRun(sets, localTime);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a late set shows how far behind the stage is", async () => {
  await renderRun([
    buildLiveSet({ startedAt: getInstant("20:07") }),
    buildNextSet(),
  ]);
  expect(screen.getByText("7 min behind")).toBeOnTheScreen();
});

test("End set starts nothing", async () => {
  const { user, getSet } = await renderRun([buildLiveSet(), buildNextSet()]);
  await pressTwice(user, "End set");
  expect([getSet(0).state, getSet(1).state]).toEqual(["done", "pending"]);
});

test("Undo 8 s after a Changeover at 14:00 left gives 13:52, with the next set pending", async () => {
  const { user, getSet } = await renderRun(
    [buildLiveSet(), buildNextSet()],
    "20:16",
  );
  await pressTwice(user, "Changeover");
  await advanceTime(8000);
  await pressTwice(user, "Undo Changeover");
  expect(screen.getByText("13:52")).toBeOnTheScreen();
  expect(getSet(1).state).toBe("pending");
});

test("Undo is offered for two minutes", async () => {
  const { user } = await renderRun([buildSet()]);
  await pressTwice(user, "Start");
  await advanceTime(119_000);
  expect(getButton("Undo Start")).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.queryByRole("button", { name: "Undo Start" })).toBeNull();
});

test("another operator's change disarms a control", async () => {
  const { user, server, getSet } = await renderRun([buildLiveSet()]);
  await pressButton(user, "End set");
  server.sendAction(createSetDraft(getSet(), "extend", { seconds: 60 }));
  await advanceTime();
  expect(screen.queryByRole("button", { name: /Tap again/ })).toBeNull();
});

test("the card warns when the last expected end passes the curfew", async () => {
  await renderRun([buildLiveSet()], "20:10", { curfew: "20:20" });
  expect(
    screen.getByText("Runs 10 min past the 20:20 curfew"),
  ).toBeOnTheScreen();
});

test("an armed Extend says that it would pass the curfew", async () => {
  const { user } = await renderRun([buildLiveSet()], "20:10", {
    curfew: "20:32",
  });
  await pressButton(user, "Extend by 5 minutes");
  expect(getButton("Tap again: Past curfew")).toBeOnTheScreen();
});

test("an extension past 60 minutes is refused with the text kept", async () => {
  const { user } = await renderRun([buildLiveSet()]);
  await pressButton(user, "Adjust time");
  await fillField(user, "Extend by", "61");
  expect(screen.getByText("Enter 1 to 60 minutes.")).toBeOnTheScreen();
  expect(getField("Extend by")).toHaveDisplayValue("61");
  expect(getButton("Extend")).toBeDisabled();
});

test("shortening stops at one minute", async () => {
  const { user, getSet } = await renderRun(
    [buildLiveSet({ durationSeconds: 180 })],
    "20:00:10",
  );
  await pressButton(user, "Adjust time");
  await pressTwice(user, "Shorten by 5 minutes");
  expect(getSet().durationSeconds).toBe(60);
});

test("End on time shortens a late set to its planned end, once", async () => {
  const { user, getSet } = await renderRun([
    buildLiveSet({ startedAt: getInstant("20:05") }),
  ]);
  await pressButton(user, "Adjust time");
  await pressTwice(user, "End on time");
  expect(getSet().durationSeconds).toBe(1500);
  expect(getButton("End on time")).toBeDisabled();
});

test("Started earlier corrects the start", async () => {
  const { user, getSet } = await renderRun([buildLiveSet()]);
  await pressButton(user, "Adjust time");
  await fillField(user, "Started earlier by", "3");
  await pressTwice(user, "Correct");
  expect(getSet().startedAt).toBe(getInstant("19:57"));
});

test("Started earlier refuses a start before the previous set's end", async () => {
  const { user } = await renderRun([
    buildSet({
      state: "done",
      startedAt: getInstant("19:00"),
      endedAt: getInstant("19:58"),
    }),
    buildLiveSet(),
  ]);
  await pressButton(user, "Adjust time");
  await fillField(user, "Started earlier by", "3");
  expect(
    screen.getByText("The previous set only ended at 19:58."),
  ).toBeOnTheScreen();
});

test.each([
  ["Pause all", {}, "paused"],
  ["Resume all", { state: "paused", pausedAt: getInstant("20:05") }, "running"],
] as const)(
  "%s sends one action per stage",
  async (label, overrides, expectedState) => {
    const otherStage = buildStage({
      name: "Forest Tent",
      sets: [buildLiveSet(overrides)],
    });
    const { user, server, getSet } = await renderRun(
      [buildLiveSet(overrides)],
      "20:10",
      {},
      [otherStage],
    );
    await pressButton(user, "Hold all stages");
    await pressTwice(user, label);
    expect([getSet(0, 0).state, getSet(0, 1).state]).toEqual([
      expectedState,
      expectedState,
    ]);
    expect(server.results.size).toBe(2);
  },
);

test.each([
  ["18:59", false],
  ["19:01", true],
])(
  "at %s, with a set due at 20:00, the phone stays lit: %s",
  async (localTime, isLit) => {
    const { adapters } = await renderRun([buildSet()], localTime);
    expect(adapters.keepAwake.isEnabled).toBe(isLit);
  },
);

test("a screen reader hears which set a control acts on", async () => {
  await renderRun([buildLiveSet()]);
  expect(getButton("Pause")).toHaveProp(
    "accessibilityHint",
    "The Paper Lanterns. Needs two taps",
  );
});

test("a paused set's end moves with the hold", async () => {
  await renderRun([
    buildLiveSet({ state: "paused", pausedAt: getInstant("20:05") }),
  ]);
  await advanceTime(60_000);
  expect(screen.getByText("Would end 20:36")).toBeOnTheScreen();
});

test("an overrun set says when it was due to end", async () => {
  await renderRun([buildLiveSet()], "20:33");
  expect(screen.getByText("Was due to end 20:30")).toBeOnTheScreen();
});

test("the next set is listed at its expected start", async () => {
  await renderRun([
    buildLiveSet({ startedAt: getInstant("20:07") }),
    buildNextSet(),
  ]);
  expect(screen.getByText("20:52 · 30 min")).toBeOnTheScreen();
});

test("editing the minutes disarms Extend", async () => {
  const { user } = await renderRun([buildLiveSet()]);
  await pressButton(user, "Adjust time");
  await pressButton(user, "Extend");
  await fillField(user, "Extend by", "12");
  expect(screen.queryByRole("button", { name: /Tap again/ })).toBeNull();
});
