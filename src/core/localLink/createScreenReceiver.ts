import { removeOtherDevicesCommands } from "../../models/OperatorOverlay";
import type { CoreContext } from "../CoreContext";
import { clockOffsetAtom } from "../state/clock";
import { connectionAtom } from "../state/connection";
import { ownScreenAtom } from "../state/session";
import {
  confirmedStateAtom,
  operatorOverlaysAtom,
  receiveLinkedStateAtom,
} from "../state/show";
import { createClockSample } from "../time/sampleClock";
import { mergeLinkedState, replaceOverlay } from "./linkedState";
import type { OperatorMessage, StateMessage } from "./messages";
import { createSequenceFilter } from "./messageSequence";

const CLOCK_TOLERANCE_MS = 50;

type ClockMessage = Extract<OperatorMessage, { type: "clock" }>;

/** Returns the function that applies operators' messages to a screen's state. */
export function createScreenReceiver({
  adapters,
  store,
}: CoreContext): (message: OperatorMessage, linkIndex: number) => void {
  const isLatest = createSequenceFilter();

  function receiveState(message: StateMessage, linkIndex: number): void {
    const { confirmed } = message;
    const isOwnStage =
      confirmed !== null &&
      confirmed.stage.id === store.get(ownScreenAtom)?.stageId;
    const state = store.get(confirmedStateAtom);
    const overlays = store.get(operatorOverlaysAtom);
    store.set(
      receiveLinkedStateAtom,
      isOwnStage ? mergeLinkedState(state, confirmed) : state,
      isLatest(message.overlay.deviceId, message, linkIndex)
        ? replaceOverlay(overlays, message)
        : overlays,
    );
  }

  /** With no server, the screen takes the operator's clock unless its own server sample is newer. */
  function receiveClock({
    heartbeatSentAtMs,
    serverTimeMs,
    sampledAtMs,
  }: ClockMessage): void {
    const own = store.get(clockOffsetAtom);
    if (
      store.get(connectionAtom) === "online" ||
      sampledAtMs === null ||
      sampledAtMs < (own.sampledAtMs ?? -Infinity)
    )
      return;
    const { offsetMs, roundTripMs } = createClockSample(
      adapters.clock,
      heartbeatSentAtMs,
      serverTimeMs,
    );
    // A sample is exact only to half its round trip, so a slow one must not move a good clock.
    const isOwnOffsetWrong =
      Math.abs(offsetMs - own.offsetMs) > roundTripMs / 2 + CLOCK_TOLERANCE_MS;
    if (isOwnOffsetWrong) store.set(clockOffsetAtom, { offsetMs, sampledAtMs });
    else if (sampledAtMs !== own.sampledAtMs)
      store.set(clockOffsetAtom, { ...own, sampledAtMs });
  }

  return (message, linkIndex) => {
    if (message.type === "state") receiveState(message, linkIndex);
    if (message.type === "clock") receiveClock(message);
    if (message.type === "resync")
      store.set(operatorOverlaysAtom, (overlays) =>
        removeOtherDevicesCommands(overlays, message.deviceId),
      );
  };
}
