import { atom } from "jotai";

import type { LocalLinkPermissionStatus } from "../adapters/LocalTransport";

/** `connecting` lasts only until a session's first attempt succeeds or fails. */
export type ConnectionStatus = "connecting" | "online" | "offline";

export const connectionAtom = atom<ConnectionStatus>("connecting");

/** Null until a session has read it. */
export const localLinkPermissionsAtom = atom<LocalLinkPermissionStatus | null>(
  null,
);
