import type { Action, ActionDraft, Actor } from "../../../src/models/Action";
import { applyAction } from "../../../src/models/applyAction";
import { createCue } from "../../../src/models/applyCue";
import type { ServerEvent } from "../../../src/models/applyEvent";
import { createAction } from "../../../src/models/createAction";
import { isEmergencyForStage } from "../../../src/models/displayContent";
import type {
  ActionError,
  PairedScreen,
  Snapshot,
  Stage,
} from "../../../src/models/protocol";
import {
  EMPTY_SHOW_STATE,
  findStage,
  type ShowState,
} from "../../../src/models/ShowState";
import { buildEmergency } from "../builders";

export type WireAction = ActionDraft & {
  payload: { actionId: string; issuedAt: string };
};
export type ActionResult = { events: ServerEvent[] } | { error: ActionError };

function getStageEvent(
  action: Action,
  stage: Stage,
  previousStage: Stage,
): ServerEvent {
  const header = {
    stageId: stage.id,
    revision: stage.revision,
    actionId: action.payload.actionId,
  };
  if (action.name === "cue.send") {
    const cue = createCue(action.payload, action.actor);
    if (cue.error === null)
      return { name: "cue.sent", payload: { ...header, cue: cue.value } };
  }
  if (
    action.name !== "set.command" ||
    stage.sets.length !== previousStage.sets.length
  ) {
    return { name: "order.changed", payload: { ...header, sets: stage.sets } };
  }
  const sets = stage.sets.filter((set) => !previousStage.sets.includes(set));
  return {
    name: "set.updated",
    payload: {
      ...header,
      sets,
      undoableAction: stage.undoableAction,
      lastTransitionAt: stage.lastTransitionAt,
    },
  };
}

function getRecordEvents(
  state: ShowState,
  { name, payload }: Action,
): ServerEvent[] {
  const { actionId } = payload;
  if (name === "emergency.raise" || name === "emergency.clear") {
    const { emergencyId: id, showId } = payload;
    const emergency =
      state.emergencies.find((other) => other.id === id) ??
      buildEmergency({ id, showId, active: false });
    return [
      {
        name: emergency.active ? "emergency.raised" : "emergency.cleared",
        payload: { showId, actionId, emergency },
      },
    ];
  }
  if (name !== "help.request" && name !== "help.update") return [];
  return state.helpRequests
    .filter(({ id }) => id === payload.helpRequestId)
    .map((helpRequest) => ({
      name: name === "help.request" ? "help.created" : "help.updated",
      payload: { actionId, helpRequest },
    }));
}

/** The server's action path on the app's own rules: deduplication, versions and revisions. */
export function createFakeDatabase() {
  const shows = new Map<string, Pick<Snapshot, "show" | "stages">>();
  const results = new Map<string, ActionResult>();
  let records = EMPTY_SHOW_STATE;

  const getState = (showId: string | null): ShowState => ({
    ...records,
    show: null,
    stages: [],
    ...shows.get(showId ?? ""),
  });

  const findShowId = (stageId: string | null) =>
    [...shows.values()].find(({ stages }) =>
      stages.some(({ id }) => id === stageId),
    )?.show.id ?? null;

  function commitAction(
    { name, payload }: WireAction,
    actor: Actor,
    actorStageId: string | null,
  ): ActionResult {
    const showId =
      "showId" in payload
        ? payload.showId
        : findShowId("stageId" in payload ? payload.stageId : actorStageId);
    const state = getState(showId);
    const ownStage = findStage(state, actorStageId);
    const { subject } = createAction(
      ownStage ? { ...state, stages: [ownStage] } : state,
      { name, payload } as ActionDraft,
      { actionId: payload.actionId, actor, nowMs: 0 },
    );
    const issuedAt = new Date(
      Math.min(Date.now(), Date.parse(payload.issuedAt)),
    ).toISOString();
    const action = {
      name,
      payload: { ...payload, issuedAt },
      actor,
      subject,
    } as Action;
    const result = applyAction(state, action);
    if (result.error !== null) return { error: result.error };

    const events = getRecordEvents(result.value, action);
    const stages = state.stages.map((previousStage, index) => {
      const nextStage = result.value.stages[index]!;
      const isCued =
        action.name === "cue.send" && action.payload.stageId === nextStage.id;
      if (nextStage === previousStage && !isCued) return previousStage;
      const stage = { ...nextStage, revision: nextStage.revision + 1 };
      events.push(getStageEvent(action, stage, previousStage));
      return stage;
    });
    if (state.show) shows.set(state.show.id, { show: state.show, stages });
    records = { ...result.value, flashes: [] };
    return { events };
  }

  return {
    shows,
    /** The final result of every action received, by `actionId`. */
    results,
    getState,
    findShowId,
    setRecords(overrides: Partial<ShowState>) {
      records = { ...records, ...overrides };
    },
    getSnapshot(showId: string | null, screen?: PairedScreen): Snapshot | null {
      const { show, stages, emergencies, clearedEmergencyIds } =
        getState(showId);
      return (
        show && {
          show,
          stages: stages.filter(({ id }) => !screen || id === screen.stageId),
          emergencies: emergencies.filter((emergency) =>
            isEmergencyForStage(
              emergency,
              showId,
              screen ? screen.stageId : emergency.stageId,
            ),
          ),
          clearedEmergencyIds,
        }
      );
    },
    applyAction(action: WireAction, actor: Actor, actorStageId: string | null) {
      const knownResult = results.get(action.payload.actionId);
      const result = knownResult ?? commitAction(action, actor, actorStageId);
      results.set(action.payload.actionId, result);
      return { result, isNew: knownResult === undefined };
    },
  };
}
