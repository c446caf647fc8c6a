import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { connectionAtom } from "../../../core/state/connection";
import { drawnStateAtom } from "../../../core/state/show";
import type { PairedScreen } from "../../../models/protocol";
import { isScreenReachable } from "../../../models/receipts";
import { doesReportDiffer } from "../services/doesReportDiffer";

/** A report trails every change briefly. Only a difference that lasts this long is flagged. */
const GRACE_PERIOD_MS = 5000;

export function useIsOutOfSync(screen: PairedScreen): boolean {
  const state = useAtomValue(drawnStateAtom);
  const isOnline = useAtomValue(connectionAtom) === "online";
  const differs =
    isScreenReachable(screen, isOnline) && doesReportDiffer(state, screen);
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!differs) return;
    const timeout = setTimeout(() => setHasLasted(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timeout);
      setHasLasted(false);
    };
  }, [differs]);
  return differs && hasLasted;
}
