import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import { useStableWhileArmed } from "../../../hooks/useStableWhileArmed";
import { useToast } from "../../../hooks/useToast";
import type { PairedScreen } from "../../../models/protocol";
import { useIsOutOfSync } from "../hooks/useIsOutOfSync";

interface Props {
  screen: PairedScreen;
}

export function ResyncNotice({ screen }: Props) {
  const { t } = useTranslation("pairedScreens");
  const { localLink } = useAppServices();
  const showToast = useToast();
  if (!useStableWhileArmed(useIsOutOfSync(screen))) return null;
  return (
    <>
      <Notice
        icon="sync-alert"
        title={t("outOfSync.title")}
        message={t("outOfSync.message")}
      />
      <TwoTapButton
        variant="tonal"
        icon="sync"
        label={t("outOfSync.resync")}
        effect={t("outOfSync.effect")}
        onConfirm={() =>
          localLink
            .resyncScreen(screen.id)
            .catch((error: unknown) =>
              showToast({ message: getApiErrorMessage(error) }),
            )
        }
      />
    </>
  );
}
