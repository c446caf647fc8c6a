import { useState } from "react";

import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import {
  getShowErrors,
  isSameValue,
  type ShowDraft,
} from "../services/showDraft";

/** Form state that starts from `baseDraft`. Errors appear after the first `validate`. */
export function useShowDraft(baseDraft: ShowDraft) {
  const [draft, setDraft] = useState(baseDraft);
  const [wasValidated, setWasValidated] = useState(false);
  const hasChanges = !isSameValue(draft, baseDraft);
  const guard = useUnsavedChangesGuard(hasChanges);
  const errors = getShowErrors(draft);

  function validate(): boolean {
    setWasValidated(true);
    return errors === null;
  }

  return {
    draft,
    setDraft,
    hasChanges,
    guard,
    errors: wasValidated ? errors : null,
    validate,
  };
}
