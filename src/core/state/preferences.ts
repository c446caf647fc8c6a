import { atom } from "jotai";

import type { LocalTimer } from "../../models/LocalTimer";

export type ThemePreference = "system" | "light" | "dark";

export const themePreferenceAtom = atom<ThemePreference>("system");

export const isLocalFallbackEnabledAtom = atom(true);

export const localTimerAtom = atom<LocalTimer | null>(null);

/** Undefined until the operator picks a stage. Null after unpinning. */
export const pinnedStageIdAtom = atom<string | null | undefined>(undefined);

export const lastPlayedFlashIdAtom = atom<string | null>(null);

/** Tells a screen which operator device an overlay came from. */
export const deviceIdAtom = atom<string | null>(null);
