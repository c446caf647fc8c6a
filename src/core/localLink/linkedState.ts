import type { Action } from "../../models/Action";
import { isEmergencyForStage } from "../../models/displayContent";
import {
  clearEmergencies,
  mergeEmergency,
  mergeFlash,
} from "../../models/mergeRecords";
import type { OperatorOverlay } from "../../models/OperatorOverlay";
import { hasQueuedClear } from "../../models/pendingActions";
import type { Stage } from "../../models/protocol";
import { findStage, type ShowState } from "../../models/ShowState";
import type { LinkedState, StateMessage } from "./messages";

/** The part of an operator's confirmed state that a screen on `stageId` needs. */
export function getLinkedState(
  state: ShowState,
  stageId: string | null,
): LinkedState | null {
  const { show, clearedEmergencyIds } = state;
  const stage = findStage(state, stageId);
  if (!show || !stage) return null;
  return {
    show,
    stage,
    emergencies: state.emergencies.filter((emergency) =>
      isEmergencyForStage(emergency, show.id, stage.id),
    ),
    clearedEmergencyIds,
    flashes: state.flashes.filter((flash) => flash.stageId === stage.id),
  };
}

/** Merges an operator's confirmed state into a screen's. Nothing older replaces anything newer. */
export function mergeLinkedState(
  state: ShowState,
  linked: LinkedState,
): ShowState {
  const ownStage = findStage(state, linked.stage.id);
  const isNewer = !ownStage || linked.stage.revision > ownStage.revision;
  const withStage = isNewer
    ? { ...state, show: linked.show, stages: [linked.stage] }
    : state;
  const withEmergencies = linked.emergencies.reduce(
    mergeEmergency,
    clearEmergencies(withStage, linked.clearedEmergencyIds),
  );
  return linked.flashes.reduce(mergeFlash, withEmergencies);
}

function getStageIds(action: Action, stages: Stage[]): string[] {
  if (action.name !== "order.command")
    return action.subject.stageId ? [action.subject.stageId] : [];
  const sourceStages = stages.filter(({ sets }) =>
    sets.some(({ id }) => action.subject.setIds.includes(id)),
  );
  return [
    ...action.payload.sets.map(({ stageId }) => stageId),
    ...sourceStages.map(({ id }) => id),
  ];
}

/** The pending actions that can change what a screen on `stageId` draws, with the stages that they need. */
export function selectLinkedActions(
  state: ShowState,
  pendingActions: Action[],
  stageId: string,
): Pick<OperatorOverlay, "actions" | "relatedStages"> {
  // A move can start from a set that only an earlier pending action created or moved.
  const isMove = (action: Action) =>
    action.name === "order.command" && action.payload.sets.length === 1;
  const movedSetIds = pendingActions
    .filter(isMove)
    .flatMap(({ subject }) => subject.setIds);
  const stageIds = new Set([
    stageId,
    ...pendingActions
      .filter(({ subject }) =>
        subject.setIds.some((setId) => movedSetIds.includes(setId)),
      )
      .flatMap((action) => getStageIds(action, state.stages)),
  ]);
  const actions = pendingActions.filter((action) => {
    if (action.name === "help.request" || action.name === "help.update")
      return false;
    if (
      action.name === "emergency.raise" &&
      hasQueuedClear(pendingActions, action.payload.emergencyId)
    )
      return false;
    return (
      action.subject.stageId === null || stageIds.has(action.subject.stageId)
    );
  });
  return {
    actions,
    relatedStages: state.stages.filter(
      ({ id }) => id !== stageId && stageIds.has(id),
    ),
  };
}

/** Replaces one operator's overlay, and keeps the held raises that the screen already shows. */
export function replaceOverlay(
  overlays: OperatorOverlay[],
  { overlay, heldActionIds }: StateMessage,
): OperatorOverlay[] {
  const previousOverlay = overlays.find(
    ({ deviceId }) => deviceId === overlay.deviceId,
  );
  const heldActions = (previousOverlay?.actions ?? []).filter(({ payload }) =>
    heldActionIds.includes(payload.actionId),
  );
  const nextOverlay = {
    ...overlay,
    actions: [...heldActions, ...overlay.actions],
  };
  const isEmpty =
    nextOverlay.actions.length === 0 && nextOverlay.helpRequests.length === 0;
  if (isEmpty && !previousOverlay) return overlays;
  return [
    ...overlays.filter((other) => other !== previousOverlay),
    ...(isEmpty ? [] : [nextOverlay]),
  ];
}
