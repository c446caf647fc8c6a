import { addMinutes } from "date-fns";

import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openLockScreen } from "../support/lockScreenSteps";

test("the countdown in each state", async ({ api, openOperator }) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId, {
    artist: "The Paper Lanterns",
    plannedStart: addMinutes(new Date(), -26),
    durationSeconds: 2700,
  });
  await api.createSet(stageId, {
    artist: "Mirela & the Tides",
    plannedStart: addMinutes(new Date(), 40),
  });
  const { card, page } = await openLockScreen(await openOperator({ showId }));
  await capture(page, "lock-screen-empty");

  await api.startSet(set, { elapsedSeconds: 1578 });
  await expect(card).toContainText("Ends");
  await capture(page, "lock-screen-running");

  await api.sendSetCommand(set, "pause");
  await expect(card).toContainText("Paused");
  await capture(page, "lock-screen-paused");

  await api.sendSetCommand(set, "resume");
  await api.sendSetCommand(set, "edit", {
    artist: "The Extraordinarily Long-Named Philharmonic of the Outer Hebrides",
    durationSeconds: 1500,
  });
  await expect(card).toContainText("Overrun since");
  await capture(page, "lock-screen-overrun");
});

test("the pin with the countdown switched off", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId));
  const { page } = await openOperator({ showId, url: "setcall://run" });
  await expect(page.getByRole("button", { name: "Unpin" })).toBeVisible();
  await page.evaluate(() =>
    window.setcallAdapters.liveCountdown.setEnabled(false),
  );
  await page.getByRole("button", { name: "countdown is off" }).click();
  await expect(page.getByText("Open settings")).toBeVisible();
  await capture(page, "lock-screen-off");
});
