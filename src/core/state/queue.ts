import { atom } from "jotai";

import type { Action } from "../../models/Action";
import {
  type DroppedNotice,
  hasQueuedClear,
} from "../../models/pendingActions";

export interface QueueState {
  pendingActions: Action[];
  droppedNotices: DroppedNotice[];
}

export const EMPTY_QUEUE: QueueState = {
  pendingActions: [],
  droppedNotices: [],
};

/** Always equal to what device storage holds. Only the action queue writes it. */
export const queueAtom = atom(EMPTY_QUEUE);

export const pendingActionsAtom = atom((get) => get(queueAtom).pendingActions);

export const droppedNoticesAtom = atom((get) => get(queueAtom).droppedNotices);

/** The raises that were already old at launch, and that the operator has not released. */
export const oldRaiseIdsAtom = atom<string[]>([]);

/** The old raises that wait for "Send" or "Clear". Queueing the clear releases one too. */
export const heldActionIdsAtom = atom((get) => {
  const pendingActions = get(pendingActionsAtom);
  return pendingActions.flatMap((action) =>
    action.name === "emergency.raise" &&
    get(oldRaiseIdsAtom).includes(action.payload.actionId) &&
    !hasQueuedClear(pendingActions, action.payload.emergencyId)
      ? [action.payload.actionId]
      : [],
  );
});

/** The pending actions that may be drawn and sent. */
export const releasedActionsAtom = atom((get) =>
  get(pendingActionsAtom).filter(
    ({ payload }) => !get(heldActionIdsAtom).includes(payload.actionId),
  ),
);
