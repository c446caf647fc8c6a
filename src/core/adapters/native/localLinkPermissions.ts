import { Platform } from "react-native";

import type { KeyValueStorage } from "../DeviceAdapters";
import type { LocalLinkPermissions } from "../LocalTransport";
import {
  createAndroidPermissionSource,
  getBluetoothPermissions,
  getLocalNetworkPermissions,
} from "./androidPermissions";
import { isBluetoothAuthorized } from "./bluetooth/blePlx";
import {
  createPromptedPermission,
  type PermissionSource,
} from "./promptedPermission";
import { isLocalNetworkAuthorized } from "./wifi/zeroconf";

/** On iOS the first use of an API is its prompt, so `probe` serves as both. */
function createIosPermissionSource(
  probe: (mayPrompt: boolean) => Promise<boolean>,
): PermissionSource {
  return {
    isGranted: async (hasPrompted) => hasPrompted && probe(false),
    prompt: () => probe(true),
  };
}

function createPermissionSources() {
  if (Platform.OS === "android") {
    return {
      wifi: createAndroidPermissionSource(
        getLocalNetworkPermissions(Platform.Version),
      ),
      bluetooth: createAndroidPermissionSource(
        getBluetoothPermissions(Platform.Version),
      ),
    };
  }
  return {
    wifi: createIosPermissionSource(isLocalNetworkAuthorized),
    bluetooth: createIosPermissionSource(isBluetoothAuthorized),
  };
}

export function createLocalLinkPermissions(
  storage: KeyValueStorage,
): LocalLinkPermissions {
  const sources = createPermissionSources();
  const wifi = createPromptedPermission("wifi", sources.wifi, storage);
  const bluetooth = createPromptedPermission(
    "bluetooth",
    sources.bluetooth,
    storage,
  );
  return {
    getStatus: async () => ({
      wifi: await wifi.getStatus(),
      bluetooth: await bluetooth.getStatus(),
    }),
    request: async () => ({
      wifi: await wifi.request(),
      bluetooth: await bluetooth.request(),
    }),
  };
}
