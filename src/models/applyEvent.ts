import {
  clearEmergencies,
  mergeCue,
  mergeEmergency,
  mergeFlash,
  mergeHelpRequest,
} from "./mergeRecords";
import type {
  CueSent,
  EmergencyChanged,
  HelpChanged,
  OrderChanged,
  ScreenStatus,
  SetUpdated,
  ShowUpdated,
  Snapshot,
  Stage,
  StageSet,
} from "./protocol";
import { findStage, replaceStage, type ShowState } from "./ShowState";
import { replaceSets } from "./stageSets";

type StageEvent =
  | { name: "set.updated"; payload: SetUpdated }
  | { name: "order.changed"; payload: OrderChanged }
  | { name: "cue.sent"; payload: CueSent };

export type ServerEvent =
  | StageEvent
  | {
      name: "emergency.raised" | "emergency.cleared";
      payload: EmergencyChanged;
    }
  | { name: "help.created" | "help.updated"; payload: HelpChanged }
  | { name: "show.updated"; payload: ShowUpdated }
  | { name: "screen.status"; payload: ScreenStatus }
  | {
      name: "shows.changed" | "screen.updated" | "screen.resync";
      payload: unknown;
    };

/** The server derives `overrun` when it reads. A device derives it when it draws. */
function toStoredSets(sets: StageSet[]): StageSet[] {
  return sets.map((set) =>
    set.state === "overrun" ? { ...set, state: "running" } : set,
  );
}

function applyStageEvent(
  state: ShowState,
  event: StageEvent,
): ShowState | null {
  const { stageId, revision } = event.payload;
  const currentStage = findStage(state, stageId);
  if (!currentStage) return state;
  if (revision <= currentStage.revision) {
    // No snapshot holds a flash, so a newer revision does not imply that it was seen.
    return event.name === "cue.sent"
      ? mergeFlash(state, event.payload.cue)
      : state;
  }
  if (revision > currentStage.revision + 1) return null;

  const stage = { ...currentStage, revision };
  switch (event.name) {
    case "set.updated": {
      const { sets, undoableAction, lastTransitionAt } = event.payload;
      return replaceStage(state, {
        ...stage,
        sets: replaceSets(stage.sets, toStoredSets(sets)),
        undoableAction,
        lastTransitionAt,
      });
    }
    case "order.changed":
      return replaceStage(state, {
        ...stage,
        sets: toStoredSets(event.payload.sets),
      });
    case "cue.sent":
      return mergeCue(state, stage, event.payload.cue);
  }
}

/** Returns the confirmed state after `event`, or null if only a snapshot can give it. */
export function applyEvent(
  state: ShowState,
  event: ServerEvent,
): ShowState | null {
  switch (event.name) {
    case "set.updated":
    case "order.changed":
    case "cue.sent":
      return applyStageEvent(state, event);
    case "emergency.raised":
    case "emergency.cleared":
      return mergeEmergency(state, event.payload.emergency);
    case "help.created":
    case "help.updated":
      return mergeHelpRequest(state, event.payload.helpRequest);
    case "show.updated":
    case "screen.updated":
      return null;
    default:
      return state;
  }
}

/** Replaces the open show, and that show's emergencies, with `snapshot`. */
export function applySnapshot(state: ShowState, snapshot: Snapshot): ShowState {
  const stages: Stage[] = snapshot.stages.map((stage) => ({
    ...stage,
    sets: toStoredSets(stage.sets),
  }));
  const emergencies = state.emergencies.filter(
    ({ showId }) => showId !== snapshot.show.id,
  );
  return snapshot.emergencies.reduce(
    mergeEmergency,
    clearEmergencies(
      { ...state, show: snapshot.show, stages, emergencies },
      snapshot.clearedEmergencyIds,
    ),
  );
}
