import { randomUUID } from "node:crypto";

import { addMinutes, startOfHour, subMinutes } from "date-fns";

import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openOrderMenuItem } from "../support/importSteps";

/** Minutes after the first planned start. */
const SETS = [
  { artist: "Velvet Arcade", plan: [0, 40], actual: [2, 42] },
  { artist: "The Paper Lanterns", plan: [55, 100], actual: [58, 112] },
  { artist: "Mirela & the Tides", plan: [115, 160], actual: [127, 168] },
  { artist: "Saint Cassette", plan: [175, 250], actual: [178] },
  { artist: "DJ Halcyon", plan: [270, 360], actual: [] },
] as const;

test("report and activity", async ({ api, openOperator }) => {
  const { showId, stageId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  const firstStart = startOfHour(subMinutes(new Date(), 180));
  const getInstant = (minutes: number) =>
    addMinutes(firstStart, minutes).toISOString();
  await api.createSet(stageIds[1], { artist: "Kōji Static" });
  for (const { artist, plan, actual } of SETS) {
    const set = await api.createSet(stageId, {
      artist,
      plannedStart: getInstant(plan[0]),
      durationSeconds: (plan[1] - plan[0]) * 60,
    });
    for (const [index, minutes] of actual.entries()) {
      await api.sendSetCommand(set, index === 0 ? "start" : "end", {
        issuedAt: getInstant(minutes),
      });
    }
  }
  await api.sendSetCommand((await api.getStage(stageId)).sets[3]!, "extend", {
    seconds: 300,
  });
  await api.sendAction("cue.send", {
    stageId,
    kind: "custom",
    text: "Two more songs, then straight off",
  });
  const emergency = { showId, emergencyId: randomUUID() };
  await api.sendAction("emergency.raise", {
    ...emergency,
    stageId: null,
    text: "Lightning nearby. Stop playing.",
  });
  await api.sendAction("emergency.clear", emergency);
  const { page, uplink } = await openOperator({ showId });

  await openOrderMenuItem(page, "Activity");
  await expect(page.getByText("Cleared an emergency")).toBeVisible();
  await capture(page, "activity");
  await page.getByRole("button", { name: "Back" }).click();

  await openOrderMenuItem(page, "Report and exports");
  await expect(page.getByText("9 min over")).toBeVisible();
  await capture(page, "report");
  await page.getByRole("button", { name: "Back" }).click();

  uplink.cut();
  await openOrderMenuItem(page, "Report and exports");
  await expect(page.getByText(/couldn’t be refreshed/)).toBeVisible();
  await capture(page, "report-offline");
});

test("report and activity with nothing to show", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const { page, uplink } = await openOperator({ showId });
  await page.getByRole("tab", { name: "Order" }).click();
  await expect(page.getByText("No sets yet").last()).toBeVisible();

  uplink.cut();
  await openOrderMenuItem(page, "Activity");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture(page, "activity-error");

  uplink.restore();
  await expect(page.getByText("Nothing has happened yet")).toBeVisible();
  await capture(page, "activity-empty");
  await page.getByRole("button", { name: "Back" }).click();

  await openOrderMenuItem(page, "Report and exports");
  await expect(page.getByText("No sets to report on")).toBeVisible();
  await capture(page, "report-empty");
});
