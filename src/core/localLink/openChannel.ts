import { Buffer } from "buffer";
import { z } from "zod";

import type { RandomSource } from "../adapters/DeviceAdapters";
import type { LocalConnection } from "../adapters/LocalTransport";
import { logError } from "../logError";
import {
  createFrameSigner,
  type FrameSigner,
  type LinkRole,
} from "./createFrameSigner";
import { createFrameDecoder, encodeFrame } from "./frames";
import { createCompressor, createDecompressor } from "./messageCompression";

const PROTOCOL_VERSION = 1;
const NONCE_BYTE_COUNT = 16;
const MAX_HANDSHAKE_FRAME_BYTES = 256;
const MAX_FRAME_BYTES = 1024 * 1024;
const SILENCE_TIMEOUT_MS = 10_000;

const helloSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  screenId: z.string(),
  nonce: z.hex().length(NONCE_BYTE_COUNT * 2),
});

export interface Channel<Outgoing> {
  send(message: Outgoing): void;
  close(): void;
}

export interface ChannelOptions<Incoming> {
  /** A screen sends the first hello, with its id. An operator passes null and learns the id. */
  ownScreenId: string | null;
  random: RandomSource;
  messageSchema: z.ZodType<Incoming>;
  /** Returns undefined to decline a screen, which closes the channel. */
  getLinkKey(screenId: string): string | undefined;
  /** The other end has proved that it holds the key. */
  onOpen(screenId: string): void;
  onMessage(message: Incoming): void;
  onClose(): void;
}

/**
 * Runs the handshake on `connection`, then carries authenticated JSON messages. Each end sends a
 * hello with a nonce, then an empty signed frame as its proof. Any bad frame closes the channel.
 */
export function openChannel<Incoming, Outgoing>(
  connection: LocalConnection,
  options: ChannelOptions<Incoming>,
): Channel<Outgoing> {
  const role: LinkRole = options.ownScreenId === null ? "operator" : "screen";
  const ownNonce = Buffer.from(
    options.random.getBytes(NONCE_BYTE_COUNT),
  ).toString("hex");
  const compress = createCompressor();
  const decompress = createDecompressor(MAX_FRAME_BYTES);
  let session: { screenId: string; signer: FrameSigner } | null = null;
  let status: "handshake" | "open" | "closed" = "handshake";
  let silenceTimeout = setTimeout(close, SILENCE_TIMEOUT_MS);

  function close(): void {
    if (status === "closed") return;
    status = "closed";
    clearTimeout(silenceTimeout);
    connection.close();
    options.onClose();
  }

  function sendHello(screenId: string): void {
    connection.write(
      encodeFrame(
        Buffer.from(
          JSON.stringify({
            version: PROTOCOL_VERSION,
            screenId,
            nonce: ownNonce,
          }),
        ),
      ),
    );
  }

  function receiveHello(frame: Buffer): void {
    const hello = helloSchema.parse(JSON.parse(frame.toString()));
    const screenId = options.ownScreenId ?? hello.screenId;
    const linkKey = options.getLinkKey(screenId);
    if (linkKey === undefined) return close();
    const [screenNonce, operatorNonce] =
      role === "screen" ? [ownNonce, hello.nonce] : [hello.nonce, ownNonce];
    session = {
      screenId,
      signer: createFrameSigner(role, {
        linkKey,
        screenId,
        screenNonce,
        operatorNonce,
      }),
    };
    if (role === "operator") sendHello(screenId);
    connection.write(encodeFrame(session.signer.sign(Buffer.alloc(0))));
  }

  function receiveFrame(frame: Buffer): void {
    if (status === "closed") return;
    if (session === null) return receiveHello(frame);
    const payload = session.signer.verify(frame);
    if (status === "open")
      return options.onMessage(
        options.messageSchema.parse(JSON.parse(decompress(payload.toString()))),
      );
    status = "open";
    options.onOpen(session.screenId);
  }

  const decodeChunk = createFrameDecoder(
    () => (status === "open" ? MAX_FRAME_BYTES : MAX_HANDSHAKE_FRAME_BYTES),
    receiveFrame,
  );
  connection.onClose(close);
  connection.onData((chunk) => {
    if (status === "closed") return;
    // Any byte counts once the channel is open, because one frame can take many seconds over Bluetooth.
    if (status === "open") {
      clearTimeout(silenceTimeout);
      silenceTimeout = setTimeout(close, SILENCE_TIMEOUT_MS);
    }
    try {
      decodeChunk(chunk);
    } catch (error) {
      logError("Reading a local link frame", error);
      close();
    }
  });
  if (options.ownScreenId !== null) sendHello(options.ownScreenId);

  return {
    send(message) {
      if (status === "open" && session)
        connection.write(
          encodeFrame(
            session.signer.sign(Buffer.from(compress(JSON.stringify(message)))),
          ),
        );
    },
    close,
  };
}
