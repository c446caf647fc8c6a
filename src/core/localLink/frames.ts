import { Buffer } from "buffer";

const LENGTH_BYTE_COUNT = 4;

/** A frame is a 32-bit big-endian length followed by that many bytes. */
export function encodeFrame(body: Uint8Array): Uint8Array {
  const frame = Buffer.alloc(LENGTH_BYTE_COUNT + body.length);
  frame.writeUInt32BE(body.length, 0);
  frame.set(body, LENGTH_BYTE_COUNT);
  return frame;
}

/**
 * Returns a function that takes a stream's chunks and calls `onFrame` with each whole body.
 * It throws as soon as a length exceeds the limit, before it buffers that body.
 */
export function createFrameDecoder(
  getMaxByteCount: () => number,
  onFrame: (body: Buffer) => void,
): (chunk: Uint8Array) => void {
  let chunks: Buffer[] = [];
  let bufferedByteCount = 0;
  let bodyByteCount: number | null = null;

  function takeBytes(byteCount: number): Buffer {
    const bytes = Buffer.concat(chunks);
    chunks = [Buffer.from(bytes.subarray(byteCount))];
    bufferedByteCount -= byteCount;
    return Buffer.from(bytes.subarray(0, byteCount));
  }

  return (chunk) => {
    chunks.push(Buffer.from(chunk));
    bufferedByteCount += chunk.length;
    while (bufferedByteCount >= (bodyByteCount ?? LENGTH_BYTE_COUNT)) {
      if (bodyByteCount === null) {
        bodyByteCount = takeBytes(LENGTH_BYTE_COUNT).readUInt32BE(0);
        if (bodyByteCount > getMaxByteCount())
          throw new Error(
            `frame length must be at most ${getMaxByteCount()} bytes, got ${bodyByteCount}`,
          );
      } else {
        const body = takeBytes(bodyByteCount);
        bodyByteCount = null;
        onFrame(body);
      }
    }
  };
}
