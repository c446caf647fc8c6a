import { useTranslation } from "react-i18next";

import { DateField } from "../../../components/DateField";
import { TextField } from "../../../components/TextField";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { ShowDraft, ShowErrors } from "../services/showDraft";
import { StageListEditor } from "./StageListEditor";
import { TimeZoneField } from "./TimeZoneField";

interface Props {
  draft: ShowDraft;
  errors: ShowErrors;
  isNew: boolean;
  onChange(draft: ShowDraft): void;
}

export function ShowFields({ draft, errors, isNew, onChange }: Props) {
  const { t } = useTranslation("shows");
  return (
    <>
      <TextField
        label={t("form.name")}
        value={draft.name}
        onChangeText={(name) => onChange({ ...draft, name })}
        error={errors?.name}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <DateField
        label={t("form.date")}
        value={draft.date}
        onChange={(date) => onChange({ ...draft, date })}
      />
      <TimeZoneField
        value={draft.timeZone}
        hint={isNew ? undefined : t("form.keepsLocalTimes")}
        onChange={(timeZone) => onChange({ ...draft, timeZone })}
      />
      <StageListEditor
        stages={draft.stages}
        errors={errors?.stages}
        hasSettings={!isNew}
        onChange={(stages) => onChange({ ...draft, stages })}
      />
    </>
  );
}
