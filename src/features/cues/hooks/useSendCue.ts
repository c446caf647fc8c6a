import { useSendAction } from "../../../hooks/useSendAction";
import { isTextCueKind } from "../../../models/applyCue";
import type { CueKind, Stage } from "../../../models/protocol";
import { findLiveSet } from "../../../models/stageSets";

export function useSendCue(stage: Stage) {
  const sendAction = useSendAction();
  const setId = findLiveSet(stage.sets)?.id ?? null;
  return {
    /** Disarms a control when the act that it would address changes. */
    targetKey: setId ?? stage.id,
    sendCue: (kind: CueKind, text?: string) =>
      sendAction({
        name: "cue.send",
        payload: {
          stageId: stage.id,
          kind,
          ...(text !== undefined && { text }),
          ...(isTextCueKind(kind) && { setId }),
        },
      }),
  };
}
