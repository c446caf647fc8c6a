import type { LocalConnection, LocalTransport } from "../../LocalTransport";
import type { Unsubscribe } from "../../subscription";
import type { Spec as PeripheralSpec } from "../specs/NativeBluetoothPeripheral";
import { NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from "./gatt";
import {
  createPacketStream,
  type PacketLink,
  type PacketStream,
} from "./packetStream";

/** Phones hold about seven links, and headsets and watches use some. */
const MAX_CONNECTION_COUNT = 5;

export const OPEN_TIMEOUT_MS = 5000;

export interface CentralLink extends PacketLink {
  /** Enables notifications. `onDisconnect` also reports a failure to do so. */
  subscribe(
    onPacket: (packetBase64: string) => void,
    onDisconnect: () => void,
  ): void;
}

export interface BluetoothCentral {
  scan(onDevice: (deviceId: string) => void): Unsubscribe;
  connect(deviceId: string): Promise<CentralLink>;
}

export type BluetoothPeripheral = Omit<PeripheralSpec, "getConstants">;

function openCentralConnection(link: CentralLink): Promise<LocalConnection> {
  const stream = createPacketStream(link);
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(stream.handleDisconnect, OPEN_TIMEOUT_MS);
    stream.onOpen(() => {
      clearTimeout(timeoutId);
      resolve(stream.connection);
    });
    stream.connection.onClose(() => {
      clearTimeout(timeoutId);
      reject(new Error("the Bluetooth link closed before its open packet"));
    });
    link.subscribe(stream.receivePacket, stream.handleDisconnect);
  });
}

/** Returns a function that stops accepting and closes every accepted stream. */
function acceptCentrals(
  peripheral: BluetoothPeripheral,
  onConnection: (connection: LocalConnection) => void,
): Unsubscribe {
  const streamsByCentralId = new Map<string, PacketStream>();
  const subscriptions = [
    peripheral.onSubscribe(({ centralId, maxPacketSize }) => {
      streamsByCentralId.get(centralId)?.handleDisconnect();
      const stream = createPacketStream({
        maxPacketSize,
        sendPacket: (packet) => peripheral.sendPacket(centralId, packet),
        // The central disconnects when it receives the close packet.
        disconnect: () => {},
      });
      streamsByCentralId.set(centralId, stream);
      stream.connection.onClose(() => streamsByCentralId.delete(centralId));
      stream.sendOpen();
      onConnection(stream.connection);
    }),
    peripheral.onPacket(({ centralId, packetBase64 }) =>
      streamsByCentralId.get(centralId)?.receivePacket(packetBase64),
    ),
    peripheral.onUnsubscribe((centralId) =>
      streamsByCentralId.get(centralId)?.handleDisconnect(),
    ),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    streamsByCentralId.forEach((stream) => stream.handleDisconnect());
  };
}

/** Screens are the peripherals, because iOS hides a background advertisement. */
export function createBluetoothTransport(
  central: BluetoothCentral,
  peripheral: BluetoothPeripheral,
): LocalTransport {
  /** The device has one GATT server, so a new listener replaces the previous one. */
  let stopCurrentListener: Unsubscribe | null = null;

  return {
    kind: "bluetooth",
    maxConnectionCount: MAX_CONNECTION_COUNT,

    async listen(_screenId, onConnection) {
      stopCurrentListener?.();
      const stopAccepting = acceptCentrals(peripheral, onConnection);
      function close() {
        if (stopCurrentListener === close) {
          stopCurrentListener = null;
          stopAccepting();
          peripheral.stopAdvertising();
        }
      }
      stopCurrentListener = close;
      try {
        await peripheral.startAdvertising(
          SERVICE_UUID,
          WRITE_UUID,
          NOTIFY_UUID,
        );
      } catch (error) {
        close();
        throw error;
      }
      return { getAddress: async () => null, close };
    },

    discover: (onPeer) =>
      central.scan((deviceId) =>
        onPeer({
          peerId: deviceId,
          // The 128-bit service UUID leaves an advertisement no room for it.
          screenId: null,
          connect: async () =>
            openCentralConnection(await central.connect(deviceId)),
        }),
      ),
  };
}
