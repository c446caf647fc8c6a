import { isLocalFallbackEnabledAtom } from "../../../src/core/state/preferences";
import {
  operatorLinkCountAtom,
  pairedScreensAtom,
} from "../../../src/core/state/screens";
import {
  drawnStateAtom,
  emergenciesAtom,
  helpRequestsAtom,
  stagesAtom,
} from "../../../src/core/state/show";
import { createMoveDraft } from "../../../src/models/orderDrafts";
import type { SetCommand } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import { MEMBER, SHOW_ID } from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getDrawnSet,
  getScreenContent,
} from "../../support/createTestShow";

const LINK_SETUP_MS = 3000;
const DELIVERY_MS = 20;
const RAISE = {
  name: "emergency.raise",
  payload: {
    showId: SHOW_ID,
    emergencyId: "lightning",
    stageId: null,
    text: "Stop",
  },
} as const;
const REQUEST_HELP = {
  name: "help.request",
  payload: { helpRequestId: "mic", reason: "mic" },
} as const;

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice & { host: string };
let monitor: TestDevice & { host: string };

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  show = createTestShow();
  monitor = await show.openScreen();
  operator = await show.openOperator();
  await advanceTime(LINK_SETUP_MS);
});

async function sendCommand(
  device: TestDevice,
  command: SetCommand["command"],
  setIndex = 0,
) {
  await device.services.sync.sendAction(
    createSetDraft(getDrawnSet(device, setIndex), command),
  );
  await advanceTime(DELIVERY_MS);
}

function cutUplinks(...devices: TestDevice[]) {
  devices.forEach(({ uplink }) => uplink.cut());
}

function moveOutOfRange({ host }: { host: string }) {
  show.wifi.hostsOutOfRange.add(host);
  show.bluetooth.hostsOutOfRange.add(host);
}

async function openLinkedOperator(name: string) {
  const device = await show.openOperator(name);
  await advanceTime(LINK_SETUP_MS);
  return device;
}

const getLink = () => operator.read(pairedScreensAtom)[0]?.link;

test.each([
  ["the operator", () => [operator]],
  ["the screen", () => [monitor]],
  ["both", () => [operator, monitor]],
])(
  "the screen follows when %s lost the internet",
  async (_side, getDevices) => {
    cutUplinks(...getDevices());
    await sendCommand(operator, "start");
    expect(getDrawnSet(monitor).state).toBe("running");
    expect(getLink()).toBe("local");
  },
);

test("the link reads internet while both ends are online", () => {
  expect(getLink()).toBe("internet");
});

test("Bluetooth carries the first tap after the Wi-Fi dies", async () => {
  cutUplinks(operator, monitor);
  show.wifi.hostsOutOfRange.add(monitor.host);
  await sendCommand(operator, "start");
  expect(getDrawnSet(monitor).state).toBe("running");
});

test("a standby Bluetooth link makes room for a screen that has no other", async () => {
  await show.openScreen();
  await advanceTime(LINK_SETUP_MS);
  const distantScreen = await show.openScreen();
  show.wifi.hostsOutOfRange.add(distantScreen.host);
  await advanceTime(20_000);
  expect(distantScreen.read(operatorLinkCountAtom)).toBe(1);
});

test("a cached address links a screen where multicast is filtered, after an offline relaunch", async () => {
  show.wifi.filtersMulticast = true;
  show.bluetooth.hostsOutOfRange.add(monitor.host);
  cutUplinks(operator, monitor);
  await operator.relaunch();
  await advanceTime(LINK_SETUP_MS);
  expect(getLink()).toBe("local");
});

test("a screen that is silent on all links for 15 seconds is offline", async () => {
  cutUplinks(operator, monitor);
  moveOutOfRange(monitor);
  await advanceTime(12_000);
  expect(getLink()).toBe("local");
  await advanceTime(4000);
  expect(getLink()).toBe("offline");
});

test("the Settings toggle closes every link", async () => {
  operator.services.store.set(isLocalFallbackEnabledAtom, false);
  await advanceTime(DELIVERY_MS);
  expect(monitor.read(operatorLinkCountAtom)).toBe(0);
});

test("a transport whose permission is refused is not used", async () => {
  operator.adapters.localLinkPermissions.promptAnswer = {
    wifi: "granted",
    bluetooth: "denied",
  };
  await operator.services.localLink.requestPermissions();
  await advanceTime(LINK_SETUP_MS);
  expect(monitor.read(operatorLinkCountAtom)).toBe(1);
});

test("a screen relaunched with no link keeps the operator's pending actions", async () => {
  cutUplinks(operator, monitor);
  await sendCommand(operator, "start");
  moveOutOfRange(monitor);
  await monitor.relaunch();
  expect(getDrawnSet(monitor).state).toBe("running");
});

test("an older stage never replaces a newer one", async () => {
  cutUplinks(operator);
  show.server.sendAction(createSetDraft(show.getServerSet(), "start"));
  await operator.relaunch();
  await advanceTime(LINK_SETUP_MS);
  expect(getDrawnSet(monitor).state).toBe("running");
});

test("a screen follows two offline operators at once", async () => {
  const colleague = await openLinkedOperator("Theo");
  cutUplinks(operator, colleague, monitor);
  await sendCommand(operator, "start");
  await sendCommand(colleague, "skip", 1);
  expect(monitor.read(stagesAtom)[0]?.sets.map(({ state }) => state)).toEqual([
    "running",
    "done",
    "pending",
  ]);
});

