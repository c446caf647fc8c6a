import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useCueLabel } from "../../../hooks/useCueLabel";
import type { DisplayContent } from "../../../models/protocol";

/** Announces the newest emergency, or else the cue. On a phone the alert role alone announces nothing. */
export function useMessageAnnouncement({ cue, emergencies }: DisplayContent) {
  const { t } = useTranslation("display");
  const getCueLabel = useCueLabel();
  const emergency = emergencies.at(-1);
  const messageId = (emergency ?? cue)?.id;
  const message = emergency
    ? t("emergencyAnnouncement", { text: emergency.text })
    : cue && getCueLabel(cue);

  // messageId is a dependency so that a repeated text is announced again.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, messageId]);
}
