import { expect, test } from "./support/fixtures";
import { openOrderMenuItem } from "./support/importSteps";

test("the report names the set that ran over", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId, {
    artist: "Dune Radio",
    durationSeconds: 1800,
  });
  await api.startSet(set, { elapsedSeconds: 37 * 60 });
  await api.sendSetCommand(set, "end");
  const { page } = await openOperator({ showId });

  await openOrderMenuItem(page, "Report and exports");

  await expect(
    page.getByRole("listitem").filter({ hasText: "Dune Radio" }),
  ).toContainText("7 min over");
});

test("the activity list follows another operator's actions", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId, { artist: "Dune Radio" });
  const { page } = await openOperator({ showId });
  await openOrderMenuItem(page, "Activity");
  await expect(page.getByText("Added Dune Radio")).toBeVisible();

  await api.startSet(set);

  await expect(
    page.getByRole("listitem").filter({ hasText: "Started Dune Radio" }),
  ).toContainText("Pat Morgan · Main Stage");
});
