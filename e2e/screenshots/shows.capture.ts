import { capture } from "../support/capture";
import { getButton } from "../support/controlSteps";
import { expect, test } from "../support/fixtures";
import { FUTURE_DATE } from "../support/orderSteps";

test("shows", async ({ api, openOperator }) => {
  const { page } = await openOperator();
  await expect(page.getByText("No shows yet")).toBeVisible();
  await capture(page, "shows-empty");

  await getButton(page, "New show").click();
  await getButton(page, "Add stage").click();
  await page.getByRole("textbox", { name: "Stage 1 name" }).fill("Main Stage");
  await getButton(page, "Create show").click();
  await capture(page, "shows-new-invalid");
  await page.getByRole("button", { name: /^Date/ }).click();
  await capture(page, "shows-date-picker");
  await getButton(page, "OK").click();
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await capture(page, "shows-time-zone");
  await getButton(page, "London").click();
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();

  const stageNames = ["Main Stage", "Forest Tent", "Harbour Stage"];
  const { stageId } = await api.createShow({
    name: "Northlight Festival",
    stageNames,
  });
  await api.startSet(await api.createSet(stageId));
  await api.createShow({ name: "Winter Sessions", date: "2026-12-05" });
  await api.createShow({
    name: "The Pacific Coast Songwriters’ Circle and Late Night Showcase, second weekend",
    date: FUTURE_DATE,
    timeZone: "America/Los_Angeles",
  });
  await page.getByRole("button", { name: /3\sstages/ }).click();
  await page.getByRole("tab", { name: "Shows" }).click();
  await expect(page.getByText("Upcoming")).toBeVisible();
  await capture(page, "shows-list");

  await getButton(page, "Options for Northlight Festival").click();
  await capture(page, "shows-menu");
  await getButton(page, "Duplicate").click();
  await capture(page, "shows-duplicate");
  await getButton(page, "Close").click();
  await getButton(page, "Options for Northlight Festival").click();
  await getButton(page, "Edit show").click();
  await getButton(page, "Add a curfew").first().click();
  await capture(page, "shows-edit");
});

test("shows that cannot be loaded", async ({ openOperator }) => {
  const { page, relaunch, uplink } = await openOperator();
  uplink.cut();
  await relaunch();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await capture(page, "shows-error");
});
