import { z } from "zod";

import { actionSchema } from "../../models/schemas";
import type { KeyValueStorage } from "../adapters/DeviceAdapters";
import { logError } from "../logError";
import type { QueueState } from "../state/queue";
import { createStoredValue, type StoredValue } from "./createStoredValue";

const droppedNoticeSchema = z.object({
  id: z.string(),
  error: z.enum([
    "stale",
    "invalid_state",
    "invalid_input",
    "forbidden",
    "not_found",
    "rate_limited",
    "unavailable",
  ]),
  actions: z.array(actionSchema),
});

/** An invalid entry is logged and omitted, so that it does not invalidate the others. */
function createEntriesSchema<Entry>(entrySchema: z.ZodType<Entry>) {
  return z.array(z.unknown()).transform((entries) =>
    entries.flatMap((entry) => {
      const result = entrySchema.safeParse(entry);
      if (result.success) return [result.data];
      logError("Reading an entry of the queue", result.error);
      return [];
    }),
  );
}

const queueSchema: z.ZodType<QueueState> = z.object({
  pendingActions: createEntriesSchema(actionSchema),
  droppedNotices: createEntriesSchema(droppedNoticeSchema),
});

export function createStoredQueue(
  storage: KeyValueStorage,
): StoredValue<QueueState> {
  return createStoredValue(storage, "queue", queueSchema);
}
