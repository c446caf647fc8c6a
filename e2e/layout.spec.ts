import type { Locator } from "@playwright/test";

import { getButton, getStageCard, openTab } from "./support/controlSteps";
import { createLiveShow, raiseEmergency } from "./support/displaySteps";
import { expect, test } from "./support/fixtures";
import type { ShowApi } from "./support/showApi";

const SMALL_PHONE = { width: 320, height: 568 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };

async function getEdges(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { top: y, right: x + width, bottom: y + height, left: x };
}

async function createTwoLiveStages(api: ShowApi) {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  const mainSet = await api.startSet(await api.createSet(stageIds[0]));
  await api.startSet(await api.createSet(stageIds[1]));
  return { showId, mainSet };
}

test("an armed control stays where it is when the stage above finishes", async ({
  api,
  openOperator,
}) => {
  const { showId, mainSet } = await createTwoLiveStages(api);
  const { page } = await openOperator({
    showId,
    hasFakeClock: true,
    viewport: { width: 390, height: 1200 },
  });
  await expect(getStageCard(page)).toContainText("Running");
  await page.clock.pauseAt(Date.now() + 10_000);
  await getButton(getStageCard(page, "Forest Tent"), "Pause").click();
  const armedControl = getButton(page, "Tap again: Pause");
  const expectedEdges = await getEdges(armedControl);

  await api.sendSetCommand(mainSet, "end");

  await expect(getStageCard(page)).toContainText("Finished");
  expect(await getEdges(armedControl)).toEqual(expectedEdges);
});

test("with reduced motion an armed control does not drain", async ({
  api,
  openOperator,
}) => {
  const { showId } = await createLiveShow(api);
  const { page, relaunch } = await openOperator({ showId, hasFakeClock: true });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await relaunch();
  await expect(getButton(page, "Pause")).toBeVisible();
  await page.clock.pauseAt(Date.now() + 10_000);

  await getButton(page, "Pause").click();
  await page.clock.runFor(1500);

  await expect(page.getByTestId("arm-drain")).toHaveCSS(
    "transform",
    "matrix(1, 0, 0, 1, 0, 0)",
  );
});

test("a phone in landscape shows two stages with all their controls", async ({
  api,
  openOperator,
}) => {
  const { showId } = await createTwoLiveStages(api);

  const { page } = await openOperator({ showId, viewport: LANDSCAPE_PHONE });

  for (const stageName of ["Main Stage", "Forest Tent"]) {
    await expect(
      getButton(getStageCard(page, stageName), "Cue"),
    ).toBeInViewport({ ratio: 1 });
  }
});

test("a phone in landscape shows an empty state's action", async ({
  openOperator,
}) => {
  const { page } = await openOperator({ viewport: LANDSCAPE_PHONE });

  await expect(getButton(page, "New show")).toBeInViewport({ ratio: 1 });
});

test("the Emergency tab's label is clear of a small phone's edge", async ({
  openOperator,
}) => {
  const { page } = await openOperator({ viewport: SMALL_PHONE });

  await openTab(page, "Emergency");

  const label = page.getByRole("tab").getByText("Emergency");
  expect((await getEdges(label)).right).toBeLessThan(SMALL_PHONE.width - 4);
});

test("a long toast leaves the emergency banner uncovered", async ({
  api,
  openOperator,
}) => {
  const { showId } = await createLiveShow(api);
  const { page } = await openOperator({ showId, viewport: SMALL_PHONE });
  await expect(getButton(page, "Pause")).toBeVisible();

  await raiseEmergency(api, showId, "Stop playing and leave now. ".repeat(7));

  const toast = page.getByRole("status").filter({ hasText: "Stop playing" });
  const banner = page.getByRole("button", { name: /Emergency active/ });
  expect((await getEdges(toast)).bottom).toBeLessThanOrEqual(
    (await getEdges(banner)).top,
  );
});

test("a toast leaves Back uncovered", async ({ api, openOperator }) => {
  const { showId } = await createLiveShow(api);
  const { page } = await openOperator({ showId, viewport: SMALL_PHONE });
  await expect(getButton(page, "Pause")).toBeVisible();
  await getButton(page, "Settings").click();

  await raiseEmergency(api, showId, "Stop playing.");

  const toast = page.getByRole("status").filter({ hasText: "Stop playing" });
  expect((await getEdges(toast)).left).toBeGreaterThanOrEqual(
    (await getEdges(getButton(page, "Back"))).right,
  );
});
