import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FieldError } from "../../../components/FieldError";
import { ListRow } from "../../../components/ListRow";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";

export function SignOutOthersRow() {
  const { t } = useTranslation("settings");
  const { api } = useAppServices();
  const showToast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => api.signOutOtherSessions(),
    onSuccess: () => showToast({ message: t("account.signOutOthersDone") }),
  });

  function signOutOthers() {
    setIsAsking(false);
    mutate();
  }

  return (
    <>
      <ListRow
        icon="cellphone-remove"
        title={t("account.signOutOthers")}
        description={t(
          isPending
            ? "account.signOutOthersPending"
            : "account.signOutOthersDescription",
        )}
        onPress={() => setIsAsking(true)}
      />
      <FieldError message={isError ? t("account.signOutOthersFailed") : null} />
      <ConfirmDialog
        isVisible={isAsking}
        title={t("account.signOutOthersTitle")}
        message={t("account.signOutOthersMessage")}
        confirmLabel={t("account.signOutOthersConfirm")}
        isDestructive
        onConfirm={signOutOthers}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
