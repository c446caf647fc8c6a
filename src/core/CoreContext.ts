import type { createStore } from "jotai";

import type { DeviceAdapters } from "./adapters/DeviceAdapters";
import type { SyncedClock } from "./time/createSyncedClock";

export type Store = ReturnType<typeof createStore>;

/** What every long-lived service is built from. */
export interface CoreContext {
  adapters: DeviceAdapters;
  store: Store;
  clock: SyncedClock;
  createId(): string;
}
