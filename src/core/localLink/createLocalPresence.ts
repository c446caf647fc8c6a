import { SCREEN_SILENCE_TIMEOUT_MS } from "../../models/limits";
import type { CoreContext } from "../CoreContext";
import {
  type LocalScreenStatus,
  localScreenStatusesAtom,
} from "../state/screens";
import type { ScreenMessage } from "./messages";
import { createSequenceFilter } from "./messageSequence";

export interface LocalPresence {
  recordMessage(
    screenId: string,
    message: ScreenMessage,
    linkIndex: number,
  ): void;
  /** From now on the server's report of this screen, if it has one, is the more recent. */
  recordUnlinked(screenId: string): void;
  markSilentScreens(): void;
  clear(): void;
}

/** Keeps `localScreenStatusesAtom` from what linked screens send. */
export function createLocalPresence({
  store,
  clock,
}: CoreContext): LocalPresence {
  const lastHeardTimesMs = new Map<string, number>();
  const isLatest = createSequenceFilter();

  function updateStatus(
    screenId: string,
    changes: Partial<LocalScreenStatus>,
  ): void {
    store.set(localScreenStatusesAtom, (statuses) => ({
      ...statuses,
      [screenId]: {
        report: null,
        hasServerLink: false,
        isLinked: true,
        silentSinceMs: null,
        ...statuses[screenId],
        ...changes,
      },
    }));
  }

  return {
    recordMessage(screenId, message, linkIndex) {
      lastHeardTimesMs.set(screenId, clock.getNowMs());
      if (message.type === "status" && isLatest(screenId, message, linkIndex)) {
        updateStatus(screenId, {
          report: message.report,
          hasServerLink: message.hasServerLink,
          isLinked: true,
          silentSinceMs: null,
        });
      }
    },
    recordUnlinked(screenId) {
      if (store.get(localScreenStatusesAtom)[screenId])
        updateStatus(screenId, { isLinked: false });
    },
    markSilentScreens() {
      const statuses = store.get(localScreenStatusesAtom);
      lastHeardTimesMs.forEach((lastHeardMs, screenId) => {
        // An open link has its own timeout, which a clock jump or a long frame does not trigger.
        if (statuses[screenId]?.isLinked) return;
        if (clock.getNowMs() - lastHeardMs <= SCREEN_SILENCE_TIMEOUT_MS) return;
        lastHeardTimesMs.delete(screenId);
        updateStatus(screenId, { isLinked: false, silentSinceMs: lastHeardMs });
      });
    },
    clear: () => store.set(localScreenStatusesAtom, {}),
  };
}
