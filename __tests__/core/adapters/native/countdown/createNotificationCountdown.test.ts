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
const standby = { heading: "Main Stage", title: "No set running", url: "" };

function createAndroidDevice() {
  const storage = createMemoryStorage();
  const tray = new Map<string, CountdownNotification>();
  const notifier: CountdownNotifier = {
    isEnabled: async () => true,
    onEnabledChange: () => () => {},
    requestPermission: async () => true,
    async post(id, notification) {
      tray.set(id, notification);
    },
    async schedule(id, { body }, deviceTimeMs) {
      device.alarm = { id, body, deviceTimeMs };
    },
    async cancelScheduled() {
      device.alarm = null;
    },
    async remove(id) {
      tray.delete(id);
    },
    onDismiss: (listener) => (device.dismiss = listener),
  };
  const device = {
    alarm: null as { id: string; body: string; deviceTimeMs: number } | null,
    dismiss: async () => {},
    listTitles: () => [...tray].map(([id, { title }]) => [id, title]),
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
  expect(device.listTitles()).toEqual([["countdown", content.title]]);
});

test("the overrun wording is scheduled for zero", async () => {
  const { device } = await startCountdown();
  expect(device.alarm).toEqual({
    id: "countdown",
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
  expect(device.listTitles()).toEqual([]);
  expect(device.alarm).toBeNull();
  expect(await countdown.getStatus()).toBeNull();
});

test("the service takes over the countdown instead of adding a notification", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.setBackgroundService!(standby);
  expect(device.listTitles()).toEqual([["countdown-service", content.title]]);
});

test("the service keeps running between sets", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.setBackgroundService!(standby);
  await countdown.end();
  expect(device.listTitles()).toEqual([["countdown-service", standby.title]]);
});

test("a countdown outlives the service", async () => {
  const { device, countdown } = await startCountdown();
  await countdown.setBackgroundService!(standby);
  await countdown.setBackgroundService!(null);
  expect(device.listTitles()).toEqual([["countdown", content.title]]);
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

test("neither an update nor the alarm revives a dismissed countdown", async () => {
  const { device, countdown } = await startCountdown();
  await device.dismiss();
  await countdown.update("set-1", ENDS_AT, content);
  expect(device.listTitles()).toEqual([]);
  expect(device.alarm).toBeNull();
});
