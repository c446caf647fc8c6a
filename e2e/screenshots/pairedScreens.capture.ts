import { capture } from "../support/capture";
import {
  getButton,
  getField,
  openTab,
  tapTwice,
} from "../support/controlSteps";
import {
  createLiveShow,
  LONGEST_NAME,
  STAGE_NAMES,
} from "../support/displaySteps";
import { expect, test } from "../support/fixtures";

test("the list and one screen's details", async ({
  api,
  openOperator,
  openScreen,
  server,
}) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: STAGE_NAMES,
  });
  const set = await api.startSet(
    await api.createSet(stageIds[0], { artist: "The Paper Lanterns" }),
    { elapsedSeconds: 1600 },
  );
  await api.sendAction("cue.send", {
    stageId: stageIds[0],
    kind: "final_song",
    setId: set.id,
  });
  await api.startSet(
    await api.createSet(stageIds[1], { artist: "Kōji Static" }),
    { elapsedSeconds: 1860 },
  );
  await openScreen({ stageId: stageIds[0], name: "Downstage centre" });
  await openScreen({ stageId: stageIds[1], name: "Green room", role: "board" });
  const { screen } = await api.pairScreen({
    stageId: stageIds[2],
    name: LONGEST_NAME,
  });
  await server.runQuery(
    "UPDATE screens SET link = 'offline', last_seen = now() - interval '2 minutes' WHERE id = $1",
    [screen.id],
  );
  const { page } = await openOperator({ showId });
  await openTab(page, "Screens");
  await expect(page.getByRole("img", { name: /Screen preview/ })).toHaveCount(
    2,
  );
  await capture(page, "screens-list");

  await page.getByRole("button", { name: "Downstage centre" }).click();
  await capture(page, "screens-details");
  await capture(page, "screens-details-armed", () =>
    getButton(page, "Blackout").click(),
  );
  await getField(page, "Name").fill("");
  await capture(page, "screens-details-error");
});

test("pairing", async ({ api, openOperator }) => {
  const { showId } = await api.createShow({ stageNames: STAGE_NAMES });
  const { page } = await openOperator({ showId });
  await openTab(page, "Screens");
  await expect(page.getByText("No screens yet")).toBeVisible();
  await capture(page, "screens-empty");
  await getButton(page, "Pair screen").click();
  await capture(page, "screens-pair-form");
  await getButton(page, "Get code").click();
  const code = await page
    .getByRole("status", { name: /Pair code/ })
    .innerText();
  await capture(page, "screens-pair-code");
  await api.request("POST", "/screens/pair", { code: code.replace(" ", "") });
  await expect(getButton(page, "Pair another")).toBeVisible();
  await capture(page, "screens-paired");
});

test("moving from a past show", async ({ api, openOperator, openScreen }) => {
  const pastShow = await api.createShow({
    name: "Northlight, day one",
    date: "2020-07-17",
  });
  const { showId } = await api.createShow({ name: "Northlight, day two" });
  await openScreen({ stageId: pastShow.stageId });
  const { page } = await openOperator({
    showId,
    notifications: "undetermined",
  });
  const banner = page.getByRole("button", { name: /past show/ });
  await expect(banner).toBeVisible();
  await capture(page, "screens-past-show");
  await banner.click();
  await capture(page, "screens-move");
  await tapTwice(page, "Move 1 screen");
  await expect(page.getByText("Before the show")).toBeVisible();
  await capture(page, "run-permissions");
});

test("an expired pair code", async ({ api, openOperator }) => {
  const { showId } = await api.createShow();
  const { page } = await openOperator({ showId });
  await page.route("**/screens/pair-codes", async (route) => {
    const response = await route.fetch();
    const expiresAt = new Date().toISOString();
    await route.fulfill({
      response,
      json: { ...(await response.json()), expiresAt },
    });
  });
  await openTab(page, "Screens");
  await getButton(page, "Pair screen").click();
  await getButton(page, "Get code").click();
  await expect(getButton(page, "Get a new code")).toBeVisible();
  await capture(page, "screens-pair-expired");
});

test("the local link, and a screen that is out of sync", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await createLiveShow(api, 26 * 60);
  const monitor = await openScreen({ stageId, hasLocalLink: true });
  const { page, uplink } = await openOperator({ showId, hasLocalLink: true });
  await openTab(page, "Screens");
  await expect(page.getByText("Internet", { exact: true })).toBeVisible();
  uplink.cut();
  await expect(page.getByText("Local", { exact: true })).toBeVisible();
  await capture(page, "screens-local-link");

  await openTab(page, "Run");
  await tapTwice(page, "Pause");
  await expect(monitor.page.getByText("Paused")).toBeVisible();
  const otherOperator = await openOperator({ showId, name: "Theo" });
  await openTab(otherOperator.page, "Screens");
  await otherOperator.page.getByText("Out of sync").waitFor();
  await capture(otherOperator.page, "screens-out-of-sync");
  await otherOperator.page.getByText("Out of sync").click();
  await getButton(otherOperator.page, "Resync").waitFor();
  await capture(otherOperator.page, "screens-resync");
});
