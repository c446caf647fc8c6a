import { useSyncExternalStore } from "react";

import { useAppServices } from "../../../hooks/useAppServices";

export function useIsForeground(): boolean {
  const { appActivity } = useAppServices().adapters;
  return useSyncExternalStore(appActivity.subscribe, appActivity.isForeground);
}
