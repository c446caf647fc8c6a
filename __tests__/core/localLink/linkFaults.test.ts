import {
  knownScreensAtom,
  operatorLinkCountAtom,
  pairedScreensAtom,
} from "../../../src/core/state/screens";
import { stagesAtom } from "../../../src/core/state/show";
import { createMoveDraft } from "../../../src/models/orderDrafts";
import type { CueKind } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import { buildScreen, getInstant, SHOW_ID } from "../../support/builders";
import {
  createLinkedShow,
  cutUplinks,
  DELIVERY_MS,
  LINK_SETUP_MS,
  type LinkedShow,
} from "../../support/createLinkedShow";
import { advanceTime, getScreenContent } from "../../support/createTestShow";
import { RAISE_DRAFT } from "../../support/emergencyDrafts";

let show: LinkedShow["show"];
let operator: LinkedShow["operator"];
let monitor: LinkedShow["monitor"];

beforeEach(async () => {
  ({ show, operator, monitor } = await createLinkedShow());
  cutUplinks(operator, monitor);
});

async function sendCue(kind: CueKind) {
  await operator.services.sync.sendAction({
    name: "cue.send",
    payload: { stageId: show.stage.id, kind },
  });
  await advanceTime(DELIVERY_MS);
}

/** The screen keeps the overlay that it has, while both devices return to the server. */
async function reconnectOutOfRange() {
  await advanceTime(DELIVERY_MS);
  show.moveOutOfRange(operator);
  operator.uplink.restore();
  await advanceTime(LINK_SETUP_MS);
  monitor.uplink.restore();
  await advanceTime(LINK_SETUP_MS);
}

test("an obsolete move does not restore a deleted set", async () => {
  await operator.services.sync.sendAction(
    createMoveDraft(SHOW_ID, show.otherStage.sets[1]!, show.stage),
  );
  await reconnectOutOfRange();
  show.server.sendAction(createSetDraft(show.getServerSet(2), "delete"));
  await advanceTime();
  expect(monitor.read(stagesAtom)[0]?.sets).toHaveLength(3);
});

test("an obsolete create does not restore a deleted set", async () => {
  await operator.services.sync.sendAction({
    name: "set.command",
    payload: {
      command: "create",
      stageId: show.stage.id,
      setId: "encore",
      artist: "Encore",
      plannedStart: getInstant("23:00"),
      durationSeconds: 600,
    },
  });
  await reconnectOutOfRange();
  show.server.sendAction(createSetDraft(show.getServerSet(3), "delete"));
  await advanceTime();
  expect(monitor.read(stagesAtom)[0]?.sets).toHaveLength(3);
});

test("an older report on a slow link does not replace a newer one", async () => {
  show.bluetooth.latencyMs = 500;
  await sendCue("blackout");
  show.bluetooth.hostsOutOfRange.add(monitor.host);
  await sendCue("clear");
  await advanceTime(1000);
  expect(operator.read(pairedScreensAtom)[0]?.report?.content.cue).toBeNull();
});

test("an older queue on a slow link does not replace a newer one", async () => {
  show.bluetooth.latencyMs = 500;
  await sendCue("blackout");
  show.bluetooth.hostsOutOfRange.add(monitor.host);
  await sendCue("clear");
  await advanceTime(1000);
  expect(getScreenContent(monitor).cue).toBeNull();
});

test("a queue sent on a slow link before a relaunch does not replace the new launch's", async () => {
  show.bluetooth.latencyMs = 3000;
  show.wifi.hostsOutOfRange.add(monitor.host);
  await sendCue("blackout");
  show.bluetooth.hostsOutOfRange.add(monitor.host);
  show.wifi.hostsOutOfRange.clear();
  await operator.relaunch();
  await sendCue("clear");
  await advanceTime(3100);
  expect(getScreenContent(monitor).cue).toBeNull();
});

test("a linked screen stays local after the operator's wall clock jumps", async () => {
  await advanceTime(500);
  operator.adapters.appActivity.setForeground(false);
  operator.adapters.clock.wallOffsetMs = 60_000;
  await advanceTime(20_000);
  expect(operator.read(pairedScreensAtom)[0]?.link).toBe("local");
});

test("a screen's clock recovers after the operator's clock is corrected", async () => {
  operator.uplink.restore();
  operator.adapters.appActivity.setForeground(false);
  await advanceTime(LINK_SETUP_MS);
  operator.adapters.clock.wallOffsetMs = 60_000;
  await advanceTime(LINK_SETUP_MS);
  await monitor.relaunch();
  await advanceTime(LINK_SETUP_MS * 2);
  operator.adapters.clock.wallOffsetMs = 0;
  await advanceTime(LINK_SETUP_MS * 2);
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});

test("a tap after a long queue sends less than 1,500 bytes over Bluetooth", async () => {
  for (let cueIndex = 0; cueIndex < 30; cueIndex++) await sendCue("clear");
  show.bluetooth.capturedPackets = [];
  await sendCue("blackout");
  const sentBytes = Buffer.concat(
    show.bluetooth.capturedPackets.flatMap((packet) =>
      packet.type === "data" && packet.from === operator.host
        ? [Buffer.from(packet.base64, "base64")]
        : [],
    ),
  );
  expect(sentBytes.toString()).toContain("blackout");
  expect(sentBytes.length).toBeLessThan(1500);
});

test("a device that is paired again links over Bluetooth under its new id", async () => {
  show.wifi.hostsOutOfRange.add(monitor.host);
  operator.uplink.restore();
  monitor.uplink.restore();
  await advanceTime(LINK_SETUP_MS);
  await monitor.services.session.unpairScreen();
  show.server.broadcast({
    name: "screen.status",
    payload: { screens: [], removedScreenIds: [monitor.host] },
  });
  const { id } = show.server.putScreen(buildScreen({ stageId: show.stage.id }));
  await monitor.services.session.pairScreen(id);
  await advanceTime(20_000);
  expect(operator.read(knownScreensAtom)).toHaveLength(1);
  expect(monitor.read(operatorLinkCountAtom)).toBe(1);
});

test("a Bluetooth address that no longer advertises is not dialed again", async () => {
  monitor.services.stop();
  await advanceTime(60_000);
  show.bluetooth.capturedPackets = [];
  await advanceTime(60_000);
  expect(
    show.bluetooth.capturedPackets.filter(({ type }) => type === "connect"),
  ).toEqual([]);
});

test("a listener that failed starts later with no network change", async () => {
  const bluetooth = monitor.adapters.localTransports[1]!;
  const { listen } = bluetooth;
  bluetooth.listen = () => Promise.reject(new Error("Bluetooth is off"));
  await monitor.relaunch();
  bluetooth.listen = listen;
  await advanceTime(45_000);
  expect(monitor.read(operatorLinkCountAtom)).toBe(2);
});

test("a snapshot in transit does not remove an emergency that the link has delivered since", async () => {
  operator.uplink.restore();
  monitor.uplink.restore();
  monitor.uplink.latencyMs = 200;
  await advanceTime(LINK_SETUP_MS * 2);
  monitor.services.sync.refresh();
  await advanceTime(250);
  show.server.sendAction(RAISE_DRAFT);
  await advanceTime(170);
  expect(getScreenContent(monitor).emergencies).toHaveLength(1);
});
