import type { ActionDraft } from "./Action";
import { formatInstant, MINUTE_MS, parseInstant, SECOND_MS } from "./instant";
import type { Stage, StageSet } from "./protocol";
import { getInsertionIndex, isPending } from "./stageSets";

/**
 * Returns the stage's sets with the pending ones in the order of `pendingSetIds`.
 * Within the moved range the first start and the gaps stay, and each set keeps its duration.
 */
export function reorderPendingSets(
  sets: StageSet[],
  pendingSetIds: string[],
): StageSet[] {
  const slots = sets.filter(isPending);
  const orderedSets = pendingSetIds.flatMap((setId) =>
    slots.filter(({ id }) => id === setId),
  );
  if (orderedSets.length !== slots.length) return sets;

  const reorderedSets = [...sets];
  // The sum returns to zero after the last moved set, so later sets keep their times.
  let durationDifferenceMs = 0;
  slots.forEach((slot, slotIndex) => {
    const set = orderedSets[slotIndex] ?? slot;
    reorderedSets[slot.position] = {
      ...set,
      position: slot.position,
      plannedStart: formatInstant(
        parseInstant(slot.plannedStart) + durationDifferenceMs,
      ),
    };
    durationDifferenceMs +=
      (set.durationSeconds - slot.durationSeconds) * SECOND_MS;
  });
  return reorderedSets;
}

function createOrderDraft(
  showId: string,
  baseStages: Stage[],
  placedSets: StageSet[],
): ActionDraft {
  return {
    name: "order.command",
    payload: {
      showId,
      sets: placedSets.map(
        ({ id, version, stageId, position, plannedStart }) => ({
          setId: id,
          version,
          stageId,
          position,
          plannedStart,
        }),
      ),
      expectedOrders: baseStages.map(({ id, sets }) => ({
        stageId: id,
        setIds: sets.map((set) => set.id),
      })),
    },
  };
}

/** `reorderedSets` comes from `reorderPendingSets` on `stage.sets`. */
export function createReorderDraft(
  showId: string,
  stage: Stage,
  reorderedSets: StageSet[],
): ActionDraft {
  const changedSets = reorderedSets.filter((set, index) => {
    const previousSet = stage.sets[index];
    return (
      set.id !== previousSet?.id ||
      parseInstant(set.plannedStart) !== parseInstant(previousSet.plannedStart)
    );
  });
  return createOrderDraft(showId, [stage], changedSets);
}

/** Moves every pending set of `stage` by `minutes`, which may be negative. */
export function createShiftDraft(
  showId: string,
  stage: Stage,
  minutes: number,
): ActionDraft {
  const shiftedSets = stage.sets.filter(isPending).map((set) => ({
    ...set,
    plannedStart: formatInstant(
      parseInstant(set.plannedStart) + minutes * MINUTE_MS,
    ),
  }));
  return createOrderDraft(showId, [stage], shiftedSets);
}

/** Inserts `set` among the pending sets of `targetStage`, by its planned start. */
export function createMoveDraft(
  showId: string,
  set: StageSet,
  targetStage: Stage,
): ActionDraft {
  const position = getInsertionIndex(targetStage.sets, set.plannedStart);
  return createOrderDraft(
    showId,
    [targetStage],
    [{ ...set, stageId: targetStage.id, position }],
  );
}
