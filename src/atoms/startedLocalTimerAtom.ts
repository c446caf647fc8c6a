import { atom } from "jotai";

import { localTimerAtom } from "../core/state/preferences";
import { isLocalTimerStarted } from "../models/LocalTimer";

/** The free timer while it is running or paused, and otherwise null. */
export const startedLocalTimerAtom = atom((get) => {
  const timer = get(localTimerAtom);
  return timer && isLocalTimerStarted(timer) ? timer : null;
});
