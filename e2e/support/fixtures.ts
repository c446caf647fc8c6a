import { writeFile } from "node:fs/promises";
import type { AddressInfo } from "node:net";

import { expect, test as baseTest } from "@playwright/test";

import { VITE_CONFIG_PATH } from "../../dev/stack/paths";
import type { Member, PairedScreen } from "../../src/models/protocol";
import {
  createDevicePool,
  type Device,
  type DeviceOptions,
  type DevicePool,
} from "./device";
import { createServerClient } from "./serverClient";
import { createShowApi, type ScreenOptions, type ShowApi } from "./showApi";
import {
  createTestOrganization,
  type TestOrganization,
} from "./testOrganization";
import { startTestServer, type TestServer } from "./testServer";

interface OperatorOptions extends DeviceOptions {
  name?: string;
  /** The show that the device already has open. */
  showId?: string;
}

interface TestFixtures {
  server: TestServer;
  organization: TestOrganization;
  /** Signed in as its own member, "Pat Morgan". */
  api: ShowApi;
  devicePool: DevicePool;
  openGuest(options?: DeviceOptions): Promise<Device>;
  openOperator(
    options?: OperatorOptions,
  ): Promise<Device & { member: Member; token: string }>;
  openScreen(
    options: ScreenOptions & DeviceOptions,
  ): Promise<Device & { screen: PairedScreen; token: string }>;
}

interface WorkerFixtures {
  workerServer: TestServer;
  previewPort: number;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  previewPort: [
    async ({}, provide) => {
      const { preview } = await import("vite");
      const previewServer = await preview({
        configFile: VITE_CONFIG_PATH,
        logLevel: "error",
        preview: { port: 0 },
      });
      await provide((previewServer.httpServer.address() as AddressInfo).port);
      await previewServer.close();
    },
    { scope: "worker" },
  ],

  async server({ workerServer }, provide, testInfo) {
    await workerServer.start();
    await provide(workerServer);
    const log = workerServer.takeLog();
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath("server.log"), log);
    }
  },

  async organization({ server }, provide) {
    await provide(await createTestOrganization(server));
  },

  async api({ server, organization }, provide) {
    const email = await organization.invite("Pat Morgan");
    const { token } = await organization.signIn(email);
    await provide(createShowApi(createServerClient(server, token)));
  },

  async devicePool({ browser, server, previewPort }, provide) {
    const devicePool = createDevicePool(browser, server, previewPort);
    await provide(devicePool);
    await devicePool.closeDevices();
    expect(devicePool.pageErrors, "uncaught page errors").toEqual([]);
  },

  async openGuest({ devicePool }, provide) {
    await provide((options = {}) => devicePool.openDevice(options));
  },

  async openOperator({ devicePool, organization }, provide) {
    await provide(async (options = {}) => {
      const email = await organization.invite(options.name);
      const credentials = await organization.signIn(email);
      const device = await devicePool.openDevice(options, {
        ...credentials,
        showId: options.showId,
      });
      return { ...device, ...credentials };
    });
  },

  async openScreen({ devicePool, api }, provide) {
    await provide(async (options) => {
      const credentials = await api.pairScreen(options);
      const device = await devicePool.openDevice(options, credentials);
      return { ...device, ...credentials };
    });
  },
});

export { expect };
