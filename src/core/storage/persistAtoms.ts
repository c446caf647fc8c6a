import type { PrimitiveAtom } from "jotai";
import { z } from "zod";

import {
  localAddressSchema,
  operatorOverlaySchema,
  screenIdentitySchema,
} from "../../models/schemas";
import type { CoreContext } from "../CoreContext";
import { clockOffsetAtom } from "../state/clock";
import {
  deviceIdAtom,
  isLocalFallbackEnabledAtom,
  lastPlayedFlashIdAtom,
  localTimerAtom,
  pinnedStageIdAtom,
  themePreferenceAtom,
} from "../state/preferences";
import { knownScreensAtom } from "../state/screens";
import { openShowIdAtom, operatorOverlaysAtom } from "../state/show";
import { persistAtom } from "./persistAtom";

const localTimerSchema = z.object({
  durationSeconds: z.int(),
  startedAtMs: z.number().nullable(),
  pausedRemainingMs: z.number().nullable(),
});
const clockOffsetSchema = z.object({
  offsetMs: z.number(),
  sampledAtMs: z.number().nullable(),
});
const knownScreenSchema = screenIdentitySchema.extend({
  localAddress: localAddressSchema.nullable(),
});

/** Restores every atom that is stored without conversion, and keeps it stored. */
export async function persistAtoms({
  store,
  adapters,
}: CoreContext): Promise<void> {
  const persist = <Value>(
    key: string,
    atom: PrimitiveAtom<Value>,
    schema: z.ZodType<Value>,
  ) => persistAtom(store, adapters.storage, key, atom, schema);

  await Promise.all([
    persist("clockOffset", clockOffsetAtom, clockOffsetSchema),
    persist("deviceId", deviceIdAtom, z.string().nullable()),
    persist("isLocalFallbackEnabled", isLocalFallbackEnabledAtom, z.boolean()),
    persist("lastPlayedFlashId", lastPlayedFlashIdAtom, z.string().nullable()),
    persist("localTimer", localTimerAtom, localTimerSchema.nullable()),
    persist("openShowId", openShowIdAtom, z.string().nullable()),
    persist(
      "operatorOverlays",
      operatorOverlaysAtom,
      z.array(operatorOverlaySchema),
    ),
    persist("pinnedStageId", pinnedStageIdAtom, z.string().nullish()),
    persist(
      "themePreference",
      themePreferenceAtom,
      z.enum(["system", "light", "dark"]),
    ),
    // These hold the local link's keys.
    persistAtom(
      store,
      adapters.secureStorage,
      "knownScreens",
      knownScreensAtom,
      z.array(knownScreenSchema),
    ),
  ]);
}
