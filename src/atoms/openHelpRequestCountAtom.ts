import { atom } from "jotai";

import { helpRequestsAtom } from "../core/state/show";

export const openHelpRequestCountAtom = atom(
  (get) => get(helpRequestsAtom).filter(({ state }) => state === "open").length,
);
