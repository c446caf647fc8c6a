import type { LocalConnection } from "../../src/core/adapters/LocalTransport";

/** Resolves once `connection` has delivered at least `byteCount` bytes. */
export function readBytes(
  connection: LocalConnection,
  byteCount: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  return new Promise((resolve) =>
    connection.onData((bytes) => {
      chunks.push(bytes);
      receivedByteCount += bytes.length;
      if (receivedByteCount >= byteCount) resolve(Buffer.concat(chunks));
    }),
  );
}

/** Resolves to true when `connection` closes. */
export function waitUntilClosed(connection: LocalConnection): Promise<boolean> {
  return new Promise((resolve) => connection.onClose(() => resolve(true)));
}
