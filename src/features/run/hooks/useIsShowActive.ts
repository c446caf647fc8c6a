import { useClockValue } from "../../../hooks/useClockValue";
import { HOUR_MS, parseInstant } from "../../../models/instant";
import type { Stage } from "../../../models/protocol";
import { findLiveSet, findNextSet } from "../../../models/stageSets";

/** A pending set this late belongs to a show that is over, and must not keep the phone lit. */
const MAX_LATENESS_MS = 6 * HOUR_MS;

function isStageActive({ sets }: Stage, nowMs: number): boolean {
  const nextSet = findNextSet(sets);
  const dueInMs = nextSet
    ? parseInstant(nextSet.plannedStart) - nowMs
    : Infinity;
  return (
    findLiveSet(sets) !== undefined ||
    (dueInMs <= HOUR_MS && dueInMs > -MAX_LATENESS_MS)
  );
}

/** Whether a set is live or due within the hour. */
export function useIsShowActive(stages: Stage[]): boolean {
  return useClockValue((nowMs) =>
    stages.some((stage) => isStageActive(stage, nowMs)),
  );
}
