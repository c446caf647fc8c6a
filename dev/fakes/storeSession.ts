import { z } from "zod";

import type { DeviceAdapters } from "../../src/core/adapters/DeviceAdapters";
import { createStoredValue } from "../../src/core/storage/createStoredValue";
import type { Member, PairedScreen } from "../../src/models/protocol";

export type StoredSession = { token: string } & (
  { member: Member; showId?: string } | { screen: PairedScreen }
);

/** Leaves the storage as a sign-in or a pairing would, before the app starts. */
export async function storeSession(
  { secureStorage, storage }: Pick<DeviceAdapters, "secureStorage" | "storage">,
  stored: StoredSession,
) {
  await createStoredValue(secureStorage, "session", z.unknown()).write({
    token: stored.token,
    session:
      "member" in stored
        ? { kind: "member", member: stored.member }
        : { kind: "screen", screen: stored.screen },
  });
  if ("member" in stored && stored.showId) {
    await createStoredValue(storage, "openShowId", z.string()).write(
      stored.showId,
    );
  }
}
