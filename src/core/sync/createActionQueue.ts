import type { Action } from "../../models/Action";
import { applyAction } from "../../models/applyAction";
import { reissueAction } from "../../models/createAction";
import {
  getDependentActions,
  getOldRaiseIds,
} from "../../models/pendingActions";
import type { ActionError } from "../../models/protocol";
import type { ShowState } from "../../models/ShowState";
import type { CoreContext } from "../CoreContext";
import { logError } from "../logError";
import {
  EMPTY_QUEUE,
  oldRaiseIdsAtom,
  queueAtom,
  type QueueState,
} from "../state/queue";
import { drawnStateAtom } from "../state/show";
import { createStoredQueue } from "../storage/createStoredQueue";

/** Every method is one storage write, and changes `queueAtom` only after that write. */
export interface ActionQueue {
  /** Loads the stored queue, unless it is loaded. After a failure, every update tries again before it writes. */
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
  const storedQueue = createStoredQueue(adapters.storage);
  let lastOperation: Promise<void> = Promise.resolve();
  let isLoaded = false;

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function loadQueue(): Promise<void> {
    if (isLoaded) return;
    const queue = (await storedQueue.readOrReject()) ?? EMPTY_QUEUE;
    isLoaded = true;
    store.set(
      oldRaiseIdsAtom,
      getOldRaiseIds(queue.pendingActions, clock.getNowMs()),
    );
    store.set(queueAtom, queue);
  }

  function updateQueue(
    getNextQueue: (queue: QueueState) => QueueState,
  ): Promise<void> {
    return runInOrder(async () => {
      // A write before a successful read would overwrite the stored actions.
      await loadQueue();
      const queue = store.get(queueAtom);
      const nextQueue = getNextQueue(queue);
      if (nextQueue === queue) return;
      await storedQueue.write(nextQueue);
      store.set(queueAtom, nextQueue);
    });
  }

  return {
    restore: () =>
      runInOrder(loadQueue).catch((error: unknown) =>
        logError("Reading the queue", error),
      ),

    erase: () =>
      runInOrder(async () => {
        await storedQueue.write(EMPTY_QUEUE);
        isLoaded = true;
        store.set(queueAtom, EMPTY_QUEUE);
      }),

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
