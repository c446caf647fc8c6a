import type { Action } from "../../models/Action";
import type { HelpRequest } from "../../models/protocol";
import type { CoreContext } from "../CoreContext";
import { runInBackground } from "../logError";
import { helpRequestsAtom } from "../state/show";
import type { ActionQueue } from "../sync/createActionQueue";

function createRelayAction(request: HelpRequest, actionId: string): Action {
  const {
    id,
    screenId,
    screenName,
    showId,
    stageId,
    stageName,
    artist,
    reason,
    createdAt,
  } = request;
  return {
    name: "help.request",
    payload: {
      actionId,
      issuedAt: createdAt,
      helpRequestId: id,
      reason,
      screenId,
    },
    actor: { id: screenId, name: screenName },
    subject: { showId, stageId, stageName, artist, setIds: [] },
  };
}

/**
 * Returns the function that queues a linked screen's new help requests as this operator's actions.
 * The server keeps one request per id, however many devices deliver it.
 */
export function createHelpRelay(
  { store, createId }: CoreContext,
  queue: ActionQueue,
): (screenId: string, requests: HelpRequest[]) => void {
  const relayedIds = new Set<string>();
  return (screenId, requests) => {
    for (const request of requests) {
      const isKnown =
        relayedIds.has(request.id) ||
        store.get(helpRequestsAtom).some(({ id }) => id === request.id);
      if (isKnown || request.screenId !== screenId) continue;
      relayedIds.add(request.id);
      runInBackground(
        "Relaying a help request",
        queue.enqueue(() => createRelayAction(request, createId())),
      );
    }
  };
}
