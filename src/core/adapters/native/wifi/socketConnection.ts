import { logError } from "../../../logError";
import type { LocalAddress, LocalConnection } from "../../LocalTransport";
import { createEmitter } from "../../subscription";

const CONNECT_TIMEOUT_MS = 3000;

/** The part of Node's `net.Socket` that react-native-tcp-socket also has. */
interface Socket {
  on(event: "data", listener: (data: Uint8Array | string) => void): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  on(event: "close" | "end", listener: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

interface Server {
  on(event: "error", listener: (error: Error) => void): unknown;
  listen(address: LocalAddress, onListening: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

export interface SocketModule {
  createServer(onSocket: (socket: Socket) => void): Server;
  createConnection(
    options: LocalAddress & { interface: "wifi"; connectTimeout: number },
    onConnect: () => void,
  ): Socket;
}

export function createSocketConnection(socket: Socket): LocalConnection {
  const dataEmitter = createEmitter<Uint8Array>();
  const closeEmitter = createEmitter();
  let isClosed = false;

  function close() {
    if (!isClosed) {
      isClosed = true;
      socket.destroy();
      closeEmitter.emit();
    }
  }

  socket.setNoDelay(true);
  socket.on("data", (data) => {
    // `data` is a string only after `setEncoding`, which is never called.
    if (!isClosed && typeof data !== "string") {
      dataEmitter.emit(new Uint8Array(data));
    }
  });
  // A reset is how a peer usually leaves, and `onClose` reports it.
  socket.on("error", close);
  // On Android a write between "end" and "close" throws in native code.
  socket.on("end", close);
  socket.on("close", close);

  return {
    write(bytes) {
      if (!isClosed) {
        socket.write(bytes);
      }
    },
    onData: dataEmitter.subscribe,
    onClose: closeEmitter.subscribe,
    close,
  };
}

export function connectSocket(
  sockets: SocketModule,
  address: LocalAddress,
): Promise<LocalConnection> {
  return new Promise((resolve, reject) => {
    const socket = sockets.createConnection(
      // Android's default network is cellular once the Wi-Fi has no uplink.
      { ...address, interface: "wifi", connectTimeout: CONNECT_TIMEOUT_MS },
      () => resolve(createSocketConnection(socket)),
    );
    socket.on("error", reject);
    socket.on("close", () =>
      reject(new Error(`${address.host}:${address.port} closed while dialing`)),
    );
  });
}

/** Resolves to the bound port. */
export function listenOnAddress(
  server: Server,
  address: LocalAddress,
): Promise<number> {
  return new Promise((resolve, reject) => {
    server.on("error", reject);
    server.listen(address, () => {
      server.on("error", (error) => logError("Accepting on TCP", error));
      const boundAddress = server.address();
      if (boundAddress === null || typeof boundAddress === "string") {
        reject(new Error(`expected a TCP address, got ${boundAddress}`));
      } else {
        resolve(boundAddress.port);
      }
    });
  });
}
