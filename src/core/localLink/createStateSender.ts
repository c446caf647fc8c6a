import { findStage } from "../../models/ShowState";
import type { CoreContext } from "../CoreContext";
import { heldActionIdsAtom, releasedActionsAtom } from "../state/queue";
import { confirmedStateAtom, helpRequestsAtom } from "../state/show";
import { getLinkedState, selectLinkedActions } from "./linkedState";
import type { OperatorMessage } from "./messages";
import { createSequenceGenerator } from "./messageSequence";
import type { Channel } from "./openChannel";

/** An open link to a screen, with what was last sent on it. */
export interface ScreenLink {
  /** The order in which this device made its connections. */
  index: number;
  screenId: string;
  channel: Channel<OperatorMessage>;
  /** The stage that the screen says it is on. */
  stageId: string | null;
  sentConfirmedKey?: string;
  sentOverlayJson?: string;
}

/** Returns the function that sends a screen the operator's state, if it changed for that screen. */
export function createStateSender(
  { store, createId }: CoreContext,
  deviceId: string,
): (link: ScreenLink) => void {
  const getNextSequence = createSequenceGenerator(createId());

  return (link) => {
    const state = store.get(confirmedStateAtom);
    const stage = findStage(state, link.stageId);
    const confirmed = getLinkedState(state, link.stageId);
    if (!stage || !confirmed) return;

    const heldActionIds = store.get(heldActionIdsAtom);
    const overlay = {
      deviceId,
      ...selectLinkedActions(state, store.get(releasedActionsAtom), stage.id),
      helpRequests: store
        .get(helpRequestsAtom)
        .filter(({ screenId }) => screenId === link.screenId)
        .map((request) => ({ ...request, isDelivered: true })),
    };
    const confirmedKey = JSON.stringify({
      ...confirmed,
      stage: [stage.id, stage.revision],
    });
    const overlayJson = JSON.stringify([overlay, heldActionIds]);
    const isConfirmedSent = confirmedKey === link.sentConfirmedKey;
    if (isConfirmedSent && overlayJson === link.sentOverlayJson) return;

    link.sentConfirmedKey = confirmedKey;
    link.sentOverlayJson = overlayJson;
    link.channel.send({
      type: "state",
      ...getNextSequence(),
      confirmed: isConfirmedSent ? null : confirmed,
      overlay,
      heldActionIds,
    });
  };
}
