import axios from "axios";
import { io } from "socket.io-client";

import type {
  ServerGateway,
  ServerSocket,
  SocketHandlers,
} from "../adapters/ServerGateway";

// Longer than the server's SMTP timeout, so that its answer to a code request arrives.
const HTTP_TIMEOUT_MS = 20_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const SNAPSHOT_TIMEOUT_MS = 30_000;
const SNAPSHOT_EVENT_NAMES = ["member.hello", "screen.hello", "show.join"];

function openSocket(
  serverUrl: string,
  token: string,
  handlers: SocketHandlers,
): ServerSocket {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });

  function close(): void {
    socket.off().offAny();
    // A request made after the ping expired is buffered, and a disconnect rejects only unbuffered ones.
    socket.sendBuffer = [];
    socket.disconnect();
  }

  function handleClose(refusal?: unknown): void {
    close();
    handlers.onClose(refusal);
  }

  socket.onAny(handlers.onEvent);
  socket.on("connect_error", (error: Error & { data?: unknown }) =>
    handleClose(error.data),
  );
  socket.on("disconnect", () => handleClose());

  return {
    request: (name, payload) =>
      socket
        .timeout(
          SNAPSHOT_EVENT_NAMES.includes(name)
            ? SNAPSHOT_TIMEOUT_MS
            : ACKNOWLEDGEMENT_TIMEOUT_MS,
        )
        .emitWithAck(name, payload),
    send(name, payload) {
      socket.emit(name, payload);
    },
    close,
  };
}

export function createServerGateway(serverUrl: string): ServerGateway {
  return {
    http: axios.create({ baseURL: serverUrl, timeout: HTTP_TIMEOUT_MS }),
    openSocket: (token, handlers) => openSocket(serverUrl, token, handlers),
  };
}
