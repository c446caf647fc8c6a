import { useEffect, useState } from "react";

import type { PermissionStatus } from "../core/adapters/Notifications";
import { useAppServices } from "./useAppServices";
import { useDeviceErrorHandler } from "./useDeviceErrorHandler";

/**
 * Reads again on each return to the foreground, since the user changes the
 * permission in system settings. `status` is null until the first read.
 */
export function useNotificationPermission() {
  const { appActivity, notifications } = useAppServices().adapters;
  const handleError = useDeviceErrorHandler();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () =>
      notifications.getPermission().then(setStatus, handleError);
    refreshStatus();
    return appActivity.subscribe(
      (isForeground) => isForeground && refreshStatus(),
    );
  }, [appActivity, handleError, notifications]);

  return {
    status,
    requestPermission: () =>
      notifications.requestPermission().then(setStatus, handleError),
  };
}
