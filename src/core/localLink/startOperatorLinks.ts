import { atom } from "jotai";

import type {
  LocalConnection,
  LocalTransport,
} from "../adapters/LocalTransport";
import type { CoreContext } from "../CoreContext";
import { clockOffsetAtom } from "../state/clock";
import { deviceIdAtom } from "../state/preferences";
import { releasedActionsAtom } from "../state/queue";
import { knownScreensAtom } from "../state/screens";
import { confirmedStateAtom } from "../state/show";
import type { ActionQueue } from "../sync/createActionQueue";
import { createDialer, type RouteEvents } from "./createDialer";
import { createHelpRelay } from "./createHelpRelay";
import { createLocalPresence } from "./createLocalPresence";
import { createStateSender, type ScreenLink } from "./createStateSender";
import {
  type OperatorMessage,
  type ScreenMessage,
  screenMessageSchema,
} from "./messages";
import { openChannel } from "./openChannel";

const DIAL_INTERVAL_MS = 1000;

const showIdAtom = atom((get) => get(confirmedStateAtom).show?.id);

const showScreensAtom = atom((get) => {
  const openShowId = get(showIdAtom);
  return get(knownScreensAtom).filter(({ showId }) => showId === openShowId);
});

export interface OperatorLinks {
  /** Returns false if the screen has no link. */
  resyncScreen(screenId: string): boolean;
  stop(): void;
}

/** On an operator's device: links to the show's screens, online or not, and sends them every change. */
export function startOperatorLinks(
  context: CoreContext,
  queue: ActionQueue,
  transports: LocalTransport[],
): OperatorLinks {
  const { adapters, store, clock } = context;
  const deviceId = store.get(deviceIdAtom) ?? context.createId();
  store.set(deviceIdAtom, deviceId);

  const links = new Set<ScreenLink>();
  const presence = createLocalPresence(context);
  const sendState = createStateSender(context, deviceId);
  const relayHelpRequests = createHelpRelay(context, queue);
  const getLinks = (screenId: string) =>
    [...links].filter((link) => link.screenId === screenId);
  const getScreens = () => store.get(showScreensAtom);

  let connectionCount = 0;

  function receiveMessage(link: ScreenLink, message: ScreenMessage): void {
    presence.recordMessage(link.screenId, message, link.index);
    if (message.type === "heartbeat") {
      const { sampledAtMs } = store.get(clockOffsetAtom);
      link.channel.send({
        type: "clock",
        heartbeatSentAtMs: message.sentAtMs,
        serverTimeMs: clock.getNowMs(),
        sampledAtMs,
      });
      return;
    }
    link.stageId = message.stageId;
    relayHelpRequests(link.screenId, message.helpRequests);
    sendState(link);
  }

  function openLink(
    connection: LocalConnection,
    events: RouteEvents,
  ): () => void {
    const link: ScreenLink = {
      index: connectionCount++,
      screenId: "",
      stageId: null,
      channel: openChannel<ScreenMessage, OperatorMessage>(connection, {
        ownScreenId: null,
        random: adapters.random,
        messageSchema: screenMessageSchema,
        getLinkKey: (screenId) =>
          events.onIdentified(screenId)
            ? getScreens().find(({ id }) => id === screenId)?.linkKey
            : undefined,
        onOpen(screenId) {
          link.screenId = screenId;
          links.add(link);
          events.onOpen();
        },
        onMessage: (message) => receiveMessage(link, message),
        onClose() {
          if (links.delete(link) && getLinks(link.screenId).length === 0)
            presence.recordUnlinked(link.screenId);
          events.onClose();
        },
      }),
    };
    return link.channel.close;
  }

  const dialers = transports.map((transport) =>
    createDialer(context, transport, {
      getScreens,
      countLinks: (screenId) => getLinks(screenId).length,
      openLink,
    }),
  );
  const resetDialers = () => dialers.forEach((dialer) => dialer.reset());
  const sendStateToAll = () => links.forEach(sendState);
  const interval = setInterval(() => {
    presence.markSilentScreens();
    dialers.forEach((dialer) => dialer.dialScreens());
  }, DIAL_INTERVAL_MS);
  const unsubscribeFunctions = [
    store.sub(confirmedStateAtom, sendStateToAll),
    store.sub(releasedActionsAtom, sendStateToAll),
    adapters.network.subscribe(resetDialers),
    adapters.appActivity.subscribe(
      (isForeground) => isForeground && resetDialers(),
    ),
  ];

  return {
    resyncScreen(screenId) {
      getLinks(screenId).forEach(({ channel }) =>
        channel.send({ type: "resync", deviceId }),
      );
      return getLinks(screenId).length > 0;
    },
    stop() {
      clearInterval(interval);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dialers.forEach((dialer) => dialer.stop());
      presence.clear();
    },
  };
}
