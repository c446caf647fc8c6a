import { capture } from "../support/capture";
import { tapTwice } from "../support/controlSteps";
import { expect, test } from "../support/fixtures";
import {
  buildLineupRows,
  chooseFile,
  formatLineup,
  openOrderMenuItem,
  pasteRows,
} from "../support/importSteps";

test("import sources", async ({ api, openOperator }) => {
  const { showId } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent", "Harbour Stage"],
  });
  const { page, uplink } = await openOperator({ showId });
  await openOrderMenuItem(page, "Import running order");
  await capture(page, "import-source");

  await chooseFile(
    page,
    "lineup.csv",
    "Who,Where,Start\nDune Radio,Main,19:00",
  );
  await expect(page.getByText(/There is no artist column/)).toBeVisible();
  await capture(page, "import-missing-column");

  await pasteRows(page, "Act\tStart\nDune Radio\t19:00\nKōji Static\t20:15");
  await expect(page.getByText("Which stage is this for?")).toBeVisible();
  await capture(page, "import-stage");

  uplink.dropPackets();
  await page.getByRole("button", { name: "Forest Tent" }).click();
  await capture(page, "import-loading");

  uplink.cut();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture(page, "import-offline");
});

test("import previews", async ({ api, openOperator }) => {
  const { showId, stageId } = await api.createShow();
  const { page } = await openOperator({ showId });
  const rows = buildLineupRows();
  await openOrderMenuItem(page, "Import running order");
  await chooseFile(page, "Harbour Lights lineup.csv", formatLineup(rows));
  await expect(page.getByRole("group", { name: "New: 40" })).toBeVisible();
  await capture(page, "import-preview");
  await tapTwice(page, "Apply 40 changes");
  await expect(page.getByText(/Running order imported/)).toBeVisible();
  await api.startSet((await api.getStage(stageId)).sets[0]!);

  await openOrderMenuItem(page, "Import running order");
  await chooseFile(
    page,
    "Harbour Lights lineup, version 2 (final).csv",
    formatLineup([
      ["Velvet Arcade", "Main Stage", "12:10", "12:40"],
      ["Dune Radio", "Main Stage", "13:15", "13:45"],
      ["Special guest", "Main Stage", "TBA"],
      [
        "The Northern Lights Community Youth Orchestra and Friends",
        "Forest Tent",
        "13:30",
      ],
      ["Sunrise yoga", "Forest Tent", "2020-01-01 08:00", "09:00"],
      ...rows.filter((_, index) => ![0, 3, 6].includes(index)),
    ]),
  );
  await page.getByRole("switch", { name: "Delete 1 missing set" }).click();
  await expect(page.getByText(/Running order imported/)).toBeHidden();
  await capture(page, "import-revision-errors");

  await page.getByRole("radio", { name: /^Differences/ }).click();
  await capture(page, "import-revision", () =>
    page.getByText("Delete", { exact: true }).scrollIntoViewIfNeeded(),
  );

  await api.createSet(stageId);
  await tapTwice(page, "Apply 3 changes");
  await expect(page.getByText("This preview is out of date")).toBeVisible();
  await capture(page, "import-stale");
});
