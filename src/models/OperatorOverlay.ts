import type { Action } from "./Action";
import { applyActions } from "./applyAction";
import { mergeHelpRequest } from "./mergeRecords";
import { mergeActionLists } from "./pendingActions";
import type { HelpRequest, Stage } from "./protocol";
import { findStage, type ShowState } from "./ShowState";

/** The unconfirmed part of one operator's state, as a screen holds it from the local link. */
export interface OperatorOverlay {
  deviceId: string;
  actions: Action[];
  /** The other confirmed stages that `actions` moves sets to or from. */
  relatedStages: Stage[];
  /** This screen's requests as the operator draws them. */
  helpRequests: HelpRequest[];
}

export function applyOverlays(
  state: ShowState,
  overlays: OperatorOverlay[],
): ShowState {
  if (overlays.length === 0) return state;
  const relatedStages = overlays
    .flatMap((overlay) => overlay.relatedStages)
    .sort((left, right) => right.revision - left.revision)
    .filter(
      ({ id }, index, stages) =>
        !findStage(state, id) &&
        stages.findIndex((stage) => stage.id === id) === index,
    );
  const actions = overlays
    .map((overlay) => overlay.actions)
    .reduce(mergeActionLists);
  const nextState = applyActions(
    { ...state, stages: [...state.stages, ...relatedStages] },
    actions,
  );
  return overlays
    .flatMap(({ helpRequests }) => helpRequests)
    .filter(({ id }) => state.helpRequests.some((request) => request.id === id))
    .reduce(mergeHelpRequest, {
      ...nextState,
      stages: nextState.stages.slice(0, state.stages.length),
    });
}

function removeOverlayActions(
  overlays: OperatorOverlay[],
  shouldRemove: (action: Action, overlay: OperatorOverlay) => boolean,
): OperatorOverlay[] {
  const hasMatch = overlays.some((overlay) =>
    overlay.actions.some((action) => shouldRemove(action, overlay)),
  );
  if (!hasMatch) return overlays;
  return overlays.map((overlay) => ({
    ...overlay,
    actions: overlay.actions.filter((action) => !shouldRemove(action, overlay)),
  }));
}

/**
 * Drops the creates and order commands that `state` has superseded. An operator who leaves
 * the link's range never withdraws them, and a later `delete` would make them valid again.
 */
export function removeSupersededCommands(
  overlays: OperatorOverlay[],
  state: ShowState,
): OperatorOverlay[] {
  if (overlays.length === 0) return overlays;
  const versions = new Map(
    state.stages
      .flatMap(({ sets }) => sets)
      .map((set) => [set.id, set.version]),
  );
  const getVersion = (setId: string) => versions.get(setId) ?? 0;
  return removeOverlayActions(overlays, ({ name, payload }) =>
    name === "order.command"
      ? payload.sets.some(({ setId, version }) => getVersion(setId) > version)
      : name === "set.command" &&
        payload.command === "create" &&
        getVersion(payload.setId) > 0,
  );
}

/** "Resync": drops the set and order commands of every device except `deviceId`. */
export function removeOtherDevicesCommands(
  overlays: OperatorOverlay[],
  deviceId: string | null,
): OperatorOverlay[] {
  return removeOverlayActions(
    overlays,
    ({ name }, overlay) =>
      overlay.deviceId !== deviceId &&
      (name === "set.command" || name === "order.command"),
  );
}
