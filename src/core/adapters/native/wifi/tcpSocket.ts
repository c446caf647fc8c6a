import { Platform } from "react-native";
import TcpSocket from "react-native-tcp-socket";

import type { LocalTransport } from "../../LocalTransport";
import { appActivity } from "../appState";
import { getWifiIpAddress } from "../netInfo";
import { createWifiTransport } from "./createWifiTransport";
import { zeroconfDiscovery } from "./zeroconf";

/** Fixed, so that an address cached through the server survives a relaunch. */
const SCREEN_PORT = 27419;

export function createTcpTransport(): LocalTransport {
  return createWifiTransport({
    sockets: TcpSocket,
    discovery: zeroconfDiscovery,
    listenAddress: { host: "0.0.0.0", port: SCREEN_PORT },
    getWifiIpAddress,
    // iOS reclaims the sockets of a suspended app.
    onSocketsReclaimed: (listener) =>
      appActivity.subscribe((isForeground) => {
        if (isForeground && Platform.OS === "ios") listener();
      }),
  });
}
