import { addMinutes } from "date-fns";

import type { MemberHelloAcknowledgement } from "../../src/models/protocol";
import { capture, captureDisplay } from "../support/capture";
import { getButton, tapTwice } from "../support/controlSteps";
import {
  createLiveShow,
  LONGEST_CUES,
  LONGEST_EMERGENCY,
  LONGEST_NAME,
  openLeaveDialog,
  raiseEmergency,
} from "../support/displaySteps";
import { expect, test } from "../support/fixtures";

const ARTISTS = [
  "Mirela & the Tides",
  "Saint Cassette",
  "DJ Halcyon",
  "Kōji Static",
  "Low Orbit Choir",
  "Dune Radio",
  "Oda Brekke",
  "The Royal Northern Sinfonia with the Harbour Youth Choir and Special Guests",
  "Velvet Arcade",
  "Juniper Vale",
];

test("monitor timing", async ({ api, openScreen }) => {
  const { stageId } = await api.createShow();
  const { page, uplink } = await openScreen({ stageId });
  async function captureWhenVisible(text: string | RegExp, name: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureDisplay(page, `monitor-${name}`);
  }
  await captureWhenVisible("No sets yet", "no-sets");
  const set = await api.createSet(stageId, {
    artist: "The Paper Lanterns",
    plannedStart: addMinutes(new Date(), 9),
    durationSeconds: 2700,
  });
  await captureWhenVisible("On stage in", "waiting");
  await api.sendSetCommand(set, "edit", {
    plannedStart: addMinutes(new Date(), -26).toISOString(),
  });
  await captureWhenVisible("Ready", "ready");
  await api.startSet(set, { elapsedSeconds: 26 * 60 });
  await captureWhenVisible(/^1[89]:\d\d$/, "running");
  await api.sendSetCommand(set, "pause");
  await captureWhenVisible("Paused", "paused");
  await api.sendSetCommand(set, "resume");
  await api.sendSetCommand(set, "edit", { durationSeconds: 30 * 60 });
  await captureWhenVisible("Ending soon", "warning");
  await api.sendSetCommand(set, "edit", { durationSeconds: 25 * 60 });
  await captureWhenVisible("Over time", "overrun");
  uplink.cut();
  await captureWhenVisible("No link", "link-lost");
  uplink.restore();
  await api.sendSetCommand(set, "end");
  await captureWhenVisible("Show over", "show-over");
});

test("monitor cues", async ({ api, openScreen }) => {
  const { stageId, set } = await createLiveShow(api, 26 * 60);
  const { page } = await openScreen({ stageId });
  const cues = [
    ["wrap-up", "wrap_up", "Wrap up"],
    ["final-song", "final_song", "Final song"],
    [
      "custom",
      "custom",
      "Guitar tech is coming on from stage left. Keep talking.",
    ],
    ...Object.entries(LONGEST_CUES).map(
      ([name, text]) => [`longest-${name}`, "custom", text] as const,
    ),
  ] as const;
  for (const [name, kind, text] of cues) {
    await api.sendAction("cue.send", {
      stageId,
      setId: set.id,
      kind,
      ...(kind === "custom" && { text }),
    });
    await expect(page.getByText(text)).toBeVisible();
    await captureDisplay(page, `monitor-cue-${name}`);
  }
  await api.sendAction("cue.send", { stageId, kind: "blackout" });
  await expect(page.getByRole("timer")).toBeHidden();
  await captureDisplay(page, "monitor-blackout");
});

test("monitor flash with reduced motion", async ({ api, openScreen }) => {
  const { stageId } = await createLiveShow(api, 26 * 60);
  const { page, relaunch } = await openScreen({ stageId });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await relaunch();
  await expect(page.getByRole("timer")).toBeVisible();
  await captureDisplay(page, "monitor-flash-reduced-motion", async () => {
    await api.sendAction("cue.send", { stageId, kind: "flash" });
    await expect(page.getByRole("alert", { name: "Flash" })).toBeVisible();
  });
});

test("monitor emergencies", async ({ api, openScreen }) => {
  const { showId, stageId } = await createLiveShow(api, 26 * 60);
  const { page } = await openScreen({ stageId });
  async function captureEmergency(text: string, name: string) {
    const emergencyId = await raiseEmergency(api, showId, text);
    await expect(page.getByText(text)).toBeVisible();
    await captureDisplay(page, `monitor-emergency-${name}`);
    return emergencyId;
  }
  await api.sendAction("cue.send", { stageId, kind: "blackout" });
  const emergencyId = await captureEmergency(LONGEST_EMERGENCY, "longest");
  await api.sendAction("emergency.clear", { showId, emergencyId });
  await captureEmergency(
    "Lightning nearby. Stop playing and leave the stage by the rear steps.",
    "over-blackout",
  );
  await captureEmergency("Medic needed at the barrier.", "several");
});

