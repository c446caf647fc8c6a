import { capture } from "../support/capture";
import { getButton } from "../support/controlSteps";
import { STAGE_NAMES } from "../support/displaySteps";
import { expect, test } from "../support/fixtures";
import { dragSet, openOrderTab, openSet } from "../support/orderSteps";

const MINUTE_MS = 60_000;

test("running order", async ({ api, openOperator }) => {
  const { showId, stageId } = await api.createShow({ stageNames: STAGE_NAMES });
  const { page, uplink } = await openOperator({ showId });
  await openOrderTab(page);
  await expect(
    page.getByRole("heading", { name: "No sets yet" }),
  ).toBeVisible();
  await capture(page, "order-empty");

  const nowMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const getTime = (minutes: number) => new Date(nowMs + minutes * MINUTE_MS);
  const createSet = (artist: string, startMinutes: number, minutes: number) =>
    api.createSet(stageId, {
      artist,
      plannedStart: getTime(startMinutes),
      durationSeconds: minutes * 60,
    });
  const playedSet = await createSet("Velvet Arcade", -100, 45);
  await api.startSet(playedSet, { elapsedSeconds: 98 * 60 });
  await api.sendSetCommand(playedSet, "end", {
    issuedAt: getTime(-53).toISOString(),
  });
  await api.startSet(await createSet("The Paper Lanterns", -35, 45), {
    elapsedSeconds: 26 * 60,
  });
  const nextSet = await createSet("Mirela & the Tides", 30, 60);
  await createSet("Saint Cassette", 115, 75);
  await createSet(
    "The Greater Northumberland Community Brass and Silver Band with guests",
    185,
    90,
  );
  await expect(page.getByText("Overlaps by 5 min")).toBeVisible();
  await capture(page, "order-list");

  await dragSet(page, "Saint Cassette", "Mirela & the Tides");
  await expect(getButton(page, "Save order")).toBeVisible();
  await capture(page, "order-draft");
  await getButton(page, "Discard").click();

  await getButton(page, "Add set").click();
  await capture(page, "order-add-set");
  await getButton(page, "Close").click();

  await openSet(page, "The Paper Lanterns");
  await capture(page, "order-live-set");
  await getButton(page, "Close").click();

  await openSet(page, "Mirela & the Tides");
  await capture(page, "order-edit-set");
  await page.getByRole("textbox", { name: "Duration" }).fill("50");
  await api.sendSetCommand(nextSet, "edit", { durationSeconds: 40 * 60 });
  await expect(page.getByText("40 min").first()).toBeAttached();
  await getButton(page, "Save").dblclick();
  await expect(page.getByText("Changed by another operator.")).toBeVisible();
  await capture(page, "order-conflict");
  await page.getByRole("button", { name: "Choose on a clock" }).first().click();
  await capture(page, "order-time-picker");
  await getButton(page, "Cancel").click();
  await getButton(page, "Close").click();
  await capture(page, "order-unsaved-changes");
  await getButton(page, "Discard").click();

  await getButton(page, "Running order options").click();
  await capture(page, "order-menu");
  await getButton(page, "Shift times").click();
  await page.getByRole("radio", { name: "All stages" }).click();
  await capture(page, "order-shift");
  await getButton(page, "Close").click();

  await api.sendAction("emergency.raise", {
    showId,
    emergencyId: crypto.randomUUID(),
    stageId: null,
    text: "Lightning nearby. Stop playing and leave the stage.",
  });
  await expect(
    page.getByRole("button", { name: /Emergency active/ }),
  ).toBeVisible();
  uplink.cut();
  await expect(page.getByRole("button", { name: /No internet/ })).toBeVisible();
  await capture(page, "order-banners");
});

test("running order with no show open", async ({ openOperator }) => {
  const { page } = await openOperator();
  await openOrderTab(page);
  await capture(page, "order-no-show");
});
