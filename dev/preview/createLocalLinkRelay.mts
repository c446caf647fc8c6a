import type { HttpServer, Plugin } from "vite";
import { WebSocketServer } from "ws";

function attachRelay({ httpServer }: { httpServer: HttpServer | null }): void {
  const relay = new WebSocketServer({ noServer: true });
  httpServer?.on("upgrade", (request, socket, head) => {
    if (request.url !== "/local-link") return;
    relay.handleUpgrade(request, socket, head, (sender) => {
      sender.on("error", () => sender.terminate());
      sender.on("message", (packet) =>
        relay.clients.forEach((client) =>
          client.send(packet, { binary: false }),
        ),
      );
    });
  });
}

/** The venue's Wi-Fi for preview windows: it repeats every packet to every window. */
export function createLocalLinkRelay(): Plugin {
  return {
    name: "local-link-relay",
    configureServer: attachRelay,
    configurePreviewServer: attachRelay,
  };
}
