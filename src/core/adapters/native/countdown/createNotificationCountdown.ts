import { z } from "zod";

import { createStoredValue } from "../../../storage/createStoredValue";
import type { DeviceClock, KeyValueStorage } from "../../DeviceAdapters";
import type {
  LiveCountdown,
  LiveCountdownContent,
  LiveCountdownStatus,
} from "../../LiveCountdown";
import {
  type CountdownNotification,
  getCountdownNotification,
} from "./countdownNotification";

export interface CountdownNotifier extends Pick<
  LiveCountdown,
  "isEnabled" | "onEnabledChange" | "requestPermission" | "setServiceRunning"
> {
  post(notification: CountdownNotification): Promise<void>;
  /** Replaces the notification at `deviceTimeMs`, with no JavaScript running. */
  schedule(
    notification: CountdownNotification,
    deviceTimeMs: number,
  ): Promise<void>;
  cancelScheduled(): Promise<void>;
  /** Removes the notification and its scheduled replacement. */
  remove(): Promise<void>;
  onDismiss(listener: () => Promise<void>): void;
}

const statusSchema = z.object({
  setId: z.string(),
  createdAt: z.number(),
  isDismissed: z.boolean(),
});

/** Android's `LiveCountdown`: one ongoing notification. */
export function createNotificationCountdown(
  notifier: CountdownNotifier,
  storage: KeyValueStorage,
  clock: DeviceClock,
): LiveCountdown {
  const storedStatus = createStoredValue<LiveCountdownStatus>(
    storage,
    "countdownNotification",
    statusSchema,
  );
  const getStatus = async () => (await storedStatus.read()) ?? null;

  async function showCountdown(endsAt: number, content: LiveCountdownContent) {
    await notifier.cancelScheduled();
    const nowMs = clock.getWallTimeMs();
    await notifier.post(getCountdownNotification(endsAt, content, nowMs));
    if (!content.pause && endsAt > nowMs) {
      const overrun = getCountdownNotification(endsAt, content, endsAt);
      await notifier.schedule(overrun, endsAt);
    }
  }

  notifier.onDismiss(async () => {
    const status = await getStatus();
    if (status) {
      await storedStatus.write({ ...status, isDismissed: true });
    }
    // The swipe may have launched this process, which then reposted it.
    await notifier.remove();
  });

  return {
    requiresForegroundToStart: false,
    isEnabled: notifier.isEnabled,
    onEnabledChange: notifier.onEnabledChange,
    requestPermission: notifier.requestPermission,
    setServiceRunning: notifier.setServiceRunning,
    getStatus,
    async start(setId, endsAt, content) {
      const createdAt = clock.getWallTimeMs();
      await storedStatus.write({ setId, createdAt, isDismissed: false });
      await showCountdown(endsAt, content);
    },
    async update(setId, endsAt, content) {
      const status = await getStatus();
      if (status && !status.isDismissed) {
        await storedStatus.write({ ...status, setId });
        await showCountdown(endsAt, content);
      }
    },
    async end() {
      await notifier.remove();
      await storedStatus.remove();
    },
  };
}
