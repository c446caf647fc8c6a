import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";

import { pairedScreensAtom } from "../../../core/state/screens";
import type { PairedScreen } from "../../../models/protocol";

const screensByIdAtom = atom(
  (get) => new Map(get(pairedScreensAtom).map((screen) => [screen.id, screen])),
);

function isShallowEqual(left?: PairedScreen, right?: PairedScreen): boolean {
  if (!left || !right) return left === right;
  return (Object.keys(left) as (keyof PairedScreen)[]).every(
    (key) => left[key] === right[key],
  );
}

/** Undefined once the screen is unpaired. Another screen's report causes no render. */
export function usePairedScreen(screenId: string): PairedScreen | undefined {
  return useAtomValue(
    useMemo(
      () =>
        selectAtom(
          screensByIdAtom,
          (screens) => screens.get(screenId),
          isShallowEqual,
        ),
      [screenId],
    ),
  );
}
