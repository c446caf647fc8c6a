import { z } from "zod";

import type { KeyValueStorage } from "../adapters/DeviceAdapters";
import { logError } from "../logError";

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Resolves to undefined when nothing readable is stored. It never rejects, so a launch always finishes. */
  read(): Promise<Value | undefined>;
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

  function schedule(operation: () => Promise<void>): Promise<void> {
    if (waitingOperation === null)
      lastOperation = lastOperation.then(
        runWaitingOperation,
        runWaitingOperation,
      );
    waitingOperation = operation;
    return lastOperation;
  }

  return {
    async read() {
      try {
        const json = await storage.read(key);
        if (json === null) return undefined;
        return z
          .object({ version: z.literal(FORMAT_VERSION), value: schema })
          .parse(JSON.parse(json)).value;
      } catch (error) {
        logError(`Reading the stored value "${key}"`, error);
        return undefined;
      }
    },
    write: (value) =>
      schedule(() =>
        storage.write(key, JSON.stringify({ version: FORMAT_VERSION, value })),
      ),
    remove: () => schedule(() => storage.remove(key)),
  };
}
