import { pendingActionsAtom } from "../../src/core/state/queue";
import { ownScreenAtom } from "../../src/core/state/session";
import { drawnStateAtom } from "../../src/core/state/show";
import type { TestDevice } from "../support/createTestDevice";
import {
  createTestShow,
  getScreenContent,
  reportDrawnContent,
} from "../support/createTestShow";
import type { Random } from "../support/randomActions";

type Device = TestDevice & { host: string };
export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

export async function createSimulation(random: Random) {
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
    ...createHistory(),
  };
  simulation.devices.forEach((device) => observeDevice(device, simulation));
  return simulation;
}

function createHistory() {
  return {
    queuedActionIds: new Set<string>(),
    /** By host and stage id. */
    revisions: new Map<string, number>(),
    /** As host and emergency id. */
    clearedEmergencyKeys: new Set<string>(),
    /** By host. */
    activeEmergencyIds: new Map<string, string[]>(),
    /** Each moment at which a device drew older state than it had drawn before. */
    regressions: [] as string[],
  };
}

type History = ReturnType<typeof createHistory>;

function recordDrawnState(device: Device, history: History): void {
  const state = device.read(drawnStateAtom);
  const { stages, clearedEmergencyIds } = state;
  const { emergencies } = device.read(ownScreenAtom)
    ? getScreenContent(device)
    : state;
  const getKey = (id: string) => `${device.host} ${id}`;
  for (const { id, revision } of stages) {
    if (revision < (history.revisions.get(getKey(id)) ?? 0))
      history.regressions.push(`${getKey(id)} fell to revision ${revision}`);
    history.revisions.set(getKey(id), revision);
  }
  for (const { id } of emergencies) {
    if (history.clearedEmergencyKeys.has(getKey(id)))
      history.regressions.push(`${getKey(id)} is active after its clear`);
  }
  const activeIds = emergencies.map(({ id }) => id);
  for (const id of history.activeEmergencyIds.get(device.host) ?? []) {
    if (!activeIds.includes(id) && !clearedEmergencyIds.includes(id))
      history.regressions.push(`${getKey(id)} is gone without a clear`);
  }
  history.activeEmergencyIds.set(device.host, activeIds);
  clearedEmergencyIds.forEach((id) =>
    history.clearedEmergencyKeys.add(getKey(id)),
  );
}

/** Call it again after a relaunch. */
export function observeDevice(device: Device, history: History): void {
  const { store } = device.services;
  store.sub(pendingActionsAtom, () =>
    device
      .read(pendingActionsAtom)
      .forEach(({ payload }) => history.queuedActionIds.add(payload.actionId)),
  );
  store.sub(drawnStateAtom, () => recordDrawnState(device, history));
  recordDrawnState(device, history);
  if (device.read(ownScreenAtom)) reportDrawnContent(device);
}
