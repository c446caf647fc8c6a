import { z } from "zod";

import type { Action } from "../../models/Action";
import { applyAction } from "../../models/applyAction";
import { reissueAction } from "../../models/createAction";
import {
  getDependentActions,
  getOldRaiseIds,
} from "../../models/pendingActions";
import type { ActionError } from "../../models/protocol";
import { actionSchema } from "../../models/schemas";
import type { ShowState } from "../../models/ShowState";
import type { CoreContext } from "../CoreContext";
import {
  EMPTY_QUEUE,
  oldRaiseIdsAtom,
  queueAtom,
  type QueueState,
} from "../state/queue";
import { drawnStateAtom } from "../state/show";
import { createStoredValue } from "../storage/createStoredValue";

const queueSchema: z.ZodType<QueueState> = z.object({
  pendingActions: z.array(actionSchema),
  droppedNotices: z.array(
    z.object({
      id: z.string(),
      error: z.enum([
        "stale",
        "invalid_state",
        "invalid_input",
        "forbidden",
        "not_found",
        "rate_limited",
        "unavailable",
      ]),
      actions: z.array(actionSchema),
    }),
  ),
});

/** Every method is one storage write, and changes `queueAtom` only after that write. */
export interface ActionQueue {
  restore(): Promise<void>;
  erase(): Promise<void>;
  /** Builds an action from the drawn state, and queues it unless the rules refuse it. */
  enqueue(
    buildAction: (state: ShowState) => Action,
  ): Promise<ActionError | null>;
  complete(action: Action): Promise<void>;
  /** Removes `action` and its dependents. `isReported` omits the notice when there are none. */
  drop(action: Action, error: ActionError, isReported: boolean): Promise<void>;
  /** Queues a notice's actions again. Those that the rules still refuse stay in the notice. */
  requeueNotice(noticeId: string): Promise<ActionError | null>;
  dismissNotice(noticeId: string): Promise<void>;
}

export function createActionQueue({
  adapters,
  store,
  clock,
  createId,
}: CoreContext): ActionQueue {
  const storedQueue = createStoredValue(adapters.storage, "queue", queueSchema);
  let lastUpdate: Promise<void> = Promise.resolve();

  function updateQueue(
    getNextQueue: (queue: QueueState) => QueueState,
  ): Promise<void> {
    async function applyUpdate(): Promise<void> {
      const queue = store.get(queueAtom);
      const nextQueue = getNextQueue(queue);
      if (nextQueue === queue) return;
      await storedQueue.write(nextQueue);
      store.set(queueAtom, nextQueue);
    }
    lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
    return lastUpdate;
  }

  return {
    async restore() {
      const queue = (await storedQueue.read()) ?? EMPTY_QUEUE;
      store.set(
        oldRaiseIdsAtom,
        getOldRaiseIds(queue.pendingActions, clock.getNowMs()),
      );
      store.set(queueAtom, queue);
    },

    erase: () => updateQueue(() => ({ ...EMPTY_QUEUE })),

    async enqueue(buildAction) {
      let error: ActionError | null = null;
      await updateQueue((queue) => {
        const state = store.get(drawnStateAtom);
        const action = buildAction(state);
        error = applyAction(state, action).error;
        return error
          ? queue
          : { ...queue, pendingActions: [...queue.pendingActions, action] };
      });
      return error;
    },

    complete: (action) =>
      updateQueue((queue) => ({
        ...queue,
        pendingActions: queue.pendingActions.filter(
          (other) => other !== action,
        ),
      })),

    drop: (action, error, isReported) =>
      updateQueue((queue) => {
        if (!queue.pendingActions.includes(action)) return queue;
        const actions = getDependentActions(queue.pendingActions, action);
        const notices =
          isReported && actions.length === 1
            ? []
            : [{ id: action.payload.actionId, error, actions }];
        return {
          pendingActions: queue.pendingActions.filter(
            (other) => !actions.includes(other),
          ),
          droppedNotices: [...queue.droppedNotices, ...notices],
        };
      }),

    async requeueNotice(noticeId) {
      let firstError: ActionError | null = null;
      await updateQueue((queue) => {
        const notice = queue.droppedNotices.find(({ id }) => id === noticeId);
        if (!notice) return queue;
        let state = store.get(drawnStateAtom);
        const pendingActions = [...queue.pendingActions];
        const refusedActions: Action[] = [];
        for (const droppedAction of notice.actions) {
          const action = reissueAction(state, droppedAction, createId());
          const result = applyAction(state, action);
          if (result.error === null) {
            state = result.value;
            pendingActions.push(action);
          } else {
            firstError ??= result.error;
            refusedActions.push(droppedAction);
          }
        }
        const remainingNotices = firstError
          ? [{ ...notice, error: firstError, actions: refusedActions }]
          : [];
        const droppedNotices = queue.droppedNotices.flatMap((other) =>
          other === notice ? remainingNotices : [other],
        );
        return { pendingActions, droppedNotices };
      });
      return firstError;
    },

    dismissNotice: (noticeId) =>
      updateQueue((queue) => ({
        ...queue,
        droppedNotices: queue.droppedNotices.filter(
          ({ id }) => id !== noticeId,
        ),
      })),
  };
}
