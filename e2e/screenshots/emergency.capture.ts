import { capture } from "../support/capture";
import {
  getButton,
  getField,
  openTab,
  tapTwice,
} from "../support/controlSteps";
import {
  LONGEST_EMERGENCY,
  LONGEST_NAME,
  raiseEmergency,
  STAGE_NAMES,
} from "../support/displaySteps";
import { expect, test } from "../support/fixtures";

test("sending and clearing", async ({ api, openOperator, openScreen }) => {
  const { showId, stageIds } = await api.createShow({
    name: "Northlight Festival",
    stageNames: STAGE_NAMES,
  });
  await openScreen({ stageId: stageIds[1] });
  const { page } = await openOperator({ showId, name: "Theo" });
  await openTab(page, "Emergency");
  await getButton(page, "Send to all stages").click();
  await capture(page, "emergency-empty-message");

  await page.getByRole("radio", { name: "Forest Tent" }).click();
  await getField(page, "Message").fill(
    "Medic needed at the barrier. Stop playing.",
  );
  await tapTwice(page, "Send to Forest Tent");
  await expect(page.getByText("On 1 of 1 screen")).toBeVisible();
  await getButton(page, "Lightning").click();
  await capture(page, "emergency-active");
  await capture(page, "emergency-armed", () =>
    getButton(page, "Send to Forest Tent").click(),
  );
  await openTab(page, "Run");
  await capture(page, "emergency-banner");
  await openTab(page, "Emergency");
  await tapTwice(page, "Clear emergency");
  await expect(page.getByText(/cleared by/)).toBeVisible();
  await capture(page, "emergency-history");
});

test("the longest texts, and missing screens", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow({
    stageNames: [LONGEST_NAME],
  });
  for (const name of ["Drum riser", "Keys", "Green room", "Downstage"])
    await api.pairScreen({ stageId, name });
  const { page } = await openOperator({ showId, url: "setcall://emergency" });
  await page.getByRole("radio", { name: LONGEST_NAME }).click();
  await getField(page, "Message").fill(LONGEST_EMERGENCY);
  await capture(page, "emergency-longest-form");
  await tapTwice(page, `Send to ${LONGEST_NAME}`);
  await capture(page, "emergency-longest-active", () =>
    getButton(page, "Name all 4").scrollIntoViewIfNeeded(),
  );
});

test("offline, with a queued clear", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await openScreen({ stageId });
  await raiseEmergency(api, showId, "Gate two is closed.");
  const { page, uplink } = await openOperator({
    showId,
    url: "setcall://emergency",
  });
  await expect(page.getByText("On 1 of 1 screen")).toBeVisible();
  uplink.cut();
  await expect(page.getByText(/\(offline\)/)).toBeVisible();
  await tapTwice(page, "Clear emergency");
  await page.getByText(/may still be showing/).waitFor();
  await capture(page, "emergency-queued-clear");
});

test("with no show open", async ({ openOperator }) => {
  const { page } = await openOperator();
  await openTab(page, "Emergency");
  await capture(page, "emergency-no-show");
});
