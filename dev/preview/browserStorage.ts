import type { KeyValueStorage } from "../../src/core/adapters/DeviceAdapters";

export type StorageName = "storage" | "secureStorage";

export const DEFAULT_DEVICE_NAME = "phone";

export function getStorageKey(
  deviceName: string,
  storageName: StorageName,
  key: string,
): string {
  return `${deviceName}/${storageName}/${key}`;
}

export function createBrowserStorage(
  deviceName: string,
  storageName: StorageName,
): KeyValueStorage {
  const getKey = (key: string) => getStorageKey(deviceName, storageName, key);
  return {
    read: async (key) => localStorage.getItem(getKey(key)),
    write: async (key, value) => localStorage.setItem(getKey(key), value),
    remove: async (key) => localStorage.removeItem(getKey(key)),
  };
}
