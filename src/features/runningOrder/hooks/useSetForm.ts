import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppServices } from "../../../hooks/useAppServices";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { MAX_SET_COUNT } from "../../../models/limits";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { createNewSetDraft, createSetDraft } from "../../../models/setDrafts";
import {
  evaluateSetForm,
  getDefaultSetFields,
  type SetEdits,
} from "../services/setForm";

/** `set` is the current value of the edited set; undefined when adding, or once it is deleted. */
export function useSetForm(
  show: Show,
  stage: Stage,
  set: StageSet | undefined,
) {
  const { t } = useTranslation(["runningOrder", "common"]);
  const { adapters, clock, createId, sync } = useAppServices();
  const [openedSet] = useState(set);
  const [defaultFields] = useState(() =>
    getDefaultSetFields(stage, show, clock.getNowMs()),
  );
  const [edits, setEdits] = useState<SetEdits>({});
  const [status, setStatus] = useState<"editing" | "invalid" | "saving">(
    "editing",
  );
  const [hasConflict, setHasConflict] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const hasEdits = Object.keys(edits).length > 0;
  const guard = useUnsavedChangesGuard(hasEdits);

  // A conflict notice shows the current values, so the next save is based on them.
  const baseSet = (hasConflict && set) || openedSet;
  const form = evaluateSetForm(
    baseSet ?? defaultFields,
    edits,
    show,
    adapters.locale.uses24HourClock(),
  );

  async function save() {
    if (form.fields === null) {
      setStatus("invalid");
      return;
    }
    if (!set && stage.sets.length >= MAX_SET_COUNT) {
      setSaveError(t("form.stageFull", { count: MAX_SET_COUNT }));
      return;
    }
    setStatus("saving");
    setSaveError(null);
    const draft = set
      ? createSetDraft(set, "edit", {
          ...form.fields,
          version: baseSet?.version,
        })
      : createNewSetDraft(stage.id, createId(), form.fields);
    const error = await sync.sendAction(draft, { waitForServer: true });
    setStatus("editing");
    if (error === null) {
      guard.leave();
    } else if (error === "stale") {
      setHasConflict(true);
    } else {
      setSaveError(t(`common:actionError.${error}`));
    }
  }

  return {
    form,
    guard,
    hasEdits,
    hasConflict,
    wasDeleted: openedSet !== undefined && set === undefined,
    status,
    saveError,
    save,
    applyEdits: (changes: SetEdits) =>
      setEdits((currentEdits) => ({ ...currentEdits, ...changes })),
  };
}
