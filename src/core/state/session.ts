import { atom } from "jotai";

import type {
  Member,
  PairedScreen,
  UnauthorizedReason,
} from "../../models/protocol";

/** What a device remembers of a paired screen between launches. */
export type ScreenDetails = Omit<
  PairedScreen,
  "link" | "lastSeenAt" | "report"
>;

export type ActiveSession =
  | { kind: "member"; member: Member }
  | { kind: "screen"; screen: ScreenDetails };

/** Why the server ended a session. */
export interface SessionEnding {
  kind: ActiveSession["kind"];
  reason: UnauthorizedReason;
}

export type Session =
  | { kind: "restoring" }
  | { kind: "signedOut"; ending: SessionEnding | null }
  | ActiveSession;

export const sessionAtom = atom<Session>({ kind: "restoring" });

export function getScreenDetails({
  id,
  name,
  role,
  stageId,
  stageName,
  showId,
  linkKey,
}: ScreenDetails): ScreenDetails {
  return { id, name, role, stageId, stageName, showId, linkKey };
}

/** This device as a paired screen. Null in any other session. */
export const ownScreenAtom = atom((get) => {
  const session = get(sessionAtom);
  return session.kind === "screen" ? session.screen : null;
});
