import { readFile } from "node:fs/promises";

import { tapTwice } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";
import {
  buildLineupRows,
  chooseFile,
  formatLineup,
  openOrderMenuItem,
  pasteRows,
} from "./support/importSteps";

test("imports 40 acts on 3 stages, and then a revision", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const { page } = await openOperator({ showId });
  const rows = buildLineupRows();

  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "lineup.csv", formatLineup(rows));
  await expect(
    page.getByText("Adds 2 stages: Forest Tent, Harbour Stage."),
  ).toBeVisible();
  await tapTwice(page, "Apply 40 changes");
  await expect(
    page.getByRole("radio", { name: "Forest Tent", exact: true }),
  ).toBeVisible();
  const { stages } = await api.getSnapshot(showId);
  expect(stages.map(({ sets }) => sets.length)).toEqual([14, 13, 13]);

  const revisedRows = [
    ...rows.slice(3).reverse(),
    ["Velvet Arcade", "Main Stage", "12.10", "12.40"],
    ["Paper Lanterns", "Harbour Stage", "11:00", "11:40"],
    ["Kōji Static", "Main Stage", "2am", "3am"],
  ];
  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "revision.csv", formatLineup(revisedRows, ";"));
  await expect(
    page.getByRole("group", { name: "Unchanged: 37" }),
  ).toBeVisible();
  await expect(page.getByText("Was 12:00 · 40 min")).toBeVisible();
  await page.getByRole("switch", { name: "Delete 1 missing set" }).click();
  await tapTwice(page, "Apply 4 changes");
  await expect(
    page.getByText("Running order imported: 4 changes."),
  ).toBeVisible();

  const [main, tent, harbour] = (await api.getSnapshot(showId)).stages;
  expect([main, tent, harbour].map((stage) => stage!.sets.length)).toEqual([
    15, 12, 13,
  ]);
  expect(main!.sets[0]).toMatchObject({
    id: stages[0]!.sets[0]!.id,
    durationSeconds: 1800,
  });
  expect(main!.sets[14]!.artist).toBe("Kōji Static");
  expect(harbour!.sets[0]!.id).toBe(stages[1]!.sets[0]!.id);
});

test("an exported order imports back unchanged", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { artist: "=SUM(A1)" });
  await api.createSet(stageId, { artist: 'Kōji, "Static"' });
  const { page } = await openOperator({ showId });

  await openOrderMenuItem(page, "Report and exports");
  const download = page.waitForEvent("download");
  await page
    .getByRole("button", { name: "Export the running order as CSV" })
    .click();
  const content = await readFile(await (await download).path());
  await page.getByRole("button", { name: "Back" }).click();
  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "order.csv", content);

  await expect(page.getByRole("group", { name: "Unchanged: 2" })).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Nothing to change" }),
  ).toBeDisabled();
});

test("pasted rows with no stage column reach the picked stage's board", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  const board = await openScreen({ stageId: stageIds[1], role: "board" });
  const { page } = await openOperator({ showId });

  await openOrderMenuItem(page, "Import running order");
  await pasteRows(page, "Act\tTime\nKōji Static\t22:00 – 00:00");
  await page.getByRole("button", { name: "Forest Tent" }).click();
  await tapTwice(page, "Apply 1 change");

  await expect(board.page.getByText("Kōji Static").first()).toBeVisible();
});

test("a stale preview applies after previewing again", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const { page } = await openOperator({ showId });
  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "lineup.csv", "Act,Time\nDune Radio,19:00-20:00");
  await expect(page.getByRole("group", { name: "New: 1" })).toBeVisible();
  await api.createSet(stageId);

  await tapTwice(page, "Apply 1 change");
  await page.getByRole("button", { name: "Preview again" }).click();
  await tapTwice(page, "Apply 1 change");

  await expect(
    page.getByText("Running order imported: 1 change."),
  ).toBeVisible();
  expect((await api.getStage(stageId)).sets).toHaveLength(2);
});

test("a preview of 10,000 rows mounts only those near the viewport", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const { page } = await openOperator({ showId });
  const rows = Array.from({ length: 10_000 }, (_, index) => [
    `Act ${index}`,
    "Main Stage",
    "TBA",
  ]);

  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "large.csv", formatLineup(rows));

  await expect(
    page.getByText(/^Line 2: the start "TBA" is not a time/),
  ).toBeVisible();
  expect(await page.getByRole("listitem").count()).toBeLessThan(100);
});
