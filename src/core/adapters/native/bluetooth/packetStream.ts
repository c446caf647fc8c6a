import { Buffer } from "buffer";

import { logError } from "../../../logError";
import type { LocalConnection } from "../../LocalTransport";
import { createEmitter } from "../../subscription";

/**
 * A packet's first byte. `open` tells the central that its subscription is
 * active, and `close` exists because an iOS peripheral cannot disconnect a central.
 */
const packetTypes = { open: 1, data: 2, close: 3 };
const HEADER_SIZE = 1;

export const MAX_QUEUED_BYTE_COUNT = 1024 * 1024;

/** One direction of a GATT link. Packets are Base64, as both native APIs take them. */
export interface PacketLink {
  maxPacketSize: number;
  /** Resolves when the next packet may be sent. */
  sendPacket(packetBase64: string): Promise<unknown>;
  disconnect(): void;
}

export interface PacketStream {
  connection: LocalConnection;
  sendOpen(): void;
  onOpen(listener: () => void): void;
  receivePacket(packetBase64: string): void;
  handleDisconnect(): void;
}

const encodePacket = (type: number, payload: Uint8Array = new Uint8Array()) =>
  Buffer.from([type, ...payload]).toString("base64");

/** Carries an ordered byte stream over packets of at most `link.maxPacketSize`. */
export function createPacketStream(link: PacketLink): PacketStream {
  const openEmitter = createEmitter();
  const dataEmitter = createEmitter<Uint8Array>();
  const closeEmitter = createEmitter();
  let sendQueue: Promise<unknown> = Promise.resolve();
  let queuedByteCount = 0;
  let isClosed = false;

  function markClosed() {
    isClosed = true;
    closeEmitter.emit();
  }

  function handleDisconnect() {
    if (!isClosed) {
      markClosed();
      link.disconnect();
    }
  }

  function enqueueWrite(send: () => Promise<unknown>) {
    sendQueue = sendQueue.then(send).catch((error) => {
      logError("Sending a Bluetooth packet", error);
      handleDisconnect();
    });
  }

  async function sendBytes(bytes: Uint8Array) {
    const payloadSize = link.maxPacketSize - HEADER_SIZE;
    for (let offset = 0; offset < bytes.length; offset += payloadSize) {
      if (isClosed) {
        return;
      }
      const payload = bytes.subarray(offset, offset + payloadSize);
      await link.sendPacket(encodePacket(packetTypes.data, payload));
    }
    queuedByteCount -= bytes.length;
  }

  function close() {
    if (!isClosed) {
      markClosed();
      enqueueWrite(() =>
        link
          .sendPacket(encodePacket(packetTypes.close))
          .finally(link.disconnect),
      );
    }
  }

  return {
    connection: {
      write(bytes) {
        queuedByteCount += bytes.length;
        if (queuedByteCount > MAX_QUEUED_BYTE_COUNT) {
          close();
        } else {
          enqueueWrite(() => sendBytes(bytes));
        }
      },
      onData: dataEmitter.subscribe,
      onClose: closeEmitter.subscribe,
      close,
    },
    sendOpen: () =>
      enqueueWrite(() => link.sendPacket(encodePacket(packetTypes.open))),
    onOpen: openEmitter.subscribe,
    receivePacket(packetBase64) {
      if (isClosed) {
        return;
      }
      const packet = new Uint8Array(Buffer.from(packetBase64, "base64"));
      if (packet[0] === packetTypes.open) {
        openEmitter.emit();
      } else if (packet[0] === packetTypes.data) {
        dataEmitter.emit(packet.subarray(HEADER_SIZE));
      } else {
        handleDisconnect();
      }
    },
    handleDisconnect,
  };
}
