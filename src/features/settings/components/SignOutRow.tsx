import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListRow } from "../../../components/ListRow";
import { pendingActionsAtom } from "../../../core/state/queue";
import { useAppServices } from "../../../hooks/useAppServices";
import { useDeviceErrorHandler } from "../../../hooks/useDeviceErrorHandler";

export function SignOutRow() {
  const { t } = useTranslation("settings");
  const { session } = useAppServices();
  const handleError = useDeviceErrorHandler();
  const count = useAtomValue(pendingActionsAtom).length;
  const [isAsking, setIsAsking] = useState(false);

  // The question lapses when the queue is sent while it is open.
  if (isAsking && count === 0) {
    setIsAsking(false);
  }

  function signOut() {
    setIsAsking(false);
    session.signOut().catch(handleError);
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t("account.signOut")}
        onPress={count > 0 ? () => setIsAsking(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isAsking}
        title={t("account.queueTitle", { count })}
        message={t("account.queueMessage")}
        confirmLabel={t("account.queueConfirm")}
        cancelLabel={t("account.queueCancel")}
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
