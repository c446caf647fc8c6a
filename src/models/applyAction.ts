import type { Action, Actor } from "./Action";
import { createCue } from "./applyCue";
import { applyOrderCommand } from "./applyOrderCommand";
import { applySetCommand } from "./applySetCommand";
import { MAX_EMERGENCY_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from "./limits";
import {
  clearEmergencies,
  mergeCue,
  mergeEmergency,
  mergeHelpRequest,
} from "./mergeRecords";
import type { EmergencyRaise, HelpRequestCreate, HelpUpdate } from "./protocol";
import { accept, mapResult, reject, type RuleResult } from "./RuleResult";
import { findStage, replaceStage, type ShowState } from "./ShowState";
import { getTextError, normalizeText } from "./text";

function raiseEmergency(
  state: ShowState,
  payload: EmergencyRaise,
  actor: Actor,
): RuleResult<ShowState> {
  if (getTextError(payload.text, MAX_EMERGENCY_TEXT_LENGTH))
    return reject("invalid_input");
  const stage = findStage(state, payload.stageId);
  if (state.show?.id !== payload.showId || (payload.stageId && !stage))
    return reject("not_found");
  return accept(
    mergeEmergency(state, {
      id: payload.emergencyId,
      showId: payload.showId,
      showName: state.show.name,
      stageId: payload.stageId,
      stageName: stage?.name ?? null,
      text: normalizeText(payload.text),
      active: !payload.isCleared,
      raisedBy: actor.id,
      raisedByName: actor.name,
      raisedAt: payload.issuedAt,
      clearedAt: null,
      clearedByName: null,
    }),
  );
}

function requestHelp(
  state: ShowState,
  payload: HelpRequestCreate,
  { actor, subject }: Action,
): RuleResult<ShowState> {
  if (getTextError(payload.reason, MAX_SHORT_TEXT_LENGTH))
    return reject("invalid_input");
  const { showId, stageId, stageName, artist } = subject;
  if (showId === null || stageId === null || stageName === null)
    return reject("invalid_state");
  return accept(
    mergeHelpRequest(state, {
      id: payload.helpRequestId,
      screenId: actor.id,
      screenName: actor.name,
      showId,
      stageId,
      stageName,
      artist,
      reason: normalizeText(payload.reason),
      state: "open",
      // Only a member's device relays a request, so one has received it.
      isDelivered: payload.screenId !== undefined,
      createdAt: payload.issuedAt,
      handledBy: null,
      handledByName: null,
      handledAt: null,
    }),
  );
}

function updateHelpRequest(
  state: ShowState,
  payload: HelpUpdate,
  actor: Actor,
): RuleResult<ShowState> {
  const request = state.helpRequests.find(
    ({ id }) => id === payload.helpRequestId,
  );
  if (!request) return reject("not_found");
  return accept(
    mergeHelpRequest(state, {
      ...request,
      state: payload.state,
      isDelivered: true,
      handledBy: actor.id,
      handledByName: actor.name,
      handledAt: payload.issuedAt,
    }),
  );
}

export function applyAction(
  state: ShowState,
  action: Action,
): RuleResult<ShowState> {
  switch (action.name) {
    case "set.command": {
      const stage = findStage(state, action.payload.stageId);
      if (!stage) return reject("not_found");
      return mapResult(applySetCommand(stage, action.payload), (nextStage) =>
        replaceStage(state, nextStage),
      );
    }
    case "order.command":
      return mapResult(
        applyOrderCommand(state.stages, action.payload),
        (stages) => ({ ...state, stages }),
      );
    case "cue.send": {
      const stage = findStage(state, action.payload.stageId);
      if (!stage) return reject("not_found");
      return mapResult(createCue(action.payload, action.actor), (cue) =>
        mergeCue(state, stage, cue),
      );
    }
    case "emergency.raise":
      return raiseEmergency(state, action.payload, action.actor);
    case "emergency.clear":
      return accept(clearEmergencies(state, [action.payload.emergencyId]));
    case "help.request":
      return requestHelp(state, action.payload, action);
    case "help.update":
      return updateHelpRequest(state, action.payload, action.actor);
  }
}

/** Returns the state to draw. An action that fails, or that `state` already holds, is skipped. */
export function applyActions(state: ShowState, actions: Action[]): ShowState {
  return actions.reduce((currentState, action) => {
    const result = applyAction(currentState, action);
    return result.error === null ? result.value : currentState;
  }, state);
}
