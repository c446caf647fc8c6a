import { getRemainingMs, getSetCountdown } from "./countdown";
import { MINUTE_MS, parseInstant, SECOND_MS } from "./instant";
import type { Stage, StageSet } from "./protocol";
import { parseLocalTime, resolveLocalTime, type ShowDay } from "./showTime";
import {
  findLastEndedSet,
  findLiveSet,
  getEndedAtMs,
  isPending,
} from "./stageSets";

type StageSchedule = Pick<Stage, "sets" | "minimumChangeoverSeconds">;

export interface ExpectedSlot {
  set: StageSet;
  startMs: number;
  endMs: number;
}

export function getPlannedEndMs(set: StageSet): number {
  return parseInstant(set.plannedStart) + set.durationSeconds * SECOND_MS;
}

/** The planned time between two sets. Negative when they overlap. */
export function getPlannedGapMs(set: StageSet, nextSet: StageSet): number {
  return parseInstant(nextSet.plannedStart) - getPlannedEndMs(set);
}

/** A live set ends at now plus its remaining time, which is at least zero. */
export function getExpectedEndMs(liveSet: StageSet, nowMs: number): number {
  return nowMs + Math.max(0, getRemainingMs(getSetCountdown(liveSet), nowMs));
}

function findCurrentSlot(
  sets: StageSet[],
  nowMs: number,
): Omit<ExpectedSlot, "startMs"> | undefined {
  const liveSet = findLiveSet(sets);
  if (liveSet) return { set: liveSet, endMs: getExpectedEndMs(liveSet, nowMs) };
  const endedSet = findLastEndedSet(sets);
  return endedSet && { set: endedSet, endMs: getEndedAtMs(endedSet) };
}

/** Returns the expected start and end of each pending set, in running order. */
export function getExpectedSlots(
  stage: StageSchedule,
  nowMs: number,
): ExpectedSlot[] {
  let previousSlot = findCurrentSlot(stage.sets, nowMs);
  return stage.sets.filter(isPending).map((set) => {
    const stageReadyMs = previousSlot
      ? previousSlot.endMs +
        Math.min(
          Math.max(0, getPlannedGapMs(previousSlot.set, set)),
          stage.minimumChangeoverSeconds * SECOND_MS,
        )
      : nowMs;
    const startMs = Math.max(
      parseInstant(set.plannedStart),
      stageReadyMs,
      nowMs,
    );
    const slot = {
      set,
      startMs,
      endMs: startMs + set.durationSeconds * SECOND_MS,
    };
    previousSlot = slot;
    return slot;
  });
}

/** Whole minutes by which the next set's start, or else the live set's end, trails the plan. */
export function getMinutesBehind(stage: StageSchedule, nowMs: number): number {
  const [nextSlot] = getExpectedSlots(stage, nowMs);
  const liveSet = findLiveSet(stage.sets);
  const delayMs = nextSlot
    ? nextSlot.startMs - parseInstant(nextSlot.set.plannedStart)
    : liveSet
      ? getExpectedEndMs(liveSet, nowMs) - getPlannedEndMs(liveSet)
      : 0;
  return Math.max(0, Math.floor(delayMs / MINUTE_MS));
}

function resolveCurfew(day: ShowDay, text: string): number | null {
  // As a start, 06:00 begins the show's day. As a curfew it ends it.
  if (text === "06:00") {
    const lastMinuteMs = resolveLocalTime(day, { hours: 5, minutes: 59 });
    return lastMinuteMs && lastMinuteMs + MINUTE_MS;
  }
  const curfew = parseLocalTime(text);
  // A curfew in a skipped hour falls at the clock change, when the next hour begins.
  return (
    resolveLocalTime(day, curfew) ??
    resolveLocalTime(day, { hours: curfew.hours + 1, minutes: 0 })
  );
}

/** Every card checks its curfew each second, and zone lookups are slow on a phone's Intl polyfill. */
const curfewMsCache = new Map<string, number | null>();

function getCurfewMs(day: ShowDay, text: string): number | null {
  const key = `${day.date} ${text} ${day.timeZone}`;
  const curfewMs = curfewMsCache.get(key) ?? resolveCurfew(day, text);
  curfewMsCache.set(key, curfewMs);
  return curfewMs;
}

/** Minutes, rounded up, by which the last expected end passes the curfew. Zero if it does not. */
export function getMinutesPastCurfew(
  stage: Stage,
  day: ShowDay,
  nowMs: number,
): number {
  if (stage.curfew === null) return 0;
  const curfewMs = getCurfewMs(day, stage.curfew);
  const liveSet = findLiveSet(stage.sets);
  const lastEndMs =
    getExpectedSlots(stage, nowMs).at(-1)?.endMs ??
    (liveSet && getExpectedEndMs(liveSet, nowMs));
  if (curfewMs === null || lastEndMs === undefined) return 0;
  return Math.max(0, Math.ceil((lastEndMs - curfewMs) / MINUTE_MS));
}
