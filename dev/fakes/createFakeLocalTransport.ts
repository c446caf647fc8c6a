import { Buffer } from "buffer";

import type {
  LocalConnection,
  LocalTransport,
} from "../../src/core/adapters/LocalTransport";
import {
  createEmitter,
  type Unsubscribe,
} from "../../src/core/adapters/subscription";

const CONNECT_TIMEOUT_MS = 2000;
const BLUETOOTH_REPORT_INTERVAL_MS = 5000;
const FAKE_PORT = 7373;

export type Packet = { from: string; to: string | null } & (
  | { type: "query" }
  | { type: "advertise"; screenId: string }
  | { type: "connect" | "accept" | "close"; connectionId: string }
  | { type: "data"; connectionId: string; base64: string }
);

/** A shared medium. `to: null` addresses every device. */
export interface FakeNetwork {
  send(packet: Packet): void;
  subscribe(listener: (packet: Packet) => void): Unsubscribe;
}

/** A `LocalTransport` with discovery, addresses and byte streams, for the device at `host`. */
export function createFakeLocalTransport(
  network: FakeNetwork,
  host: string,
  kind: LocalTransport["kind"] = "wifi",
): LocalTransport {
  const packets = createEmitter<Packet>();
  let connectionCount = 0;
  network.subscribe((packet) => {
    if (packet.from !== host && (packet.to === null || packet.to === host))
      packets.emit(packet);
  });

  function createConnection(to: string, connectionId: string): LocalConnection {
    const data = createEmitter<Uint8Array>();
    const closed = createEmitter();
    const unsubscribe = packets.subscribe((packet) => {
      if (!("connectionId" in packet) || packet.connectionId !== connectionId)
        return;
      if (packet.type === "data")
        data.emit(Buffer.from(packet.base64, "base64"));
      if (packet.type === "close") {
        unsubscribe();
        closed.emit();
      }
    });
    return {
      write: (bytes) =>
        network.send({
          type: "data",
          from: host,
          to,
          connectionId,
          base64: Buffer.from(bytes).toString("base64"),
        }),
      onData: data.subscribe,
      onClose: closed.subscribe,
      close() {
        unsubscribe();
        network.send({ type: "close", from: host, to, connectionId });
      },
    };
  }

  function connect(to: string): Promise<LocalConnection> {
    const connectionId = `${host}/${connectionCount++}`;
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => {
        unsubscribe();
        reject(new Error(`connecting to ${to} timed out`));
      }, CONNECT_TIMEOUT_MS);
      const unsubscribe = packets.subscribe((packet) => {
        if (packet.type !== "accept" || packet.connectionId !== connectionId)
          return;
        clearTimeout(timeout);
        unsubscribe();
        resolve(createConnection(to, connectionId));
      });
      network.send({ type: "connect", from: host, to, connectionId });
    });
  }

  const isWifi = kind === "wifi";
  return {
    kind,
    maxConnectionCount: isWifi ? 100 : 2,
    async listen(screenId, onConnection) {
      const sendAdvertisement = (to: string | null) =>
        network.send({ type: "advertise", from: host, to, screenId });
      sendAdvertisement(null);
      const close = packets.subscribe((packet) => {
        if (packet.type === "query") sendAdvertisement(packet.from);
        if (packet.type !== "connect") return;
        network.send({
          type: "accept",
          from: host,
          to: packet.from,
          connectionId: packet.connectionId,
        });
        onConnection(createConnection(packet.from, packet.connectionId));
      });
      return {
        getAddress: async () => (isWifi ? { host, port: FAKE_PORT } : null),
        close,
      };
    },
    discover(onPeer) {
      const sendQuery = () =>
        network.send({ type: "query", from: host, to: null });
      sendQuery();
      // A Bluetooth scan reports a device repeatedly, and mDNS may report it once.
      const interval = isWifi
        ? undefined
        : setInterval(sendQuery, BLUETOOTH_REPORT_INTERVAL_MS);
      const unsubscribe = packets.subscribe((packet) => {
        if (packet.type !== "advertise") return;
        // As on a phone, a Bluetooth advertisement has no room for the id.
        onPeer({
          peerId: packet.from,
          screenId: isWifi ? packet.screenId : null,
          connect: () => connect(packet.from),
        });
      });
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    ...(isWifi && { connectToAddress: (address) => connect(address.host) }),
  };
}
