import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getStageCard,
  openTab,
  tapTwice,
} from "./support/controlSteps";
import { expect, test } from "./support/fixtures";
import { getSetRows } from "./support/orderSteps";
import { pairMonitor } from "./support/pairingSteps";
import { getCodeField, openCodeStep } from "./support/signInSteps";

const STAGE_NAMES = ["Main Stage", "Forest Tent", "Harbour Stage"];

async function createShow(page: Page) {
  await getButton(page, "New show").click();
  await getField(page, "Show name").fill("Northlight Festival");
  for (const [index, stageName] of STAGE_NAMES.entries()) {
    if (index > 0) await getButton(page, "Add stage").click();
    await getField(page, `Stage ${index + 1} name`).fill(stageName);
  }
  await getButton(page, "Create show").click();
}

async function addSet(page: Page, artist: string, minutes: number) {
  await getButton(page, "Add set").click();
  await getField(page, "Artist").fill(artist);
  await getField(page, "Duration").fill(String(minutes));
  await tapTwice(page, "Save");
  await expect(getSetRows(page).last()).toContainText(artist);
}

test("a stage manager runs a show from sign-in to the last changeover, through the UI alone", async ({
  openGuest,
  organization,
  server,
}) => {
  test.slow();
  const email = await organization.invite();
  const { page } = await openGuest();
  const { page: monitor } = await openGuest();
  const card = getStageCard(page);
  const monitorTimer = monitor.getByRole("timer");

  await test.step("sign in with the mailed code", async () => {
    await openCodeStep(page, email);
    await getCodeField(page).pressSequentially(server.getSignInCode(email));
    await expect(page.getByText("No shows yet")).toBeVisible();
  });

  await test.step("create a show and its running order", async () => {
    await createShow(page);
    await addSet(page, "Velvet Arcade", 30);
    await addSet(page, "Saint Cassette", 45);
    await addSet(page, "DJ Halcyon", 20);
    await page.getByRole("radio", { name: "Forest Tent" }).click();
    await addSet(page, "Kōji Static", 40);
  });

  await test.step("pair a monitor", async () => {
    await pairMonitor(page, monitor, "Drum riser");
    await getButton(page, "Done").click();
    await expect(monitor.getByText("Velvet Arcade")).toBeVisible();
  });

  await test.step("start", async () => {
    await openTab(page, "Run");
    await tapTwice(card, "Start");
    await expect(monitorTimer).toHaveText(/^29:\d\d$/);
  });

  await test.step("pause", async () => {
    await tapTwice(card, "Pause");
    await expect(card).toContainText("Paused");
    await expect(monitor.getByText("Paused")).toBeVisible();
    await expect(monitorTimer).toHaveText(
      await card.getByRole("timer").innerText(),
    );
  });

  await test.step("resume", async () => {
    await tapTwice(card, "Resume");
    await expect(monitor.getByText("Paused")).toBeHidden();
  });

  await test.step("extend", async () => {
    await tapTwice(card, "Extend by 5 minutes");
    await expect(monitorTimer).toHaveText(/^3[34]:\d\d$/);
  });

  await test.step("end the set", async () => {
    await tapTwice(card, "End set");
    await expect(card).toContainText("Between sets");
    await expect(monitor.getByText("Saint Cassette")).toBeVisible();
    await expect(monitor.getByText("On stage in")).toBeVisible();
  });

  await test.step("start the next set and change over", async () => {
    await tapTwice(card, "Start");
    await expect(monitorTimer).toHaveText(/^44:\d\d$/);
    await tapTwice(card, "Changeover");
    await expect(monitor.getByText("DJ Halcyon")).toBeVisible();
    await expect(monitorTimer).toHaveText(/^19:\d\d$/);
  });

  await test.step("the other stages are as they were", async () => {
    await expect(getStageCard(page, "Forest Tent")).toContainText("Pending");
    await expect(getStageCard(page, "Harbour Stage")).toContainText(
      "No sets yet",
    );
  });
});
