import type {
  DeviceAdapters,
  Haptics,
  KeyValueStorage,
  NetworkStatus,
  PickedFile,
} from "../../src/core/adapters/DeviceAdapters";
import type { LocalLinkPermissionStatus } from "../../src/core/adapters/LocalTransport";
import { createEmitter } from "../../src/core/adapters/subscription";
import { createFakeLiveCountdown } from "./createFakeLiveCountdown";
import { createFakeNotifications } from "./createFakeNotifications";
import { createFakePushService } from "./createFakePushService";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    read: async (key) => values.get(key) ?? null,
    async write(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
  };
}

function createFakeAppActivity() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

/** Follows `Date.now()`, so Jest's and Playwright's fake timers drive it. */
function createFakeClock() {
  const createdAtMs = Date.now();
  const fake = {
    /** How far the device's wall clock is ahead of the true time. */
    wallOffsetMs: 0,
    getWallTimeMs: () => Date.now() + fake.wallOffsetMs,
    getMonotonicTimeMs: () => Date.now() - createdAtMs,
  };
  return fake;
}

function createFakeDeepLinks() {
  const urls = createEmitter<string>();
  const fake = {
    initialUrl: null as string | null,
    getInitialUrl: async () => fake.initialUrl,
    subscribe: urls.subscribe,
    openUrl: urls.emit,
  };
  return fake;
}

function createFakeFiles() {
  const fake = {
    fileToPick: null as PickedFile | null,
    shared: [] as { name: string; content: string }[],
    pickSpreadsheet: async () => fake.fileToPick,
    async shareCsv(file: { name: string; content: string }) {
      fake.shared.push(file);
    },
  };
  return fake;
}

function createFakeHaptics() {
  type HapticKind = Parameters<Haptics["trigger"]>[0];
  const triggered: HapticKind[] = [];
  return {
    triggered,
    trigger(kind: HapticKind) {
      triggered.push(kind);
    },
  };
}

function createFakeKeepAwake() {
  const fake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      fake.isEnabled = isEnabled;
    },
  };
  return fake;
}

function createFakeLocalLinkPermissions() {
  const granted: LocalLinkPermissionStatus = {
    wifi: "granted",
    bluetooth: "granted",
  };
  const fake = {
    status: granted,
    /** What the user answers to the system's prompts. */
    promptAnswer: granted,
    getStatus: async () => fake.status,
    async request() {
      fake.status = fake.promptAnswer;
      return fake.status;
    },
  };
  return fake;
}

function createFakeNetwork() {
  const changes = createEmitter<NetworkStatus>();
  let status: NetworkStatus = { isConnected: true, isWifi: true };
  return {
    subscribe(listener: (status: NetworkStatus) => void) {
      listener(status);
      return changes.subscribe(listener);
    },
    setStatus(value: NetworkStatus) {
      status = value;
      changes.emit(value);
    },
  };
}

/** In-memory adapters that run anywhere, with the controls that tests need. */
export function createFakeAdapters() {
  const clock = createFakeClock();
  return {
    appActivity: createFakeAppActivity(),
    clock,
    deepLinks: createFakeDeepLinks(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    liveCountdown: createFakeLiveCountdown(createMemoryStorage(), clock),
    locale: {
      getTimeZone: (): string => "Europe/London",
      uses24HourClock: (): boolean => true,
    },
    localLinkPermissions: createFakeLocalLinkPermissions(),
    localTransports: [] as DeviceAdapters["localTransports"],
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pushService: createFakePushService(),
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
  } satisfies Omit<DeviceAdapters, "random" | "server">;
}
