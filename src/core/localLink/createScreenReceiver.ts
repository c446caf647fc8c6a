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

type ClockMessage = Extract<OperatorMessage, { type: "clock" }>;

/** Returns the function that applies operators' messages to a screen's state. */
export function createScreenReceiver({
  adapters,
  store,
}: CoreContext): (message: OperatorMessage) => void {
  const lastSequences = new Map<string, number>();
  let bestRoundTripMs = Infinity;

  function receiveState(message: StateMessage): void {
    const { confirmed, launchId, sequence } = message;
    const isOwnStage =
      confirmed !== null &&
      confirmed.stage.id === store.get(ownScreenAtom)?.stageId;
    const isLatest = sequence > (lastSequences.get(launchId) ?? -1);
    if (isLatest) lastSequences.set(launchId, sequence);
    const state = store.get(confirmedStateAtom);
    const overlays = store.get(operatorOverlaysAtom);
    store.set(
      receiveLinkedStateAtom,
      isOwnStage ? mergeLinkedState(state, confirmed) : state,
      isLatest ? replaceOverlay(overlays, message) : overlays,
    );
  }

  /** With no server, the screen takes the operator's clock unless its own server sample is newer. */
  function receiveClock({
    heartbeatSentAtMs,
    serverTimeMs,
    sampledAtMs,
  }: ClockMessage): void {
    if (sampledAtMs === null || store.get(connectionAtom) === "online") return;
    const ownSampledAtMs = store.get(clockOffsetAtom).sampledAtMs ?? -Infinity;
    const { offsetMs, roundTripMs } = createClockSample(
      adapters.clock,
      heartbeatSentAtMs,
      serverTimeMs,
    );
    if (
      sampledAtMs < ownSampledAtMs ||
      (sampledAtMs === ownSampledAtMs && roundTripMs >= bestRoundTripMs)
    )
      return;
    bestRoundTripMs = roundTripMs;
    store.set(clockOffsetAtom, { offsetMs, sampledAtMs });
  }

  return (message) => {
    if (message.type === "state") receiveState(message);
    if (message.type === "clock") receiveClock(message);
    if (message.type === "resync")
      store.set(operatorOverlaysAtom, (overlays) =>
        removeOtherDevicesCommands(overlays, message.deviceId),
      );
  };
}
