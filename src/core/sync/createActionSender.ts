import type { Action } from "../../models/Action";
import { applyAction } from "../../models/applyAction";
import type { ServerEvent } from "../../models/applyEvent";
import { getWirePayload } from "../../models/pendingActions";
import type { ActionError, ErrorAcknowledgement } from "../../models/protocol";
import type { CoreContext } from "../CoreContext";
import { logError } from "../logError";
import { connectionAtom } from "../state/connection";
import { pendingActionsAtom, releasedActionsAtom } from "../state/queue";
import { confirmedStateAtom } from "../state/show";
import type { ActionQueue } from "./createActionQueue";
import type { ConfirmedState } from "./createConfirmedState";
import type { ServerConnection } from "./createServerConnection";

const RETRY_DELAY_MS = 1000;

type Acknowledgement = { events: ServerEvent[] } | ErrorAcknowledgement;

export interface ActionSender {
  /** Resolves to the server's final answer, or to null as soon as the action has to wait in the queue. */
  waitForResult(actionId: string): Promise<ActionError | null>;
}

/** Sends the queue in order, one action at a time, whenever the connection is online. */
export function createActionSender(
  { store }: CoreContext,
  connection: ServerConnection,
  queue: ActionQueue,
  confirmedState: ConfirmedState,
): ActionSender {
  const resultListeners = new Map<
    string,
    (error: ActionError | null) => void
  >();
  const isOnline = () => store.get(connectionAtom) === "online";
  const getNextAction = () =>
    isOnline() ? store.get(releasedActionsAtom)[0] : undefined;
  let isSending = false;
  /** An earlier connection may have delivered these. */
  let actionsAtConnection: Action[] = [];

  function releaseListeners(): void {
    resultListeners.forEach((resolve) => resolve(null));
    resultListeners.clear();
  }

  function waitBeforeRetry(): Promise<void> {
    releaseListeners();
    return new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }

  async function applyAcknowledgement(
    action: Action,
    acknowledgement: Acknowledgement,
  ): Promise<void> {
    if ("error" in acknowledgement) {
      // A refusal that the confirmed state does not explain means that it is behind.
      if (applyAction(store.get(confirmedStateAtom), action).error === null)
        await confirmedState.refresh();
    } else if (
      (action.name === "emergency.raise" || action.name === "help.request") &&
      actionsAtConnection.includes(action)
    ) {
      // A repeated action gets its first events, which have no revision to mark them as old.
      await confirmedState.refresh();
    } else {
      acknowledgement.events.forEach(confirmedState.receiveEvent);
    }
  }

  async function sendAction(action: Action): Promise<void> {
    const { actionId } = action.payload;
    const acknowledgement = await connection.request<Acknowledgement>(
      action.name,
      getWirePayload(store.get(releasedActionsAtom), action),
    );
    const error = "error" in acknowledgement ? acknowledgement.error : null;
    if (error === "rate_limited" || error === "unavailable")
      return waitBeforeRetry();

    await applyAcknowledgement(action, acknowledgement);
    // The action leaves the queue only after its effect is stored, so a relaunch never loses it.
    await confirmedState.waitUntilStored();

    const listener = resultListeners.get(actionId);
    resultListeners.delete(actionId);
    await (
      error
        ? queue.drop(action, error, listener !== undefined)
        : queue.complete(action)
    ).finally(() => listener?.(error));
  }

  async function sendQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let action = getNextAction(); action; action = getNextAction()) {
      try {
        await sendAction(action);
      } catch (error) {
        if (!isOnline()) break;
        logError(`Sending ${action.name}`, error);
        await waitBeforeRetry();
      }
    }
    isSending = false;
    releaseListeners();
  }

  store.sub(releasedActionsAtom, sendQueue);
  store.sub(connectionAtom, () => {
    actionsAtConnection = store.get(pendingActionsAtom);
    sendQueue();
  });

  return {
    waitForResult(actionId) {
      const isQueued = store
        .get(releasedActionsAtom)
        .some(({ payload }) => payload.actionId === actionId);
      if (!isQueued || !isOnline()) return Promise.resolve(null);
      return new Promise((resolve) => resultListeners.set(actionId, resolve));
    },
  };
}
