import { type Permission, PermissionsAndroid } from "react-native";

import type { PermissionSource } from "./promptedPermission";

const ANDROID_12_API_LEVEL = 31;
const ANDROID_17_API_LEVEL = 37;

export function getBluetoothPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? [
        "android.permission.BLUETOOTH_SCAN",
        "android.permission.BLUETOOTH_CONNECT",
        "android.permission.BLUETOOTH_ADVERTISE",
      ]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

export function getLocalNetworkPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_17_API_LEVEL
    ? ["android.permission.ACCESS_LOCAL_NETWORK"]
    : [];
}

export function createAndroidPermissionSource(
  permissions: Permission[],
): PermissionSource {
  async function isGranted() {
    const results = await Promise.all(
      permissions.map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every(Boolean);
  }
  return {
    isGranted,
    async prompt() {
      await PermissionsAndroid.requestMultiple(permissions);
      return isGranted();
    },
  };
}
