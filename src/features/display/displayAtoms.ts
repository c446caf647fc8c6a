import { atom } from "jotai";

import {
  connectionAtom,
  localLinkPermissionsAtom,
} from "../../core/state/connection";
import { isLocalFallbackEnabledAtom } from "../../core/state/preferences";
import { operatorLinkCountAtom } from "../../core/state/screens";
import { ownScreenAtom } from "../../core/state/session";
import { helpRequestsAtom } from "../../core/state/show";
import { parseInstant } from "../../models/instant";

export const needsLocalLinkPermissionAtom = atom(
  (get) =>
    get(isLocalFallbackEnabledAtom) &&
    Object.values(get(localLinkPermissionsAtom) ?? {}).includes("undetermined"),
);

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
