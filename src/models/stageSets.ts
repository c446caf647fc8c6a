import { parseInstant } from "./instant";
import type { StageSet } from "./protocol";

export function isLive(set: StageSet): boolean {
  return set.state !== "pending" && set.state !== "done";
}

export function isPending(set: StageSet): boolean {
  return set.state === "pending";
}

export function findLiveSet(sets: StageSet[]): StageSet | undefined {
  return sets.find(isLive);
}

export function findNextSet(sets: StageSet[]): StageSet | undefined {
  return sets.find(isPending);
}

/** Returns the played set that ended last. A skipped set was never played. */
export function findLastEndedSet(sets: StageSet[]): StageSet | undefined {
  return sets
    .filter((set) => set.endedAt !== null)
    .sort((left, right) => getEndedAtMs(right) - getEndedAtMs(left))[0];
}

export function getEndedAtMs(set: StageSet): number {
  return set.endedAt === null ? -Infinity : parseInstant(set.endedAt);
}

/** Makes each `position` equal its index. Versions stay as they are. */
export function renumberSets(sets: StageSet[]): StageSet[] {
  return sets.map((set, position) =>
    set.position === position ? set : { ...set, position },
  );
}

export function replaceSets(
  sets: StageSet[],
  replacements: StageSet[],
): StageSet[] {
  return sets.map((set) => replacements.find(({ id }) => id === set.id) ?? set);
}

/** A new set goes before the first pending set that is planned later than it. */
export function getInsertionIndex(
  sets: StageSet[],
  plannedStart: string,
): number {
  const laterSetIndex = sets.findIndex(
    (set) =>
      isPending(set) &&
      parseInstant(set.plannedStart) > parseInstant(plannedStart),
  );
  return laterSetIndex === -1 ? sets.length : laterSetIndex;
}
