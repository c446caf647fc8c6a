import {
  droppedNoticesAtom,
  heldActionIdsAtom,
  pendingActionsAtom,
} from "../../../src/core/state/queue";
import { emergenciesAtom } from "../../../src/core/state/show";
import type { SetCommand } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import { getInstant, MEMBER, SHOW_ID } from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getDrawnSet,
  RECONNECT_MS,
  sendSetCommand,
} from "../../support/createTestShow";
import { CLEAR_DRAFT, RAISE_DRAFT } from "../../support/emergencyDrafts";

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice;

beforeEach(async () => {
  show = createTestShow();
  operator = await show.openOperator();
});

async function restoreUplink() {
  operator.uplink.restore();
  await advanceTime(RECONNECT_MS);
}

function editAsAnotherOperator() {
  show.server.sendAction(
    createSetDraft(show.getServerSet(), "edit", {
      plannedStart: getInstant("20:15"),
    }),
  );
}

test("an action reaches the server and leaves the queue", async () => {
  await sendSetCommand(operator, "start");
  await advanceTime();
  expect(show.getServerSet().state).toBe("running");
  expect(operator.read(pendingActionsAtom)).toEqual([]);
});

test("an offline action is drawn at once", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  expect(getDrawnSet(operator).state).toBe("running");
});

test("an action that cannot be stored is refused and not drawn", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  operator.adapters.storage.write = () =>
    Promise.reject(new Error("disk full"));
  expect(await sendSetCommand(operator, "start")).toBe("unavailable");
  expect(getDrawnSet(operator).state).toBe("pending");
});

test("an action that the rules refuse is not queued", async () => {
  expect(await sendSetCommand(operator, "pause")).toBe("invalid_state");
  expect(operator.read(pendingActionsAtom)).toEqual([]);
});

test("an offline action counts from when it was issued", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  await advanceTime(600_000);
  await restoreUplink();
  expect(show.getServerSet().startedAt).toBe(getInstant("20:00"));
});

test("queued actions chain their versions", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  await sendSetCommand(operator, "pause");
  await advanceTime(5000);
  await sendSetCommand(operator, "resume");
  await restoreUplink();
  expect(show.getServerSet()).toMatchObject({
    state: "running",
    pausedTotalSeconds: 5,
    version: 4,
  });
});

test("an action whose acknowledgement is lost applies once", async () => {
  await sendSetCommand(operator, "start");
  await advanceTime();
  operator.uplink.losesAcknowledgements = true;
  await sendSetCommand(operator, "extend", { seconds: 60 });
  await advanceTime(4000);
  operator.uplink.losesAcknowledgements = false;
  await advanceTime(10_000);
  expect(show.getServerSet().extendedSeconds).toBe(60);
  expect(operator.read(pendingActionsAtom)).toEqual([]);
});

test("a relaunch with no network opens the last show with its queue", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  await operator.relaunch();
  expect(getDrawnSet(operator).state).toBe("running");
});

test("a relaunch with no network keeps an acknowledged action", async () => {
  await sendSetCommand(operator, "start");
  await advanceTime();
  operator.uplink.cut();
  await operator.relaunch();
  expect(getDrawnSet(operator).state).toBe("running");
});

test("a stale action drops its dependents, transitively, in one notice", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  await sendSetCommand(operator, "changeover", {
    nextSetId: getDrawnSet(operator, 1).id,
  });
  await sendSetCommand(operator, "pause", {}, 1);
  await sendSetCommand(operator, "skip", {}, 2);
  editAsAnotherOperator();
  await restoreUplink();
  const commands = operator
    .read(droppedNoticesAtom)
    .map(({ actions }) =>
      actions.map(({ payload }) => (payload as SetCommand).command),
    );
  expect(commands).toEqual([["start", "changeover", "pause"]]);
  expect(show.getServerSet(2).state).toBe("done");
});

test("applying a dropped start again keeps its original time", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  editAsAnotherOperator();
  await restoreUplink();
  await operator.services.sync.applyDroppedAgain(
    operator.read(droppedNoticesAtom)[0]!.id,
  );
  await advanceTime();
  expect(show.getServerSet()).toMatchObject({
    startedAt: getInstant("20:00"),
    plannedStart: getInstant("20:15"),
  });
  expect(operator.read(droppedNoticesAtom)).toEqual([]);
});

test("a dropped action that still cannot apply stays in its notice", async () => {
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  show.server.sendAction(createSetDraft(show.getServerSet(), "skip"));
  await restoreUplink();
  await operator.services.sync.applyDroppedAgain(
    operator.read(droppedNoticesAtom)[0]!.id,
  );
  expect(operator.read(droppedNoticesAtom)).toMatchObject([
    { error: "invalid_state" },
  ]);
});

test("a caller that waits for the server gets the refusal in place of a notice", async () => {
  const result = operator.services.sync.sendAction(
    createSetDraft(getDrawnSet(operator), "start"),
    { waitForServer: true },
  );
  await Promise.resolve();
  editAsAnotherOperator();
  await advanceTime();
  expect(await result).toBe("stale");
  expect(operator.read(droppedNoticesAtom)).toEqual([]);
});

test("a queued raise whose clear is queued too never shows on another device", async () => {
  const otherOperator = await show.openOperator("Theo");
  const seenEmergencies: unknown[] = [];
  otherOperator.services.store.sub(emergenciesAtom, () =>
    seenEmergencies.push(...otherOperator.read(emergenciesAtom)),
  );
  operator.uplink.cut();
  await operator.services.sync.sendAction(RAISE_DRAFT);
  await operator.services.sync.sendAction(CLEAR_DRAFT);
  await restoreUplink();
  expect(seenEmergencies).toEqual([]);
  expect(show.server.getState(SHOW_ID).clearedEmergencyIds).toEqual([
    "lightning",
  ]);
});

describe("a queued raise older than 15 minutes at launch", () => {
  beforeEach(async () => {
    operator.uplink.cut();
    await operator.services.sync.sendAction(RAISE_DRAFT);
    await operator.relaunch(16 * 60_000);
    await restoreUplink();
  });

  test("is held", () => {
    expect(operator.read(heldActionIdsAtom)).toHaveLength(1);
    expect(show.server.getState(SHOW_ID).emergencies).toEqual([]);
  });

  test("does not block later actions", async () => {
    await sendSetCommand(operator, "start");
    await advanceTime();
    expect(show.getServerSet().state).toBe("running");
  });

  test("is sent once released", async () => {
    operator.services.sync.releaseHeldAction(
      operator.read(heldActionIdsAtom)[0]!,
    );
    await advanceTime();
    expect(show.server.getState(SHOW_ID).emergencies).toHaveLength(1);
  });

  test("leaves the queue once cleared", async () => {
    await operator.services.sync.sendAction(CLEAR_DRAFT);
    await advanceTime();
    expect(operator.read(pendingActionsAtom)).toEqual([]);
    expect(show.server.getState(SHOW_ID).emergencies).toEqual([]);
  });
});

test("a queue is never sent as another member", async () => {
  const email = "theo@northlight.example";
  show.server.members.push({ ...MEMBER, id: "theo", email });
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
  operator.uplink.restore();
  await operator.services.session.signIn(email, "000000");
  await advanceTime(RECONNECT_MS);
  expect(show.server.results.size).toBe(0);
});
