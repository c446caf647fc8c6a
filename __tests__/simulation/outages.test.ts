import {
  droppedNoticesAtom,
  pendingActionsAtom,
} from "../../src/core/state/queue";
import { ownScreenAtom } from "../../src/core/state/session";
import {
  drawnStateAtom,
  emergenciesAtom,
  helpRequestsAtom,
  stagesAtom,
} from "../../src/core/state/show";
import { getDisplayContent } from "../../src/models/displayContent";
import type { HelpRequest } from "../../src/models/protocol";
import { SHOW_ID } from "../support/builders";
import type { TestDevice } from "../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getScreenContent,
  reportDrawnContent,
} from "../support/createTestShow";
import {
  createRandom,
  createRandomDraft,
  type Random,
} from "../support/randomActions";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
const STEP_COUNT = 50;
const SETTLE_MS = 30_000;

type Device = TestDevice & { host: string };
type Simulation = Awaited<ReturnType<typeof createSimulation>>;

async function createSimulation(random: Random) {
  const show = createTestShow();
  const skewClock = (device: TestDevice) => {
    device.adapters.clock.wallOffsetMs = random.getInteger(240_000) - 120_000;
  };
  const screens: Device[] = [];
  for (const { id } of [show.stage, show.otherStage]) {
    screens.push(
      await show.openScreen({ stageId: id, role: "monitor" }, skewClock),
    );
    screens.push(
      await show.openScreen({ stageId: id, role: "board" }, skewClock),
    );
  }
  const operators = [
    await show.openOperator("Ana", skewClock),
    await show.openOperator("Theo", skewClock),
  ];
  const simulation = {
    ...show,
    screens,
    operators,
    devices: [...operators, ...screens],
    queuedActionIds: new Set<string>(),
  };
  simulation.devices.forEach((device) =>
    observeDevice(device, simulation.queuedActionIds),
  );
  return simulation;
}

function observeDevice(device: Device, queuedActionIds: Set<string>): void {
  device.services.store.sub(pendingActionsAtom, () =>
    device
      .read(pendingActionsAtom)
      .forEach(({ payload }) => queuedActionIds.add(payload.actionId)),
  );
  if (device.read(ownScreenAtom)) reportDrawnContent(device);
}

function toggleMembership(hosts: Set<string>, host: string): void {
  if (!hosts.delete(host)) hosts.add(host);
}

async function injectFault(
  random: Random,
  simulation: Simulation,
): Promise<void> {
  const device = random.pickItem([
    ...simulation.operators,
    ...simulation.devices,
  ]);
  const { uplink } = device;
  await random.pickItem<() => unknown>([
    () => (uplink.isUp ? uplink.cut() : uplink.restore()),
    () => (uplink.isUp ? uplink.cut() : uplink.restore()),
    () => simulation.devices.forEach((other) => other.uplink.cut()),
    () => simulation.devices.forEach((other) => other.uplink.restore()),
    () => toggleMembership(simulation.wifi.hostsOutOfRange, device.host),
    () => toggleMembership(simulation.bluetooth.hostsOutOfRange, device.host),
    () => (uplink.losesAcknowledgements = !uplink.losesAcknowledgements),
    () => (uplink.duplicatesMessages = !uplink.duplicatesMessages),
    () => (uplink.latencyMs = random.getInteger(400)),
    () =>
      (device.adapters.clock.wallOffsetMs +=
        random.getInteger(120_000) - 60_000),
    async () => {
      await device.relaunch(random.getInteger(3000));
      observeDevice(device, simulation.queuedActionIds);
    },
  ])();
}

