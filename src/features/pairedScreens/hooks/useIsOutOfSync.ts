import { useAtomValue } from "jotai";

import { connectionAtom } from "../../../core/state/connection";
import { drawnStateAtom } from "../../../core/state/show";
import { useHasLasted } from "../../../hooks/useHasLasted";
import type { PairedScreen } from "../../../models/protocol";
import { isScreenReachable } from "../../../models/receipts";
import { doesReportDiffer } from "../services/doesReportDiffer";

/** A report trails every change briefly. Only a difference that lasts this long is flagged. */
const GRACE_PERIOD_MS = 5000;

export function useIsOutOfSync(screen: PairedScreen): boolean {
  const state = useAtomValue(drawnStateAtom);
  const isOnline = useAtomValue(connectionAtom) === "online";
  return useHasLasted(
    isScreenReachable(screen, isOnline) && doesReportDiffer(state, screen),
    GRACE_PERIOD_MS,
  );
}
