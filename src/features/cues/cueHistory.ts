import type { Action } from "../../models/Action";
import { createCue, isLaterCue } from "../../models/applyCue";
import type { Cue } from "../../models/protocol";

const MAX_RECENT_TEXT_COUNT = 8;

export function getPendingCues(actions: Action[]): Cue[] {
  return actions.flatMap((action) => {
    if (action.name !== "cue.send") return [];
    const result = createCue(action.payload, action.actor);
    return result.error === null ? [result.value] : [];
  });
}

/** One entry for each cue of `stageId`, newest first. */
export function getCueHistory(cues: Cue[], stageId: string): Cue[] {
  const cuesById = new Map(cues.map((cue) => [cue.id, cue]));
  return [...cuesById.values()]
    .filter((cue) => cue.stageId === stageId)
    .sort((left, right) => (isLaterCue(left, right) ? -1 : 1));
}

export function getRecentTexts(history: Cue[]): string[] {
  const texts = history.flatMap(({ text }) => text ?? []);
  return [...new Set(texts)].slice(0, MAX_RECENT_TEXT_COUNT);
}
