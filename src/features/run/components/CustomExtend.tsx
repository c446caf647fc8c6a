import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_EXTENSION_SECONDS } from "../../../models/limits";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { parseMinutes } from "../../../models/wholeNumber";
import { ExtendButton } from "./ExtendButton";
import { MinutesRow } from "./MinutesRow";

const MAX_MINUTES = MAX_EXTENSION_SECONDS / 60;

interface Props {
  show: Show;
  stage: Stage;
  set: StageSet;
  onSent(): void;
}

export function CustomExtend(props: Props) {
  const { t } = useTranslation("run");
  const [text, setText] = useState("10");
  const minutes = parseMinutes(text, MAX_MINUTES);
  return (
    <MinutesRow
      label={t("adjust.extendLabel")}
      value={text}
      onChangeText={setText}
      error={
        minutes === null ? t("adjust.minutesRange", { max: MAX_MINUTES }) : null
      }
    >
      <ExtendButton
        {...props}
        variant="primary"
        icon="plus"
        label={t("adjust.extend")}
        minutes={minutes ?? 0}
        isDisabled={minutes === null}
      />
    </MinutesRow>
  );
}
