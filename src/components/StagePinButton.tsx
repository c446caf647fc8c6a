import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../app/theme";
import { effectivePinnedStageAtom } from "../atoms/effectivePinnedStageAtom";
import { runInBackground } from "../core/logError";
import { pinnedStageIdAtom } from "../core/state/preferences";
import { useAppServices } from "../hooks/useAppServices";
import { useLockScreenAvailability } from "../hooks/useLockScreenAvailability";
import { useToast } from "../hooks/useToast";
import type { Stage } from "../models/protocol";
import { ConfirmDialog } from "./ConfirmDialog";
import { IconButton } from "./IconButton";

/** Keyed by what a press does. */
const icons = { pin: "pin-outline", unpin: "pin", turnOn: "pin-off" } as const;

interface Props {
  stage: Pick<Stage, "id" | "name">;
}

/** Picks the stage whose countdown the Lock Screen shows. */
export function StagePinButton({ stage }: Props) {
  const { t } = useTranslation("lockScreen");
  const { colors } = useAppTheme();
  const { haptics, liveCountdown } = useAppServices().adapters;
  const { isEnabled, disabledMessage, openSystemSettings } =
    useLockScreenAvailability();
  const isPinned = useAtomValue(effectivePinnedStageAtom)?.id === stage.id;
  const setPinnedStageId = useSetAtom(pinnedStageIdAtom);
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const pinnedAction = isEnabled ? "unpin" : "turnOn";
  const action = isPinned ? pinnedAction : "pin";

  async function pinStage() {
    setPinnedStageId(stage.id);
    if (await liveCountdown.requestPermission()) {
      showToast({ message: t("pin.pinned", { stageName: stage.name }) });
    } else {
      setIsDialogVisible(true);
    }
  }

  function handlePress() {
    haptics.trigger("selection");
    if (action === "unpin") {
      setPinnedStageId(null);
    } else {
      runInBackground("Requesting the Lock Screen permission", pinStage());
    }
  }

  return (
    <>
      <IconButton
        icon={icons[action]}
        label={t(`pin.${action}`, { stageName: stage.name })}
        color={isPinned ? colors.primary : colors.onSurfaceVariant}
        onPress={handlePress}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("disabled.title")}
        message={disabledMessage}
        confirmLabel={t("disabled.openSettings")}
        cancelLabel={t("disabled.notNow")}
        onConfirm={() => {
          setIsDialogVisible(false);
          openSystemSettings();
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
