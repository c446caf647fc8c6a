import { useTranslation } from "react-i18next";

import { ActiveCueStrip } from "../../../components/ActiveCueStrip";
import { StatusLine } from "../../../components/StatusLine";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useStableWhileArmed } from "../../../hooks/useStableWhileArmed";
import { getStageCue } from "../../../models/displayContent";
import type { Show, Stage } from "../../../models/protocol";
import { getMinutesPastCurfew } from "../../../models/schedule";
import { formatLocalTime, parseLocalTime } from "../../../models/showTime";
import { UndoButton } from "./UndoButton";

interface Props {
  show: Show;
  stage: Stage;
}

/** The conditional content below a card's controls. Nothing new appears while a control is armed. */
export function StageNotices({ show, stage }: Props) {
  const { t } = useTranslation("run");
  const { locale } = useAppServices().adapters;
  const minutesPastCurfew = useClockValue((nowMs) =>
    getMinutesPastCurfew(stage, show, nowMs),
  );
  const hasCurfewWarning = useStableWhileArmed(minutesPastCurfew > 0);
  const hasCue = useStableWhileArmed(getStageCue(stage) !== null);
  return (
    <>
      {hasCurfewWarning && stage.curfew !== null && (
        <StatusLine
          icon="alert-outline"
          tone="warning"
          text={t("curfewWarning", {
            minutes: minutesPastCurfew,
            time: formatLocalTime(
              parseLocalTime(stage.curfew),
              locale.uses24HourClock(),
            ),
          })}
        />
      )}
      {hasCue && <ActiveCueStrip stage={stage} />}
      <UndoButton stage={stage} />
    </>
  );
}
