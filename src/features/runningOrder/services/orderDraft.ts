import type { StageSet } from "../../../models/protocol";
import { isPending } from "../../../models/stageSets";

/** An unsaved order of a stage's pending sets. */
export interface OrderDraft {
  pendingSetIds: string[];
  /** `getOrderSignature` of the list on which the draft was last edited. */
  baseSignature: string;
}

export function getPendingSetIds(sets: StageSet[]): string[] {
  return sets.filter(isPending).map(({ id }) => id);
}

export function getOrderSignature(sets: StageSet[]): string {
  return sets
    .filter(isPending)
    .map(({ id, version }) => `${id}:${version}`)
    .join();
}

/**
 * Returns a permutation of `currentIds`: drafted ids follow `draftIds`, and an
 * id that the draft does not contain keeps its index.
 */
export function rebaseOrder(
  draftIds: string[],
  currentIds: string[],
): string[] {
  const remainingIds = draftIds.filter((id) => currentIds.includes(id));
  return currentIds.map((id) =>
    draftIds.includes(id) ? (remainingIds.shift() ?? id) : id,
  );
}
