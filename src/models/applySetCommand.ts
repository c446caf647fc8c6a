import { formatInstant, parseInstant } from "./instant";
import { MAX_SET_COUNT, UNDO_TIMEOUT_MS } from "./limits";
import type { SetCommand, Stage, StageSet } from "./protocol";
import { accept, reject, type RuleResult } from "./RuleResult";
import {
  endSet,
  getPausedTotalMs,
  pauseSet,
  resumeSet,
  startSet,
  UNPLAYED_FIELDS,
} from "./setTransitions";
import {
  findLastEndedSet,
  findLiveSet,
  findNextSet,
  getEndedAtMs,
  getInsertionIndex,
  isLive,
  isPending,
  renumberSets,
  replaceSets,
} from "./stageSets";
import { normalizeText } from "./text";
import { isValidSetCommand } from "./validateSetCommand";

interface CommandContext {
  stage: Stage;
  set: StageSet;
  command: SetCommand;
  /** The instant from which the command counts. */
  timeMs: number;
}

type CommandRule = (context: CommandContext) => RuleResult<Stage>;

function writeSets(stage: Stage, changedSets: StageSet[]): Stage {
  const versionedSets = changedSets.map((set) => ({
    ...set,
    version: set.version + 1,
  }));
  return { ...stage, sets: replaceSets(stage.sets, versionedSets) };
}

function writeTransition(
  { stage, timeMs }: CommandContext,
  changedSets: StageSet[],
): Stage {
  return {
    ...writeSets(stage, changedSets),
    lastTransitionAt: formatInstant(timeMs),
  };
}

function writeUndoableTransition(
  context: CommandContext,
  changedSets: StageSet[],
): Stage {
  const { stage, command, timeMs } = context;
  return {
    ...writeTransition(context, changedSets),
    undoableAction: {
      actionId: command.actionId,
      issuedAt: formatInstant(timeMs),
      previousSets: stage.sets.filter((set) =>
        changedSets.some(({ id }) => id === set.id),
      ),
    },
  };
}

function createSet(stage: Stage, command: SetCommand): RuleResult<Stage> {
  const { artist = "", plannedStart = "", durationSeconds = 0 } = command;
  if (stage.sets.some(({ id }) => id === command.setId))
    return reject("invalid_state");
  if (stage.sets.length >= MAX_SET_COUNT) return reject("invalid_input");

  const position = getInsertionIndex(stage.sets, plannedStart);
  const sets = [...stage.sets];
  sets.splice(position, 0, {
    id: command.setId,
    stageId: stage.id,
    artist: normalizeText(artist),
    position,
    plannedStart,
    durationSeconds,
    ...UNPLAYED_FIELDS,
    version: 1,
  });
  return accept({ ...stage, sets: renumberSets(sets) });
}

/** The range within which a live set's `startedAt` may be corrected, inclusive. */
export function getStartedAtRange(
  stage: Stage,
  set: StageSet,
  timeMs: number,
): { earliestMs: number; latestMs: number } {
  const previousSet = findLastEndedSet(stage.sets);
  const frozenAtMs = set.pausedAt ? parseInstant(set.pausedAt) : timeMs;
  return {
    earliestMs: previousSet ? getEndedAtMs(previousSet) : -Infinity,
    latestMs: frozenAtMs - getPausedTotalMs(set),
  };
}

const editSet: CommandRule = ({ stage, set, command, timeMs }) => {
  if (command.startedAt !== undefined) {
    if (!isLive(set)) return reject("invalid_state");
    const { earliestMs, latestMs } = getStartedAtRange(stage, set, timeMs);
    const startedAtMs = parseInstant(command.startedAt);
    if (startedAtMs < earliestMs || startedAtMs > latestMs)
      return reject("invalid_input");
  }
  const editedSet = {
    ...set,
    artist: normalizeText(command.artist ?? set.artist),
    plannedStart: command.plannedStart ?? set.plannedStart,
    durationSeconds: command.durationSeconds ?? set.durationSeconds,
    startedAt: command.startedAt ?? set.startedAt,
  };
  return accept(writeSets(stage, [editedSet]));
};

