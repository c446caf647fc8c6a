import type {
  BluetoothCentral,
  BluetoothPeripheral,
} from "../../src/core/adapters/native/bluetooth/createBluetoothTransport";
import { createEmitter } from "../../src/core/adapters/subscription";

function createNativeEvent<Value>() {
  const { emit, subscribe } = createEmitter<Value>();
  return {
    emit,
    addListener: (listener: (value: Value) => void) => ({
      remove: subscribe(listener),
    }),
  };
}

/** One peripheral and any number of centrals. It refuses an oversized packet, as a radio does. */
export function createFakeBluetoothRadio(maxPacketSize: number) {
  const subscribes = createNativeEvent<{
    centralId: string;
    maxPacketSize: number;
  }>();
  const packets = createNativeEvent<{
    centralId: string;
    packetBase64: string;
  }>();
  const unsubscribes = createNativeEvent<string>();
  const subscribers = new Map<
    string,
    { onPacket(packetBase64: string): void; onDisconnect(): void }
  >();

  async function transmitPacket(centralId: string, packetBase64: string) {
    await new Promise((resolve) => setImmediate(resolve));
    const packetSize = Buffer.from(packetBase64, "base64").length;
    const subscriber = subscribers.get(centralId);
    if (packetSize > maxPacketSize || !subscriber || radio.isJammed) {
      throw new Error(`cannot send ${packetSize} bytes for ${centralId}`);
    }
    radio.packetSizes.push(packetSize);
    return subscriber;
  }

  function disconnect(centralId: string) {
    const subscriber = subscribers.get(centralId);
    subscribers.delete(centralId);
    subscriber?.onDisconnect();
    unsubscribes.emit(centralId);
  }

  const peripheral: BluetoothPeripheral = {
    async startAdvertising() {
      radio.isAdvertising = true;
    },
    stopAdvertising() {
      radio.isAdvertising = false;
    },
    async sendPacket(centralId, packetBase64) {
      (await transmitPacket(centralId, packetBase64)).onPacket(packetBase64);
    },
    onSubscribe: subscribes.addListener,
    onPacket: packets.addListener,
    onUnsubscribe: unsubscribes.addListener,
  };

  const createCentral = (centralId: string): BluetoothCentral => ({
    scan(onDevice) {
      onDevice("peripheral");
      return () => {};
    },
    connect: async () => ({
      maxPacketSize,
      async sendPacket(packetBase64) {
        await transmitPacket(centralId, packetBase64);
        packets.emit({ centralId, packetBase64 });
      },
      subscribe(onPacket, onDisconnect) {
        subscribers.set(centralId, { onPacket, onDisconnect });
        subscribes.emit({ centralId, maxPacketSize });
      },
      disconnect: () => disconnect(centralId),
    }),
  });

  const radio = {
    peripheral,
    createCentral,
    disconnect,
    emitPacket: packets.emit,
    isConnected: (centralId: string) => subscribers.has(centralId),
    isAdvertising: false,
    /** Makes every transmission fail. */
    isJammed: false,
    packetSizes: [] as number[],
  };
  return radio;
}
