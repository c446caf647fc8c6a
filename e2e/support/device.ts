import type { Browser, Page } from "@playwright/test";

import { type StoredSession, storeSession } from "../../dev/fakes/storeSession";
import { createBrowserStorages } from "../../dev/preview/browserStorage";
import { startDeviceProxy, type Uplink } from "./deviceProxy";
import type { TestServer } from "./testServer";

export interface DeviceOptions {
  /** How far the device's wall clock is ahead of the true time. */
  clockOffsetMs?: number;
  /** Installs Playwright's `page.clock`, which runs until the test moves it. */
  hasFakeClock?: boolean;
  /** Joins the fake venue Wi-Fi. Without it, everything travels through the server. */
  hasLocalLink?: boolean;
  notifications?: "denied" | "undetermined";
  /** The `setcall://` URL that launches the app. */
  url?: string;
  viewport?: { width: number; height: number };
}

export interface Device {
  page: Page;
  uplink: Uplink;
  /** Kills the app and opens it again with its storage kept. */
  relaunch(): Promise<void>;
}

export type DevicePool = ReturnType<typeof createDevicePool>;

async function createStorageItems(session: StoredSession) {
  const items = new Map<string, string>();
  const storages = createBrowserStorages({
    getItem: (key) => items.get(key) ?? null,
    removeItem: (key) => items.delete(key),
    setItem: (key, value) => items.set(key, value),
  });
  await storeSession(storages, session);
  return [...items].map(([name, value]) => ({ name, value }));
}

/** Opens one browser context per device, and collects their uncaught errors. */
export function createDevicePool(
  browser: Browser,
  server: TestServer,
  previewPort: number,
) {
  const closeCallbacks: (() => Promise<void>)[] = [];
  const pageErrors: string[] = [];

  async function openDevice(
    {
      clockOffsetMs,
      hasFakeClock,
      hasLocalLink,
      notifications,
      url,
      viewport,
    }: DeviceOptions,
    session?: StoredSession,
  ): Promise<Device> {
    const proxy = await startDeviceProxy({
      serverPort: server.port,
      previewPort,
      clientAddress: server.createClientAddress(),
    });
    const localStorage = session ? await createStorageItems(session) : [];
    const context = await browser.newContext({
      ...(viewport && { viewport }),
      storageState: {
        cookies: [],
        origins: [{ origin: proxy.url, localStorage }],
      },
    });
    closeCallbacks.push(() => context.close().finally(proxy.close));
    if (hasFakeClock) {
      await context.clock.install();
    }
    const page = await context.newPage();
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? `${error}`));

    async function launchApp(initialUrl?: string) {
      const query = new URLSearchParams({
        ...(clockOffsetMs && { clockOffsetMs: `${clockOffsetMs}` }),
        ...(!hasLocalLink && { localLink: "off" }),
        ...(notifications && { notifications }),
        ...(initialUrl && { url: initialUrl }),
      });
      await page.goto(`${proxy.url}/?${query}`);
    }

    await launchApp(url);
    return { page, uplink: proxy.uplink, relaunch: () => launchApp() };
  }

  return {
    openDevice,
    pageErrors,
    closeDevices: () => Promise.all(closeCallbacks.map((close) => close())),
  };
}
