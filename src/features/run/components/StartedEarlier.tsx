import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppServices } from "../../../hooks/useAppServices";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { getStartedAtRange } from "../../../models/applySetCommand";
import { formatInstant } from "../../../models/instant";
import { MAX_DURATION_SECONDS } from "../../../models/limits";
import type { Stage, StageSet } from "../../../models/protocol";
import { parseMinutes } from "../../../models/wholeNumber";
import { getEarlierStartMs } from "../services/setCommands";
import { MinutesRow } from "./MinutesRow";
import { SetCommandButton } from "./SetCommandButton";

const MAX_MINUTES = MAX_DURATION_SECONDS / 60;

interface Props {
  stage: Stage;
  set: StageSet;
  onSent(): void;
}

export function StartedEarlier({ stage, set, onSent }: Props) {
  const { t } = useTranslation("run");
  const { clock } = useAppServices();
  const formatTime = useTimeFormatter();
  const [text, setText] = useState("");
  const minutes = parseMinutes(text, MAX_MINUTES);
  const startMs = getEarlierStartMs(set, minutes ?? 0);
  const { earliestMs } = getStartedAtRange(stage, set, clock.getNowMs());

  function getError(): string | null {
    if (minutes === null)
      return text === ""
        ? null
        : t("adjust.minutesRange", { max: MAX_MINUTES });
    return startMs < earliestMs
      ? t("adjust.earlierLimit", { time: formatTime(earliestMs) })
      : null;
  }

  const error = getError();
  return (
    <MinutesRow
      label={t("adjust.earlierLabel")}
      hint={t("adjust.earlierHint", {
        time: formatTime(getEarlierStartMs(set, 0)),
      })}
      value={text}
      onChangeText={setText}
      error={error}
    >
      <SetCommandButton
        set={set}
        command="edit"
        fields={{ startedAt: formatInstant(startMs) }}
        icon="history"
        label={t("adjust.earlier")}
        effect={t("adjust.earlierEffect", { time: formatTime(startMs) })}
        isDisabled={minutes === null || error !== null}
        onSent={onSent}
      />
    </MinutesRow>
  );
}