test("board", async ({ api, openScreen }) => {
  const { showId, stageId, set } = await createLiveShow(api, 26 * 60);
  const { page } = await openScreen({ stageId, role: "board" });
  async function createSets(startIndex: number, endIndex: number) {
    for (let index = startIndex; index < endIndex; index += 1) {
      await api.createSet(stageId, {
        artist: ARTISTS[index % ARTISTS.length],
        plannedStart: addMinutes(new Date(), 35 + index * 50),
      });
    }
  }
  await createSets(0, 3);
  await api.sendSetCommand(set, "extend", { seconds: 300 });
  await expect(page.getByText(/was \d/)).toBeVisible();
  await captureDisplay(page, "board-live");
  await createSets(3, 20);
  await expect(page.getByText(/^Page/)).toBeVisible();
  await captureDisplay(page, "board-long");
  await api.sendSetCommand(set, "end");
  await expect(page.getByText(/Up next/)).toBeVisible();
  await captureDisplay(page, "board-between-sets");
  await raiseEmergency(api, showId, "Gate two is closed. Leave by gate four.");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureDisplay(page, "board-emergency");
});

test("longest names", async ({ api, openScreen }) => {
  const { stageId } = await api.createShow({
    name: LONGEST_NAME,
    stageNames: [LONGEST_NAME],
  });
  await api.startSet(await api.createSet(stageId, { artist: LONGEST_NAME }));
  await api.createSet(stageId, {
    artist: LONGEST_NAME,
    plannedStart: addMinutes(new Date(), 35),
  });
  for (const role of ["monitor", "board"] as const) {
    const { page } = await openScreen({ stageId, role });
    await expect(page.getByRole("timer")).toBeVisible();
    await captureDisplay(page, `${role}-longest-names`);
  }
});

test("before the first connection", async ({ api, openGuest }) => {
  const { stageId } = await api.createShow();
  const { code } = await api.createPairCode({ stageId });
  const { page } = await openGuest();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await getButton(page, "Use this device as a screen").click();
  await page.getByLabel("Pair code").fill(code);
  await expect(page.getByText("Connecting")).toBeVisible();
  await captureDisplay(page, "display-connecting");
});

test("permission prompt", async ({ api, openScreen }) => {
  const { stageId } = await createLiveShow(api, 26 * 60);
  const { page } = await openScreen({ stageId });
  await expect(page.getByRole("timer")).toBeVisible();
  await page.evaluate(() => {
    const { appActivity, localLinkPermissions } = window.setcallAdapters;
    localLinkPermissions.status = {
      wifi: "undetermined",
      bluetooth: "undetermined",
    };
    appActivity.setForeground(true);
  });
  await expect(page.getByText("Allow access")).toBeVisible();
  await captureDisplay(page, "display-permissions");
});

test("help request", async ({ api, openScreen, openOperator }) => {
  const { showId, stageId } = await createLiveShow(api, 26 * 60);
  const { page, uplink } = await openScreen({ stageId });
  await captureDisplay(page, "display-help-armed", () =>
    getButton(page, "Request help").click(),
  );
  await expect(getButton(page, "Request help")).toBeVisible();
  await tapTwice(page, "Request help");
  await captureDisplay(page, "display-help-form");
  uplink.cut();
  await page.getByRole("button", { name: "Mic problem" }).click();
  await expect(page.getByText("Not sent yet")).toBeVisible();
  await captureDisplay(page, "display-help-not-sent");
  uplink.restore();
  await expect(page.getByText("No crew connected")).toBeVisible({
    timeout: 30_000,
  });
  await captureDisplay(page, "display-help-no-crew");
  await openOperator({ showId });
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await captureDisplay(page, "display-help-sent");
  const { helpRequests } = await api.emit<MemberHelloAcknowledgement>(
    "member.hello",
    {},
  );
  await api.sendAction("help.update", {
    helpRequestId: helpRequests[0]!.id,
    state: "acknowledged",
  });
  await expect(page.getByText("is on it")).toBeVisible();
  await captureDisplay(page, "display-help-acknowledged");
});

test("pairing and leaving", async ({ api, openGuest, server }) => {
  const { stageId } = await createLiveShow(api, 26 * 60);
  const { code, screenId } = await api.createPairCode({ stageId });
  const { page } = await openGuest();
  await page
    .getByRole("button", { name: "Use this device as a screen" })
    .click();
  await capture(page, "pair-code");
  const codeField = page.getByLabel("Pair code");
  await codeField.fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "pair-code-wrong");
  const expiredCode = await api.createPairCode({ stageId });
  await server.runQuery(
    "UPDATE screens SET code_expires_at = now() - interval '1 minute' WHERE id = $1",
    [expiredCode.screenId],
  );
  await codeField.fill(expiredCode.code);
  await expect(page.getByText(/has expired/)).toBeVisible();
  await capture(page, "pair-code-expired");
  await codeField.fill(code);
  await expect(page.getByRole("timer")).toBeVisible();
  await captureDisplay(page, "display-leave", async () => {
    await page.reload();
    await openLeaveDialog(page);
  });
  await server.runQuery("UPDATE screens SET stage_id = NULL WHERE id = $1", [
    screenId,
  ]);
  await page.reload();
  await expect(page.getByText("Not assigned")).toBeVisible();
  await captureDisplay(page, "display-not-assigned");
  await api.request("DELETE", `/screens/${screenId}`);
  await expect(page.getByText("This screen was unpaired")).toBeVisible();
  await captureDisplay(page, "display-unpaired");
});
