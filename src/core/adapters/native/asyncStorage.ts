import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../DeviceAdapters";

export function createDeviceStorage(): KeyValueStorage {
  const database = createAsyncStorage("setcall");
  return {
    read: (key) => database.getItem(key),
    write: (key, value) => database.setItem(key, value),
    remove: (key) => database.removeItem(key),
  };
}
