import type { Page } from "@playwright/test";

import { getButton, openTab, tapTwice } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";
import { pairMonitor } from "./support/pairingSteps";

const getScreenCard = (page: Page, name = "Wedge monitor") =>
  page.getByRole("button", { name });

test("a pair code is replaced by a confirmation when a second device enters it", async ({
  api,
  openOperator,
  openGuest,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { artist: "Velvet Arcade" });
  const { page } = await openOperator({ showId });
  const guest = await openGuest();
  await pairMonitor(page, guest.page, "Drum riser");

  await expect(page.getByText("Drum riser is paired")).toBeVisible();
  await expect(guest.page.getByText("Velvet Arcade")).toBeVisible();
});

test("a preview keeps what an offline screen last reported", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.startSet(
    await api.createSet(stageId, { artist: "Velvet Arcade" }),
  );
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });
  await expect(getButton(page, "Pause")).toBeVisible();
  await openTab(page, "Screens");
  await expect(
    page.getByRole("img", { name: "Screen preview: Velvet Arcade" }),
  ).toBeVisible();

  monitor.uplink.dropPackets();
  await api.sendSetCommand(set, "edit", { artist: "Saint Cassette" });

  await expect(getScreenCard(page)).toContainText(/Offline · \d+ s/, {
    timeout: 25_000,
  });
  await expect(
    page.getByRole("img", { name: "Screen preview: Velvet Arcade" }),
  ).toBeVisible();
});

test("a reassigned screen follows its new stage at once", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  await api.createSet(stageIds[1], { artist: "Low Orbit Choir" });
  const monitor = await openScreen({ stageId: stageIds[0] });
  const { page } = await openOperator({ showId });
  await openTab(page, "Screens");
  await getScreenCard(page).click();

  await page.getByRole("radio", { name: "Forest Tent" }).click();
  await tapTwice(page, "Save");

  await expect(monitor.page.getByText("Low Orbit Choir")).toBeVisible();
});

test("one board can be blacked out from the Screens tab", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { artist: "Velvet Arcade" });
  const board = await openScreen({ stageId, role: "board" });
  const { page } = await openOperator({ showId });
  await expect(board.page.getByText("Velvet Arcade")).toBeVisible();
  await openTab(page, "Screens");
  await getScreenCard(page, "Lineup board").click();

  await tapTwice(page, "Blackout");

  await expect(page.getByText("On 1 of 1 screen")).toBeVisible();
  await expect(board.page.getByText("Velvet Arcade")).toBeHidden();
});

test("unpairing ends the screen's session at once", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });
  await openTab(page, "Screens");
  await getScreenCard(page).click();

  await tapTwice(page, "Unpair");

  await expect(
    monitor.page.getByText("This screen was unpaired"),
  ).toBeVisible();
  await expect(page.getByText("No screens yet")).toBeVisible();
});

test("Run warns about a screen on a past show, and one action moves it", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const pastShow = await api.createShow({
    name: "Day one",
    date: "2020-07-17",
  });
  const { showId, stageId } = await api.createShow({ name: "Day two" });
  await api.createSet(stageId, { artist: "Velvet Arcade" });
  const monitor = await openScreen({ stageId: pastShow.stageId });
  const { page } = await openOperator({ showId });

  await page
    .getByRole("button", { name: /1 screen is still on a past show/ })
    .click();
  await tapTwice(page, "Move 1 screen");

  await expect(monitor.page.getByText("Velvet Arcade")).toBeVisible();
  await expect(page.getByText(/still on a past show/)).toBeHidden();
});
