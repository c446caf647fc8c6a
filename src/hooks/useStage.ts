import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { stagesAtom } from "../core/state/show";
import type { Stage } from "../models/protocol";

/** The drawn stage. A change to another stage does not re-render the caller. */
export function useStage(stageId: string | null): Stage | undefined {
  return useAtomValue(
    useMemo(
      () => atom((get) => get(stagesAtom).find(({ id }) => id === stageId)),
      [stageId],
    ),
  );
}
