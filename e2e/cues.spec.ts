import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { getButton, tapTwice } from "./support/controlSteps";
import { createLiveShow } from "./support/displaySteps";
import { expect, test } from "./support/fixtures";
import { createServerClient } from "./support/serverClient";

function getHistoryRows(page: Page) {
  return page.getByRole("list", { name: "Sent" }).getByRole("listitem");
}

function getSheetOptions({
  showId,
  stageId,
}: {
  showId: string;
  stageId: string;
}) {
  return { showId, url: `setcall://cues/${stageId}` };
}

test("acceptance 5: the final song cue shows on the monitor and in the history", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const show = await createLiveShow(api);
  const monitor = await openScreen(show);
  const { page } = await openOperator({ showId: show.showId, name: "Ana" });
  await getButton(page, "Cue").click();
  await tapTwice(page, "Final song");
  await expect(monitor.page.getByRole("alert")).toHaveText("FINAL SONG");
  await expect(getHistoryRows(page)).toHaveText([/Final song.*Showing.*Ana/]);
  await expect(
    page.getByRole("dialog").getByText("On 1 of 1 monitor"),
  ).toBeVisible();
});

test("the stage card shows a blackout with its receipt", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await createLiveShow(api);
  await openScreen({ stageId });
  await api.sendAction("cue.send", { stageId, kind: "blackout" });
  const { page } = await openOperator({ showId });
  await expect(page.getByText("Blackout")).toBeVisible();
  await expect(page.getByText("On 1 of 1 monitor")).toBeVisible();
});

for (const [kind, label, timerCount] of [
  ["final_song", "Final song", 1],
  ["blackout", "Blackout", 0],
] as const) {
  test(`${label} survives kill -9 of the server and the monitor's relaunch`, async ({
    api,
    openOperator,
    openScreen,
    server,
  }) => {
    const show = await createLiveShow(api);
    const monitor = await openScreen(show);
    await expect(monitor.page.getByRole("timer")).toBeVisible();
    await api.sendAction("cue.send", {
      stageId: show.stageId,
      setId: show.set.id,
      kind,
    });
    await server.kill();
    await server.start();
    await monitor.relaunch();
    const { page } = await openOperator(getSheetOptions(show));
    await expect(getHistoryRows(page)).toHaveText([
      new RegExp(`${label}.*Showing`),
    ]);
    await expect(
      monitor.page.getByRole("button", { name: "Leave Display Mode" }),
    ).toBeAttached();
    await expect(monitor.page.getByRole("timer")).toHaveCount(timerCount);
    await expect(monitor.page.getByText("FINAL SONG")).toHaveCount(timerCount);
  });
}

test("a monitor relaunched with no server still shows the cue", async ({
  api,
  openScreen,
  server,
}) => {
  const { stageId, set } = await createLiveShow(api);
  const { page, relaunch } = await openScreen({ stageId });
  await api.sendAction("cue.send", { stageId, setId: set.id, kind: "wrap_up" });
  await expect(page.getByRole("alert")).toBeVisible();
  await server.kill();
  await expect(page.getByText("No link")).toBeVisible();
  await relaunch();
  await expect(page.getByRole("alert")).toHaveText("WRAP UP");
});

test("a monitor paired later shows the active cue", async ({
  api,
  openScreen,
}) => {
  const { stageId, set } = await createLiveShow(api);
  await api.sendAction("cue.send", {
    stageId,
    setId: set.id,
    kind: "custom",
    text: "<b>One more</b>",
  });
  const { page } = await openScreen({ stageId });
  await expect(page.getByRole("alert")).toHaveText("<b>One more</b>");
});

