import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { useClockValue } from "../../../hooks/useClockValue";
import type { Show, Stage } from "../../../models/protocol";
import { getMinutesPastCurfewIfExtended } from "../services/setCommands";
import { SetCommandButton } from "./SetCommandButton";

interface Props extends Omit<
  ComponentProps<typeof SetCommandButton>,
  "command" | "fields" | "effect"
> {
  show: Show;
  stage: Stage;
  minutes: number;
}

/** While armed, it says when the extension would take the stage past its curfew. */
export function ExtendButton({ show, stage, minutes, ...buttonProps }: Props) {
  const { t } = useTranslation("run");
  const seconds = minutes * 60;
  const passesCurfew = useClockValue(
    (nowMs) =>
      getMinutesPastCurfewIfExtended(
        stage,
        buttonProps.set,
        seconds,
        show,
        nowMs,
      ) > 0,
  );
  return (
    <SetCommandButton
      {...buttonProps}
      command="extend"
      fields={{ seconds }}
      effect={
        passesCurfew ? t("effect.pastCurfew") : t("effect.extend", { minutes })
      }
    />
  );
}
