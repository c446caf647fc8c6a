import type { DeviceAdapters } from "../../core/adapters/DeviceAdapters";
import { logError } from "../../core/logError";
import { HOUR_MS } from "../../models/instant";
import type {
  ExpectedCountdown,
  ExpectedLockScreen,
} from "./expectedLockScreen";

/**
 * iOS ends an activity after 8 hours and starts one only in the foreground, so
 * renewing this early leaves a locked phone at least 7 hours.
 */
export const RENEWAL_AGE_MS = HOUR_MS;

/** Equal for two countdowns that the OS would draw alike. */
function getDrawingKey(expected: ExpectedCountdown, nowMs: number): string {
  const { setId, endsAt, content } = expected;
  return JSON.stringify(
    content.pause
      ? [setId, { ...content, startsAt: null }]
      : [setId, content, endsAt, nowMs >= endsAt],
  );
}

/** Returns a function that makes the OS match `expected`. Calls must not overlap. */
export function createReconciler({
  appActivity,
  clock,
  liveCountdown,
}: DeviceAdapters) {
  let writtenDrawingKey: string | null = null;
  let wasServiceRunning = false;

  async function reconcileCountdown(expected: ExpectedCountdown | null) {
    const status = await liveCountdown.getStatus();
    if (!expected) {
      if (status) await liveCountdown.end();
      return;
    }
    const { setId, endsAt, content } = expected;
    if (status?.isDismissed && status.setId === setId) return;

    const nowMs = clock.getWallTimeMs();
    const drawingKey = getDrawingKey(expected, nowMs);
    const isVisible = status !== null && !status.isDismissed;
    const needsStart = !isVisible || nowMs - status.createdAt >= RENEWAL_AGE_MS;
    const canStart =
      !liveCountdown.requiresForegroundToStart || appActivity.isForeground();

    // Updating first keeps the visible countdown right if the renewal is refused.
    if (isVisible && drawingKey !== writtenDrawingKey) {
      await liveCountdown.update(setId, endsAt, content);
      writtenDrawingKey = drawingKey;
    }
    if (needsStart && canStart) {
      await liveCountdown.start(setId, endsAt, content);
      writtenDrawingKey = drawingKey;
    }
  }

  async function reconcileService(isRunning: boolean) {
    const canWrite = !isRunning || appActivity.isForeground();
    if (isRunning !== wasServiceRunning && canWrite) {
      await liveCountdown.setServiceRunning?.(isRunning);
      wasServiceRunning = isRunning;
    }
  }

  return async function reconcileLockScreen({
    countdown,
    isServiceRunning,
  }: ExpectedLockScreen) {
    await reconcileCountdown(countdown).catch((error) =>
      logError("Updating the Lock Screen countdown", error),
    );
    await reconcileService(isServiceRunning).catch((error) =>
      logError("Updating the background service", error),
    );
  };
}
