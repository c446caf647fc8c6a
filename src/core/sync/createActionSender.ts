import type { Action } from "../../models/Action";
import type { ServerEvent } from "../../models/applyEvent";
import { getWirePayload } from "../../models/pendingActions";
import type { ActionError, ErrorAcknowledgement } from "../../models/protocol";
import type { CoreContext } from "../CoreContext";
import { logError } from "../logError";
import { connectionAtom } from "../state/connection";
import { releasedActionsAtom } from "../state/queue";
import type { ActionQueue } from "./createActionQueue";
import type { ConfirmedState } from "./createConfirmedState";
import type { ServerConnection } from "./createServerConnection";

const RETRY_DELAY_MS = 1000;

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

  function releaseListeners(): void {
    resultListeners.forEach((resolve) => resolve(null));
    resultListeners.clear();
  }

  async function sendAction(action: Action): Promise<void> {
    const { actionId } = action.payload;
    const acknowledgement = await connection.request<
      { events: ServerEvent[] } | ErrorAcknowledgement
    >(action.name, getWirePayload(store.get(releasedActionsAtom), action));
    const error = "error" in acknowledgement ? acknowledgement.error : null;
    if (error === "rate_limited" || error === "unavailable") {
      releaseListeners();
      await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      return;
    }

    if ("error" in acknowledgement) await confirmedState.refresh();
    else acknowledgement.events.forEach(confirmedState.receiveEvent);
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
        connection.restart();
      }
    }
    isSending = false;
    releaseListeners();
  }

  store.sub(releasedActionsAtom, sendQueue);
  store.sub(connectionAtom, sendQueue);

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
