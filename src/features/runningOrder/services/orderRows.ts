import { MINUTE_MS, parseInstant } from "../../../models/instant";
import type { StageSet } from "../../../models/protocol";
import { getPlannedGapMs } from "../../../models/schedule";

export interface OrderRow {
  set: StageSet;
  /** The set's position before the draft. */
  savedPosition: number;
  isLast: boolean;
  /** From the previous unfinished set. Negative for an overlap, null for the first. */
  gapMinutes: number | null;
  /** The expected start, when it is at least a minute after the planned one. */
  lateStartMs: number | null;
  /** The saved start, when a draft retimes the set. */
  previousStart: string | null;
}

/** A set that the draft leaves alone keeps its saved object, so its row does not re-render. */
export function createOrderRows(
  sets: StageSet[],
  savedSets: StageSet[],
  expectedStarts: Map<string, number>,
): OrderRow[] {
  const savedSetsById = new Map(savedSets.map((set) => [set.id, set]));
  let previousSet: StageSet | undefined;
  return sets.map((set, index) => {
    const savedSet = savedSetsById.get(set.id) ?? set;
    const plannedStartMs = parseInstant(set.plannedStart);
    const expectedStartMs = expectedStarts.get(set.id) ?? plannedStartMs;
    const isRetimed = parseInstant(savedSet.plannedStart) !== plannedStartMs;
    let gapMinutes = null;
    if (set.state !== "done") {
      gapMinutes = previousSet
        ? Math.round(getPlannedGapMs(previousSet, set) / MINUTE_MS)
        : null;
      previousSet = set;
    }
    return {
      set: isRetimed ? set : savedSet,
      savedPosition: savedSet.position,
      isLast: index === sets.length - 1,
      gapMinutes,
      lateStartMs:
        expectedStartMs - plannedStartMs >= MINUTE_MS ? expectedStartMs : null,
      previousStart: isRetimed ? savedSet.plannedStart : null,
    };
  });
}
