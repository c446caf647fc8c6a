import { createServer, type IncomingMessage, request } from "node:http";
import { connect } from "node:net";
import { type Duplex, pipeline } from "node:stream";

import { SERVER_PATH_PATTERN } from "../../dev/stack/paths";
import { listenOnPort } from "../../dev/stack/prerequisites";

interface DeviceProxyOptions {
  serverPort: number;
  previewPort: number;
  clientAddress: string;
}

export interface Uplink {
  /** Resets open connections and refuses new ones. */
  cut(): void;
  /** Leaves connections open, but nothing passes in either direction. */
  dropPackets(): void;
  restore(): void;
}

function formatRequestHead({ method, url, headers }: IncomingMessage): string {
  const headerLines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  return `${method} ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`;
}

/**
 * One device's origin. Only traffic to the server crosses the uplink, so the
 * preview still loads while the uplink is down, as an installed app would.
 */
export async function startDeviceProxy(options: DeviceProxyOptions) {
  const openSockets = new Set<Duplex>();
  // Each client socket that crosses the uplink, with its tunnel to the server.
  const uplinkSockets = new Map<Duplex, Duplex | null>();
  let uplinkState: "up" | "cut" | "dropping" = "up";

  /** Returns the upstream port, or null when the uplink stops the request. */
  function routeRequest(incoming: IncomingMessage): number | null {
    if (!SERVER_PATH_PATTERN.test(incoming.url ?? "")) {
      return options.previewPort;
    }
    incoming.headers["x-forwarded-for"] = options.clientAddress;
    uplinkSockets.set(incoming.socket, null);
    if (uplinkState === "cut") {
      incoming.socket.destroy();
    }
    return uplinkState === "up" ? options.serverPort : null;
  }

  const proxy = createServer((incoming, response) => {
    const port = routeRequest(incoming);
    if (port === null) {
      return;
    }
    const { method, url: path, headers } = incoming;
    const upstream = request(
      { host: "127.0.0.1", port, method, path, headers, agent: false },
      (upstreamResponse) => {
        response.writeHead(upstreamResponse.statusCode!, {
          ...upstreamResponse.headers,
          connection: "close",
        });
        pipeline(upstreamResponse, response, () => response.end());
      },
    );
    incoming.pipe(upstream).on("error", () => response.destroy());
  });

  proxy.on("upgrade", (incoming, client) => {
    client.on("error", () => client.destroy());
    const port = routeRequest(incoming);
    if (port === null) {
      return;
    }
    const tunnel = connect({ host: "127.0.0.1", port, noDelay: true });
    openSockets.add(tunnel);
    if (uplinkSockets.has(client)) {
      uplinkSockets.set(client, tunnel);
    }
    const closeBothEnds = () => {
      if (uplinkState !== "dropping" || !uplinkSockets.has(client)) {
        client.destroy();
        tunnel.destroy();
      }
    };
    tunnel.on("error", closeBothEnds).on("close", closeBothEnds);
    client.on("close", closeBothEnds);
    tunnel.write(formatRequestHead(incoming));
    client.pipe(tunnel).pipe(client);
  });

  proxy.on("connection", (socket) => openSockets.add(socket));

  function resetUplinkSockets() {
    uplinkSockets.forEach((tunnel, client) => {
      client.destroy();
      tunnel?.destroy();
    });
    uplinkSockets.clear();
  }

  const uplink: Uplink = {
    cut() {
      uplinkState = "cut";
      resetUplinkSockets();
    },
    dropPackets() {
      uplinkState = "dropping";
      uplinkSockets.forEach((tunnel, client) => {
        if (tunnel) {
          client.unpipe();
          tunnel.unpipe();
        }
      });
    },
    restore() {
      if (uplinkState === "dropping") {
        resetUplinkSockets();
      }
      uplinkState = "up";
    },
  };

  return {
    url: `http://127.0.0.1:${await listenOnPort(proxy)}`,
    uplink,
    close() {
      openSockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
