import { randomUUID } from "node:crypto";

import type { Action, ActionDraft } from "../../src/models/Action";
import { createAction } from "../../src/models/createAction";
import type {
  Cue,
  Emergency,
  HelpRequest,
  Member,
  PairedScreen,
  Show,
  Snapshot,
  Stage,
  StageSet,
} from "../../src/models/protocol";
import { EMPTY_SHOW_STATE, type ShowState } from "../../src/models/ShowState";

export const SHOW_ID = "5e7ca110-0000-4000-8000-000000000001";

export const MEMBER: Member = {
  id: "5e7ca110-0000-4000-8000-000000000002",
  email: "ana@northlight.example",
  displayName: "Ana",
  organizationId: "5e7ca110-0000-4000-8000-000000000003",
  organizationName: "Northlight",
};

/** The instant of a London summer time, such as "20:41" or "20:41:30", on the default show's date. */
export function getInstant(localTime: string): string {
  return new Date(`2027-07-17T${localTime}+01:00`).toISOString();
}

export function getTimeMs(localTime: string): number {
  return Date.parse(getInstant(localTime));
}

export function buildShow(overrides: Partial<Show> = {}): Show {
  return {
    id: SHOW_ID,
    name: "Northlight Festival",
    date: "2027-07-17",
    timeZone: "Europe/London",
    version: 1,
    ...overrides,
  };
}

export function buildSet(overrides: Partial<StageSet> = {}): StageSet {
  return {
    id: randomUUID(),
    stageId: "",
    artist: "The Paper Lanterns",
    position: 0,
    plannedStart: getInstant("20:00"),
    durationSeconds: 1800,
    state: "pending",
    startedAt: null,
    pausedAt: null,
    endedAt: null,
    pausedTotalSeconds: 0,
    extendedSeconds: 0,
    version: 1,
    ...overrides,
  };
}

/** Gives each of `sets` this stage's id and its position. */
export function buildStage({
  id = randomUUID(),
  sets = [],
  ...overrides
}: Partial<Stage> = {}): Stage {
  return {
    id,
    name: "Main Stage",
    position: 0,
    revision: 1,
    curfew: null,
    minimumChangeoverSeconds: 900,
    lastTransitionAt: null,
    sets: sets.map((set, position) => ({ ...set, stageId: id, position })),
    activeCue: null,
    screenCues: [],
    undoableAction: null,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    show: buildShow(),
    stages: [buildStage()],
    emergencies: [],
    clearedEmergencyIds: [],
    ...overrides,
  };
}

export function buildState(overrides: Partial<ShowState> = {}): ShowState {
  return { ...EMPTY_SHOW_STATE, show: buildShow(), ...overrides };
}

export function buildCue(overrides: Partial<Cue> = {}): Cue {
  return {
    id: randomUUID(),
    stageId: "",
    kind: "wrap_up",
    text: null,
    setId: null,
    screenId: null,
    issuedAt: getInstant("20:10"),
    sentBy: MEMBER.id,
    sentByName: MEMBER.displayName,
    ...overrides,
  };
}

export function buildEmergency(overrides: Partial<Emergency> = {}): Emergency {
  return {
    id: randomUUID(),
    showId: SHOW_ID,
    showName: "Northlight Festival",
    stageId: null,
    stageName: null,
    text: "Stop playing.",
    active: true,
    raisedBy: MEMBER.id,
    raisedByName: MEMBER.displayName,
    raisedAt: getInstant("20:10"),
    clearedAt: null,
    clearedByName: null,
    ...overrides,
  };
}

export function buildHelpRequest(
  overrides: Partial<HelpRequest> = {},
): HelpRequest {
  return {
    id: randomUUID(),
    screenId: randomUUID(),
    screenName: "Drum riser",
    showId: SHOW_ID,
    stageId: randomUUID(),
    stageName: "Main Stage",
    artist: null,
    reason: "mic",
    state: "open",
    isDelivered: false,
    createdAt: getInstant("20:10"),
    handledBy: null,
    handledByName: null,
    handledAt: null,
    ...overrides,
  };
}

export function buildScreen(
  overrides: Partial<PairedScreen> = {},
): PairedScreen {
  return {
    id: randomUUID(),
    name: "Drum riser",
    role: "monitor",
    stageId: null,
    stageName: "Main Stage",
    showId: SHOW_ID,
    link: "internet",
    lastSeenAt: getInstant("20:00"),
    report: null,
    linkKey: (randomUUID() + randomUUID()).replaceAll("-", ""),
    ...overrides,
  };
}

export function buildAction(
  state: ShowState,
  draft: ActionDraft,
  localTime = "20:10",
): Action {
  return createAction(state, draft, {
    actionId: randomUUID(),
    actor: { id: MEMBER.id, name: MEMBER.displayName },
    nowMs: getTimeMs(localTime),
  });
}
