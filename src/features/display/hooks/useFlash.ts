import { useStore } from "jotai";
import { useEffect, useState } from "react";

import { lastPlayedFlashIdAtom } from "../../../core/state/preferences";
import { useAppServices } from "../../../hooks/useAppServices";
import {
  findPlayableFlash,
  type ScreenIdentity,
} from "../../../models/displayContent";
import type { Cue } from "../../../models/protocol";

export const FLASH_DURATION_MS = 2000;

/** Plays each flash once. One that arrives while `isSuppressed` is discarded. */
export function useFlash(
  flashes: Cue[],
  screen: ScreenIdentity,
  isSuppressed: boolean,
) {
  const { clock } = useAppServices();
  const store = useStore();
  const [flashId, setFlashId] = useState<string | null>(null);
  const [finishedFlashId, setFinishedFlashId] = useState<string | null>(null);

  useEffect(() => {
    const flash = findPlayableFlash(flashes, screen, clock.getNowMs());
    if (!flash || flash.id === store.get(lastPlayedFlashIdAtom)) return;
    store.set(lastPlayedFlashIdAtom, flash.id);
    if (!isSuppressed) setFlashId(flash.id);
  }, [clock, flashes, isSuppressed, screen, store]);

  useEffect(() => {
    if (flashId === null) return;
    const timeout = setTimeout(
      () => setFinishedFlashId(flashId),
      FLASH_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [flashId]);

  return { flashId, isFlashing: flashId !== finishedFlashId && !isSuppressed };
}
