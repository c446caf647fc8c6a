import type { DeviceAdapters } from "../../src/core/adapters/DeviceAdapters";
import { createServerGateway } from "../../src/core/api/createServerGateway";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeLiveCountdown } from "../fakes/createFakeLiveCountdown";
import { browserFiles } from "./browserFiles";
import { createBrowserStorages } from "./browserStorage";
import { createRelayTransport } from "./createRelayTransport";

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    setcallAdapters: ReturnType<typeof createPreviewAdapters>;
  }
}

function getLocaleOptions() {
  return new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
}

/** CONTRIBUTING.md lists the `query` parameters. */
export function createPreviewAdapters(query: URLSearchParams) {
  const fakes = createFakeAdapters();
  const storages = createBrowserStorages(
    localStorage,
    query.get("device") ?? undefined,
  );

  fakes.clock.wallOffsetMs = Number(query.get("clockOffsetMs") ?? 0);
  fakes.clock.getMonotonicTimeMs = () => performance.now();
  fakes.deepLinks.initialUrl = query.get("url");

  const permission = query.get("notifications");
  if (permission === "denied" || permission === "undetermined") {
    fakes.notifications.permission = permission;
  }

  return {
    ...fakes,
    ...storages,
    files: browserFiles,
    liveCountdown: createFakeLiveCountdown(
      storages.storage,
      fakes.clock,
      (call) => console.info("LiveCountdown", call),
    ),
    locale: {
      getTimeZone: () => getLocaleOptions().timeZone,
      uses24HourClock: () => !getLocaleOptions().hour12,
    },
    localTransports:
      query.get("localLink") === "off" ? [] : [createRelayTransport()],
    random: {
      getBytes: (byteCount: number) =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    server: createServerGateway(location.origin),
  } satisfies DeviceAdapters;
}
