import type { LiveCountdown } from "../../LiveCountdown";
import type { Spec } from "../specs/NativeLiveCountdown";

export function createActivityKitCountdown(module: Spec): LiveCountdown {
  module.observeEnablement();
  return {
    requiresForegroundToStart: true,
    isEnabled: () => module.isEnabled(),
    onEnabledChange(listener) {
      const subscription = module.onEnabledChange(listener);
      return () => subscription.remove();
    },
    // iOS has no prompt to request: it asks beneath the first Live Activity.
    requestPermission: () => module.isEnabled(),
    // A promise that Objective-C resolves with nil yields undefined.
    getStatus: async () => (await module.getStatus()) ?? null,
    start: (setId, endsAt, content) =>
      module.start(setId, endsAt, JSON.stringify(content)),
    update: (setId, endsAt, content) =>
      module.update(setId, endsAt, JSON.stringify(content)),
    end: () => module.end(),
  };
}
