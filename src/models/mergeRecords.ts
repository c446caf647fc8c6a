import { applyCue } from "./applyCue";
import { parseInstant } from "./instant";
import type {
  Cue,
  Emergency,
  HelpRequest,
  HelpRequestState,
  Stage,
} from "./protocol";
import { replaceStage, type ShowState } from "./ShowState";

const MAX_FLASH_COUNT = 20;
const HELP_STATE_ORDER: HelpRequestState[] = [
  "open",
  "acknowledged",
  "resolved",
];

/** Records `cue` if it is a flash that `state` does not hold yet. */
export function mergeFlash(state: ShowState, cue: Cue): ShowState {
  if (cue.kind !== "flash" || state.flashes.some(({ id }) => id === cue.id))
    return state;
  return { ...state, flashes: [...state.flashes, cue].slice(-MAX_FLASH_COUNT) };
}

export function mergeCue(state: ShowState, stage: Stage, cue: Cue): ShowState {
  return mergeFlash(replaceStage(state, applyCue(stage, cue)), cue);
}

/** Cleared is final, also for an id that was never seen active. */
export function clearEmergencies(
  state: ShowState,
  emergencyIds: string[],
): ShowState {
  const clearedIds = new Set([...state.clearedEmergencyIds, ...emergencyIds]);
  if (clearedIds.size === state.clearedEmergencyIds.length) return state;
  return {
    ...state,
    emergencies: state.emergencies.filter(({ id }) => !clearedIds.has(id)),
    clearedEmergencyIds: [...clearedIds],
  };
}

export function mergeEmergency(
  state: ShowState,
  emergency: Emergency,
): ShowState {
  if (!emergency.active) return clearEmergencies(state, [emergency.id]);
  const isKnown =
    state.clearedEmergencyIds.includes(emergency.id) ||
    state.emergencies.some(({ id }) => id === emergency.id);
  if (isKnown) return state;
  const emergencies = [...state.emergencies, emergency].sort(
    (left, right) => parseInstant(left.raisedAt) - parseInstant(right.raisedAt),
  );
  return { ...state, emergencies };
}

/** A request's `state` and `isDelivered` only move forward. */
export function mergeHelpRequest(
  state: ShowState,
  request: HelpRequest,
): ShowState {
  const known = state.helpRequests.find(({ id }) => id === request.id);
  if (!known)
    return { ...state, helpRequests: [...state.helpRequests, request] };

  const isLater =
    HELP_STATE_ORDER.indexOf(request.state) >
    HELP_STATE_ORDER.indexOf(known.state);
  const isDelivered = known.isDelivered || request.isDelivered;
  if (!isLater && isDelivered === known.isDelivered) return state;
  const merged = { ...(isLater ? request : known), isDelivered };
  return {
    ...state,
    helpRequests: state.helpRequests.map((other) =>
      other === known ? merged : other,
    ),
  };
}
