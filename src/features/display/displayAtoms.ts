import { atom } from "jotai";

import { connectionAtom } from "../../core/state/connection";
import { operatorLinkCountAtom } from "../../core/state/screens";
import { sessionAtom } from "../../core/state/session";
import { helpRequestsAtom } from "../../core/state/show";
import { parseInstant } from "../../models/instant";

/** Null while the session is not a screen's. */
export const ownScreenAtom = atom((get) => {
  const session = get(sessionAtom);
  return session.kind === "screen" ? session.screen : null;
});

export const isLinkLostAtom = atom(
  (get) =>
    get(connectionAtom) === "offline" && get(operatorLinkCountAtom) === 0,
);

/** This screen's unresolved help requests, oldest first. */
export const ownHelpRequestsAtom = atom((get) =>
  get(helpRequestsAtom)
    .filter(
      ({ screenId, state }) =>
        screenId === get(ownScreenAtom)?.id && state !== "resolved",
    )
    .sort(
      (left, right) =>
        parseInstant(left.createdAt) - parseInstant(right.createdAt),
    ),
);
