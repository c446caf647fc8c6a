import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "./useToast";

/** Returns a handler that logs a failed adapter call and tells the user. */
export function useDeviceErrorHandler() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (error: unknown) => {
      console.warn("A device call failed:", error);
      showToast({ message: t("deviceFailed") });
    },
    [showToast, t],
  );
}
