import {
  localTimerAtom,
  pinnedStageIdAtom,
} from "../../../src/core/state/preferences";
import { stagesAtom } from "../../../src/core/state/show";
import { startLockScreenController } from "../../../src/features/lockScreen/startLockScreenController";
import type { LocalTimer } from "../../../src/models/LocalTimer";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  getTimeMs,
} from "../../support/builders";
import { createFakeServer } from "../../support/createFakeServer";
import { createTestDevice } from "../../support/createTestDevice";

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A signed-in operator with no UI, at 20:10 on fake timers. Each stage's first set runs 20:00 to 20:30. */
export async function createLockScreenScenario(stageNames = ["Main Stage"]) {
  jest.useFakeTimers({ now: getTimeMs("20:10") });
  const server = createFakeServer();
  const stages = stageNames.map((name, position) =>
    buildStage({
      name,
      position,
      sets: [
        buildSet({ state: "running", startedAt: getInstant("20:00") }),
        buildSet({ artist: "Mirela", plannedStart: getInstant("20:50") }),
      ],
    }),
  );
  server.putShow(buildSnapshot({ stages }));
  const device = createTestDevice(server);
  const { liveCountdown } = device.adapters;
  let stopController = startLockScreenController(device.services);
  await device.signIn();

  /** Builds a command for the first stage's set at `setIndex`, as the device draws it. */
  const buildCommand = (
    command: Parameters<typeof createSetDraft>[1],
    fields: Parameters<typeof createSetDraft>[2] = {},
    setIndex = 0,
  ) =>
    createSetDraft(
      device.read(stagesAtom)[0]!.sets[setIndex]!,
      command,
      fields,
    );

  return {
    server,
    device,
    stages,
    liveCountdown,
    buildCommand,
    listMethods: () => liveCountdown.calls.map(({ method }) => method),
    getLastCall: () => liveCountdown.calls.at(-1),
    async sendAsOtherOperator(...args: Parameters<typeof buildCommand>) {
      server.sendAction(buildCommand(...args));
      await flushPromises();
    },
    async setLocalTimer(timer: LocalTimer | null) {
      device.services.store.set(localTimerAtom, timer);
      await flushPromises();
    },
    async pinStage(stageId: string | null) {
      device.services.store.set(pinnedStageIdAtom, stageId);
      await flushPromises();
    },
    async setForeground(isForeground: boolean) {
      device.adapters.appActivity.setForeground(isForeground);
      await flushPromises();
    },
    async relaunch(whileKilled?: () => unknown) {
      stopController();
      device.services.stop();
      await whileKilled?.();
      await device.relaunch();
      stopController = startLockScreenController(device.services);
      await flushPromises();
    },
  };
}
