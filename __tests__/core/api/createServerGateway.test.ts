/** @jest-environment node */
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { WebSocketServer } from "ws";

import type { ServerSocket } from "../../../src/core/adapters/ServerGateway";
import { createServerGateway } from "../../../src/core/api/createServerGateway";

const ENGINE_OPEN_PACKET =
  '0{"sid":"a","upgrades":[],"pingInterval":5000,"pingTimeout":7000,"maxPayload":131072}';

let server: WebSocketServer;
let socket: ServerSocket;

// The server completes the Socket.IO handshake, then acknowledges nothing.
beforeEach(async () => {
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  server.on("connection", (client) => {
    client.send(ENGINE_OPEN_PACKET);
    client.once("message", () => {
      client.send('40{"sid":"b"}');
      client.send('42["connection.ready"]');
    });
  });
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => {
    socket = createServerGateway(`http://127.0.0.1:${port}`).openSocket(
      "token",
      { onEvent: resolve, onClose() {} },
    );
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  socket.close();
  server.close();
});

test("a request rejects when the server closes the connection", async () => {
  const request = socket.request("clock.sync", {});
  server.clients.forEach((client) => client.terminate());
  await expect(request).rejects.toThrow("disconnected");
});

test("a request after a suspension rejects without waiting for its timeout", async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
  await expect(socket.request("clock.sync", {})).rejects.toThrow(
    "disconnected",
  );
}, 10_000);
