// react-native-notify-kit is notifee's successor, with the same API. Notifee
// itself calls `reactNativeHost`, which throws in React Native 0.89.
import { Linking, Platform } from "react-native";
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";

import { i18n } from "../../i18n";
import { logError } from "../../logError";
import type { DeepLinks, KeyValueStorage } from "../DeviceAdapters";
import type { NotificationContent, Notifications } from "../Notifications";
import { createEmitter } from "../subscription";
import type { CountdownNotification } from "./countdown/countdownNotification";
import type { CountdownNotifier } from "./countdown/createNotificationCountdown";
import { escapeHtml } from "./escapeHtml";
import { createPromptedPermission } from "./promptedPermission";

/** Notifee refuses a trigger that is not in the future when it validates it. */
const MIN_TRIGGER_DELAY_MS = 200;

/** The id of both the countdown's notification and its channel. */
const COUNTDOWN_ID = "countdown";

const sharedAndroidOptions = {
  smallIcon: "ic_notification",
  pressAction: { id: "default" },
  visibility: AndroidVisibility.PUBLIC,
};

const ongoingOptions = {
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
};

const formatText = (text: string) =>
  Platform.OS === "android" ? escapeHtml(text) : text;

/** Creating a channel again changes only its name. */
function createChannel(
  id: NotificationContent["kind"] | typeof COUNTDOWN_ID | "service",
  importance: AndroidImportance,
) {
  const isAlert = importance === AndroidImportance.HIGH;
  return notifee.createChannel({
    id,
    name: i18n.t(`lockScreen:channels.${id}`),
    importance,
    visibility: AndroidVisibility.PUBLIC,
    vibration: isAlert,
    badge: isAlert,
    ...(isAlert && { sound: "default" }),
  });
}

async function createAlertPayload(
  content: NotificationContent,
): Promise<Notification> {
  return {
    id: content.id,
    title: formatText(content.title),
    body: formatText(content.body),
    data: { url: content.url },
    android: {
      ...sharedAndroidOptions,
      channelId: await createChannel(content.kind, AndroidImportance.HIGH),
      importance: AndroidImportance.HIGH,
    },
    ios: { sound: "default", interruptionLevel: "timeSensitive" },
  };
}

async function createCountdownPayload({
  chronometerEndsAt,
  remainingPercent,
  ...content
}: CountdownNotification): Promise<Notification> {
  return {
    id: COUNTDOWN_ID,
    subtitle: escapeHtml(content.heading),
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    data: { url: content.url },
    android: {
      ...sharedAndroidOptions,
      ...ongoingOptions,
      // Android may hide a LOW notification from the lock screen.
      channelId: await createChannel(COUNTDOWN_ID, AndroidImportance.DEFAULT),
      category: AndroidCategory.PROGRESS,
      color: content.accentColor,
      ...(chronometerEndsAt !== null && {
        showChronometer: true,
        chronometerDirection: "down",
        timestamp: Math.round(chronometerEndsAt),
      }),
      ...(remainingPercent !== null && {
        progress: { max: 100, current: remainingPercent },
      }),
    },
  };
}

/**
 * The library answers a swipe by reposting the service's first notification,
 * so this one never changes and the countdown is a separate notification.
 */
async function createServicePayload(): Promise<Notification> {
  return {
    id: "service",
    title: i18n.t("lockScreen:service.title"),
    body: i18n.t("lockScreen:service.body"),
    data: { url: "setcall://run" },
    android: {
      ...sharedAndroidOptions,
      ...ongoingOptions,
      channelId: await createChannel("service", AndroidImportance.LOW),
      category: AndroidCategory.SERVICE,
      // Android bundles ungrouped notifications, which would fold the countdown away.
      groupId: "service",
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  };
}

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