async function performAction(
  random: Random,
  simulation: Simulation,
): Promise<void> {
  const operator = random.pickItem(simulation.operators);
  const notice = operator.read(droppedNoticesAtom)[0];
  const choice = random.getInteger(12);
  if (choice === 0) {
    await random
      .pickItem(simulation.screens)
      .services.sync.sendAction({
        name: "help.request",
        payload: { helpRequestId: random.createId(), reason: "mic" },
      });
  } else if (choice === 1 && notice) {
    // The notice reported these actions. Applying again queues copies under new ids.
    notice.actions.forEach(({ payload }) =>
      simulation.queuedActionIds.delete(payload.actionId),
    );
    await operator.services.sync.applyDroppedAgain(notice.id);
  } else {
    const state = {
      ...operator.read(drawnStateAtom),
      emergencies: operator.read(emergenciesAtom),
    };
    await operator.services.sync.sendAction(createRandomDraft(random, state));
  }
}

async function clearFaults(simulation: Simulation): Promise<void> {
  simulation.wifi.hostsOutOfRange.clear();
  simulation.bluetooth.hostsOutOfRange.clear();
  for (const { uplink } of simulation.devices) {
    Object.assign(uplink, {
      isUp: true,
      latencyMs: 0,
      losesAcknowledgements: false,
      duplicatesMessages: false,
    });
  }
  await advanceTime(SETTLE_MS);
}

const getHelpStates = (requests: HelpRequest[]) =>
  Object.fromEntries(requests.map(({ id, state }) => [id, state]));

function expectDevicesEqualServer({
  server,
  operators,
  screens,
}: Simulation): void {
  const serverState = server.getState(SHOW_ID);
  for (const operator of operators) {
    expect(operator.read(stagesAtom)).toEqual(serverState.stages);
    expect(new Set(operator.read(emergenciesAtom))).toEqual(
      new Set(serverState.emergencies),
    );
    expect(getHelpStates(operator.read(helpRequestsAtom))).toEqual(
      getHelpStates(serverState.helpRequests),
    );
  }
  for (const screen of screens) {
    const expectedContent = getDisplayContent(
      serverState,
      screen.read(ownScreenAtom)!,
    );
    const content = getScreenContent(screen);
    expect({ ...content, emergencies: new Set(content.emergencies) }).toEqual({
      ...expectedContent,
      emergencies: new Set(expectedContent.emergencies),
    });
    expect(getHelpStates(screen.read(helpRequestsAtom))).toEqual(
      getHelpStates(
        serverState.helpRequests.filter(
          ({ screenId }) => screenId === screen.host,
        ),
      ),
    );
  }
}

function expectEachActionAppliedOrReported({
  server,
  devices,
  queuedActionIds,
}: Simulation): void {
  const droppedIds = devices
    .flatMap((device) => device.read(droppedNoticesAtom))
    .flatMap(({ actions }) => actions.map(({ payload }) => payload.actionId));
  const isApplied = (actionId: string) =>
    "events" in (server.results.get(actionId) ?? {});
  expect(devices.flatMap((device) => device.read(pendingActionsAtom))).toEqual(
    [],
  );
  expect(
    [...queuedActionIds].filter(
      (actionId) => isApplied(actionId) === droppedIds.includes(actionId),
    ),
  ).toEqual([]);
}

const originalWarn = console.warn;

// Broken links are logged, and a spy would keep every call of a long run in memory.
beforeAll(() => {
  console.warn = () => {};
});
afterAll(() => {
  console.warn = originalWarn;
});
afterEach(() => jest.clearAllTimers());

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  "2 operators and 4 screens converge on the server after random outages (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    const jitter = jest
      .spyOn(Math, "random")
      .mockImplementation(() => random.getInteger(1000) / 1000);
    const simulation = await createSimulation(random);
    for (let step = 0; step < STEP_COUNT; step++) {
      await (random.getInteger(5) < 2 ? injectFault : performAction)(
        random,
        simulation,
      );
      await advanceTime(random.pickItem([0, 5, 100, 1000, 4000]));
    }
    await clearFaults(simulation);
    jitter.mockRestore();

    expectDevicesEqualServer(simulation);
    expectEachActionAppliedOrReported(simulation);
  },
  60_000,
);
