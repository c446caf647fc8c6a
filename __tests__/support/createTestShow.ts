import { ownScreenAtom } from "../../src/core/state/session";
import { drawnStateAtom, stagesAtom } from "../../src/core/state/show";
import { getDisplayContent } from "../../src/models/displayContent";
import type { PairedScreen, SetCommand } from "../../src/models/protocol";
import { createSetDraft } from "../../src/models/setDrafts";
import {
  buildScreen,
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  getTimeMs,
  MEMBER,
  SHOW_ID,
} from "./builders";
import { createFakeServer } from "./createFakeServer";
import { createFakeVenue } from "./createFakeVenue";
import { createTestDevice, type TestDevice } from "./createTestDevice";

/** The longest reconnection backoff. */
export const RECONNECT_MS = 3000;

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export function getDrawnSet(device: TestDevice, setIndex = 0) {
  return device.read(stagesAtom)[0]!.sets[setIndex]!;
}

export function sendSetCommand(
  device: TestDevice,
  command: SetCommand["command"],
  fields = {},
  setIndex = 0,
) {
  return device.services.sync.sendAction(
    createSetDraft(getDrawnSet(device, setIndex), command, fields),
  );
}

export function getScreenContent(device: TestDevice) {
  return getDisplayContent(
    device.read(drawnStateAtom),
    device.read(ownScreenAtom)!,
  );
}

/** Does what Display Mode does: reports each change of what is drawn. */
export function reportDrawnContent(device: TestDevice): void {
  const { store, sync } = device.services;
  const reportContent = () =>
    device.read(ownScreenAtom) &&
    sync.reportScreen({ content: getScreenContent(device), flashId: null });
  store.sub(drawnStateAtom, reportContent);
  reportContent();
}

/** A server with a two-stage show at 20:00, and factories for devices that share one venue. Starts fake timers. */
export function createTestShow() {
  jest.useFakeTimers({
    now: getTimeMs("20:00"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  const server = createFakeServer();
  const wifi = createFakeVenue("wifi");
  const bluetooth = createFakeVenue("bluetooth");
  const buildSets = (...artists: string[]) =>
    artists.map((artist, index) =>
      buildSet({ artist, plannedStart: getInstant(`2${index}:00`) }),
    );
  const stage = buildStage({
    sets: buildSets("The Paper Lanterns", "Saint Cassette", "DJ Halcyon"),
  });
  const otherStage = buildStage({
    name: "Forest Tent",
    position: 1,
    sets: buildSets("Kōji Static", "Low Orbit Choir"),
  });
  server.putShow(buildSnapshot({ stages: [stage, otherStage] }));

  function createDevice(host: string, prepare?: (device: TestDevice) => void) {
    const device = createTestDevice(server);
    device.adapters.localTransports.push(
      wifi.createTransport(host),
      bluetooth.createTransport(host),
    );
    prepare?.(device);
    return Object.assign(device, { host });
  }

  return {
    server,
    wifi,
    bluetooth,
    stage,
    otherStage,
    getServerSet: (setIndex = 0) =>
      server.getState(SHOW_ID).stages[0]!.sets[setIndex]!,
    moveOutOfRange({ host }: { host: string }) {
      wifi.hostsOutOfRange.add(host);
      bluetooth.hostsOutOfRange.add(host);
    },
    async openOperator(
      name = MEMBER.displayName,
      prepare?: (device: TestDevice) => void,
    ) {
      const member =
        name === MEMBER.displayName
          ? MEMBER
          : {
              ...MEMBER,
              id: `member-${name}`,
              email: `${name}@northlight.example`,
              displayName: name,
            };
      if (member !== MEMBER) server.members.push(member);
      const device = createDevice(name, prepare);
      await device.signIn(member.email);
      return device;
    },
    async openScreen(
      overrides: Partial<PairedScreen> = {},
      prepare?: (device: TestDevice) => void,
    ) {
      const { id } = server.putScreen(
        buildScreen({ stageId: stage.id, ...overrides }),
      );
      const device = createDevice(id, prepare);
      await device.pair(id);
      reportDrawnContent(device);
      return device;
    },
  };
}
