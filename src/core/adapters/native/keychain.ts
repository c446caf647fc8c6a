import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { KeyValueStorage } from "../DeviceAdapters";

const getService = (key: string) => `app.setcall.${key}`;

export const keychainStorage: KeyValueStorage = {
  async read(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async write(key, value) {
    // Neither option asks for an unlock: the socket reconnects while the phone is locked.
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain refused to store key "${key}"`);
    }
  },
  async remove(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
