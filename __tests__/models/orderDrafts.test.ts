import type { ActionDraft } from "../../src/models/Action";
import { applyAction, applyActions } from "../../src/models/applyAction";
import {
  createReorderDraft,
  createShiftDraft,
  reorderPendingSets,
} from "../../src/models/orderDrafts";
import type { StageSet } from "../../src/models/protocol";
import { formatLocalTime, getLocalTime } from "../../src/models/showTime";
import {
  buildAction,
  buildSet,
  buildStage,
  buildState,
  getInstant,
  SHOW_ID,
} from "../support/builders";

const buildNamedSet = (
  id: string,
  start: string,
  minutes: number,
  overrides = {},
) =>
  buildSet({
    id,
    plannedStart: getInstant(start),
    durationSeconds: minutes * 60,
    ...overrides,
  });

const stage = buildStage({
  sets: [
    buildNamedSet("live", "17:00", 30, {
      state: "running",
      startedAt: getInstant("17:00"),
    }),
    buildNamedSet("A", "18:00", 30),
    buildNamedSet("B", "18:40", 60),
    buildNamedSet("C", "20:00", 45),
    buildNamedSet("D", "21:00", 60),
  ],
});
const state = buildState({ stages: [stage] });

const describeSets = (sets: StageSet[]) =>
  sets.map(
    ({ id, plannedStart }) =>
      `${id} ${formatLocalTime(getLocalTime(Date.parse(plannedStart), "Europe/London"), true)}`,
  );

const applyDraft = (draft: ActionDraft) =>
  applyActions(state, [buildAction(state, draft)]);

test("a drag keeps the moved range's first start and gaps, and each set's duration", () => {
  expect(
    describeSets(reorderPendingSets(stage.sets, ["C", "A", "B", "D"])),
  ).toEqual(["live 17:00", "C 18:00", "A 18:55", "B 19:45", "D 21:00"]);
});

test("saving a draft gives the order that the draft showed", () => {
  const draftSets = reorderPendingSets(stage.sets, ["B", "D", "C", "A"]);
  expect(
    describeSets(
      applyDraft(createReorderDraft(SHOW_ID, stage, draftSets)).stages[0]!.sets,
    ),
  ).toEqual(describeSets(draftSets));
});

test("saving a draft leaves the versions outside the moved range alone", () => {
  const draft = createReorderDraft(
    SHOW_ID,
    stage,
    reorderPendingSets(stage.sets, ["B", "A", "C", "D"]),
  );
  expect(
    applyDraft(draft).stages[0]!.sets.map(({ version }) => version),
  ).toEqual([1, 2, 2, 1, 1]);
});

test("a reorder made before another operator added a set is stale", () => {
  const reorder = buildAction(
    state,
    createReorderDraft(
      SHOW_ID,
      stage,
      reorderPendingSets(stage.sets, ["B", "A", "C", "D"]),
    ),
  );
  const stateWithNewSet = applyDraft({
    name: "set.command",
    payload: {
      command: "create",
      stageId: stage.id,
      setId: "E",
      artist: "E",
      plannedStart: getInstant("18:20"),
      durationSeconds: 600,
    },
  });
  expect(applyAction(stateWithNewSet, reorder).error).toBe("stale");
});

test("Shift moves the pending sets and not the live one", () => {
  expect(
    describeSets(
      applyDraft(createShiftDraft(SHOW_ID, stage, 10)).stages[0]!.sets,
    ),
  ).toEqual(["live 17:00", "A 18:10", "B 18:50", "C 20:10", "D 21:10"]);
});
