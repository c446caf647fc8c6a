import { createMemoryStorage } from "../../../../../dev/fakes/createFakeAdapters";
import type { CountdownNotification } from "../../../../../src/core/adapters/native/countdown/countdownNotification";
import {
  type CountdownNotifier,
  createNotificationCountdown,
} from "../../../../../src/core/adapters/native/countdown/createNotificationCountdown";
import { buildCountdownContent } from "../../../../support/buildCountdownContent";

const NOW_MS = 1000;
const ENDS_AT = 60_000;
const content = buildCountdownContent();

function createAndroidDevice() {
  const storage = createMemoryStorage();
  const notifier: CountdownNotifier = {
    isEnabled: async () => true,
    onEnabledChange: () => () => {},
    requestPermission: async () => true,
    async post(notification) {
      device.notification = notification;
    },
    async schedule({ body }, deviceTimeMs) {
      device.alarm = { body, deviceTimeMs };
    },
    async cancelScheduled() {
      device.alarm = null;
    },
    async remove() {
      device.notification = null;
      device.alarm = null;
    },
    async setServiceRunning(isRunning) {
      device.isServiceRunning = isRunning;
    },
    onDismiss: (listener) => (device.dismiss = listener),
  };
  const device = {
    alarm: null as { body: string; deviceTimeMs: number } | null,
    dismiss: async () => {},
    isServiceRunning: false,
    notification: null as CountdownNotification | null,
    launch: () =>
      createNotificationCountdown(notifier, storage, {
        getWallTimeMs: () => NOW_MS,
        getMonotonicTimeMs: () => 0,
      }),
  };
  return device;
}

async function startCountdown() {
  const device = createAndroidDevice();
  const countdown = device.launch();
  await countdown.start("set-1", ENDS_AT, content);
  return { device, countdown };
}

test("a countdown alone is one notification with no service", async () => {
  const { device } = await startCountdown();
  expect(device.notification?.title).toBe(content.title);
  expect(device.isServiceRunning).toBe(false);
});

test("the overrun wording is scheduled for zero", async () => {
  const { device } = await startCountdown();
  expect(device.alarm).toEqual({
    body: expect.stringContaining("Overrun since 21:00"),
    deviceTimeMs: ENDS_AT,
  });
});

test("a pause cancels the scheduled overrun", async () => {
  const { device, countdown } = await startCountdown();
  const pause = { digits: "0:59", remainingFraction: 1 };
  await countdown.update("set-1", ENDS_AT, { ...content, pause });
  expect(device.alarm).toBeNull();
});

test("nothing is scheduled for a countdown that is past zero", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.update("set-1", NOW_MS - 1, content);
  expect(device.alarm).toBeNull();
});

test("ending removes the notification, its alarm and its status", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.end();
  expect(device.notification).toBeNull();
  expect(device.alarm).toBeNull();
  expect(await countdown.getStatus()).toBeNull();
});

test("ending the countdown leaves the service running", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.setServiceRunning!(true);
  await countdown.end();
  expect(device.isServiceRunning).toBe(true);
});

test("a countdown outlives the service", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.setServiceRunning!(true);
  await countdown.setServiceRunning!(false);
  expect(device.notification?.title).toBe(content.title);
});

test("a relaunch knows the countdown of the previous process", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.update("set-2", ENDS_AT, content);
  expect(await device.launch().getStatus()).toEqual({
    setId: "set-2",
    createdAt: NOW_MS,
    isDismissed: false,
  });
});

test("a dismissal survives a relaunch", async () => {
  const { device } = await startCountdown();
  await device.dismiss();
  expect(await device.launch().getStatus()).toMatchObject({
    isDismissed: true,
  });
});

test("neither an update nor the alarm reposts a dismissed countdown", async () => {
  const { device, countdown } = await startCountdown();
  await device.dismiss();
  await countdown.update("set-1", ENDS_AT, content);
  expect(device.notification).toBeNull();
  expect(device.alarm).toBeNull();
});
