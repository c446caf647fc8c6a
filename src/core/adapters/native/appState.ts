import { AppState } from "react-native";

import type { AppActivity } from "../DeviceAdapters";

export const appActivity: AppActivity = {
  isForeground: () => AppState.currentState === "active",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