const changeOver: CommandRule = (context) => {
  const { stage, set, command, timeMs } = context;
  if (!isLive(set)) return reject("invalid_state");
  const nextSet = findNextSet(stage.sets);
  if ((command.nextSetId ?? undefined) !== nextSet?.id) return reject("stale");
  const startedSets = nextSet ? [startSet(nextSet, timeMs)] : [];
  return accept(
    writeUndoableTransition(context, [endSet(set, timeMs), ...startedSets]),
  );
};

const undoTransition: CommandRule = (context) => {
  const { stage, set, timeMs } = context;
  if (stage.undoableAction === null) return reject("invalid_state");
  const { issuedAt, previousSets } = stage.undoableAction;
  if (!previousSets.some(({ id }) => id === set.id)) return reject("stale");

  const restoredSets: StageSet[] = [];
  for (const previousSet of previousSets) {
    const currentSet = stage.sets.find(({ id }) => id === previousSet.id);
    if (currentSet?.version !== previousSet.version + 1) return reject("stale");
    restoredSets.push({
      ...previousSet,
      position: currentSet.position,
      version: currentSet.version,
    });
  }
  if (timeMs - parseInstant(issuedAt) > UNDO_TIMEOUT_MS)
    return reject("invalid_state");
  return accept({
    ...writeTransition(context, restoredSets),
    undoableAction: null,
  });
};

/** Builds a rule that is `invalid_state` unless `isAllowed` holds. */
function createGuardedRule(
  isAllowed: (set: StageSet, stage: Stage) => boolean,
  apply: (context: CommandContext) => Stage,
): CommandRule {
  return (context) =>
    isAllowed(context.set, context.stage)
      ? accept(apply(context))
      : reject("invalid_state");
}

const COMMAND_RULES: Record<
  Exclude<SetCommand["command"], "create">,
  CommandRule
> = {
  edit: editSet,
  changeover: changeOver,
  undo: undoTransition,
  delete: createGuardedRule(
    (set) => !isLive(set),
    ({ stage, set }) => ({
      ...stage,
      sets: renumberSets(stage.sets.filter(({ id }) => id !== set.id)),
    }),
  ),
  start: createGuardedRule(
    (set, stage) => isPending(set) && !findLiveSet(stage.sets),
    (context) =>
      writeUndoableTransition(context, [startSet(context.set, context.timeMs)]),
  ),
  pause: createGuardedRule(
    (set) => isLive(set) && set.state !== "paused",
    (context) =>
      writeTransition(context, [pauseSet(context.set, context.timeMs)]),
  ),
  resume: createGuardedRule(
    (set) => set.state === "paused",
    (context) =>
      writeTransition(context, [resumeSet(context.set, context.timeMs)]),
  ),
  extend: createGuardedRule(isLive, ({ stage, set, command }) =>
    writeSets(stage, [
      { ...set, extendedSeconds: set.extendedSeconds + (command.seconds ?? 0) },
    ]),
  ),
  end: createGuardedRule(isLive, (context) =>
    writeUndoableTransition(context, [endSet(context.set, context.timeMs)]),
  ),
  skip: createGuardedRule(isPending, ({ stage, set }) =>
    writeSets(stage, [{ ...set, state: "done" }]),
  ),
  reset: createGuardedRule(
    (set) => !isPending(set),
    (context) =>
      writeTransition(context, [{ ...context.set, ...UNPLAYED_FIELDS }]),
  ),
};

/** Returns the stage after `command`. Only the server raises `revision`. */
export function applySetCommand(
  stage: Stage,
  command: SetCommand,
): RuleResult<Stage> {
  if (!isValidSetCommand(command)) return reject("invalid_input");
  if (command.command === "create") return createSet(stage, command);

  const set = stage.sets.find(({ id }) => id === command.setId);
  if (!set) return reject("not_found");
  if (set.version !== command.version) return reject("stale");

  const timeMs = Math.max(
    parseInstant(command.issuedAt),
    parseInstant(stage.lastTransitionAt ?? command.issuedAt),
  );
  return COMMAND_RULES[command.command]({ stage, set, command, timeMs });
}
