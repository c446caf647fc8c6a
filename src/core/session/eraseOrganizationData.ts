import type { Store } from "../CoreContext";
import { pinnedStageIdAtom } from "../state/preferences";
import {
  knownScreensAtom,
  localScreenStatusesAtom,
  ownReportAtom,
  serverScreenStatusesAtom,
} from "../state/screens";
import { openShowIdAtom, operatorOverlaysAtom } from "../state/show";
import type { SyncEngine } from "../sync/createSyncEngine";

/** Removes everything that belongs to an organization, from memory and from storage. */
export async function eraseOrganizationData(
  store: Store,
  engine: SyncEngine,
): Promise<void> {
  store.set(openShowIdAtom, null);
  store.set(pinnedStageIdAtom, undefined);
  store.set(knownScreensAtom, []);
  store.set(serverScreenStatusesAtom, {});
  store.set(localScreenStatusesAtom, {});
  store.set(operatorOverlaysAtom, []);
  store.set(ownReportAtom, null);
  await Promise.all([engine.queue.erase(), engine.confirmedState.erase()]);
}
