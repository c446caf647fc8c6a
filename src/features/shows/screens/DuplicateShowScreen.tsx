import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { DateField } from "../../../components/DateField";
import { FieldError } from "../../../components/FieldError";
import { Sheet } from "../../../components/Sheet";
import { TextField } from "../../../components/TextField";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { addDaysToDate } from "../../../models/calendarDate";
import type { RootScreenProps } from "../../../navigation/types";
import { getShowNameError } from "../services/showDraft";

const CONTENT_CHOICES = ["withSets", "withoutSets"] as const;

export function DuplicateShowScreen({
  route,
}: RootScreenProps<"DuplicateShow">) {
  const { t } = useTranslation("shows");
  const { api } = useAppServices();
  const showToast = useToast();
  const { show } = route.params;
  const [name, setName] = useState(show.name);
  const [date, setDate] = useState(addDaysToDate(show.date, 1));
  const [content, setContent] =
    useState<(typeof CONTENT_CHOICES)[number]>("withSets");
  const guard = useUnsavedChangesGuard(name !== show.name);
  const nameError = getShowNameError(name);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      api.duplicateShow(show.id, {
        name,
        date,
        includeSets: content === "withSets",
      }),
    onSuccess: (snapshot) =>
      showToast({ message: t("duplicate.done", { name: snapshot.show.name }) }),
  });

  return (
    <Sheet
      title={t("duplicate.title")}
      footer={
        <>
          <FieldError message={error && getApiErrorMessage(error)} />
          <Button
            variant="primary"
            label={t("duplicate.submit")}
            isDisabled={nameError !== null}
            isLoading={isPending}
            onPress={() =>
              mutate(undefined, { onSuccess: () => guard.leave() })
            }
          />
        </>
      }
    >
      <TextField
        label={t("form.name")}
        value={name}
        onChangeText={setName}
        error={nameError}
        autoCapitalize="words"
      />
      <DateField label={t("form.date")} value={date} onChange={setDate} />
      <ChoiceChips
        label={t("duplicate.content")}
        options={CONTENT_CHOICES.map((value) => ({
          value,
          label: t(`duplicate.${value}`),
        }))}
        value={content}
        onChange={setContent}
      />
      {guard.dialog}
    </Sheet>
  );
}
