import type { PermissionStatus } from "./Notifications";
import type { Unsubscribe } from "./subscription";

export interface LocalAddress {
  host: string;
  port: number;
}

/** An ordered byte stream with no framing and no authentication. */
export interface LocalConnection {
  /** Queues `bytes`. A write failure closes the connection. */
  write(bytes: Uint8Array): void;
  onData(listener: (bytes: Uint8Array) => void): Unsubscribe;
  onClose(listener: () => void): Unsubscribe;
  close(): void;
}

export interface LocalListener {
  /** Null when the transport has no address that the server could cache. */
  getAddress(): Promise<LocalAddress | null>;
  close(): void;
}

/** A device that claims to be a screen. Only the handshake proves which one. */
export interface LocalPeer {
  /** Stable for one advertisement, and unique within its transport. */
  peerId: string;
  /** The advertised screen id, or null when the advertisement has no room for it. */
  screenId: string | null;
  connect(): Promise<LocalConnection>;
}

export interface LocalTransport {
  kind: "wifi" | "bluetooth";
  maxConnectionCount: number;
  /** Screen side: accepts connections and advertises `screenId`. */
  listen(
    screenId: string,
    onConnection: (connection: LocalConnection) => void,
  ): Promise<LocalListener>;
  /** Operator side: reports advertised screens, possibly more than once each. */
  discover(onPeer: (peer: LocalPeer) => void): Unsubscribe;
  /** Operator side: dials a cached address. Absent on a transport with no addresses. */
  connectToAddress?(address: LocalAddress): Promise<LocalConnection>;
}

export type LocalLinkPermissionStatus = Record<
  LocalTransport["kind"],
  PermissionStatus
>;

export interface LocalLinkPermissions {
  getStatus(): Promise<LocalLinkPermissionStatus>;
  request(): Promise<LocalLinkPermissionStatus>;
}
