import type { Unsubscribe } from "./subscription";

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface NotificationContent {
  /** A second notification with the same id replaces the first. */
  id: string;
  kind: "help" | "emergency" | "timer";
  title: string;
  body: string;
  /** The `setcall://` URL that a press opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  show(content: NotificationContent): Promise<void>;
  /** `deviceTimeMs` is on the device's wall clock, not the server's. */
  schedule(content: NotificationContent, deviceTimeMs: number): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancel(id: string): Promise<void>;
}

export interface PushService {
  register(token: string): Promise<void>;
  notify(memberIds: string[], payload: NotificationContent): Promise<void>;
  /** Reports payloads that were delivered to this device. */
  subscribe(listener: (payload: NotificationContent) => void): Unsubscribe;
}
