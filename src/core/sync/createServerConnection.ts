import type { ServerEvent } from "../../models/applyEvent";
import type { ApiErrorBody } from "../../models/protocol";
import type { ServerGateway, ServerSocket } from "../adapters/ServerGateway";
import { parseErrorBody } from "../api/ApiError";
import type { Store } from "../CoreContext";
import { logError } from "../logError";
import { connectionAtom } from "../state/connection";

const HANDSHAKE_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 3000;

/** The part of `CoreContext` that a connection uses. */
export interface ConnectionContext {
  adapters: { server: ServerGateway };
  store: Store;
}

interface ConnectionHandlers {
  /** The connection counts as online once this resolves. */
  onReady(): Promise<void>;
  onEvent(event: ServerEvent): void;
  onUnauthorized(token: string, refusal: ApiErrorBody): void;
}

export interface ServerConnection {
  start(token: string): void;
  stop(): void;
  /** Requests can be sent, although the state may still be loading. */
  isReady(): boolean;
  /** Abandons the current socket and connects again after the backoff. */
  restart(): void;
  /** Abandons the current socket and connects again with no backoff. */
  reconnectNow(): void;
  /** Rejects, and restarts the connection, when no acknowledgement comes. */
  request<Acknowledgement>(
    name: string,
    payload: object,
  ): Promise<Acknowledgement>;
  /** Sends nothing while there is no ready socket. */
  send(name: string, payload: object): void;
}

/** Keeps one socket open for a token, with backoff and jitter between attempts. */
export function createServerConnection(
  { adapters, store }: ConnectionContext,
  handlers: ConnectionHandlers,
): ServerConnection {
  let token: string | null = null;
  let socket: ServerSocket | null = null;
  let isReady = false;
  let failureCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(timeout);
    socket?.close();
    socket = null;
    isReady = false;
  }

  function restart(): void {
    if (token === null) return;
    closeSocket();
    const backoffMs = Math.min(
      MAX_BACKOFF_MS,
      MIN_BACKOFF_MS * 2 ** failureCount++,
    );
    timeout = setTimeout(connect, backoffMs * (0.5 + Math.random() / 2));
    store.set(connectionAtom, "offline");
  }

  async function handleReady(): Promise<void> {
    const readySocket = socket;
    clearTimeout(timeout);
    isReady = true;
    try {
      await handlers.onReady();
      if (socket !== readySocket) return;
      failureCount = 0;
      store.set(connectionAtom, "online");
    } catch (error) {
      if (socket !== readySocket) return;
      logError("Loading the state after connecting", error);
      restart();
    }
  }

  function connect(): void {
    const sentToken = token;
    if (sentToken === null) return;
    closeSocket();
    timeout = setTimeout(restart, HANDSHAKE_TIMEOUT_MS);
    socket = adapters.server.openSocket(sentToken, {
      onEvent: (name, payload) =>
        name === "connection.ready"
          ? handleReady()
          : handlers.onEvent({ name, payload } as ServerEvent),
      onClose(refusal) {
        const body = parseErrorBody(refusal);
        if (body?.code === "unauthorized")
          handlers.onUnauthorized(sentToken, body);
        else restart();
      },
    });
  }

  return {
    start(nextToken) {
      token = nextToken;
      failureCount = 0;
      connect();
    },
    stop() {
      token = null;
      closeSocket();
      store.set(connectionAtom, "connecting");
    },
    isReady: () => isReady,
    restart,
    reconnectNow() {
      failureCount = 0;
      connect();
    },
    async request<Acknowledgement>(name: string, payload: object) {
      const usedSocket = socket;
      if (!usedSocket || !isReady) throw new Error(`no connection for ${name}`);
      try {
        const acknowledgement = await usedSocket.request(name, payload);
        if (socket !== usedSocket)
          throw new Error(`the connection closed during ${name}`);
        return acknowledgement as Acknowledgement;
      } catch (error) {
        if (socket === usedSocket) restart();
        throw error;
      }
    },
    send(name, payload) {
      if (isReady) socket?.send(name, payload);
    },
  };
}