test("a flash does not replay after a relaunch", async ({
  api,
  openScreen,
}) => {
  const { stageId, set } = await createLiveShow(api);
  const { page, relaunch } = await openScreen({ stageId });
  await expect(page.getByRole("timer")).toBeVisible();
  await api.sendAction("cue.send", { stageId, kind: "flash" });
  await expect(page.getByRole("alert", { name: "Flash" })).toBeAttached();
  await relaunch();
  // The later cue proves that the monitor has caught up with the server.
  await api.sendAction("cue.send", { stageId, setId: set.id, kind: "wrap_up" });
  await expect(page.getByText("WRAP UP")).toBeVisible();
  expect(await page.getByRole("alert", { name: "Flash" }).count()).toBe(0);
});

test("Final song is gone for the next act", async ({ api, openScreen }) => {
  const { stageId, set } = await createLiveShow(api);
  const nextSet = await api.createSet(stageId, { artist: "Dune Radio" });
  const { page } = await openScreen({ stageId });
  await api.sendAction("cue.send", {
    stageId,
    setId: set.id,
    kind: "final_song",
  });
  await expect(page.getByRole("alert")).toBeVisible();
  await api.sendSetCommand(set, "changeover", { nextSetId: nextSet.id });
  await expect(page.getByText("Dune Radio")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("two operators' simultaneous cues leave every monitor on the same one", async ({
  api,
  openScreen,
  organization,
  server,
}) => {
  const { stageId, set } = await createLiveShow(api);
  const monitors = [
    await openScreen({ stageId }),
    await openScreen({ stageId }),
  ];
  const { token } = await organization.signIn(await organization.invite());
  const payload = {
    stageId,
    setId: set.id,
    kind: "custom",
    issuedAt: new Date().toISOString(),
  };
  await Promise.all([
    api.sendAction("cue.send", { ...payload, text: "One more" }),
    createServerClient(server, token).sendAction("cue.send", {
      ...payload,
      text: "Stop now",
    }),
  ]);
  const { activeCue } = await api.getStage(stageId);
  // The later event proves that each monitor has received both cues.
  await api.sendSetCommand(set, "pause");
  for (const { page } of monitors) {
    await expect(page.getByText("Paused")).toBeVisible();
    await expect(page.getByRole("alert")).toHaveText(activeCue!.text!);
  }
});

test("another stage's monitor shows nothing", async ({ api, openScreen }) => {
  const { stageIds } = await api.createShow({ stageNames: ["Main", "Tent"] });
  const [mainStageId, tentStageId] = stageIds;
  const { page } = await openScreen({ stageId: tentStageId });
  await api.createSet(tentStageId, { artist: "Dune Radio" });
  await expect(page.getByText("Dune Radio")).toBeVisible();
  await api.sendAction("cue.send", { stageId: mainStageId, kind: "wrap_up" });
  await api.createSet(tentStageId, {
    artist: "Oda Brekke",
    plannedStart: new Date(Date.now() - 600_000),
  });
  await expect(page.getByText("Oda Brekke")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a repeated actionId adds one history row", async ({
  api,
  openOperator,
}) => {
  const show = await createLiveShow(api);
  const { stageId } = show;
  const payload = {
    actionId: randomUUID(),
    issuedAt: new Date().toISOString(),
    stageId,
    kind: "flash",
  };
  await api.sendAction("cue.send", payload);
  await api.sendAction("cue.send", payload);
  const { page } = await openOperator(getSheetOptions(show));
  await expect(getHistoryRows(page)).toHaveText([/Flash/]);
});

for (const [length, text, message] of [
  [0, "   ", "Type a message first."],
  [121, "a".repeat(121), "Use 120 characters or fewer."],
] as const) {
  test(`${length} characters are refused with the text kept`, async ({
    api,
    openOperator,
  }) => {
    const show = await createLiveShow(api);
    const { page } = await openOperator(getSheetOptions(show));
    await page.getByLabel("Custom cue").fill(text);
    await page.getByRole("button", { name: "Send", exact: true }).dblclick();
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByLabel("Custom cue")).toHaveValue(text);
    await expect(page.getByText("No cues sent")).toBeVisible();
  });
}
