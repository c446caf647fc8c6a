import type {
  ServerSocket,
  SocketHandlers,
} from "../../../src/core/adapters/ServerGateway";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** The server's end of one socket. */
export interface SocketPeer {
  emit(name: string, payload: unknown): void;
  disconnect(refusal?: unknown): void;
}

export type AcceptSocket = (
  token: string,
  peer: SocketPeer,
) => {
  handleEvent(name: string, payload: unknown): unknown;
  handleClose(): void;
} | null;

const copyValue = (value: unknown) =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

/** One device's path to the fake server, with the faults that a test can switch on. */
export function createFakeUplink(acceptSocket: AcceptSocket) {
  const openSockets = new Set<(refusal?: unknown) => void>();

  const uplink = {
    isUp: true,
    /** One way. Zero delivers on a microtask, so that no timer has to run. */
    latencyMs: 0,
    losesAcknowledgements: false,
    duplicatesMessages: false,
    cut() {
      uplink.isUp = false;
      [...openSockets].forEach((disconnect) => disconnect());
    },
    restore() {
      uplink.isUp = true;
    },
    openSocket,
  };

  function openSocket(token: string, handlers: SocketHandlers): ServerSocket {
    const rejections = new Set<() => void>();
    const { latencyMs } = uplink;
    let session: ReturnType<AcceptSocket> = null;

    function deliver(receive: () => void): void {
      const receiveIfOpen = () => openSockets.has(disconnect) && receive();
      if (latencyMs > 0) setTimeout(receiveIfOpen, latencyMs);
      else Promise.resolve().then(receiveIfOpen);
    }

    function close(): void {
      if (openSockets.delete(disconnect)) session?.handleClose();
      rejections.forEach((reject) => reject());
    }

    function disconnect(refusal?: unknown): void {
      close();
      handlers.onClose(refusal);
    }

    const peer: SocketPeer = {
      emit(name, payload) {
        const receive = () => handlers.onEvent(name, copyValue(payload));
        deliver(receive);
        if (uplink.duplicatesMessages && name !== "connection.ready")
          deliver(receive);
      },
      disconnect: (refusal) => deliver(() => disconnect(refusal)),
    };

    openSockets.add(disconnect);
    deliver(() =>
      uplink.isUp ? (session = acceptSocket(token, peer)) : disconnect(),
    );

    return {
      request: (name, payload) =>
        new Promise((resolve, reject) => {
          function settle(): void {
            clearTimeout(timeout);
            rejections.delete(rejectRequest);
          }
          function rejectRequest(): void {
            settle();
            reject(new Error(`no acknowledgement for ${name}`));
          }
          const timeout = setTimeout(rejectRequest, ACKNOWLEDGEMENT_TIMEOUT_MS);
          rejections.add(rejectRequest);
          deliver(() => {
            if (uplink.duplicatesMessages)
              session?.handleEvent(name, copyValue(payload));
            const acknowledgement = copyValue(
              session?.handleEvent(name, copyValue(payload)),
            );
            if (uplink.losesAcknowledgements) return;
            deliver(() => {
              settle();
              resolve(acknowledgement);
            });
          });
        }),
      send: (name, payload) =>
        deliver(() => session?.handleEvent(name, copyValue(payload))),
      close,
    };
  }

  return uplink;
}
