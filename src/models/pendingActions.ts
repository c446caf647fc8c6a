import type { Action } from "./Action";
import { MINUTE_MS, parseInstant } from "./instant";
import type { ActionError } from "./protocol";

const EMERGENCY_CONFIRMATION_AGE_MS = 15 * MINUTE_MS;

/** A refused action, followed by the queued actions that depended on it. */
export interface DroppedNotice {
  /** The refused action's id. */
  id: string;
  error: ActionError;
  actions: Action[];
}

/** Returns `action` and every later action on a set that it touched, transitively. */
export function getDependentActions(
  pendingActions: Action[],
  action: Action,
): Action[] {
  const touchedSetIds = new Set(action.subject.setIds);
  const dependentActions = [action];
  for (const laterAction of pendingActions.slice(
    pendingActions.indexOf(action) + 1,
  )) {
    const { setIds } = laterAction.subject;
    if (setIds.some((setId) => touchedSetIds.has(setId))) {
      dependentActions.push(laterAction);
      setIds.forEach((setId) => touchedSetIds.add(setId));
    }
  }
  return dependentActions;
}

export function hasQueuedClear(
  pendingActions: Action[],
  emergencyId: string,
): boolean {
  return pendingActions.some(
    (action) =>
      action.name === "emergency.clear" &&
      action.payload.emergencyId === emergencyId,
  );
}

/** A raise whose clear is queued too goes out already cleared, so that no screen shows it again. */
export function getWirePayload(
  pendingActions: Action[],
  action: Action,
): Action["payload"] {
  return action.name === "emergency.raise" &&
    hasQueuedClear(pendingActions, action.payload.emergencyId)
    ? { ...action.payload, isCleared: true }
    : action.payload;
}

/** The ids of queued raises that are too old to send without asking. */
export function getOldRaiseIds(
  pendingActions: Action[],
  nowMs: number,
): string[] {
  return pendingActions
    .filter(
      ({ name, payload }) =>
        name === "emergency.raise" &&
        nowMs - parseInstant(payload.issuedAt) > EMERGENCY_CONFIRMATION_AGE_MS,
    )
    .map(({ payload }) => payload.actionId);
}

/** Interleaves two lists by `issuedAt` and keeps the order within each, since versions chain. */
export function mergeActionLists(left: Action[], right: Action[]): Action[] {
  const remainingActions = [...right];
  const mergedActions = left.flatMap((action) => {
    const laterIndex = remainingActions.findIndex(
      ({ payload }) =>
        parseInstant(payload.issuedAt) >= parseInstant(action.payload.issuedAt),
    );
    return [
      ...remainingActions.splice(
        0,
        laterIndex === -1 ? remainingActions.length : laterIndex,
      ),
      action,
    ];
  });
  return [...mergedActions, ...remainingActions];
}
