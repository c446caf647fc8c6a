import type { Actor } from "./Action";
import { parseInstant } from "./instant";
import { MAX_SHORT_TEXT_LENGTH } from "./limits";
import type { Cue, CueKind, CueSend, Stage } from "./protocol";
import { accept, reject, type RuleResult } from "./RuleResult";
import { getTextError, normalizeText } from "./text";

export function isTextCueKind(kind: CueKind): boolean {
  return kind === "wrap_up" || kind === "final_song" || kind === "custom";
}

/** Orders cues by `(issuedAt, id)`, so that every device picks the same one. */
export function isLaterCue(cue: Cue, other: Cue | null | undefined): boolean {
  if (!other) return true;
  const differenceMs =
    parseInstant(cue.issuedAt) - parseInstant(other.issuedAt);
  return (
    cue.id !== other.id &&
    (differenceMs === 0 ? cue.id > other.id : differenceMs > 0)
  );
}

/** Only a custom cue keeps its text, and only a text cue keeps its set. */
export function createCue(payload: CueSend, actor: Actor): RuleResult<Cue> {
  const { kind, setId = null, screenId = null } = payload;
  const text = payload.text ?? "";
  if (kind === "custom" && getTextError(text, MAX_SHORT_TEXT_LENGTH))
    return reject("invalid_input");
  if (isTextCueKind(kind) && screenId !== null) return reject("invalid_input");
  return accept({
    id: payload.actionId,
    stageId: payload.stageId,
    kind,
    text: kind === "custom" ? normalizeText(text) : null,
    setId: isTextCueKind(kind) ? setId : null,
    screenId,
    issuedAt: payload.issuedAt,
    sentBy: actor.id,
    sentByName: actor.name,
  });
}

/** Stores `cue` on its stage or screen if it is the latest. A flash is never stored. */
export function applyCue(stage: Stage, cue: Cue): Stage {
  if (cue.kind === "flash") return stage;
  if (cue.screenId === null) {
    return isLaterCue(cue, stage.activeCue)
      ? { ...stage, activeCue: cue }
      : stage;
  }
  const storedCue = stage.screenCues.find(
    ({ screenId }) => screenId === cue.screenId,
  );
  if (!isLaterCue(cue, storedCue)) return stage;
  return {
    ...stage,
    screenCues: [
      ...stage.screenCues.filter((other) => other !== storedCue),
      cue,
    ],
  };
}
