import { randomBytes } from "node:crypto";
import net from "node:net";

import type {
  LocalAddress,
  LocalConnection,
  LocalPeer,
} from "../../../../../src/core/adapters/LocalTransport";
import {
  createWifiTransport,
  type ServiceDiscovery,
} from "../../../../../src/core/adapters/native/wifi/createWifiTransport";
import { createEmitter } from "../../../../../src/core/adapters/subscription";
import {
  readBytes,
  waitUntilClosed,
} from "../../../../support/connectionEvents";

const LOOPBACK_HOST = "127.0.0.1";

const resources: { close(): void }[] = [];

afterEach(() => {
  resources.splice(0).forEach((resource) => resource.close());
  jest.restoreAllMocks();
});

function createFakeDiscovery() {
  const portsByScreenId = new Map<string, number>();
  const discovery: ServiceDiscovery = {
    async publish(screenId, port) {
      portsByScreenId.set(screenId, port);
      return () => portsByScreenId.delete(screenId);
    },
    browse(onScreen) {
      portsByScreenId.forEach((port, screenId) =>
        onScreen(screenId, { host: LOOPBACK_HOST, port }),
      );
      return () => {};
    },
  };
  return discovery;
}

function createTransport(
  overrides: Partial<Parameters<typeof createWifiTransport>[0]> = {},
) {
  return createWifiTransport({
    sockets: net,
    discovery: createFakeDiscovery(),
    listenAddress: { host: LOOPBACK_HOST, port: 0 },
    getWifiIpAddress: async () => LOOPBACK_HOST,
    onSocketsReclaimed: () => () => {},
    ...overrides,
  });
}

async function startScreen(transport = createTransport()) {
  const connections = createEmitter<LocalConnection>();
  const accepted = new Promise<LocalConnection>(connections.subscribe);
  connections.subscribe((connection) => resources.push(connection));
  const listener = await transport.listen("screen-1", connections.emit);
  resources.push(listener);
  const address = (await listener.getAddress()) as LocalAddress;
  return { transport, listener, address, accepted };
}

async function connectPair(transport = createTransport()) {
  const { address, accepted } = await startScreen(transport);
  const operator = await transport.connectToAddress!(address);
  resources.push(operator);
  return { operator, screen: await accepted };
}

function discoverPeers(transport: ReturnType<typeof createTransport>) {
  const peers: LocalPeer[] = [];
  transport.discover((peer) => peers.push(peer));
  return peers;
}

test("a megabyte written in parts reaches the screen in order", async () => {
  const { operator, screen } = await connectPair();
  const parts = Array.from({ length: 16 }, () => randomBytes(65_536));
  const expectedBytes = Buffer.concat(parts);
  const received = readBytes(screen, expectedBytes.length);
  parts.forEach((part) => operator.write(part));
  expect((await received).equals(expectedBytes)).toBe(true);
});

test("the screen's bytes reach the operator", async () => {
  const { operator, screen } = await connectPair();
  screen.write(Uint8Array.of(1, 2, 3));
  expect([...(await readBytes(operator, 3))]).toEqual([1, 2, 3]);
});

test("closing one end closes the other", async () => {
  const { operator, screen } = await connectPair();
  const isClosed = waitUntilClosed(screen);
  operator.close();
  expect(await isClosed).toBe(true);
});

test("closing twice reports the close once", async () => {
  const { operator } = await connectPair();
  const onClose = jest.fn();
  operator.onClose(onClose);
  operator.close();
  operator.close();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a reset by the peer closes the connection", async () => {
  const { address, accepted } = await startScreen();
  const socket = net.createConnection(address);
  const isClosed = waitUntilClosed(await accepted);
  socket.resetAndDestroy();
  expect(await isClosed).toBe(true);
});

test("a write after the close never reaches the socket", async () => {
  const { operator } = await connectPair();
  const write = jest.spyOn(net.Socket.prototype, "write");
  operator.close();
  operator.write(Uint8Array.of(1));
  expect(write).not.toHaveBeenCalled();
});

test("a discovered peer names its screen and connects to it", async () => {
  const { transport, accepted } = await startScreen();
  const [peer] = discoverPeers(transport);
  const operator = await peer!.connect();
  resources.push(operator);
  (await accepted).write(Buffer.from(peer!.screenId!));
  expect(`${await readBytes(operator, 8)}`).toBe("screen-1");
});

test("closing the listener withdraws its advertisement", async () => {
  const { transport, listener, address } = await startScreen();
  listener.close();
  await expect(transport.connectToAddress!(address)).rejects.toThrow(
    "ECONNREFUSED",
  );
  expect(discoverPeers(transport)).toEqual([]);
});

test("a screen that cannot publish still accepts a dial to its address", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const discovery = {
    ...createFakeDiscovery(),
    publish: () => Promise.reject(new Error("multicast is filtered")),
  };
  const { operator, screen } = await connectPair(
    createTransport({ discovery }),
  );
  operator.write(Uint8Array.of(7));
  expect([...(await readBytes(screen, 1))]).toEqual([7]);
});

test("a screen whose port is in use listens on another", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { address } = await startScreen();
  const { operator, screen } = await connectPair(
    createTransport({ listenAddress: address }),
  );
  operator.write(Uint8Array.of(7));
  expect([...(await readBytes(screen, 1))]).toEqual([7]);
});

test("a screen listens again after the OS reclaims its socket", async () => {
  const reclaims = createEmitter();
  const createServer = jest.spyOn(net, "createServer");
  const { transport, listener, accepted } = await startScreen(
    createTransport({ onSocketsReclaimed: reclaims.subscribe }),
  );
  createServer.mock.results[0]!.value.close();
  reclaims.emit();
  const operator = await transport.connectToAddress!(
    (await listener.getAddress())!,
  );
  resources.push(operator);
  operator.write(Uint8Array.of(7));
  expect([...(await readBytes(await accepted, 1))]).toEqual([7]);
});

test("nothing is dialed while Wi-Fi is down", async () => {
  const { address } = await startScreen();
  const transport = createTransport({ getWifiIpAddress: async () => null });
  await expect(transport.connectToAddress!(address)).rejects.toThrow(
    "Wi-Fi is down",
  );
});

test("a screen has no address while Wi-Fi is down", async () => {
  const transport = createTransport({ getWifiIpAddress: async () => null });
  expect((await startScreen(transport)).address).toBeNull();
});
