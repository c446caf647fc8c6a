import type { KeyValueStorage } from "../../src/core/adapters/DeviceAdapters";

type WebStorage = Pick<Storage, "getItem" | "removeItem" | "setItem">;

/** Each `deviceName` has keys of its own, so one browser holds many devices. */
export function createBrowserStorages(
  webStorage: WebStorage,
  deviceName = "phone",
) {
  function createStorage(storageName: string): KeyValueStorage {
    const getKey = (key: string) => `${deviceName}/${storageName}/${key}`;
    return {
      read: async (key) => webStorage.getItem(getKey(key)),
      write: async (key, value) => webStorage.setItem(getKey(key), value),
      remove: async (key) => webStorage.removeItem(getKey(key)),
    };
  }
  return {
    secureStorage: createStorage("secureStorage"),
    storage: createStorage("storage"),
  };
}
