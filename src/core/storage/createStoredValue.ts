import { z } from "zod";

import type { KeyValueStorage } from "../adapters/DeviceAdapters";
import { logError } from "../logError";

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Resolves to undefined when nothing readable is stored. It never rejects, so a launch always finishes. */
  read(): Promise<Value | undefined>;
  /** Like `read`, but rejects when the storage fails, since the value may still be there. */
  readOrReject(): Promise<Value | undefined>;
  /** Writes happen in call order. One that a later call supersedes before it starts is skipped. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  let lastOperation: Promise<void> = Promise.resolve();
  let waitingOperation: (() => Promise<void>) | null = null;

  function runWaitingOperation(): Promise<void> {
    const operation = waitingOperation;
    waitingOperation = null;
    return operation?.() ?? Promise.resolve();
  }

  function scheduleOperation(operation: () => Promise<void>): Promise<void> {
    if (waitingOperation === null)
      lastOperation = lastOperation.then(
        runWaitingOperation,
        runWaitingOperation,
      );
    waitingOperation = operation;
    return lastOperation;
  }

  function logReadError(error: unknown): undefined {
    logError(`Reading the stored value "${key}"`, error);
    return undefined;
  }

  async function readOrReject(): Promise<Value | undefined> {
    const json = await storage.read(key);
    if (json === null) return undefined;
    try {
      return z
        .object({ version: z.literal(FORMAT_VERSION), value: schema })
        .parse(JSON.parse(json)).value;
    } catch (error) {
      return logReadError(error);
    }
  }

  return {
    read: () => readOrReject().catch(logReadError),
    readOrReject,
    write: (value) =>
      scheduleOperation(() =>
        storage.write(key, JSON.stringify({ version: FORMAT_VERSION, value })),
      ),
    remove: () => scheduleOperation(() => storage.remove(key)),
  };
}
