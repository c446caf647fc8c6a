import { randomBytes } from "node:crypto";

import type { Atom } from "jotai";

import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import type { KeyValueStorage } from "../../src/core/adapters/DeviceAdapters";
import { createAppServices } from "../../src/core/createAppServices";
import { MEMBER, SHOW_ID } from "./builders";
import type { FakeServer } from "./createFakeServer";

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The app's services with no UI, on fake adapters. It needs Jest's fake timers. */
export function createTestDevice(server: FakeServer) {
  const { gateway, uplink } = server.connectDevice();
  const adapters = {
    ...createFakeAdapters(),
    random: {
      getBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    },
    server: gateway,
  };
  let process = { isAlive: true };

  /** A killed process writes nothing more, although its promises still settle in this runtime. */
  function bindToProcess(storage: KeyValueStorage): KeyValueStorage {
    const owner = process;
    return {
      read: (key) => storage.read(key),
      write: async (key, value) =>
        owner.isAlive ? storage.write(key, value) : undefined,
      remove: async (key) => (owner.isAlive ? storage.remove(key) : undefined),
    };
  }

  const createServices = () =>
    createAppServices({
      ...adapters,
      storage: bindToProcess(adapters.storage),
      secureStorage: bindToProcess(adapters.secureStorage),
    });

  const device = {
    adapters,
    uplink,
    services: createServices(),
    read: <Value>(atom: Atom<Value>) => device.services.store.get(atom),
    async signIn(email = MEMBER.email, showId: string | null = SHOW_ID) {
      await device.services.start();
      await device.services.session.signIn(email, "000000");
      device.services.sync.openShow(showId);
      await jest.advanceTimersByTimeAsync(0);
    },
    async pair(screenId: string) {
      await device.services.start();
      await device.services.session.pairScreen(screenId);
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Kills the app, lets `downtimeMs` pass, and opens it again. */
    async relaunch(downtimeMs = 0) {
      process.isAlive = false;
      device.services.stop();
      await jest.advanceTimersByTimeAsync(downtimeMs);
      process = { isAlive: true };
      device.services = createServices();
      await device.services.start();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  return device;
}
