import type {
  LiveCountdown,
  LiveCountdownContent,
} from "../../src/core/adapters/LiveCountdown";
import { createEmitter } from "../../src/core/adapters/subscription";

export type LiveCountdownCall =
  | {
      method: "start" | "update";
      setId: string;
      endsAt: number;
      content: LiveCountdownContent;
    }
  | { method: "end" };

export interface FakeLiveCountdown extends LiveCountdown {
  calls: LiveCountdownCall[];
  setEnabled(isEnabled: boolean): void;
}

export function createFakeLiveCountdown(
  logCall?: (call: LiveCountdownCall) => void,
): FakeLiveCountdown {
  const calls: LiveCountdownCall[] = [];
  const enabledChanges = createEmitter<boolean>();
  let isEnabled = true;

  async function recordCall(call: LiveCountdownCall) {
    calls.push(call);
    logCall?.(call);
  }

  return {
    calls,
    setEnabled(value) {
      isEnabled = value;
      enabledChanges.emit(value);
    },
    isEnabled: async () => isEnabled,
    onEnabledChange: enabledChanges.subscribe,
    start: (setId, endsAt, content) =>
      recordCall({ method: "start", setId, endsAt, content }),
    update: (setId, endsAt, content) =>
      recordCall({ method: "update", setId, endsAt, content }),
    end: () => recordCall({ method: "end" }),
  };
}
