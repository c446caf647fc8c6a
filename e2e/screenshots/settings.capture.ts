import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openOrderTab, openSet } from "../support/orderSteps";
import { openSettings } from "../support/signInSteps";

test("Settings", async ({ openOperator }) => {
  const { page } = await openOperator();
  await openSettings(page);
  await capture(page, "settings");

  const signOutRow = page.getByRole("button", {
    name: "Sign out",
    exact: true,
  });
  await capture(page, "settings-end", () =>
    signOutRow.scrollIntoViewIfNeeded(),
  );

  await page.getByRole("button", { name: "Sign out other devices" }).click();
  await capture(page, "settings-sign-out-others");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "About Setcall" }).click();
  await page.getByRole("button", { name: "@date-fns/tz" }).click();
  await capture(page, "settings-about");
});

test("Settings with a long name and blocked permissions", async ({
  openOperator,
}) => {
  const { page } = await openOperator({
    name: "Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Cruz",
    notifications: "denied",
  });
  await openSettings(page);
  await page.evaluate(() => {
    window.setcallAdapters.localLinkPermissions.status = {
      wifi: "granted",
      bluetooth: "denied",
    };
    window.setcallAdapters.appActivity.setForeground(true);
  });
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await capture(page, "settings-blocked");
  await capture(page, "settings-bluetooth-blocked", () =>
    page.getByText("over a blocked connection").scrollIntoViewIfNeeded(),
  );
});

test("Settings before the permission prompts", async ({ openOperator }) => {
  const { page } = await openOperator({ notifications: "undetermined" });
  await openSettings(page);
  await expect(page.getByText("Allow notifications")).toBeVisible();
  await capture(page, "settings-not-asked");
});

test("signing out with a queue", async ({ api, openOperator }) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { artist: "Low Tide" });
  const { page, uplink } = await openOperator({ showId });
  await openOrderTab(page);
  await openSet(page, "Low Tide");
  uplink.cut();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Tap again" }).click();
  await openSettings(page);
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await expect(page.getByText("1 change hasn’t been sent")).toBeVisible();
  await capture(page, "settings-sign-out-queue");
});
