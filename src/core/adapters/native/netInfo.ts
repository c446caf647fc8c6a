import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../DeviceAdapters";

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          isConnected: state.isConnected === true,
          isWifi: state.type === NetInfoStateType.wifi,
        }),
      ),
  };
}

/** Asks for the Wi-Fi interface even when the default route is cellular. */
export async function getWifiIpAddress(): Promise<string | null> {
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  const ipAddress =
    state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  // Both platforms report the unspecified address while Wi-Fi is down.
  return ipAddress && ipAddress !== "0.0.0.0" ? ipAddress : null;
}
