import type { Unsubscribe } from "../adapters/subscription";
import type { CoreContext } from "../CoreContext";
import { clockOffsetAtom } from "../state/clock";

const CHECK_INTERVAL_MS = 2000;
const MIN_JUMP_MS = 500;

/**
 * Cancels a change of the device's wall clock out of the offset, then calls `onJump`.
 * It works only in the foreground, because the monotonic clock stops while the device sleeps.
 */
export function watchWallClock(
  { adapters, store }: CoreContext,
  onJump: () => void,
): Unsubscribe {
  const { clock, appActivity } = adapters;
  const getClockDifferenceMs = () =>
    clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  let baselineMs = getClockDifferenceMs();

  const unsubscribe = appActivity.subscribe(() => {
    baselineMs = getClockDifferenceMs();
  });
  const interval = setInterval(() => {
    const jumpMs = Math.round(getClockDifferenceMs() - baselineMs);
    baselineMs += jumpMs;
    if (!appActivity.isForeground() || Math.abs(jumpMs) < MIN_JUMP_MS) return;
    store.set(clockOffsetAtom, (offset) =>
      offset.sampledAtMs === null
        ? offset
        : { ...offset, offsetMs: offset.offsetMs - jumpMs },
    );
    onJump();
  }, CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}
