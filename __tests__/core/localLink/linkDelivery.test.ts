import { pairedScreensAtom } from "../../../src/core/state/screens";
import {
  drawnStateAtom,
  emergenciesAtom,
  helpRequestsAtom,
  stagesAtom,
} from "../../../src/core/state/show";
import { createMoveDraft } from "../../../src/models/orderDrafts";
import { createSetDraft } from "../../../src/models/setDrafts";
import { SHOW_ID } from "../../support/builders";
import {
  createLinkedShow,
  cutUplinks,
  deliverSetCommand,
  DELIVERY_MS,
  LINK_SETUP_MS,
  type LinkedShow,
} from "../../support/createLinkedShow";
import {
  advanceTime,
  getDrawnSet,
  getScreenContent,
} from "../../support/createTestShow";
import { RAISE_DRAFT } from "../../support/emergencyDrafts";

const HELP_REQUEST_DRAFT = {
  name: "help.request",
  payload: { helpRequestId: "mic", reason: "mic" },
} as const;

let show: LinkedShow["show"];
let operator: LinkedShow["operator"];
let monitor: LinkedShow["monitor"];

beforeEach(async () => {
  ({ show, operator, monitor } = await createLinkedShow());
});

async function openLinkedOperator(name: string) {
  const device = await show.openOperator(name);
  await advanceTime(LINK_SETUP_MS);
  return device;
}

test("a screen relaunched with no link keeps the operator's pending actions", async () => {
  cutUplinks(operator, monitor);
  await deliverSetCommand(operator, "start");
  show.moveOutOfRange(monitor);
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
  const otherOperator = await openLinkedOperator("Theo");
  cutUplinks(operator, otherOperator, monitor);
  await deliverSetCommand(operator, "start");
  await deliverSetCommand(otherOperator, "skip", 1);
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

test("Resync drops the set commands of a phone that stopped", async () => {
  const otherOperator = await openLinkedOperator("Theo");
  cutUplinks(otherOperator);
  await deliverSetCommand(otherOperator, "start");
  otherOperator.services.stop();
  await operator.services.localLink.resyncScreen(monitor.host);
  await advanceTime(DELIVERY_MS);
  expect(getDrawnSet(monitor).state).toBe("pending");
});

test("any operator can clear an emergency raised offline by a phone that never reconnects", async () => {
  const otherOperator = await openLinkedOperator("Theo");
  cutUplinks(otherOperator);
  await otherOperator.services.sync.sendAction(RAISE_DRAFT);
  await advanceTime(DELIVERY_MS);
  otherOperator.services.stop();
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
  await operator.services.sync.sendAction(RAISE_DRAFT);
  await advanceTime(DELIVERY_MS);
  await operator.relaunch(16 * 60_000);
  await advanceTime(LINK_SETUP_MS);
  expect(getScreenContent(monitor).emergencies).toHaveLength(1);
});

describe("a help request with no internet", () => {
  beforeEach(async () => {
    cutUplinks(operator, monitor);
    await monitor.services.sync.sendAction(HELP_REQUEST_DRAFT);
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
