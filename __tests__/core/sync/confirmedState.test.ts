import { connectionAtom } from "../../../src/core/state/connection";
import { pairedScreensAtom } from "../../../src/core/state/screens";
import {
  confirmedStateAtom,
  helpRequestsAtom,
  showAtom,
  stagesAtom,
} from "../../../src/core/state/show";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildScreen,
  buildShow,
  buildSnapshot,
  SHOW_ID,
} from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getDrawnSet,
} from "../../support/createTestShow";

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice;

beforeEach(async () => {
  show = createTestShow();
  operator = await show.openOperator();
});

function broadcastEmptyOrder(revision: number) {
  show.server.broadcast({
    name: "order.changed",
    payload: { stageId: show.stage.id, revision, actionId: "other", sets: [] },
  });
}

test("another operator's action is drawn", async () => {
  show.server.sendAction(createSetDraft(show.getServerSet(), "start"));
  await advanceTime();
  expect(getDrawnSet(operator).state).toBe("running");
});

test("an event leaves the other stages' objects as they are", async () => {
  const otherStage = operator.read(stagesAtom)[1];
  show.server.sendAction(createSetDraft(show.getServerSet(), "start"));
  await advanceTime();
  expect(operator.read(stagesAtom)[1]).toBe(otherStage);
});

test("an event with an old revision is ignored", async () => {
  broadcastEmptyOrder(show.stage.revision);
  await advanceTime();
  expect(operator.read(stagesAtom)[0]).toEqual(show.stage);
});

test("a gap in revisions fetches a snapshot in place of the event", async () => {
  const stateBefore = operator.read(confirmedStateAtom);
  broadcastEmptyOrder(show.stage.revision + 2);
  await advanceTime();
  expect(operator.read(confirmedStateAtom)).not.toBe(stateBefore);
  expect(operator.read(stagesAtom)[0]).toEqual(show.stage);
});

test("an event that arrives before a snapshot is applied after it", async () => {
  operator.uplink.latencyMs = 100;
  await operator.relaunch();
  await advanceTime(950);
  show.server.sendAction(createSetDraft(show.getServerSet(), "start"));
  await advanceTime(1000);
  expect(getDrawnSet(operator).state).toBe("running");
});

test("a server restored from a backup replaces newer revisions", async () => {
  show.server.sendAction(createSetDraft(show.getServerSet(), "start"));
  await advanceTime();
  show.server.putShow(buildSnapshot({ stages: [show.stage] }));
  await advanceTime();
  expect(getDrawnSet(operator).state).toBe("pending");
});

test("a network change reconnects with no backoff", async () => {
  operator.uplink.cut();
  await advanceTime(60_000);
  operator.uplink.restore();
  operator.adapters.network.setStatus({ isConnected: true, isWifi: false });
  await advanceTime();
  expect(operator.read(connectionAtom)).toBe("online");
});

test("a return to the foreground detects a half-open socket", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  operator.uplink.losesAcknowledgements = true;
  operator.adapters.appActivity.setForeground(true);
  await advanceTime(5000);
  expect(operator.read(connectionAtom)).toBe("offline");
});

test("opening another show offline keeps the previous one available", async () => {
  show.server.putShow(buildSnapshot({ show: buildShow({ id: "sunday" }) }));
  operator.uplink.cut();
  operator.services.sync.openShow("sunday");
  expect(operator.read(showAtom)).toBeNull();
  operator.services.sync.openShow(SHOW_ID);
  expect(operator.read(showAtom)?.id).toBe(SHOW_ID);
});

test("a member's device marks a help request delivered", async () => {
  const screen = show.server.putScreen(buildScreen({ stageId: show.stage.id }));
  show.server.sendAction(
    { name: "help.request", payload: { helpRequestId: "mic", reason: "mic" } },
    screen.id,
  );
  await advanceTime();
  expect(operator.read(helpRequestsAtom)).toMatchObject([
    { reason: "mic", isDelivered: true },
  ]);
});

test("screens count as offline once the server has been silent for 15 seconds", async () => {
  show.server.putScreen(buildScreen({ stageId: show.stage.id }));
  await advanceTime();
  operator.uplink.cut();
  await advanceTime(14_999);
  expect(operator.read(pairedScreensAtom)[0]?.link).toBe("internet");
  await advanceTime(1);
  expect(operator.read(pairedScreensAtom)[0]?.link).toBe("offline");
});
