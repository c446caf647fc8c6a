import { isLocalFallbackEnabledAtom } from "../../../src/core/state/preferences";
import {
  operatorLinkCountAtom,
  pairedScreensAtom,
} from "../../../src/core/state/screens";
import { MEMBER, SHOW_ID } from "../../support/builders";
import {
  createLinkedShow,
  cutUplinks,
  deliverSetCommand,
  DELIVERY_MS,
  LINK_SETUP_MS,
  type LinkedShow,
} from "../../support/createLinkedShow";
import { advanceTime, getDrawnSet } from "../../support/createTestShow";

let show: LinkedShow["show"];
let operator: LinkedShow["operator"];
let monitor: LinkedShow["monitor"];

beforeEach(async () => {
  ({ show, operator, monitor } = await createLinkedShow());
});

const getLink = () => operator.read(pairedScreensAtom)[0]?.link;

test.each([
  ["the operator", () => [operator]],
  ["the screen", () => [monitor]],
  ["both", () => [operator, monitor]],
])(
  "the screen follows when %s lost the internet",
  async (_side, getDevices) => {
    cutUplinks(...getDevices());
    await deliverSetCommand(operator, "start");
    expect(getDrawnSet(monitor).state).toBe("running");
    expect(getLink()).toBe("local");
  },
);

test("the link reads internet while both ends are online", () => {
  expect(getLink()).toBe("internet");
});

test("Bluetooth carries the first tap after the Wi-Fi fails", async () => {
  cutUplinks(operator, monitor);
  show.wifi.hostsOutOfRange.add(monitor.host);
  await deliverSetCommand(operator, "start");
  expect(getDrawnSet(monitor).state).toBe("running");
});

test("a standby Bluetooth link is released for a screen that has no other", async () => {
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
  show.moveOutOfRange(monitor);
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

test("a changed key refuses a phone that has only the old one", async () => {
  cutUplinks(operator);
  show.server.putScreen({
    ...show.server.getScreen(monitor.host)!,
    linkKey: "ab".repeat(32),
  });
  show.server.broadcast({ name: "show.updated", payload: { showId: SHOW_ID } });
  await advanceTime(LINK_SETUP_MS);
  await deliverSetCommand(operator, "start");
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
