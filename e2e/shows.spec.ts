import type { Page } from "@playwright/test";

import type { ShowSummary } from "../src/models/protocol";
import { getButton, getField, tapTwice } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";
import {
  createLineup,
  FUTURE_DATE,
  getSetRows,
  openOrderTab,
} from "./support/orderSteps";
import type { ShowApi } from "./support/showApi";

const SHOW_NAME = "Harbour Lights Festival";

async function listShows(api: ShowApi) {
  return (await api.request<{ shows: ShowSummary[] }>("GET", "/shows")).shows;
}

async function openShowMenu(page: Page) {
  await page.getByRole("tab", { name: "Shows" }).click();
  await getButton(page, `Options for ${SHOW_NAME}`).click();
}

async function openShowEditor(page: Page) {
  await openShowMenu(page);
  await getButton(page, "Edit show").click();
  await getField(page, "Show name").waitFor();
}

async function selectTimeZone(page: Page, city: string) {
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByLabel("Search by city or country").fill(city);
  await getButton(page, city).click();
}

test("a new show opens on its empty running order", async ({
  api,
  openOperator,
}) => {
  const { page } = await openOperator();
  await getButton(page, "New show").click();
  await getField(page, "Show name").fill("Northlight Festival");
  await selectTimeZone(page, "Berlin");
  await getField(page, "Stage 1 name").fill("Main Stage");
  await getButton(page, "Add stage").click();
  await getField(page, "Stage 2 name").fill("Forest Tent");

  await getButton(page, "Create show").click();

  await expect(
    page.getByText("Add the first act on Main Stage."),
  ).toBeVisible();
  expect(await listShows(api)).toMatchObject([
    {
      name: "Northlight Festival",
      timeZone: "Europe/Berlin",
      stageNames: ["Main Stage", "Forest Tent"],
    },
  ]);
});

test("another operator's new show appears by itself", async ({
  api,
  openOperator,
}) => {
  const { page } = await openOperator();
  await expect(page.getByText("No shows yet")).toBeVisible();

  await api.createShow();

  await expect(page.getByText(SHOW_NAME)).toBeVisible();
});

test("a show gets its live mark when a set starts", async ({
  api,
  openOperator,
}) => {
  const set = await api.createSet((await api.createShow()).stageId);
  const { page } = await openOperator();
  await expect(page.getByText(SHOW_NAME)).toBeVisible();

  await api.startSet(set);

  await expect(page.getByText("Live", { exact: true })).toBeVisible();
});

test("the open show is remembered after a relaunch", async ({
  api,
  openOperator,
}) => {
  await api.createSet((await api.createShow()).stageId, {
    artist: "Dune Radio",
  });
  const { page, relaunch } = await openOperator();
  await page.getByText(SHOW_NAME).click();
  await openOrderTab(page);
  await expect(getSetRows(page)).toHaveCount(1);

  await relaunch();
  await openOrderTab(page);

  await expect(getSetRows(page)).toContainText(["Dune Radio"]);
});

test("stages are renamed, reordered, removed and given a curfew", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow({
    stageNames: ["Main", "Tent", "Barn"],
  });
  const { page } = await openOperator();
  await openShowEditor(page);

  await getButton(page, "Remove stage 3").click();
  await getButton(page, "Move stage 2 up").click();
  const firstStage = page.getByRole("group", { name: "Stage 1" });
  await getField(firstStage, "Stage 1 name").fill("Forest Tent");
  await getField(firstStage, "Minimum changeover").fill("20");
  await getButton(firstStage, "Add a curfew").click();
  await getField(firstStage, "Curfew").fill("0030");
  await tapTwice(page, "Save");

  await expect
    .poll(async () => (await api.getSnapshot(showId)).stages)
    .toMatchObject([
      { name: "Forest Tent", curfew: "00:30", minimumChangeoverSeconds: 1200 },
      { name: "Main", curfew: null },
    ]);
});

test("changing the time zone keeps the sets' local times", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow({ date: FUTURE_DATE });
  await createLineup(api, stageId, [["Dune Radio", "21:00", 30]]);
  const { page } = await openOperator({ showId });
  await openShowEditor(page);

  await selectTimeZone(page, "Tokyo");
  await tapTwice(page, "Save");
  await openOrderTab(page);

  await expect(page.getByText(`${SHOW_NAME} · Tokyo time`)).toBeVisible();
  await expect(getSetRows(page)).toContainText(["21:00"]);
});

test("a stale edit keeps the stage that another operator added", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const { page } = await openOperator();
  await openShowEditor(page);
  const { show, stages } = await api.getSnapshot(showId);
  await api.request("PUT", `/shows/${showId}`, {
    ...show,
    stages: [
      ...stages,
      { name: "Barn", curfew: null, minimumChangeoverSeconds: 0 },
    ],
  });

  await getField(page, "Show name").fill("Northlight Festival");
  await tapTwice(page, "Save");
  await expect(page.getByText("Changed by another operator.")).toBeVisible();
  await tapTwice(page, "Save");

  await expect
    .poll(() => listShows(api))
    .toMatchObject([
      { name: "Northlight Festival", stageNames: ["Main Stage", "Barn"] },
    ]);
});

test("a duplicate is made for the next day, with the sets", async ({
  api,
  openOperator,
}) => {
  const { stageId } = await api.createShow({ date: FUTURE_DATE });
  await createLineup(api, stageId, [["Dune Radio", "21:00", 30]]);
  const { page } = await openOperator();
  await openShowMenu(page);

  await getButton(page, "Duplicate").click();
  await getButton(
    page.getByRole("dialog", { name: "Duplicate show" }),
    "Duplicate",
  ).click();

  await expect
    .poll(() => listShows(api))
    .toContainEqual(
      expect.objectContaining({ date: "2099-07-18", setCount: 1 }),
    );
});

test("deleting the open show leaves no show open", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const { page } = await openOperator({ showId });
  await openShowMenu(page);

  await tapTwice(page, "Delete show");

  await expect(page.getByText("No shows yet")).toBeVisible();
  await openOrderTab(page);
  await expect(page.getByText("Open a show to plan its sets.")).toBeVisible();
});

test("a stage with a live set cannot be removed", async ({
  api,
  openOperator,
}) => {
  const { stageId } = await api.createShow({ stageNames: ["Main", "Tent"] });
  await api.startSet(await api.createSet(stageId));
  const { page } = await openOperator();
  await openShowEditor(page);

  await getButton(page, "Remove stage 1").click();
  await tapTwice(page, "Save");

  await expect(
    page.getByText(/can’t be removed while one of its sets is live/),
  ).toBeVisible();
});

test("a date picked in the calendar is saved", async ({
  api,
  openOperator,
}) => {
  await api.createShow({ date: FUTURE_DATE });
  const { page } = await openOperator();
  await openShowEditor(page);

  await page.getByRole("button", { name: /^Date/ }).click();
  // The library counts months from zero.
  await page.getByTestId("react-native-paper-dates-day-2099-6-21").click();
  await getButton(page, "OK").click();
  await tapTwice(page, "Save");

  await expect
    .poll(() => listShows(api))
    .toMatchObject([{ date: "2099-07-21" }]);
});
