import type {
  DeviceClock,
  KeyValueStorage,
} from "../../src/core/adapters/DeviceAdapters";
import type {
  LiveCountdown,
  LiveCountdownContent,
  LiveCountdownStatus,
} from "../../src/core/adapters/LiveCountdown";
import { createEmitter } from "../../src/core/adapters/subscription";

const STORAGE_KEY = "fakeLiveCountdown";

interface CountdownArguments {
  setId: string;
  endsAt: number;
  content: LiveCountdownContent;
}

export type LiveCountdownCall =
  ({ method: "start" | "update" } & CountdownArguments) | { method: "end" };

export type FakeActivity = CountdownArguments & LiveCountdownStatus;

export interface FakeLiveCountdown extends LiveCountdown {
  calls: LiveCountdownCall[];
  isServiceRunning: boolean;
  /** Whether `requestPermission` turns the countdown on. */
  isPromptAccepted: boolean;
  setEnabled(isEnabled: boolean): void;
  /** Swipes the countdown away. */
  dismiss(): Promise<void>;
}

export async function readFakeActivity(
  storage: KeyValueStorage,
): Promise<FakeActivity | null> {
  return JSON.parse((await storage.read(STORAGE_KEY)) ?? "null");
}

/** The activity lives in `storage`, so it outlives the app as a real one does. */
export function createFakeLiveCountdown(
  storage: KeyValueStorage,
  clock: DeviceClock,
  logCall?: (call: LiveCountdownCall) => void,
): FakeLiveCountdown {
  const enabledChanges = createEmitter<boolean>();
  let isEnabled = true;

  function recordCall(call: LiveCountdownCall) {
    fake.calls.push(call);
    logCall?.(call);
  }

  const writeActivity = (activity: FakeActivity) =>
    storage.write(STORAGE_KEY, JSON.stringify(activity));

  async function changeActivity(changes: Partial<FakeActivity>) {
    const activity = await readFakeActivity(storage);
    if (activity) await writeActivity({ ...activity, ...changes });
  }

  const fake: FakeLiveCountdown = {
    calls: [],
    isServiceRunning: false,
    isPromptAccepted: false,
    setEnabled(value) {
      isEnabled = value;
      enabledChanges.emit(value);
    },
    dismiss: () => changeActivity({ isDismissed: true }),

    requiresForegroundToStart: true,
    isEnabled: async () => isEnabled,
    onEnabledChange: enabledChanges.subscribe,
    async requestPermission() {
      if (fake.isPromptAccepted) fake.setEnabled(true);
      return isEnabled;
    },
    getStatus: () => readFakeActivity(storage),
    start(setId, endsAt, content) {
      recordCall({ method: "start", setId, endsAt, content });
      return writeActivity({
        setId,
        endsAt,
        content,
        createdAt: clock.getWallTimeMs(),
        isDismissed: false,
      });
    },
    update(setId, endsAt, content) {
      recordCall({ method: "update", setId, endsAt, content });
      return changeActivity({ setId, endsAt, content });
    },
    end() {
      recordCall({ method: "end" });
      return storage.remove(STORAGE_KEY);
    },
    async setServiceRunning(isRunning) {
      fake.isServiceRunning = isRunning;
    },
  };
  return fake;
}
