import { useAtomValue } from "jotai";

import { connectionAtom } from "../core/state/connection";
import { pendingActionsAtom } from "../core/state/queue";
import { pairedScreensAtom } from "../core/state/screens";
import type { Action } from "../models/Action";
import { parseInstant } from "../models/instant";
import type { Cue, Emergency } from "../models/protocol";
import {
  getCueReceipt,
  getEmergencyReceipt,
  isReportOverdue,
  type Receipt,
  type ReceiptContext,
} from "../models/receipts";
import { useClockValue } from "./useClockValue";

/** How long the receipt of a Flash or a Clear stays, since neither remains in force. */
const TRANSIENT_RECEIPT_DURATION_MS = 8000;

function useReceiptContext(
  issuedAt: string,
  isOwnAction: (action: Action) => boolean,
): ReceiptContext {
  return {
    screens: useAtomValue(pairedScreensAtom),
    isOnline: useAtomValue(connectionAtom) === "online",
    isPending: useAtomValue(pendingActionsAtom).some(isOwnAction),
    isReportOverdue: useClockValue((nowMs) => isReportOverdue(issuedAt, nowMs)),
  };
}

export function useCueReceipt(cue: Cue): Receipt {
  const context = useReceiptContext(
    cue.issuedAt,
    ({ payload }) => payload.actionId === cue.id,
  );
  return getCueReceipt(cue, context);
}

/** The cue whose receipt to show: `latestCue` while it is queued or a recent Flash or Clear, else `cueInForce`. */
export function useReceiptCue(
  latestCue: Cue | null,
  cueInForce: Cue | null,
): Cue | null {
  const isPending = useAtomValue(pendingActionsAtom).some(
    ({ payload }) => payload.actionId === latestCue?.id,
  );
  const isRecent = useClockValue(
    (nowMs) =>
      (latestCue?.kind === "flash" || latestCue?.kind === "clear") &&
      nowMs - parseInstant(latestCue.issuedAt) < TRANSIENT_RECEIPT_DURATION_MS,
  );
  return isPending || isRecent ? latestCue : cueInForce;
}

export function useEmergencyReceipt(emergency: Emergency): Receipt {
  const context = useReceiptContext(
    emergency.raisedAt,
    ({ name, payload }) =>
      name === "emergency.raise" && payload.emergencyId === emergency.id,
  );
  return getEmergencyReceipt(emergency, context);
}
