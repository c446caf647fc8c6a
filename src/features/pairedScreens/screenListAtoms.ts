import { atom } from "jotai";

import { knownScreensAtom, pairedScreensAtom } from "../../core/state/screens";
import { stagesAtom } from "../../core/state/show";

const nameCollator = new Intl.Collator("en", { numeric: true });

/** The open show's screens first, by stage, then every other; by name within each. A report does not change it. */
export const sortedScreensAtom = atom((get) => {
  const positions = new Map<string | null, number>(
    get(stagesAtom).map(({ id, position }) => [id, position]),
  );
  const getPosition = (stageId: string | null) =>
    positions.get(stageId) ?? Number.MAX_SAFE_INTEGER;
  return [...get(knownScreensAtom)].sort(
    (left, right) =>
      getPosition(left.stageId) - getPosition(right.stageId) ||
      nameCollator.compare(left.name, right.name),
  );
});

export const onlineScreenCountAtom = atom(
  (get) =>
    get(pairedScreensAtom).filter(({ link }) => link !== "offline").length,
);
