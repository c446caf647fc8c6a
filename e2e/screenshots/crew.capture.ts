import { randomUUID } from "node:crypto";

import { capture } from "../support/capture";
import {
  getButton,
  getField,
  openTab,
  tapTwice,
} from "../support/controlSteps";
import { expect, test } from "../support/fixtures";
import { createServerClient } from "../support/serverClient";

const STAGE_NAMES = ["Main Stage", "Forest Tent", "Harbour Stage"];

test("screens: the list and one screen's details", async ({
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
    name: "Harbour left, on the truss behind the second follow spot",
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
  await getField(page, "Name").fill("");
  await capture(page, "screens-details-error");
});

test("screens: pairing", async ({ api, openOperator }) => {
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

test("screens: moving from a past show", async ({
  api,
  openOperator,
  openScreen,
}) => {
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

test("emergency", async ({ api, openOperator, openScreen }) => {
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
  await openTab(page, "Run");
  await capture(page, "emergency-banner");
  await openTab(page, "Emergency");
  await tapTwice(page, "Clear emergency");
  await expect(page.getByText(/cleared by/)).toBeVisible();
  await capture(page, "emergency-history");
});

test("help inbox", async ({ api, openOperator, server }) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(
    await api.createSet(stageId, { artist: "The Paper Lanterns" }),
  );
  const screenClient = createServerClient(
    server,
    (await api.pairScreen({ stageId, name: "Drum riser" })).token,
  );
  const { page } = await openOperator({ showId, url: "setcall://help" });
  await expect(page.getByText("No one needs help")).toBeVisible();
  await capture(page, "help-empty");

  for (const [reason, state] of [
    ["Water", "resolved"],
    ["No sound in my in-ears", "acknowledged"],
    ["mic", null],
  ]) {
    const helpRequestId = randomUUID();
    await screenClient.sendAction("help.request", { helpRequestId, reason });
    if (state) await api.sendAction("help.update", { helpRequestId, state });
  }
  await expect(page.getByRole("region", { name: "mic" })).toBeVisible();
  await capture(page, "help-inbox");
});
