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
  /** Forgets the backoffs and discovers afresh, after a network change or a return to the foreground. */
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
  let stopDiscovery: (() => void) | null = null;
  let isStopped = false;

  function addPeer(peer: LocalPeer): void {
    const route = routes.get(peer.peerId);
    if (route) route.peer = peer;
    else
      routes.set(peer.peerId, {
        peer,
        screenId: peer.screenId,
        status: "idle",
        failureCount: 0,
        retryAtMs: 0,
      });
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
    if (!connection) return backOff(route);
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

  /** At the transport's limit, a standby link makes room for a screen that has no link at all. */
  function reserveSlot({ screenId }: Route): boolean {
    if (
      getRoutes("open").length + getRoutes("dialing").length <
      transport.maxConnectionCount
    )
      return true;
    if (screenId !== null && options.countLinks(screenId) > 0) return false;
    const standbyRoute = getRoutes("open").find(
      (route) =>
        route.screenId !== null && options.countLinks(route.screenId) > 1,
    );
    standbyRoute?.close?.();
    return standbyRoute !== undefined;
  }

  function dialScreens(): void {
    if (isStopped) return;
    const screens = options.getScreens();
    updateDiscovery(screens.length > 0);
    addCachedAddresses(screens);
    const screenIds = new Set(screens.map(({ id }) => id));
    const isExpected = ({ screenId }: Route) =>
      screenId === null ? screenIds.size > 0 : screenIds.has(screenId);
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
    for (const route of dueRoutes) {
      if (getRoutes("dialing").length < MAX_DIAL_COUNT && reserveSlot(route))
        dialRoute(route);
    }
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
