import { Platform } from "react-native";
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from "react-native-notify-kit";

import { i18n } from "../../i18n";
import type { NotificationContent } from "../Notifications";
import type { CountdownNotification } from "./countdown/countdownNotification";
import { escapeHtml } from "./escapeHtml";

/** The id of both the countdown's notification and its channel. */
export const COUNTDOWN_ID = "countdown";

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

export async function createAlertPayload(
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

export async function createCountdownPayload({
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
export async function createServicePayload(): Promise<Notification> {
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
