import type {
  LocalConnection,
  LocalPeer,
  LocalTransport,
} from "../adapters/LocalTransport";
import type { CoreContext } from "../CoreContext";
import type { KnownScreen } from "../state/screens";

const MAX_DIAL_COUNT = 4;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 8000;
const MAX_ANONYMOUS_FAILURE_COUNT = 3;

/** One way to reach a screen: an advertisement or a cached address. */
interface Route {
  peer: LocalPeer;
  /** Learned from the handshake when the advertisement has no id. */
  screenId: string | null;
  status: "idle" | "dialing" | "open";
  failureCount: number;
  retryAtMs: number;
  close?(): void;
}

export interface RouteEvents {
  /** Returns whether the screen that answered should be linked on this route. */
  onIdentified(screenId: string): boolean;
  onOpen(): void;
  onClose(): void;
}

export interface DialerOptions {
  getScreens(): KnownScreen[];
  /** The number of open links to a screen, over all transports. */
  countLinks(screenId: string): number;
  /** Runs the handshake, and returns the function that closes the link. */
  openLink(connection: LocalConnection, events: RouteEvents): () => void;
}

export interface Dialer {
  /** Dials each screen that has no link on this transport and is not backing off. */
  dialScreens(): void;
  /** Resets the backoffs and restarts discovery, after a network change or a return to the foreground. */
  reset(): void;
  stop(): void;
}

/** On an operator's device: keeps one link to each expected screen over `transport`. */
export function createDialer(
  { adapters }: CoreContext,
  transport: LocalTransport,
  options: DialerOptions,
): Dialer {
  const routes = new Map<string, Route>();
  const getRoutes = (status: Route["status"]) =>
    [...routes.values()].filter((route) => route.status === status);
  const isLinked = (screenId: string | null) =>
    getRoutes("open").some((route) => route.screenId === screenId);
  const isExpected = ({ screenId }: Route) =>
    screenId === null ? screenIds.size > 0 : screenIds.has(screenId);
  let stopDiscovery: (() => void) | null = null;
  let screenIds = new Set<string>();
  let isStopped = false;

  function addPeer(peer: LocalPeer): void {
    const route = routes.get(peer.peerId);
    if (route) {
      route.peer = peer;
      route.screenId = peer.screenId ?? route.screenId;
    } else {
      routes.set(peer.peerId, {
        peer,
        screenId: peer.screenId,
        status: "idle",
        failureCount: 0,
        retryAtMs: 0,
      });
    }
  }

  /** A device that answered as an unexpected screen may since have been paired as a new one. */
  function updateScreenIds(screens: KnownScreen[]): void {
    const hasNewScreen = screens.some(({ id }) => !screenIds.has(id));
    screenIds = new Set(screens.map(({ id }) => id));
    if (hasNewScreen)
      getRoutes("idle")
        .filter((route) => !isExpected(route))
        .forEach((route) => (route.screenId = route.peer.screenId));
  }

  function addCachedAddresses(screens: KnownScreen[]): void {
    const { connectToAddress } = transport;
    for (const { id, localAddress } of screens) {
      if (!connectToAddress || !localAddress) continue;
      addPeer({
        peerId: `${id}@${localAddress.host}:${localAddress.port}`,
        screenId: id,
        connect: () => connectToAddress(localAddress),
      });
    }
  }

  function backOff(route: Route): void {
    const backoffMs = Math.min(
      MAX_BACKOFF_MS,
      MIN_BACKOFF_MS * 2 ** route.failureCount++,
    );
    Object.assign(route, {
      status: "idle",
      retryAtMs: adapters.clock.getMonotonicTimeMs() + backoffMs,
    });
  }

  async function dialRoute(route: Route): Promise<void> {
    route.status = "dialing";
    // A screen that is out of reach is normal, and shows as offline in the Screens tab.
    const connection = await route.peer.connect().catch(() => null);
    if (!connection) {
      backOff(route);
      // A phone changes its Bluetooth address every few minutes. The scan reports a live one again.
      if (
        route.peer.screenId === null &&
        route.failureCount >= MAX_ANONYMOUS_FAILURE_COUNT
      )
        routes.delete(route.peer.peerId);
      return;
    }
    if (isStopped) return connection.close();
    route.close = options.openLink(connection, {
      onIdentified(screenId) {
        route.screenId = screenId;
        return !isLinked(screenId);
      },
      onOpen() {
        if (isLinked(route.screenId)) return route.close?.();
        Object.assign(route, { status: "open", failureCount: 0 });
        dialScreens();
      },
      onClose: () => backOff(route),
    });
  }

  /** At the transport's limit, a standby link is closed for a screen that has no link at all. */
  function dialRoutes(dueRoutes: Route[]): void {
    const openRoutes = getRoutes("open");
    const dialingCount = getRoutes("dialing").length;
    const countLinks = ({ screenId }: Route) =>
      screenId === null ? 0 : options.countLinks(screenId);
    const standbyRoutes = openRoutes.filter((route) => countLinks(route) > 1);
    let freeDialCount = MAX_DIAL_COUNT - dialingCount;
    let freeSlotCount =
      transport.maxConnectionCount - openRoutes.length - dialingCount;
    for (const route of dueRoutes) {
      if (freeDialCount === 0) return;
      if (freeSlotCount > 0) freeSlotCount--;
      else if (standbyRoutes.length > 0 && countLinks(route) === 0)
        standbyRoutes.shift()?.close?.();
      else continue;
      freeDialCount--;
      dialRoute(route);
    }
  }

  function dialScreens(): void {
    if (isStopped) return;
    const screens = options.getScreens();
    updateDiscovery(screens.length > 0);
    addCachedAddresses(screens);
    updateScreenIds(screens);
    getRoutes("open")
      .filter((route) => !isExpected(route))
      .forEach((route) => route.close?.());

    const linkedIds = new Set(
      getRoutes("open").map(({ screenId }) => screenId),
    );
    const dueRoutes = getRoutes("idle")
      .filter(
        (route) =>
          isExpected(route) &&
          !linkedIds.has(route.screenId) &&
          route.retryAtMs <= adapters.clock.getMonotonicTimeMs(),
      )
      .sort((left, right) => left.failureCount - right.failureCount);
    dialRoutes(dueRoutes);
  }

  /** Scanning costs battery, so it runs only while there is a screen to find. */
  function updateDiscovery(isNeeded: boolean): void {
    if (isNeeded) {
      stopDiscovery ??= transport.discover(addPeer);
    } else {
      stopDiscovery?.();
      stopDiscovery = null;
    }
  }

  return {
    dialScreens,
    reset() {
      updateDiscovery(false);
      routes.forEach(
        (route, peerId) => route.status === "idle" && routes.delete(peerId),
      );
      dialScreens();
    },
    stop() {
      isStopped = true;
      updateDiscovery(false);
      routes.forEach((route) => route.close?.());
    },
  };
}
