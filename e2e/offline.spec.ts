import type { Page } from "@playwright/test";

import { getButton, openTab, tapTwice } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";

const getQueueBanner = (page: Page) =>
  page.getByRole("button", { name: /No internet|attention/ });

test("Wi-Fi with no internet behind it counts as offline, and the action is delivered later", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId);
  const operator = await openOperator({ showId });
  await expect(getButton(operator.page, "Start")).toBeVisible();

  operator.uplink.dropPackets();
  await tapTwice(operator.page, "Start");
  await expect(getQueueBanner(operator.page)).toContainText("1 queued", {
    timeout: 15_000,
  });
  operator.uplink.restore();

  await expect(getQueueBanner(operator.page)).toBeHidden({ timeout: 15_000 });
  expect((await api.getSet(set)).state).toBe("running");
});

test("killed and reopened with no network, the app opens its show and lists its queue", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { artist: "Velvet Arcade" });
  const operator = await openOperator({ showId });
  await expect(getButton(operator.page, "Start")).toBeVisible();
  operator.uplink.cut();
  await tapTwice(operator.page, "Start");
  await expect(getButton(operator.page, "Pause")).toBeVisible();

  await operator.relaunch();
  await expect(getButton(operator.page, "Pause")).toBeVisible();
  await getQueueBanner(operator.page).click();

  await expect(operator.page.getByText("Start Velvet Arcade")).toBeVisible();
});

test("a set started offline survives another operator's edit through Apply again", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId);
  const operator = await openOperator({ showId });
  await expect(getButton(operator.page, "Start")).toBeVisible();
  operator.uplink.cut();
  await tapTwice(operator.page, "Start");
  await api.sendSetCommand(set, "edit", { durationSeconds: 2400 });
  const restoredAtMs = Date.now();
  operator.uplink.restore();

  await operator.page.getByRole("button", { name: /attention/ }).click();
  await tapTwice(operator.page, "Apply again");

  await expect.poll(async () => (await api.getSet(set)).state).toBe("running");
  expect(Date.parse((await api.getSet(set)).startedAt!)).toBeLessThan(
    restoredAtMs,
  );
});

test("acceptance 7: with the uplink cut, Pause reaches the monitor and Screens shows the link as local", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId));
  const monitor = await openScreen({ stageId, hasLocalLink: true });
  const operator = await openOperator({ showId, hasLocalLink: true });
  await expect(getButton(operator.page, "Pause")).toBeVisible();
  await expect(monitor.page.getByRole("timer")).toBeVisible();

  operator.uplink.cut();
  monitor.uplink.cut();
  await expect(getQueueBanner(operator.page)).toContainText(
    "1 screen on the local link",
  );
  await tapTwice(operator.page, "Pause");

  await expect(monitor.page.getByText("Paused")).toBeVisible({ timeout: 1000 });
  await openTab(operator.page, "Screens");
  await expect(
    operator.page.getByRole("button", { name: "Wedge monitor" }),
  ).toContainText("Local");
});
