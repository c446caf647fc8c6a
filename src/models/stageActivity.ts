import {
  type Countdown,
  createRunningCountdown,
  getSetCountdown,
} from "./countdown";
import type { DisplayStage, StageSet } from "./protocol";
import { getExpectedSlots } from "./schedule";
import { findLiveSet } from "./stageSets";

export type StageActivity =
  | { kind: "noSets" | "showOver"; set: null; countdown: null }
  | { kind: "live" | "waiting"; set: StageSet; countdown: Countdown };

/** What a screen counts down to: the live set's end, or the next set's expected start. */
export function getStageActivity(stage: DisplayStage): StageActivity {
  const liveSet = findLiveSet(stage.sets);
  if (liveSet)
    return { kind: "live", set: liveSet, countdown: getSetCountdown(liveSet) };
  // At time zero the expected start is not clamped to now, so it can pass.
  const [nextSlot] = getExpectedSlots(stage, 0);
  if (nextSlot) {
    const countdown = createRunningCountdown(Infinity, nextSlot.startMs);
    return { kind: "waiting", set: nextSlot.set, countdown };
  }
  const kind = stage.sets.length === 0 ? "noSets" : "showOver";
  return { kind, set: null, countdown: null };
}
