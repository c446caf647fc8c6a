import type { KeyValueStorage } from "../DeviceAdapters";
import type { PermissionStatus } from "../Notifications";

export interface PermissionSource {
  /** Must not show a prompt unless `hasPrompted` is true. */
  isGranted(hasPrompted: boolean): Promise<boolean>;
  /** Resolves to whether the user granted the permission. */
  prompt(): Promise<boolean>;
}

export interface PromptedPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

/**
 * Android reports a permission that was never requested as denied, and iOS
 * cannot report some without prompting, so the app records that it prompted.
 */
export function createPromptedPermission(
  name: string,
  source: PermissionSource,
  storage: KeyValueStorage,
): PromptedPermission {
  const storageKey = `hasPrompted.${name}`;
  return {
    async getStatus() {
      const hasPrompted = (await storage.read(storageKey)) !== null;
      if (await source.isGranted(hasPrompted)) {
        return "granted";
      }
      return hasPrompted ? "denied" : "undetermined";
    },
    async request() {
      const isGranted = await source.prompt();
      await storage.write(storageKey, "true");
      return isGranted ? "granted" : "denied";
    },
  };
}
