import type { ActionDraft } from "../../../models/Action";
import { applySetCommand } from "../../../models/applySetCommand";
import {
  formatInstant,
  parseInstant,
  SECOND_MS,
} from "../../../models/instant";
import { MIN_DURATION_SECONDS } from "../../../models/limits";
import type { SetCommand, Stage, StageSet } from "../../../models/protocol";
import {
  getExpectedEndMs,
  getMinutesPastCurfew,
  getPlannedEndMs,
} from "../../../models/schedule";
import {
  createSetDraft,
  type SetCommandFields,
} from "../../../models/setDrafts";
import type { ShowDay } from "../../../models/showTime";
import { replaceSets } from "../../../models/stageSets";

export interface UndoOption {
  draft: ActionDraft;
  command: Extract<SetCommand["command"], "start" | "end" | "changeover">;
}

/** The stage's latest Start, End set or Changeover, while the rules still allow undoing it. */
export function getUndoOption(stage: Stage, nowMs: number): UndoOption | null {
  const previousSets = stage.undoableAction?.previousSets ?? [];
  const [previousSet] = previousSets;
  const set = stage.sets.find(({ id }) => id === previousSet?.id);
  if (!previousSet || !set) return null;

  const draft = createSetDraft(set, "undo");
  if (
    applySetCommand(stage, {
      ...draft.payload,
      actionId: "",
      issuedAt: formatInstant(nowMs),
    }).error
  )
    return null;
  const singleSetCommand = previousSet.state === "pending" ? "start" : "end";
  return {
    draft,
    command: previousSets.length > 1 ? "changeover" : singleSetCommand,
  };
}

/** Null when the set is already at the minimum duration. */
export function getShortenFields(
  set: StageSet,
  seconds: number,
): SetCommandFields | null {
  const durationSeconds = Math.max(
    MIN_DURATION_SECONDS,
    set.durationSeconds - seconds,
  );
  return durationSeconds < set.durationSeconds ? { durationSeconds } : null;
}

/** Null unless the set is expected to end after its planned end. */
export function getEndOnTimeFields(
  set: StageSet,
  nowMs: number,
): SetCommandFields | null {
  const plannedEndMs = getPlannedEndMs(set);
  if (plannedEndMs <= nowMs) return null;
  const fields = getShortenFields(
    set,
    Math.round((getExpectedEndMs(set, nowMs) - plannedEndMs) / SECOND_MS),
  );
  if (fields?.durationSeconds === undefined) return null;
  // The planned start takes up the difference, so that "on time" still means the same end afterwards.
  return {
    ...fields,
    plannedStart: formatInstant(
      plannedEndMs - fields.durationSeconds * SECOND_MS,
    ),
  };
}

export function getEarlierStartMs(set: StageSet, minutes: number): number {
  return (
    parseInstant(set.startedAt ?? set.plannedStart) - minutes * 60 * SECOND_MS
  );
}

export function getMinutesPastCurfewIfExtended(
  stage: Stage,
  set: StageSet,
  seconds: number,
  day: ShowDay,
  nowMs: number,
): number {
  const sets = replaceSets(stage.sets, [
    { ...set, extendedSeconds: set.extendedSeconds + seconds },
  ]);
  return getMinutesPastCurfew({ ...stage, sets }, day, nowMs);
}
