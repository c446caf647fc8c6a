import type { DeviceClock } from "../adapters/DeviceAdapters";
import type { Unsubscribe } from "../adapters/subscription";
import type { Store } from "../CoreContext";
import { clockOffsetAtom } from "../state/clock";

export interface SyncedClock {
  /** This device's estimate of the server's time. */
  getNowMs(): number;
  toDeviceTimeMs(serverTimeMs: number): number;
  /** Calls `listener` when the offset to the server changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createSyncedClock(
  deviceClock: DeviceClock,
  store: Store,
): SyncedClock {
  const getOffsetMs = () => store.get(clockOffsetAtom).offsetMs;
  return {
    getNowMs: () => deviceClock.getWallTimeMs() + getOffsetMs(),
    toDeviceTimeMs: (serverTimeMs) => serverTimeMs - getOffsetMs(),
    subscribe: (listener) => store.sub(clockOffsetAtom, listener),
  };
}
