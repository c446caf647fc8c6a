import { atom } from "jotai";

/** False while Live Activities (iOS) or notifications (Android) are off. The Lock Screen controller writes it. */
export const isLockScreenEnabledAtom = atom(true);
