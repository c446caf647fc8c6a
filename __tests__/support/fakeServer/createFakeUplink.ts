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

    function deliverMessage(receive: () => void): void {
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
        deliverMessage(receive);
        if (uplink.duplicatesMessages && name !== "connection.ready")
          deliverMessage(receive);
      },
      disconnect: (refusal) => deliverMessage(() => disconnect(refusal)),
    };

    openSockets.add(disconnect);
    deliverMessage(() =>
      uplink.isUp ? (session = acceptSocket(token, peer)) : disconnect(),
    );

    return {
      request: (name, payload) =>
        new Promise((resolve, reject) => {
          function resolveRequest(): void {
            clearTimeout(timeout);
            rejections.delete(rejectRequest);
          }
          function rejectRequest(): void {
            resolveRequest();
            reject(new Error(`no acknowledgement for ${name}`));
          }
          const timeout = setTimeout(rejectRequest, ACKNOWLEDGEMENT_TIMEOUT_MS);
          rejections.add(rejectRequest);
          deliverMessage(() => {
            if (uplink.duplicatesMessages)
              session?.handleEvent(name, copyValue(payload));
            const acknowledgement = copyValue(
              session?.handleEvent(name, copyValue(payload)),
            );
            if (uplink.losesAcknowledgements) return;
            deliverMessage(() => {
              resolveRequest();
              resolve(acknowledgement);
            });
          });
        }),
      send: (name, payload) =>
        deliverMessage(() => session?.handleEvent(name, copyValue(payload))),
      close,
    };
  }

  return uplink;
}
