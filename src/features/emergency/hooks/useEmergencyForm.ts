import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getTextErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import { useSendAction } from "../../../hooks/useSendAction";
import { MAX_EMERGENCY_TEXT_LENGTH } from "../../../models/limits";
import type { Stage } from "../../../models/protocol";

export type EmergencyForm = ReturnType<typeof useEmergencyForm>;

export function useEmergencyForm(
  showId: string | undefined,
  stages: Stage[],
  onSent: () => void,
) {
  const { t } = useTranslation("emergency");
  const { createId } = useAppServices();
  const sendAction = useSendAction();
  const [stageId, setStageId] = useState<string | null>(null);
  const [text, setText] = useState("");
  const [hasTriedToSend, setHasTriedToSend] = useState(false);

  const stage = stages.find(({ id }) => id === stageId);
  // A chosen stage that is gone never widens to all stages by itself.
  const stageError = stageId !== null && !stage ? t("form.chooseStage") : null;
  const textError = getTextErrorMessage(
    text,
    MAX_EMERGENCY_TEXT_LENGTH,
    t("form.empty"),
  );

  async function send() {
    if (showId === undefined) return;
    if (
      !(await sendAction({
        name: "emergency.raise",
        payload: { showId, emergencyId: createId(), stageId, text },
      }))
    )
      return;
    setText("");
    setHasTriedToSend(false);
    Keyboard.dismiss();
    onSent();
  }

  return {
    stageId,
    setStageId,
    stageName: stage?.name,
    stageError,
    text,
    setText,
    textError: hasTriedToSend ? textError : null,
    isValid: textError === null && stageError === null,
    showErrors: () => setHasTriedToSend(true),
    send,
  };
}
