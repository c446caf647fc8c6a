import { randomBytes } from "node:crypto";

import type {
  LocalConnection,
  LocalPeer,
} from "../../../../../src/core/adapters/LocalTransport";
import {
  createBluetoothTransport,
  OPEN_TIMEOUT_MS,
} from "../../../../../src/core/adapters/native/bluetooth/createBluetoothTransport";
import { getMaxPacketSize } from "../../../../../src/core/adapters/native/bluetooth/gatt";
import { MAX_QUEUED_BYTE_COUNT } from "../../../../../src/core/adapters/native/bluetooth/packetStream";
import {
  readBytes,
  waitUntilClosed,
} from "../../../../support/connectionEvents";
import { createFakeBluetoothRadio } from "../../../../support/createFakeBluetoothRadio";

const MAX_PACKET_SIZE = 20;

type Radio = ReturnType<typeof createFakeBluetoothRadio>;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const createTransport = (radio: Radio, centralId: string) =>
  createBluetoothTransport(radio.createCentral(centralId), radio.peripheral);

async function connectOperator(radio: Radio, centralId = "operator") {
  const peer = await new Promise<LocalPeer>(
    createTransport(radio, centralId).discover,
  );
  return peer.connect();
}

async function connectPair() {
  const radio = createFakeBluetoothRadio(MAX_PACKET_SIZE);
  const accepted: LocalConnection[] = [];
  const listener = await createTransport(radio, "screen").listen(
    "screen-1",
    (connection) => accepted.push(connection),
  );
  const operator = await connectOperator(radio);
  return { radio, listener, accepted, operator, screen: accepted[0]! };
}

test.each([
  [23, 20],
  [185, 182],
  [517, 512],
])("an MTU of %i carries packets of %i bytes", (mtu, expectedSize) => {
  expect(getMaxPacketSize(mtu)).toBe(expectedSize);
});

describe.each([
  ["operator", "screen"],
  ["screen", "operator"],
] as const)("from the %s to the %s", (sender, receiver) => {
  test.each([1, 19, 20, 38, 5000])("%i bytes arrive intact", async (count) => {
    const pair = await connectPair();
    const bytes = randomBytes(count);
    pair[sender].write(bytes);
    expect(await readBytes(pair[receiver], count)).toEqual(bytes);
  });

  test("consecutive writes do not interleave", async () => {
    const pair = await connectPair();
    const parts = [randomBytes(100), randomBytes(3), randomBytes(57)];
    parts.forEach((part) => pair[sender].write(part));
    expect(await readBytes(pair[receiver], 160)).toEqual(Buffer.concat(parts));
  });

  test("a close reaches the other end and releases the link", async () => {
    const pair = await connectPair();
    pair[sender].close();
    await waitUntilClosed(pair[receiver]);
    await new Promise((resolve) => setImmediate(resolve));
    expect(pair.radio.isConnected("operator")).toBe(false);
  });

  test("a failed transmission closes the connection", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const pair = await connectPair();
    pair.radio.isJammed = true;
    pair[sender].write(Uint8Array.of(1));
    expect(await waitUntilClosed(pair[sender])).toBe(true);
  });
});

test("every packet but the last is full", async () => {
  const { radio, operator, screen } = await connectPair();
  radio.packetSizes.length = 0;
  operator.write(randomBytes(40));
  await readBytes(screen, 40);
  expect(radio.packetSizes).toEqual([20, 20, 3]);
});

test("two operators' streams stay apart", async () => {
  const { radio, accepted, operator } = await connectPair();
  const otherOperator = await connectOperator(radio, "other operator");
  const messages = [randomBytes(90), randomBytes(90)];
  operator.write(messages[0]!);
  otherOperator.write(messages[1]!);
  expect(
    await Promise.all(accepted.map((connection) => readBytes(connection, 90))),
  ).toEqual(messages);
});

test("going out of range closes both ends", async () => {
  const { radio, operator, screen } = await connectPair();
  const closes = Promise.all([operator, screen].map(waitUntilClosed));
  radio.disconnect("operator");
  expect(await closes).toEqual([true, true]);
});

test("a central that subscribes again replaces its old stream", async () => {
  const { radio, accepted, screen } = await connectPair();
  const isOldStreamClosed = waitUntilClosed(screen);
  (await connectOperator(radio)).write(Uint8Array.of(9));
  expect([...(await readBytes(accepted[1]!, 1))]).toEqual([9]);
  expect(await isOldStreamClosed).toBe(true);
});

test("a packet of an unknown type closes the connection", async () => {
  const { radio, screen } = await connectPair();
  const isClosed = waitUntilClosed(screen);
  radio.emitPacket({ centralId: "operator", packetBase64: "/w==" });
  expect(await isClosed).toBe(true);
});

test("queueing past the limit closes the connection", async () => {
  const { operator, screen } = await connectPair();
  operator.write(new Uint8Array(MAX_QUEUED_BYTE_COUNT + 1));
  expect(await waitUntilClosed(screen)).toBe(true);
});

test("connecting to a peripheral that never answers times out", async () => {
  jest.useFakeTimers();
  const radio = createFakeBluetoothRadio(MAX_PACKET_SIZE);
  const failure = connectOperator(radio).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(OPEN_TIMEOUT_MS);
  expect(await failure).toMatch("closed before its open packet");
});

test("closing the listener stops advertising", async () => {
  const { radio, listener } = await connectPair();
  listener.close();
  expect(radio.isAdvertising).toBe(false);
});

test("closing a replaced listener leaves the new one advertising", async () => {
  const radio = createFakeBluetoothRadio(MAX_PACKET_SIZE);
  const transport = createTransport(radio, "screen");
  const oldListener = await transport.listen("screen-1", () => {});
  await transport.listen("screen-1", () => {});
  oldListener.close();
  expect(radio.isAdvertising).toBe(true);
});
