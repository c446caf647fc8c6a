import { logError } from "../../../logError";
import type {
  LocalAddress,
  LocalConnection,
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
  listenAddress: LocalAddress;
  /** Resolves to null while Wi-Fi is down. */
  getWifiIpAddress(): Promise<string | null>;
}

export function createWifiTransport({
  sockets,
  discovery,
  listenAddress,
  getWifiIpAddress,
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

  return {
    kind: "wifi",
    maxConnectionCount: MAX_CONNECTION_COUNT,
    connectToAddress,

    async listen(screenId, onConnection) {
      const server = sockets.createServer((socket) =>
        onConnection(createSocketConnection(socket)),
      );
      const port = await listenOnAddress(server, listenAddress);
      // Without an advertisement, operators still dial the cached address.
      const advertisement = discovery
        .publish(screenId, port)
        .catch((error) => logError("Publishing the mDNS service", error));
      return {
        async getAddress() {
          const host = await getWifiIpAddress();
          return host === null ? null : { host, port };
        },
        close() {
          server.close();
          advertisement.then((withdraw) => withdraw?.());
        },
      };
    },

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
