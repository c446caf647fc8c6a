import { atom } from "jotai";

import type {
  LocalConnection,
  LocalListener,
  LocalTransport,
} from "../adapters/LocalTransport";
import type { Unsubscribe } from "../adapters/subscription";
import type { CoreContext } from "../CoreContext";
import { runInBackground } from "../logError";
import { connectionAtom } from "../state/connection";
import {
  operatorLinkCountAtom,
  ownFullReportAtom,
  ownLocalAddressAtom,
} from "../state/screens";
import { ownScreenAtom } from "../state/session";
import { helpRequestsAtom } from "../state/show";
import { createScreenReceiver } from "./createScreenReceiver";
import {
  type OperatorMessage,
  operatorMessageSchema,
  type ScreenMessage,
  type StatusMessage,
} from "./messages";
import { createSequenceGenerator } from "./messageSequence";
import { type Channel, openChannel } from "./openChannel";

const HEARTBEAT_INTERVAL_MS = 3000;
const LISTEN_INTERVAL_MS = 30_000;
const MAX_HANDSHAKE_COUNT = 32;

const linkKeyAtom = atom((get) => get(ownScreenAtom)?.linkKey);

const statusAtom = atom((get) => ({
  stageId: get(ownScreenAtom)?.stageId ?? null,
  hasServerLink: get(connectionAtom) === "online",
  report: get(ownFullReportAtom),
  helpRequests: get(helpRequestsAtom).filter(
    ({ state }) => state !== "resolved",
  ),
}));

/** On a screen: listens on `transports`, and follows every operator that proves it holds the key. */
export function startScreenLinks(
  context: CoreContext,
  screenId: string,
  transports: LocalTransport[],
): Unsubscribe {
  const { adapters, store } = context;
  const receiveMessage = createScreenReceiver(context);
  const handshakes = new Set<Channel<ScreenMessage>>();
  const links = new Set<Channel<ScreenMessage>>();
  const listeners = new Map<LocalTransport, Promise<LocalListener>>();
  const getNextSequence = createSequenceGenerator(context.createId());
  let sentStatusJson = "";
  let connectionCount = 0;
  let isStopped = false;

  const createHeartbeat = (): ScreenMessage => ({
    type: "heartbeat",
    sentAtMs: adapters.clock.getMonotonicTimeMs(),
  });
  const createStatus = (): StatusMessage => ({
    type: "status",
    ...getNextSequence(),
    ...store.get(statusAtom),
  });
  const sendToAll = (message: ScreenMessage) =>
    links.forEach((link) => link.send(message));
  const closeAll = () =>
    [...handshakes, ...links].forEach((channel) => channel.close());

  function acceptConnection(connection: LocalConnection): void {
    if (isStopped) return connection.close();
    // Evicting the oldest keeps idle unauthenticated connections from blocking operators.
    if (handshakes.size >= MAX_HANDSHAKE_COUNT) [...handshakes][0]?.close();
    const linkIndex = connectionCount++;
    const channel: Channel<ScreenMessage> = openChannel<
      OperatorMessage,
      ScreenMessage
    >(connection, {
      ownScreenId: screenId,
      random: adapters.random,
      messageSchema: operatorMessageSchema,
      getLinkKey: () => store.get(linkKeyAtom),
      onOpen() {
        handshakes.delete(channel);
        store.set(operatorLinkCountAtom, links.add(channel).size);
        channel.send(createHeartbeat());
        channel.send(createStatus());
      },
      onMessage: (message) => receiveMessage(message, linkIndex),
      onClose() {
        handshakes.delete(channel);
        links.delete(channel);
        store.set(operatorLinkCountAtom, links.size);
      },
    });
    handshakes.add(channel);
  }

  async function startListener(transport: LocalTransport): Promise<void> {
    const listener =
      listeners.get(transport) ?? transport.listen(screenId, acceptConnection);
    listeners.set(transport, listener);
    // A listener that failed, as with Bluetooth switched off, is tried again on the next call.
    listener.catch(() => listeners.delete(transport));
    const address = await (await listener).getAddress();
    const isChanged =
      JSON.stringify(address) !==
      JSON.stringify(store.get(ownLocalAddressAtom));
    if (address && isChanged && !isStopped)
      store.set(ownLocalAddressAtom, address);
  }

  const listenOnAll = () =>
    transports.forEach((transport) =>
      runInBackground(
        `Listening on ${transport.kind}`,
        startListener(transport),
      ),
    );

  function sendChangedStatus(): void {
    const statusJson = JSON.stringify(store.get(statusAtom));
    if (statusJson !== sentStatusJson) sendToAll(createStatus());
    sentStatusJson = statusJson;
  }

  const heartbeatInterval = setInterval(
    () => sendToAll(createHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );
  const listenInterval = setInterval(listenOnAll, LISTEN_INTERVAL_MS);
  const unsubscribeFunctions = [
    store.sub(statusAtom, sendChangedStatus),
    store.sub(linkKeyAtom, closeAll),
    adapters.network.subscribe(listenOnAll),
    adapters.appActivity.subscribe(
      (isForeground) => isForeground && listenOnAll(),
    ),
  ];

  return () => {
    isStopped = true;
    clearInterval(heartbeatInterval);
    clearInterval(listenInterval);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    listeners.forEach((listener) =>
      runInBackground(
        "Closing a listener",
        listener.then((opened) => opened.close()),
      ),
    );
    closeAll();
    store.set(ownLocalAddressAtom, null);
  };
}
