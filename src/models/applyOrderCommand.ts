import { parseInstant } from "./instant";
import { MAX_SET_COUNT } from "./limits";
import type { OrderCommand, SetPlacement, Stage, StageSet } from "./protocol";
import { accept, reject, type RuleResult } from "./RuleResult";
import { isPending, renumberSets } from "./stageSets";

function hasExpectedOrders(stages: Stage[], command: OrderCommand): boolean {
  return (command.expectedOrders ?? []).every(({ stageId, setIds }) => {
    const sets = stages.find(({ id }) => id === stageId)?.sets;
    return (
      sets?.length === setIds.length &&
      sets.every((set, index) => set.id === setIds[index])
    );
  });
}

function placeSet(
  set: StageSet | undefined,
  placement: SetPlacement,
): RuleResult<StageSet> {
  if (set?.version !== placement.version) return reject("stale");
  const { stageId, position, plannedStart } = placement;
  const isRescheduled =
    stageId !== set.stageId ||
    parseInstant(plannedStart) !== parseInstant(set.plannedStart);
  if (isRescheduled && !isPending(set)) return reject("invalid_state");
  return accept({
    ...set,
    stageId,
    position,
    plannedStart,
    version: set.version + 1,
  });
}

/**
 * Removes the listed sets from their stages, then inserts them by ascending
 * `position`. Unlisted sets keep their relative order and their versions.
 */
export function applyOrderCommand(
  stages: Stage[],
  command: OrderCommand,
): RuleResult<Stage[]> {
  const listedIds = new Set(command.sets.map(({ setId }) => setId));
  if (listedIds.size === 0 || listedIds.size !== command.sets.length)
    return reject("invalid_input");
  const stageIds = new Set(stages.map(({ id }) => id));
  if (command.sets.some(({ stageId }) => !stageIds.has(stageId)))
    return reject("not_found");
  if (!hasExpectedOrders(stages, command)) return reject("stale");

  const setsById = new Map(
    stages.flatMap(({ sets }) => sets).map((set) => [set.id, set]),
  );
  const placedSets: StageSet[] = [];
  for (const placement of command.sets) {
    const result = placeSet(setsById.get(placement.setId), placement);
    if (result.error !== null) return result;
    placedSets.push(result.value);
  }
  placedSets.sort((left, right) => left.position - right.position);

  const nextStages = stages.map((stage) => {
    const arrivingSets = placedSets.filter((set) => set.stageId === stage.id);
    const sets = stage.sets.filter(({ id }) => !listedIds.has(id));
    if (arrivingSets.length === 0 && sets.length === stage.sets.length)
      return stage;
    arrivingSets.forEach((set) => sets.splice(set.position, 0, set));
    return { ...stage, sets: renumberSets(sets) };
  });
  return nextStages.some(({ sets }) => sets.length > MAX_SET_COUNT)
    ? reject("invalid_input")
    : accept(nextStages);
}
