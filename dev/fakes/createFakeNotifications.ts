import type {
  NotificationContent,
  Notifications,
  PermissionStatus,
} from "../../src/core/adapters/Notifications";

interface ScheduledNotification extends NotificationContent {
  deviceTimeMs: number;
}

export interface FakeNotifications extends Notifications {
  /** The notification tray. Nothing enters it without permission. */
  shown: NotificationContent[];
  scheduled: ScheduledNotification[];
  permission: PermissionStatus;
  /** What the user answers when the permission is undetermined. */
  promptAnswer: PermissionStatus;
  systemSettingsOpenCount: number;
}

export function createFakeNotifications(): FakeNotifications {
  function removeNotification(id: string) {
    fake.shown = fake.shown.filter((content) => content.id !== id);
    fake.scheduled = fake.scheduled.filter((content) => content.id !== id);
  }

  const fake: FakeNotifications = {
    shown: [],
    scheduled: [],
    permission: "granted",
    promptAnswer: "granted",
    systemSettingsOpenCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined") {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
    async show(content) {
      removeNotification(content.id);
      if (fake.permission === "granted") {
        fake.shown.push(content);
      }
    },
    async schedule(content, deviceTimeMs) {
      removeNotification(content.id);
      fake.scheduled.push({ ...content, deviceTimeMs });
    },
    cancel: async (id) => removeNotification(id),
  };
  return fake;
}
