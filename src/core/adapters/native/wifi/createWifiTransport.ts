import { logError, runInBackground } from "../../../logError";
import type {
  LocalAddress,
  LocalConnection,
  LocalListener,
  LocalTransport,
} from "../../LocalTransport";
import type { Unsubscribe } from "../../subscription";
import {
  connectSocket,
  createSocketConnection,
  listenOnAddress,
  type SocketModule,
} from "./socketConnection";

const MAX_CONNECTION_COUNT = 64;

type ConnectionListener = (connection: LocalConnection) => void;

export interface ServiceDiscovery {
  /** Resolves to a function that withdraws the advertisement. */
  publish(screenId: string, port: number): Promise<Unsubscribe>;
  browse(
    onScreen: (screenId: string, address: LocalAddress) => void,
  ): Unsubscribe;
}

interface WifiTransportOptions {
  sockets: SocketModule;
  discovery: ServiceDiscovery;
  /** If its port is in use, the OS picks another. */
  listenAddress: LocalAddress;
  /** Resolves to null while Wi-Fi is down. */
  getWifiIpAddress(): Promise<string | null>;
  /** Calls `listener` when the OS may have closed the listening socket without notice. */
  onSocketsReclaimed(listener: () => void): Unsubscribe;
}

export function createWifiTransport({
  sockets,
  discovery,
  listenAddress,
  getWifiIpAddress,
  onSocketsReclaimed,
}: WifiTransportOptions): LocalTransport {
  async function connectToAddress(
    address: LocalAddress,
  ): Promise<LocalConnection> {
    // On Android, dialing with Wi-Fi down blocks one of the module's two threads.
    if ((await getWifiIpAddress()) === null) {
      throw new Error(`cannot dial ${address.host}: Wi-Fi is down`);
    }
    return connectSocket(sockets, address);
  }

  async function startServer(
    screenId: string,
    onConnection: ConnectionListener,
  ) {
    async function bindPort(port: number) {
      const server = sockets.createServer((socket) =>
        onConnection(createSocketConnection(socket)),
      );
      return {
        server,
        port: await listenOnAddress(server, { ...listenAddress, port }),
      };
    }
    // Another app, or a previous server that is still closing, may hold the port.
    const { server, port } = await bindPort(listenAddress.port).catch(
      (error) => {
        logError(`Binding port ${listenAddress.port}`, error);
        return bindPort(0);
      },
    );
    // Without an advertisement, operators still dial the cached address.
    const advertisement = discovery
      .publish(screenId, port)
      .catch((error) => logError("Publishing the mDNS service", error));
    return {
      port,
      stop() {
        server.close();
        advertisement.then((withdraw) => withdraw?.());
      },
    };
  }

  async function listen(
    screenId: string,
    onConnection: ConnectionListener,
  ): Promise<LocalListener> {
    let currentServer = startServer(screenId, onConnection);
    await currentServer;
    // A server that failed to start has nothing to stop, and its failure was logged.
    const stopServer = () =>
      currentServer.then(
        (server) => server.stop(),
        () => {},
      );
    const unsubscribe = onSocketsReclaimed(() => {
      currentServer = stopServer().then(() =>
        startServer(screenId, onConnection),
      );
      runInBackground("Listening again after a suspension", currentServer);
    });
    return {
      async getAddress() {
        const host = await getWifiIpAddress();
        return host === null
          ? null
          : { host, port: (await currentServer).port };
      },
      close() {
        unsubscribe();
        stopServer();
      },
    };
  }

  return {
    kind: "wifi",
    maxConnectionCount: MAX_CONNECTION_COUNT,
    connectToAddress,
    listen,
    discover: (onPeer) =>
      discovery.browse((screenId, address) =>
        onPeer({
          peerId: `${address.host}:${address.port}`,
          screenId,
          connect: () => connectToAddress(address),
        }),
      ),
  };
}
