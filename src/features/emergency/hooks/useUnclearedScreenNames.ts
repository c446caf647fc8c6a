import { atom, useAtomValue } from "jotai";

import { formatScreenNames } from "../../../core/i18n/formatScreenNames";
import { connectionAtom } from "../../../core/state/connection";
import { pairedScreensAtom } from "../../../core/state/screens";
import { drawnStateAtom } from "../../../core/state/show";
import { useHasLasted } from "../../../hooks/useHasLasted";
import {
  getUnclearedScreens,
  REPORT_TIMEOUT_MS,
} from "../../../models/receipts";

const unclearedScreenNamesAtom = atom((get) => {
  const { show, clearedEmergencyIds } = get(drawnStateAtom);
  // A screen that was switched off at another show will never report again.
  const screens = get(pairedScreensAtom).filter(
    ({ showId, link }) => showId === show?.id || link !== "offline",
  );
  const isOnline = get(connectionAtom) === "online";
  return formatScreenNames(
    getUnclearedScreens(screens, clearedEmergencyIds, isOnline),
  );
});

/** The receipt of a clear, whose card is gone: the screens that it has not reached in time, or null. */
export function useUnclearedScreenNames(): string | null {
  const names = useAtomValue(unclearedScreenNamesAtom);
  return useHasLasted(names !== "", REPORT_TIMEOUT_MS) ? names : null;
}
