import type { AxiosInstance } from "axios";

export interface SocketHandlers {
  onEvent(name: string, payload: unknown): void;
  /** Called once. `refusal` is the error data of a refused handshake. */
  onClose(refusal?: unknown): void;
}

/** One connection attempt. It never reconnects and never buffers. */
export interface ServerSocket {
  /** Resolves to the acknowledgement. Rejects on a timeout or a disconnect. */
  request(name: string, payload: unknown): Promise<unknown>;
  send(name: string, payload: unknown): void;
  /** Closes the connection without calling `onClose`. */
  close(): void;
}

export interface ServerGateway {
  http: AxiosInstance;
  openSocket(token: string, handlers: SocketHandlers): ServerSocket;
}
