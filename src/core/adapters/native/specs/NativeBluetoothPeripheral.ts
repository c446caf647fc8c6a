import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

type SubscribeEvent = { centralId: string; maxPacketSize: number };
type PacketEvent = { centralId: string; packetBase64: string };

/** A GATT server with one service, one write and one notify characteristic. */
export interface Spec extends TurboModule {
  /** Advertises whenever Bluetooth is on, until `stopAdvertising`. */
  startAdvertising(
    serviceUuid: string,
    writeUuid: string,
    notifyUuid: string,
  ): Promise<void>;
  stopAdvertising(): void;
  /** Resolves when the Bluetooth stack is ready for the next packet. */
  sendPacket(centralId: string, packetBase64: string): Promise<void>;
  readonly onSubscribe: CodegenTypes.EventEmitter<SubscribeEvent>;
  readonly onPacket: CodegenTypes.EventEmitter<PacketEvent>;
  /** Carries the `centralId`. */
  readonly onUnsubscribe: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("BluetoothPeripheral");
