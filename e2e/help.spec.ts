import type { Page } from "@playwright/test";

import { getButton, getField, tapTwice } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";

const getNotifications = (page: Page) =>
  page.evaluate(() => window.setcallAdapters.notifications.shown);

async function requestHelp(page: Page, reason: string) {
  await tapTwice(page, "Request help");
  await getField(page, "Reason").fill(reason);
  await getButton(page, "Send").click();
}

test("acceptance 8: a help request notifies every signed-in member and is open in the inbox", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const monitor = await openScreen({ stageId });
  const operators = [
    await openOperator({ showId }),
    await openOperator({ name: "Theo" }),
  ];

  await requestHelp(monitor.page, "mic");

  for (const { page } of operators) {
    await expect
      .poll(() => getNotifications(page))
      .toMatchObject([{ kind: "help", body: expect.stringContaining("mic") }]);
    await page.evaluate(() => {
      const { deepLinks, notifications } = window.setcallAdapters;
      deepLinks.openUrl(notifications.shown[0]!.url);
    });
    await expect(page.getByRole("region", { name: "mic" })).toContainText(
      "Open",
    );
  }
});

test("Acknowledge shows the artist who is on it", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({
    showId,
    name: "Ana",
    url: "setcall://help",
  });
  await requestHelp(monitor.page, "mic");

  await getButton(page, "Acknowledge").click();

  await expect(monitor.page.getByText("Ana is on it")).toBeVisible();
});

test("a member who was offline is notified on reconnecting", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const monitor = await openScreen({ stageId });
  const operator = await openOperator({ showId });
  await expect(getButton(operator.page, "Add set")).toBeVisible();
  operator.uplink.cut();
  await requestHelp(monitor.page, "mic");
  await expect(monitor.page.getByText("No crew connected")).toBeVisible({
    timeout: 15_000,
  });

  operator.uplink.restore();

  await expect.poll(() => getNotifications(operator.page)).toHaveLength(1);
  await expect(monitor.page.getByText("Sent", { exact: true })).toBeVisible();
});