test("a set moved offline from another stage reaches the screen", async () => {
  cutUplinks(operator, monitor);
  await operator.services.sync.sendAction(
    createMoveDraft(SHOW_ID, show.otherStage.sets[1]!, show.stage),
  );
  await advanceTime(DELIVERY_MS);
  expect(getDrawnSet(monitor, 2).artist).toBe("Low Orbit Choir");
});

test("an online operator passes another's flash to an offline screen", async () => {
  cutUplinks(monitor);
  show.server.sendAction({
    name: "cue.send",
    payload: { stageId: show.stage.id, kind: "flash" },
  });
  await advanceTime(DELIVERY_MS);
  expect(monitor.read(drawnStateAtom).flashes).toHaveLength(1);
});

test("the screen's report reaches an offline operator", async () => {
  cutUplinks(operator, monitor);
  await operator.services.sync.sendAction({
    name: "cue.send",
    payload: { stageId: show.stage.id, kind: "blackout" },
  });
  await advanceTime(DELIVERY_MS);
  expect(operator.read(pairedScreensAtom)[0]?.report?.content.cue?.kind).toBe(
    "blackout",
  );
});

test("Resync drops the set commands of a phone that died", async () => {
  const colleague = await openLinkedOperator("Theo");
  cutUplinks(colleague);
  await sendCommand(colleague, "start");
  colleague.services.stop();
  await operator.services.localLink.resyncScreen(monitor.host);
  await advanceTime(DELIVERY_MS);
  expect(getDrawnSet(monitor).state).toBe("pending");
});

test("any operator can clear an emergency raised offline by a phone that never came back", async () => {
  const colleague = await openLinkedOperator("Theo");
  cutUplinks(colleague);
  await colleague.services.sync.sendAction(RAISE);
  await advanceTime(DELIVERY_MS);
  colleague.services.stop();
  const emergencyId = operator.read(emergenciesAtom)[0]!.id;
  await operator.services.sync.sendAction({
    name: "emergency.clear",
    payload: { showId: SHOW_ID, emergencyId },
  });
  await advanceTime(DELIVERY_MS);
  expect(getScreenContent(monitor).emergencies).toEqual([]);
});

test("a screen keeps an emergency while its relaunched sender decides", async () => {
  cutUplinks(operator, monitor);
  await operator.services.sync.sendAction(RAISE);
  await advanceTime(DELIVERY_MS);
  await operator.relaunch(16 * 60_000);
  await advanceTime(LINK_SETUP_MS);
  expect(getScreenContent(monitor).emergencies).toHaveLength(1);
});

describe("a help request with no internet", () => {
  beforeEach(async () => {
    cutUplinks(operator, monitor);
    await monitor.services.sync.sendAction(REQUEST_HELP);
    await advanceTime(DELIVERY_MS);
  });

  test("reaches the linked operator at once", () => {
    expect(operator.read(helpRequestsAtom)).toMatchObject([
      { reason: "mic", screenName: "Drum riser" },
    ]);
  });

  test("shows the artist who is on it", async () => {
    await operator.services.sync.sendAction({
      name: "help.update",
      payload: { helpRequestId: "mic", state: "acknowledged" },
    });
    await advanceTime(DELIVERY_MS);
    expect(monitor.read(helpRequestsAtom)).toMatchObject([
      { state: "acknowledged", handledByName: "Ana" },
    ]);
  });

  test("reaches the server later as one request", async () => {
    operator.uplink.restore();
    monitor.uplink.restore();
    await advanceTime(LINK_SETUP_MS);
    expect(show.server.getState(SHOW_ID).helpRequests).toHaveLength(1);
  });
});

test("an offline screen takes the clock of an operator with a newer server sample", async () => {
  cutUplinks(monitor);
  monitor.services.stop();
  monitor.adapters.clock.wallOffsetMs = 90_000;
  await monitor.relaunch();
  operator.adapters.appActivity.setForeground(true);
  await advanceTime(LINK_SETUP_MS * 2);
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});

test("an offline screen keeps its own clock when its server sample is newer", async () => {
  cutUplinks(operator);
  operator.services.stop();
  operator.adapters.clock.wallOffsetMs = 90_000;
  monitor.adapters.appActivity.setForeground(true);
  await advanceTime();
  cutUplinks(monitor);
  await operator.relaunch();
  await advanceTime(LINK_SETUP_MS * 2);
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});

test("a changed key locks out a phone that has only the old one", async () => {
  cutUplinks(operator);
  show.server.putScreen({
    ...show.server.getScreen(monitor.host)!,
    linkKey: "ab".repeat(32),
  });
  show.server.broadcast({ name: "show.updated", payload: { showId: SHOW_ID } });
  await advanceTime(LINK_SETUP_MS);
  await sendCommand(operator, "start");
  expect(getDrawnSet(monitor).state).toBe("pending");
});

test("neither the link key nor a session token crosses the link", async () => {
  show.wifi.capturedPackets = [];
  // The fake server's token for a member is the member's id.
  await operator.relaunch();
  await advanceTime(LINK_SETUP_MS);
  const traffic = show.wifi.capturedPackets
    .map((packet) =>
      "base64" in packet ? Buffer.from(packet.base64, "base64") : "",
    )
    .join();
  expect(traffic).toContain("The Paper Lanterns");
  expect(traffic).not.toContain(show.server.getScreen(monitor.host)!.linkKey);
  expect(traffic).not.toContain(MEMBER.id);
});
