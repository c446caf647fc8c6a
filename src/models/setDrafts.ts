import type { ActionDraft } from "./Action";
import type { SetCommand, StageSet } from "./protocol";

type SetDraft = Extract<ActionDraft, { name: "set.command" }>;

export type SetCommandFields = Partial<SetDraft["payload"]>;

/** Drafts `command` against the version of `set` that the operator sees. */
export function createSetDraft(
  set: StageSet,
  command: SetCommand["command"],
  fields: SetCommandFields = {},
): SetDraft {
  return {
    name: "set.command",
    payload: {
      stageId: set.stageId,
      setId: set.id,
      version: set.version,
      command,
      ...fields,
    },
  };
}

export function createNewSetDraft(
  stageId: string,
  setId: string,
  fields: Pick<StageSet, "artist" | "plannedStart" | "durationSeconds">,
): SetDraft {
  return {
    name: "set.command",
    payload: { stageId, setId, command: "create", ...fields },
  };
}
