import { atom } from "jotai";

/** `connecting` lasts only until a session's first attempt succeeds or fails. */
export type ConnectionStatus = "connecting" | "online" | "offline";

export const connectionAtom = atom<ConnectionStatus>("connecting");
