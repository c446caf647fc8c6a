// react-native-notify-kit is notifee's successor, with the same API. Notifee
// itself calls `reactNativeHost`, which throws in React Native 0.89.
import { Linking } from "react-native";
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";

import { logError } from "../../logError";
import type { DeepLinks, KeyValueStorage } from "../DeviceAdapters";
import type { Notifications } from "../Notifications";
import { createEmitter } from "../subscription";
import type { CountdownNotifier } from "./countdown/createNotificationCountdown";
import {
  COUNTDOWN_ID,
  createAlertPayload,
  createCountdownPayload,
  createServicePayload,
} from "./notifeePayloads";
import { createPromptedPermission } from "./promptedPermission";

/** Notifee refuses a trigger that is not in the future when it validates it. */
const MIN_TRIGGER_DELAY_MS = 200;

async function scheduleNotification(
  notification: Notification,
  deviceTimeMs: number,
) {
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(deviceTimeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === "string" ? url : null;
}

const isAuthorized = (settings: { authorizationStatus: AuthorizationStatus }) =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Call once, at launch: notifee keeps one background handler and one service task. */
export function createNotifeeAdapters(storage: KeyValueStorage) {
  const pressEmitter = createEmitter<string>();
  const enabledEmitter = createEmitter<boolean>();
  let handleCountdownDismissal = async () => {};
  let finishServiceTask = () => {};

  const permission = createPromptedPermission(
    "notifications",
    {
      isGranted: () => notifee.getNotificationSettings().then(isAuthorized),
      prompt: () => notifee.requestPermission().then(isAuthorized),
    },
    storage,
  );

  const isCountdownEnabled = async () =>
    (await permission.getStatus()) === "granted" &&
    !(await notifee.isChannelBlocked(COUNTDOWN_ID));

  const reportEnablement = async () =>
    enabledEmitter.emit(await isCountdownEnabled());

  async function requestPermission() {
    const status = await permission.request();
    await reportEnablement();
    return status;
  }

  async function handleEvent({ type, detail: { notification } }: Event) {
    const url = getUrl(notification);
    if (type === EventType.PRESS && url) {
      pressEmitter.emit(url);
    } else if (type === EventType.DISMISSED) {
      if (notification?.id === COUNTDOWN_ID) {
        await handleCountdownDismissal();
      }
    } else if (
      type === EventType.APP_BLOCKED ||
      type === EventType.CHANNEL_BLOCKED
    ) {
      await reportEnablement();
    }
  }

  const handleEventOrLog = (event: Event) =>
    handleEvent(event).catch((error) =>
      logError("Handling a notification event", error),
    );
  notifee.onForegroundEvent(handleEventOrLog);
  notifee.onBackgroundEvent(handleEventOrLog);
  // While this task is pending, JavaScript timers run with the screen off.
  notifee.registerForegroundService(
    () => new Promise((resolve) => (finishServiceTask = resolve)),
  );

  const notifications: Notifications = {
    getPermission: permission.getStatus,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    async show(content) {
      await notifee.displayNotification(await createAlertPayload(content));
    },
    schedule: async (content, deviceTimeMs) =>
      scheduleNotification(await createAlertPayload(content), deviceTimeMs),
    cancel: (id) => notifee.cancelNotification(id),
  };

  const notificationLinks: DeepLinks = {
    getInitialUrl: async () =>
      getUrl((await notifee.getInitialNotification())?.notification),
    subscribe: pressEmitter.subscribe,
  };

  const countdownNotifier: CountdownNotifier = {
    isEnabled: isCountdownEnabled,
    onEnabledChange: enabledEmitter.subscribe,
    requestPermission: () => requestPermission().then(isCountdownEnabled),
    async post(content) {
      await notifee.displayNotification(await createCountdownPayload(content));
    },
    schedule: async (content, deviceTimeMs) =>
      scheduleNotification(await createCountdownPayload(content), deviceTimeMs),
    cancelScheduled: () => notifee.cancelTriggerNotification(COUNTDOWN_ID),
    remove: () => notifee.cancelNotification(COUNTDOWN_ID),
    async setServiceRunning(isRunning) {
      if (isRunning) {
        await notifee.displayNotification(await createServicePayload());
      } else {
        await notifee.stopForegroundService();
        finishServiceTask();
      }
    },
    onDismiss: (listener) => (handleCountdownDismissal = listener),
  };

  return { notifications, notificationLinks, countdownNotifier };
}
