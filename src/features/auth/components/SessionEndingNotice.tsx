import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { sessionAtom } from "../../../core/state/session";

/** Says why the server ended the member's session. */
export function SessionEndingNotice() {
  const { t } = useTranslation("auth");
  const session = useAtomValue(sessionAtom);
  if (session.kind !== "signedOut" || session.ending?.kind !== "member") {
    return null;
  }
  const { reason } = session.ending;
  return (
    <Notice
      icon="logout"
      title={t("ending.title")}
      message={t(`ending.${reason === "unpaired" ? "invalid" : reason}`)}
    />
  );
}
