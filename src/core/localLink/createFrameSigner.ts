import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { Buffer } from "buffer";

const TAG_BYTE_COUNT = 32;

export type LinkRole = "screen" | "operator";

export interface SessionParameters {
  linkKey: string;
  screenId: string;
  screenNonce: string;
  operatorNonce: string;
}

export interface FrameSigner {
  sign(payload: Buffer): Buffer;
  /** Returns the payload. Throws unless `frame` is the next one that the other end signed. */
  verify(frame: Buffer): Buffer;
}

/** Compares in constant time. */
function areTagsEqual(left: Uint8Array, right: Uint8Array): boolean {
  return (
    left.length === right.length &&
    left.reduce(
      (sum, byte, index) => sum + Math.abs(byte - (right[index] ?? 0)),
      0,
    ) === 0
  );
}

/**
 * Tags frames with HMAC-SHA256. The nonces bind a tag to one connection, the
 * sender's role to one direction, and the counter to one position in the stream.
 */
export function createFrameSigner(
  role: LinkRole,
  { linkKey, screenId, screenNonce, operatorNonce }: SessionParameters,
): FrameSigner {
  const sessionKey = hmac(
    sha256,
    Buffer.from(linkKey, "hex"),
    Buffer.from(JSON.stringify([screenId, screenNonce, operatorNonce])),
  );
  const counters = { screen: 0, operator: 0 };

  function createNextTag(sender: LinkRole, payload: Uint8Array): Uint8Array {
    return hmac(
      sha256,
      sessionKey,
      Buffer.concat([Buffer.from(`${sender}:${counters[sender]++}:`), payload]),
    );
  }

  return {
    sign: (payload) =>
      Buffer.concat([Buffer.from(createNextTag(role, payload)), payload]),
    verify(frame) {
      const payload = Buffer.from(frame.subarray(TAG_BYTE_COUNT));
      const expectedTag = createNextTag(
        role === "screen" ? "operator" : "screen",
        payload,
      );
      if (!areTagsEqual(frame.subarray(0, TAG_BYTE_COUNT), expectedTag))
        throw new Error("frame has an invalid authentication tag");
      return payload;
    },
  };
}
