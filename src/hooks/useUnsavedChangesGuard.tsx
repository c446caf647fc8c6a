import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../components/ConfirmDialog";

/**
 * Asks before the route closes while `hasChanges` is true. Render `dialog`;
 * after a save, call `leave` to close the route without the question.
 */
export function useUnsavedChangesGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leave(navigate: () => void = navigation.goBack) {
    isLeavingRef.current = true;
    // The operator may have left while the save was in flight.
    if (navigation.isFocused()) {
      navigate();
    }
  }

  const dialog = blockedAction && (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t("unsavedChanges.title")}
      message={t("unsavedChanges.message")}
      confirmLabel={t("unsavedChanges.discard")}
      cancelLabel={t("unsavedChanges.keep")}
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
  return { dialog, leave };
}
