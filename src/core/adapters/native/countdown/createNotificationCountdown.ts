import { z } from "zod";

import { createStoredValue } from "../../../storage/createStoredValue";
import type { DeviceClock, KeyValueStorage } from "../../DeviceAdapters";
import type {
  LiveCountdown,
  LiveCountdownContent,
  LiveCountdownStatus,
  StandbyContent,
} from "../../LiveCountdown";
import {
  type CountdownNotification,
  getCountdownNotification,
  getStandbyNotification,
} from "./countdownNotification";

/**
 * Stopping the service removes its notification asynchronously, so a countdown
 * that outlives the service needs an id of its own.
 */
export type CountdownNotificationId = "countdown" | "countdown-service";

export interface CountdownNotifier extends Pick<
  LiveCountdown,
  "isEnabled" | "onEnabledChange" | "requestPermission"
> {
  /** Posting "countdown-service" starts the foreground service. */
  post(
    id: CountdownNotificationId,
    notification: CountdownNotification,
  ): Promise<void>;
  /** Replaces the notification at `deviceTimeMs`, with no JavaScript running. */
  schedule(
    id: CountdownNotificationId,
    notification: CountdownNotification,
    deviceTimeMs: number,
  ): Promise<void>;
  cancelScheduled(): Promise<void>;
  /** Removing "countdown-service" stops the foreground service. */
  remove(id: CountdownNotificationId): Promise<void>;
  onDismiss(listener: () => Promise<void>): void;
}

const statusSchema = z.object({
  setId: z.string(),
  createdAt: z.number(),
  isDismissed: z.boolean(),
});

/** Android's `LiveCountdown`: one ongoing notification, shared with the service. */
export function createNotificationCountdown(
  notifier: CountdownNotifier,
  storage: KeyValueStorage,
  clock: DeviceClock,
): LiveCountdown {
  let countdown: { endsAt: number; content: LiveCountdownContent } | null =
    null;
  let standby: StandbyContent | null = null;

  const storedStatus = createStoredValue<LiveCountdownStatus>(
    storage,
    "countdownNotification",
    statusSchema,
  );
  const getStatus = async () => (await storedStatus.read()) ?? null;

  async function render() {
    const id = standby ? "countdown-service" : "countdown";
    await notifier.cancelScheduled();
    if (standby || !countdown) {
      await notifier.remove("countdown");
    }
    if (countdown) {
      const { endsAt, content } = countdown;
      const nowMs = clock.getWallTimeMs();
      await notifier.post(id, getCountdownNotification(endsAt, content, nowMs));
      if (!content.pause && endsAt > nowMs) {
        const overrun = getCountdownNotification(endsAt, content, endsAt);
        await notifier.schedule(id, overrun, endsAt);
      }
    } else if (standby) {
      await notifier.post(id, getStandbyNotification(standby));
    }
  }

  notifier.onDismiss(async () => {
    countdown = null;
    const status = await getStatus();
    if (status) {
      await storedStatus.write({ ...status, isDismissed: true });
    }
    await notifier.cancelScheduled();
    // The swipe may have launched this process, which then reposted it.
    await notifier.remove("countdown");
  });

  return {
    requiresForegroundToStart: false,
    isEnabled: notifier.isEnabled,
    onEnabledChange: notifier.onEnabledChange,
    requestPermission: notifier.requestPermission,
    getStatus,
    async start(setId, endsAt, content) {
      const createdAt = clock.getWallTimeMs();
      await storedStatus.write({ setId, createdAt, isDismissed: false });
      countdown = { endsAt, content };
      await render();
    },
    async update(setId, endsAt, content) {
      const status = await getStatus();
      if (status && !status.isDismissed) {
        await storedStatus.write({ ...status, setId });
        countdown = { endsAt, content };
        await render();
      }
    },
    async end() {
      countdown = null;
      await render();
      await storedStatus.remove();
    },
    async setBackgroundService(nextStandby) {
      standby = nextStandby;
      if (!standby) {
        await notifier.remove("countdown-service");
      }
      await render();
    },
  };
}
