import { useTranslation } from "react-i18next";

import type { DisplayCue } from "../models/protocol";

/** Returns a function that gives a custom cue's text, or any other cue's name. */
export function useCueLabel(): (
  cue: Pick<DisplayCue, "kind" | "text">,
) => string {
  const { t } = useTranslation("cues");
  return ({ kind, text }) => text ?? t(`kind.${kind}`);
}
