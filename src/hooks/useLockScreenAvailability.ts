import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { isLockScreenEnabledAtom } from "../atoms/isLockScreenEnabledAtom";
import { runInBackground } from "../core/logError";
import { useAppServices } from "./useAppServices";

export function useLockScreenAvailability() {
  const { t } = useTranslation("lockScreen");
  const { notifications } = useAppServices().adapters;
  return {
    isEnabled: useAtomValue(isLockScreenEnabledAtom),
    /** Names the system setting that turns the countdown on. */
    disabledMessage: t(
      Platform.OS === "android" ? "disabled.android" : "disabled.ios",
    ),
    openSystemSettings: () =>
      runInBackground(
        "Opening the system settings",
        notifications.openSystemSettings(),
      ),
  };
}
