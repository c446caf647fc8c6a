import type { LiveCountdown } from "./LiveCountdown";
import type { LocalLinkPermissions, LocalTransport } from "./LocalTransport";
import type { Notifications, PushService } from "./Notifications";
import type { ServerGateway } from "./ServerGateway";
import type { Unsubscribe } from "./subscription";

export interface DeviceClock {
  /** Milliseconds since the Unix epoch. The user or the OS may change it. */
  getWallTimeMs(): number;
  /** Never jumps, but stops while the device sleeps. */
  getMonotonicTimeMs(): number;
}

export interface KeyValueStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** An interface is up. It says nothing about the server's reachability. */
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface AppActivity {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  trigger(kind: "selection" | "arm" | "confirm" | "alert"): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface DeviceLocale {
  /** An IANA time zone name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

/** Delivers `setcall://` URLs from the OS and from pressed notifications. */
export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  appendTo(form: FormData, fieldName: string): void;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  shareCsv(file: { name: string; content: string }): Promise<void>;
}

export interface RandomSource {
  /** Returns cryptographically secure bytes. */
  getBytes(byteCount: number): Uint8Array;
}

/** Everything that the app needs from its device. An entry point supplies it. */
export interface DeviceAdapters {
  appActivity: AppActivity;
  clock: DeviceClock;
  deepLinks: DeepLinks;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  liveCountdown: LiveCountdown;
  locale: DeviceLocale;
  localLinkPermissions: LocalLinkPermissions;
  /** In order of preference. */
  localTransports: LocalTransport[];
  network: NetworkMonitor;
  notifications: Notifications;
  /** Null in a build with no push delivery. */
  pushService: PushService | null;
  random: RandomSource;
  /** The keychain or keystore, readable after the first unlock. */
  secureStorage: KeyValueStorage;
  server: ServerGateway;
  storage: KeyValueStorage;
}
