import { randomBytes } from "node:crypto";

import { z } from "zod";

import type { LocalConnection } from "../../../src/core/adapters/LocalTransport";
import { createEmitter } from "../../../src/core/adapters/subscription";
import {
  createFrameDecoder,
  encodeFrame,
} from "../../../src/core/localLink/frames";
import { openChannel } from "../../../src/core/localLink/openChannel";

const LINK_KEY = "11".repeat(32);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

function createEnd(ownScreenId: string | null, linkKey = LINK_KEY) {
  const incoming = createEmitter<Uint8Array>();
  const written: Uint8Array[] = [];
  const connection: LocalConnection = {
    write: (bytes) => written.push(bytes),
    onData: incoming.subscribe,
    onClose: () => () => {},
    close() {},
  };
  const state = {
    status: "handshake",
    messages: [] as string[],
    deliveredCount: 0,
  };
  const channel = openChannel<string, unknown>(connection, {
    ownScreenId,
    random: { getBytes: randomBytes },
    messageSchema: z.string(),
    getLinkKey: () => linkKey,
    onOpen: () => (state.status = "open"),
    onMessage: (message) => state.messages.push(message),
    onClose: () => (state.status = "closed"),
  });
  return Object.assign(state, { channel, written, receive: incoming.emit });
}

type End = ReturnType<typeof createEnd>;

function deliverFrames(sender: End, receiver: End) {
  while (sender.deliveredCount < sender.written.length)
    receiver.receive(sender.written[sender.deliveredCount++]!);
}

function connectEnds(operatorKey = LINK_KEY) {
  const screen = createEnd("screen-1");
  const operator = createEnd(null, operatorKey);
  deliverFrames(screen, operator);
  deliverFrames(operator, screen);
  deliverFrames(screen, operator);
  return { screen, operator };
}

test("ends that share the key exchange messages", () => {
  const { screen, operator } = connectEnds();
  operator.channel.send("最後の曲 🎸");
  deliverFrames(operator, screen);
  expect(screen.messages).toEqual(["最後の曲 🎸"]);
});

test("neither end opens with the wrong key", () => {
  const { screen, operator } = connectEnds("22".repeat(32));
  expect([screen.status, operator.status]).toEqual(["closed", "closed"]);
});

test("malformed data instead of a hello closes the channel", () => {
  const screen = createEnd("screen-1");
  screen.receive(encodeFrame(Buffer.from("GET / HTTP/1.1")));
  expect(screen.status).toBe("closed");
});

test("an oversized length closes the channel before its body arrives", () => {
  const { screen } = connectEnds();
  screen.receive(Uint8Array.of(0x7f, 0xff, 0xff, 0xff));
  expect(screen.status).toBe("closed");
});

test("a large frame is refused before the handshake ends", () => {
  const screen = createEnd("screen-1");
  screen.receive(Uint8Array.of(0, 0, 0x10, 0));
  expect(screen.status).toBe("closed");
});

test("a modified frame is refused", () => {
  const { screen, operator } = connectEnds();
  operator.channel.send("pause");
  screen.receive(
    Buffer.from(
      Buffer.from(operator.written.at(-1)!)
        .toString("latin1")
        .replace("pause", "start"),
      "latin1",
    ),
  );
  expect(screen).toMatchObject({ status: "closed", messages: [] });
});

test("a replayed frame is refused", () => {
  const { screen, operator } = connectEnds();
  operator.channel.send("flash");
  deliverFrames(operator, screen);
  screen.receive(operator.written.at(-1)!);
  expect(screen).toMatchObject({ status: "closed", messages: ["flash"] });
});

test("a recorded connection cannot be replayed to a new one", () => {
  const { operator } = connectEnds();
  operator.channel.send("flash");
  const screen = createEnd("screen-1");
  operator.written.forEach(screen.receive);
  expect(screen).toMatchObject({ status: "closed", messages: [] });
});

test("a frame reflected to its sender is refused", () => {
  const { screen } = connectEnds();
  screen.channel.send("status");
  screen.receive(screen.written.at(-1)!);
  expect(screen).toMatchObject({ status: "closed", messages: [] });
});

test("an authentic message of the wrong shape is refused", () => {
  const { screen, operator } = connectEnds();
  operator.channel.send({ unexpected: true });
  deliverFrames(operator, screen);
  expect(screen).toMatchObject({ status: "closed", messages: [] });
});

test("a handshake that sends bytes slowly still times out", () => {
  const screen = createEnd("screen-1");
  jest.advanceTimersByTime(9000);
  screen.receive(Uint8Array.of(0));
  jest.advanceTimersByTime(1000);
  expect(screen.status).toBe("closed");
});

test.each([1, 17, 1000])(
  "frames are reassembled from chunks of %i bytes",
  (chunkByteCount) => {
    const bodies = ["first", "", "x".repeat(100)];
    const stream = Buffer.concat(
      bodies.map((body) => encodeFrame(Buffer.from(body))),
    );
    const received: string[] = [];
    const decodeChunk = createFrameDecoder(
      () => 100,
      (body) => received.push(body.toString()),
    );
    for (let offset = 0; offset < stream.length; offset += chunkByteCount)
      decodeChunk(stream.subarray(offset, offset + chunkByteCount));
    expect(received).toEqual(bodies);
  },
);
