import type { Action, ActionDraft, ActionSubject, Actor } from "./Action";
import { formatInstant, parseInstant } from "./instant";
import type { StageSet } from "./protocol";
import { findStage, type ShowState } from "./ShowState";
import { findLiveSet } from "./stageSets";

interface ActionOrigin {
  actionId: string;
  actor: Actor;
  nowMs: number;
}

function findSet(
  state: ShowState,
  setId: string | undefined,
): StageSet | undefined {
  return state.stages
    .flatMap(({ sets }) => sets)
    .find(({ id }) => id === setId);
}

function getSetIds(state: ShowState, draft: ActionDraft): string[] {
  if (draft.name === "order.command")
    return draft.payload.sets.map(({ setId }) => setId);
  if (draft.name !== "set.command") return [];
  const { command, stageId, setId, nextSetId } = draft.payload;
  if (command !== "undo") return nextSetId ? [setId, nextSetId] : [setId];
  return (
    findStage(state, stageId)?.undoableAction?.previousSets.map(
      ({ id }) => id,
    ) ?? [setId]
  );
}

function getStageId(state: ShowState, draft: ActionDraft): string | null {
  if ("stageId" in draft.payload) return draft.payload.stageId;
  if (draft.name === "order.command")
    return draft.payload.sets[0]?.stageId ?? null;
  // Only a screen drafts a help request, and a screen holds one stage.
  return draft.name === "help.request" ? (state.stages[0]?.id ?? null) : null;
}

function getSubject(state: ShowState, draft: ActionDraft): ActionSubject {
  const stage = findStage(state, getStageId(state, draft));
  const artist =
    draft.name === "set.command"
      ? (findSet(state, draft.payload.setId)?.artist ?? draft.payload.artist)
      : findLiveSet(stage?.sets ?? [])?.artist;
  return {
    showId:
      "showId" in draft.payload
        ? draft.payload.showId
        : (state.show?.id ?? null),
    stageId: stage?.id ?? null,
    stageName: stage?.name ?? null,
    artist: artist ?? null,
    setIds: getSetIds(state, draft),
  };
}

/** A cue must outrank the ones that its sender can see, even if their clocks differ a little. */
function getIssuedAtMs(
  state: ShowState,
  draft: ActionDraft,
  nowMs: number,
): number {
  const stage =
    draft.name === "cue.send" && findStage(state, draft.payload.stageId);
  if (!stage) return nowMs;
  const storedCues = [stage.activeCue, ...stage.screenCues].filter(
    (cue) => cue !== null,
  );
  return Math.max(
    nowMs,
    ...storedCues.map(({ issuedAt }) => parseInstant(issuedAt) + 1),
  );
}

function stampDraft(
  state: ShowState,
  draft: ActionDraft,
  actor: Actor,
  stamp: { actionId: string; issuedAt: string },
): Action {
  // Spreading loses the correlation between `name` and `payload` in the union.
  return {
    name: draft.name,
    payload: { ...draft.payload, ...stamp },
    actor,
    subject: getSubject(state, draft),
  } as Action;
}

export function createAction(
  state: ShowState,
  draft: ActionDraft,
  { actionId, actor, nowMs }: ActionOrigin,
): Action {
  const issuedAt = formatInstant(getIssuedAtMs(state, draft, nowMs));
  return stampDraft(state, draft, actor, { actionId, issuedAt });
}

function applyCurrentVersions(state: ShowState, action: Action): ActionDraft {
  if (action.name === "set.command" && action.payload.command !== "create") {
    const version =
      findSet(state, action.payload.setId)?.version ?? action.payload.version;
    return { name: action.name, payload: { ...action.payload, version } };
  }
  if (action.name === "order.command") {
    const sets = action.payload.sets.map((placement) => ({
      ...placement,
      version: findSet(state, placement.setId)?.version ?? placement.version,
    }));
    return {
      name: action.name,
      payload: { showId: action.payload.showId, sets },
    };
  }
  return action;
}

/** Copies a dropped action with a new id, current versions and its original `issuedAt`. */
export function reissueAction(
  state: ShowState,
  action: Action,
  actionId: string,
): Action {
  const { issuedAt } = action.payload;
  return stampDraft(state, applyCurrentVersions(state, action), action.actor, {
    actionId,
    issuedAt,
  });
}
