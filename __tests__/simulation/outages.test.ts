import { droppedNoticesAtom } from "../../src/core/state/queue";
import { drawnStateAtom, emergenciesAtom } from "../../src/core/state/show";
import { advanceTime } from "../support/createTestShow";
import {
  createRandom,
  createRandomDraft,
  type Random,
} from "../support/randomActions";
import {
  createSimulation,
  observeDevice,
  type Simulation,
} from "./createSimulation";
import {
  expectClocksEqualServer,
  expectDevicesEqualServer,
  expectEachActionAppliedOrReported,
  expectLocalLinksRecovered,
  expectReportsEqualScreens,
} from "./expectations";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
const STEP_COUNT = 50;
const SETTLE_MS = 30_000;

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
    () => (simulation.bluetooth.latencyMs = random.getInteger(1500)),
    () =>
      (device.adapters.clock.wallOffsetMs +=
        random.getInteger(120_000) - 60_000),
    async () => {
      await device.relaunch(random.getInteger(3000));
      observeDevice(device, simulation);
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
    await random.pickItem(simulation.screens).services.sync.sendAction({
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
    expectReportsEqualScreens(simulation);
    expectClocksEqualServer(simulation);
    expect(simulation.regressions).toEqual([]);
    await expectLocalLinksRecovered(simulation);
  },
  60_000,
);
