import type { PrimitiveAtom } from "jotai";
import type { z } from "zod";

import type { KeyValueStorage } from "../adapters/DeviceAdapters";
import type { Store } from "../CoreContext";
import { runInBackground } from "../logError";
import { createStoredValue } from "./createStoredValue";

/** Loads `atom` from `storage`, then writes each change back. */
export async function persistAtom<Value>(
  store: Store,
  storage: KeyValueStorage,
  key: string,
  atom: PrimitiveAtom<Value>,
  schema: z.ZodType<Value>,
): Promise<void> {
  const storedValue = createStoredValue(storage, key, schema);
  const initialValue = await storedValue.read();
  if (initialValue !== undefined) store.set(atom, initialValue);
  store.sub(atom, () => {
    const value = store.get(atom);
    runInBackground(
      `Storing "${key}"`,
      value === undefined ? storedValue.remove() : storedValue.write(value),
    );
  });
}
