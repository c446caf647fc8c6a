import { useTranslation } from "react-i18next";

import { TwoTapButton } from "../../../components/TwoTapButton";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useSendAction } from "../../../hooks/useSendAction";
import { useStableWhileArmed } from "../../../hooks/useStableWhileArmed";
import type { Stage } from "../../../models/protocol";
import { getUndoOption } from "../services/setCommands";

interface Props {
  stage: Stage;
}

/** Shown for as long as the stage's latest Start, End set or Changeover can be undone. */
export function UndoButton({ stage }: Props) {
  const { t } = useTranslation("run");
  const { clock } = useAppServices();
  const sendAction = useSendAction();
  const isVisible = useStableWhileArmed(
    useClockValue((nowMs) => getUndoOption(stage, nowMs) !== null),
  );
  if (!isVisible) return null;

  const option = getUndoOption(stage, clock.getNowMs());
  const command = option?.command ?? "expired";
  return (
    <TwoTapButton
      isCompact
      variant="outlined"
      icon="undo"
      isDisabled={option === null}
      label={t(`undo.label.${command}`)}
      effect={t(`undo.effect.${command}`)}
      targetKey={stage.undoableAction?.actionId}
      onConfirm={() => option && sendAction(option.draft)}
    />
  );
}
