import { atom } from "jotai";

import { pinnedStageIdAtom } from "../core/state/preferences";
import { stagesAtom } from "../core/state/show";

/** The stage on the Lock Screen. A show with one stage needs no pick, unless it was unpinned. */
export const effectivePinnedStageAtom = atom((get) => {
  const stages = get(stagesAtom);
  const pinnedStageId = get(pinnedStageIdAtom);
  if (pinnedStageId === null) return null;
  return (
    stages.find(({ id }) => id === pinnedStageId || stages.length === 1) ?? null
  );
});
