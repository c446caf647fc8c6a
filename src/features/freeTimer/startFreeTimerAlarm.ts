import type { Unsubscribe } from "../../core/adapters/subscription";
import type { CoreContext } from "../../core/CoreContext";
import { i18n } from "../../core/i18n";
import { logError } from "../../core/logError";
import { localTimerAtom } from "../../core/state/preferences";
import { formatCountdown } from "../../models/countdown";
import { SECOND_MS } from "../../models/instant";
import { getLocalTimerCountdown } from "../../models/LocalTimer";

const NOTIFICATION_ID = "free-timer";

/** Keeps a haptic and a local notification scheduled for the free timer's zero. */
export function startFreeTimerAlarm({
  adapters: { clock, haptics, notifications },
  store,
}: Pick<CoreContext, "adapters" | "store">): Unsubscribe {
  let hapticTimeout: ReturnType<typeof setTimeout> | undefined;
  let notificationTask = Promise.resolve();

  function getEndsAtMs(): number | null {
    const timer = store.get(localTimerAtom);
    return timer && getLocalTimerCountdown(timer).endsAtMs;
  }

  function scheduleHaptic() {
    clearTimeout(hapticTimeout);
    const endsAtMs = getEndsAtMs();
    if (endsAtMs === null || endsAtMs <= clock.getWallTimeMs()) return;
    hapticTimeout = setTimeout(() => {
      // A suspended app runs the timeout on waking, long after the notification.
      if (clock.getWallTimeMs() - endsAtMs < SECOND_MS)
        haptics.trigger("alert");
    }, endsAtMs - clock.getWallTimeMs());
  }

  async function scheduleNotification() {
    if (
      getEndsAtMs() !== null &&
      (await notifications.getPermission()) === "undetermined"
    ) {
      await notifications.requestPermission();
    }
    // Read after the prompt, during which the timer may have changed.
    const timer = store.get(localTimerAtom);
    const endsAtMs = getEndsAtMs();
    if (timer === null || endsAtMs === null)
      return notifications.cancel(NOTIFICATION_ID);
    if (endsAtMs <= clock.getWallTimeMs()) return;
    await notifications.schedule(
      {
        id: NOTIFICATION_ID,
        kind: "timer",
        title: i18n.t("freeTimer:notification.title"),
        body: i18n.t("freeTimer:notification.body", {
          duration: formatCountdown(timer.durationSeconds, true),
        }),
        url: "setcall://timer",
      },
      endsAtMs,
    );
  }

  const unsubscribe = store.sub(localTimerAtom, () => {
    scheduleHaptic();
    notificationTask = notificationTask
      .then(scheduleNotification)
      .catch((error) => logError("Scheduling the timer notification", error));
  });
  return () => {
    unsubscribe();
    clearTimeout(hapticTimeout);
  };
}
