import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";
import { Linking, Platform } from "react-native";

import { i18n } from "../../i18n";
import { logError } from "../../logError";
import type { DeepLinks, KeyValueStorage } from "../DeviceAdapters";
import type { NotificationContent, Notifications } from "../Notifications";
import { createEmitter } from "../subscription";
import type { CountdownNotification } from "./countdown/countdownNotification";
import type {
  CountdownNotificationId,
  CountdownNotifier,
} from "./countdown/createNotificationCountdown";
import { escapeHtml } from "./escapeHtml";
import { createPromptedPermission } from "./promptedPermission";

const COUNTDOWN_IDS: string[] = ["countdown", "countdown-service"];

/** Notifee refuses a trigger that is not in the future when it validates it. */
const MIN_TRIGGER_DELAY_MS = 200;

const sharedAndroidOptions = {
  smallIcon: "ic_notification",
  pressAction: { id: "default" },
  visibility: AndroidVisibility.PUBLIC,
};

const formatText = (text: string) =>
  Platform.OS === "android" ? escapeHtml(text) : text;

/** Creating a channel again changes only its name. */
function createChannel(id: NotificationContent["kind"] | "countdown") {
  const isSilent = id === "countdown";
  return notifee.createChannel({
    id,
    name: i18n.t(`lockScreen:channels.${id}`),
    // Android may hide a LOW notification from the lock screen.
    importance: isSilent ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    vibration: !isSilent,
    badge: !isSilent,
    ...(!isSilent && { sound: "default" }),
  });
}

async function createAlert(
  content: NotificationContent,
): Promise<Notification> {
  return {
    id: content.id,
    title: formatText(content.title),
    body: formatText(content.body),
    data: { url: content.url },
    android: {
      ...sharedAndroidOptions,
      channelId: await createChannel(content.kind),
      importance: AndroidImportance.HIGH,
    },
    ios: { sound: "default", interruptionLevel: "timeSensitive" },
  };
}

async function createOngoing(
  id: CountdownNotificationId,
  { chronometerEndsAt, remainingPercent, ...content }: CountdownNotification,
  asForegroundService: boolean,
): Promise<Notification> {
  return {
    id,
    subtitle: escapeHtml(content.heading),
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    data: { url: content.url },
    android: {
      ...sharedAndroidOptions,
      channelId: await createChannel("countdown"),
      category: AndroidCategory.PROGRESS,
      color: content.accentColor,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      asForegroundService,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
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

async function scheduleNotification(
  notification: Notification,
  deviceTimeMs: number,
) {
  // Notifee drops an exact trigger silently when exact alarms are not allowed.
  const { android } = await notifee.getNotificationSettings();
  const type =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(deviceTimeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: { type },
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
    !(await notifee.isChannelBlocked("countdown"));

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
      if (COUNTDOWN_IDS.includes(notification?.id ?? "")) {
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
      await notifee.displayNotification(await createAlert(content));
    },
    schedule: async (content, deviceTimeMs) =>
      scheduleNotification(await createAlert(content), deviceTimeMs),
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
    async post(id, content) {
      await notifee.displayNotification(
        await createOngoing(id, content, id === "countdown-service"),
      );
    },
    // An alarm must not start the service, so it only replaces the notification.
    schedule: async (id, content, deviceTimeMs) =>
      scheduleNotification(
        await createOngoing(id, content, false),
        deviceTimeMs,
      ),
    cancelScheduled: () => notifee.cancelTriggerNotifications(COUNTDOWN_IDS),
    async remove(id) {
      if (id === "countdown-service") {
        await notifee.stopForegroundService();
        finishServiceTask();
      }
      await notifee.cancelDisplayedNotification(id);
    },
    onDismiss: (listener) => (handleCountdownDismissal = listener),
  };

  return { notifications, notificationLinks, countdownNotifier };
}
