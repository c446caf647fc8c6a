import { isLaterCue } from "./applyCue";
import { parseInstant } from "./instant";
import type {
  Cue,
  DisplayContent,
  Emergency,
  PairedScreen,
  Stage,
  StageSet,
} from "./protocol";
import { findStage, type ShowState } from "./ShowState";
import {
  findLastEndedSet,
  findLiveSet,
  getEndedAtMs,
  isLive,
  isPending,
} from "./stageSets";

export type ScreenIdentity = Pick<PairedScreen, "id" | "role" | "stageId">;

const FLASH_TIMEOUT_MS = 5000;
const MAX_REPORTED_SET_COUNT = { monitor: 3, board: 10 };

function isTextCueCurrent(cue: Cue, sets: StageSet[]): boolean {
  const issuedAtMs = parseInstant(cue.issuedAt);
  const hasSetStartedSince = sets.some(
    ({ startedAt }) =>
      startedAt !== null && parseInstant(startedAt) > issuedAtMs,
  );
  if (hasSetStartedSince) return false;
  return cue.setId === null
    ? sets.every((set) => getEndedAtMs(set) <= issuedAtMs)
    : sets.some((set) => set.id === cue.setId && isLive(set));
}

function keepCueInForce(cue: Cue | null, stage: Stage): Cue | null {
  if (cue === null || cue.kind === "clear") return null;
  return cue.kind === "blackout" || isTextCueCurrent(cue, stage.sets)
    ? cue
    : null;
}

/** The stage-wide text cue or blackout in force. */
export function getStageCue(stage: Stage): Cue | null {
  return keepCueInForce(stage.activeCue, stage);
}

/** A monitor obeys the later of its stage's cue and its own. A board obeys only its own. */
export function getScreenCue(stage: Stage, screen: ScreenIdentity): Cue | null {
  const stageCue = screen.role === "monitor" ? stage.activeCue : null;
  const ownCue = stage.screenCues.find(
    ({ screenId }) => screenId === screen.id,
  );
  return keepCueInForce(
    ownCue && isLaterCue(ownCue, stageCue) ? ownCue : stageCue,
    stage,
  );
}

/** The latest flash for `screen` that is still recent enough to play. */
export function findPlayableFlash(
  flashes: Cue[],
  screen: ScreenIdentity,
  nowMs: number,
): Cue | undefined {
  return flashes
    .filter(
      (flash) =>
        flash.stageId === screen.stageId &&
        (flash.screenId === null
          ? screen.role === "monitor"
          : flash.screenId === screen.id) &&
        Math.abs(nowMs - parseInstant(flash.issuedAt)) <= FLASH_TIMEOUT_MS,
    )
    .at(-1);
}

export function isEmergencyForStage(
  emergency: Emergency,
  showId: string | null,
  stageId: string | null,
): boolean {
  return (
    emergency.showId === showId &&
    (emergency.stageId === null || emergency.stageId === stageId)
  );
}

function getDisplayedSets(sets: StageSet[]): StageSet[] {
  const lastDoneSet =
    findLastEndedSet(sets) ?? sets.find(({ state }) => state === "done");
  return [lastDoneSet, findLiveSet(sets), ...sets.filter(isPending)].filter(
    (set) => set !== undefined,
  );
}

/** What `screen` draws, given `state`. */
export function getDisplayContent(
  state: ShowState,
  screen: ScreenIdentity,
): DisplayContent {
  const { show } = state;
  const stage = findStage(state, screen.stageId);
  if (!show || !stage)
    return { role: screen.role, stage: null, cue: null, emergencies: [] };
  const cue = getScreenCue(stage, screen);
  return {
    role: screen.role,
    stage: {
      id: stage.id,
      name: stage.name,
      showName: show.name,
      timeZone: show.timeZone,
      minimumChangeoverSeconds: stage.minimumChangeoverSeconds,
      sets: getDisplayedSets(stage.sets),
    },
    cue: cue && { id: cue.id, kind: cue.kind, text: cue.text },
    emergencies: state.emergencies.filter((emergency) =>
      isEmergencyForStage(emergency, show.id, stage.id),
    ),
  };
}

export function isBlackedOut({ cue, emergencies }: DisplayContent): boolean {
  return cue?.kind === "blackout" && emergencies.length === 0;
}

/** Cuts `content` to the sets that a preview needs, for `screen.report`. */
export function trimDisplayContent(content: DisplayContent): DisplayContent {
  const { stage, role } = content;
  return {
    ...content,
    stage: stage && {
      ...stage,
      sets: stage.sets.slice(0, MAX_REPORTED_SET_COUNT[role]),
    },
  };
}
