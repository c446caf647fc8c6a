import { useEffect, useState } from "react";

import { useAppServices } from "../../../hooks/useAppServices";
import { useDeviceErrorHandler } from "./useDeviceErrorHandler";

/**
 * Reads again on each return to the foreground, since the user changes
 * permissions in system settings. `status` is null until the first read.
 */
export function usePermission<Status>(
  readStatus: () => Promise<Status>,
  promptUser: () => Promise<Status>,
) {
  const { appActivity } = useAppServices().adapters;
  const handleError = useDeviceErrorHandler();
  const [status, setStatus] = useState<Status | null>(null);

  useEffect(() => {
    const refreshStatus = () => readStatus().then(setStatus, handleError);
    refreshStatus();
    return appActivity.subscribe((isForeground) => {
      if (isForeground) {
        refreshStatus();
      }
    });
  }, [appActivity, handleError, readStatus]);

  return {
    status,
    requestPermission: () => promptUser().then(setStatus, handleError),
  };
}
