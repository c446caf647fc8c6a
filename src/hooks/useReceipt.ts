import { useAtomValue } from "jotai";

import { connectionAtom } from "../core/state/connection";
import { pendingActionsAtom } from "../core/state/queue";
import { pairedScreensAtom } from "../core/state/screens";
import type { Action } from "../models/Action";
import type { Cue, Emergency } from "../models/protocol";
import {
  getCueReceipt,
  getEmergencyReceipt,
  isReportOverdue,
  type Receipt,
  type ReceiptContext,
} from "../models/receipts";
import { useClockValue } from "./useClockValue";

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

export function useEmergencyReceipt(emergency: Emergency): Receipt {
  const context = useReceiptContext(
    emergency.raisedAt,
    ({ name, payload }) =>
      name === "emergency.raise" && payload.emergencyId === emergency.id,
  );
  return getEmergencyReceipt(emergency, context);
}
