import type { DeviceClock } from "../DeviceAdapters";

// React Native defines this global, but its TypeScript declarations omit it.
declare const performance: { now(): number };

export const deviceClock: DeviceClock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
