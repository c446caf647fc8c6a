import type { LocalTransport } from "../../src/core/adapters/LocalTransport";
import { createEmitter } from "../../src/core/adapters/subscription";
import {
  createFakeLocalTransport,
  type Packet,
} from "../fakes/createFakeLocalTransport";

/** A fake Wi-Fi transport over the preview's relay. It connects on first use. */
export function createRelayTransport(): LocalTransport {
  const packets = createEmitter<Packet>();
  let openedSocket: Promise<WebSocket> | undefined;

  function openSocket(): Promise<WebSocket> {
    const socket = new WebSocket(`ws://${location.host}/local-link`);
    socket.onmessage = ({ data }) => packets.emit(JSON.parse(data));
    return new Promise((resolve) => (socket.onopen = () => resolve(socket)));
  }

  async function sendPacket(packet: Packet): Promise<void> {
    openedSocket ??= openSocket();
    (await openedSocket).send(JSON.stringify(packet));
  }

  return createFakeLocalTransport(
    { send: sendPacket, subscribe: packets.subscribe },
    crypto.randomUUID(),
  );
}
