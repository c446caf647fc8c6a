import { atom } from "jotai";

import { applyActions } from "../../models/applyAction";
import { mergeEmergency } from "../../models/mergeRecords";
import {
  applyOverlays,
  type OperatorOverlay,
} from "../../models/OperatorOverlay";
import { EMPTY_SHOW_STATE, type ShowState } from "../../models/ShowState";
import { releasedActionsAtom } from "./queue";
import { pairedScreensAtom } from "./screens";
import { sessionAtom } from "./session";

export const confirmedStateAtom = atom(EMPTY_SHOW_STATE);

export const openShowIdAtom = atom<string | null>(null);

/** On a screen: what each operator has sent over the local link. */
export const operatorOverlaysAtom = atom<OperatorOverlay[]>([]);

/** Writes both at once, so that an action is never drawn as neither pending nor confirmed. */
export const receiveLinkedStateAtom = atom(
  null,
  (_get, set, state: ShowState, overlays: OperatorOverlay[]) => {
    set(confirmedStateAtom, state);
    set(operatorOverlaysAtom, overlays);
  },
);

/** A member's previous show stays stored until the next one loads, so it can be reopened offline. */
const openStateAtom = atom((get) => {
  const state = get(confirmedStateAtom);
  const isOpen =
    get(sessionAtom).kind === "screen" ||
    state.show?.id === get(openShowIdAtom);
  return isOpen
    ? state
    : { ...state, show: null, stages: EMPTY_SHOW_STATE.stages };
});

export const drawnStateAtom = atom((get) =>
  applyOverlays(
    applyActions(get(openStateAtom), get(releasedActionsAtom)),
    get(operatorOverlaysAtom),
  ),
);

export const showAtom = atom((get) => get(drawnStateAtom).show);

export const stagesAtom = atom((get) => get(drawnStateAtom).stages);

export const helpRequestsAtom = atom((get) => get(drawnStateAtom).helpRequests);

/** Includes emergencies known only from screens' reports: raised offline by a phone that has not reconnected. */
export const emergenciesAtom = atom((get) => {
  const state = get(drawnStateAtom);
  return get(pairedScreensAtom)
    .flatMap(({ link, report }) =>
      link === "offline" ? [] : (report?.content.emergencies ?? []),
    )
    .filter(({ showId }) => showId === state.show?.id)
    .reduce(mergeEmergency, state).emergencies;
});
