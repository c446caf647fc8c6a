import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { ActionDraft } from "../models/Action";
import { useAppServices } from "./useAppServices";
import { useToast } from "./useToast";

/**
 * Returns a function that sends an action and resolves to whether it was
 * accepted. A refusal is shown as a toast.
 */
export function useSendAction() {
  const { t } = useTranslation();
  const { sync } = useAppServices();
  const showToast = useToast();
  return useCallback(
    async (draft: ActionDraft, options?: { waitForServer: boolean }) => {
      const error = await sync.sendAction(draft, options);
      if (error !== null) {
        showToast({ message: t(`actionError.${error}`) });
      }
      return error === null;
    },
    [showToast, sync, t],
  );
}
