import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { Screen } from "../../../components/Screen";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import { getShowDate } from "../../../models/showTime";
import type { RootScreenProps } from "../../../navigation/types";
import { ShowFields } from "../components/ShowFields";
import { useShowDraft } from "../hooks/useShowDraft";
import { createStageDraft, type ShowDraft } from "../services/showDraft";

export function NewShowScreen({ navigation }: RootScreenProps<"NewShow">) {
  const { t } = useTranslation("shows");
  const { adapters, api, clock, createId, sync } = useAppServices();
  const [emptyDraft] = useState<ShowDraft>(() => {
    const timeZone = adapters.locale.getTimeZone();
    const date = getShowDate(clock.getNowMs(), timeZone);
    return { name: "", date, timeZone, stages: [createStageDraft(createId())] };
  });
  const { draft, setDraft, errors, guard, validate } = useShowDraft(emptyDraft);
  const { mutate, isPending, error } = useMutation({
    mutationFn: api.createShow,
  });

  function createShow() {
    if (!validate()) {
      return;
    }
    const { stages, ...showFields } = draft;
    mutate(
      { ...showFields, stageNames: stages.map(({ name }) => name) },
      {
        onSuccess(snapshot) {
          sync.openShow(snapshot.show.id, snapshot);
          guard.leave(() =>
            navigation.popTo("MemberTabs", { screen: "Order" }),
          );
        },
      },
    );
  }

  return (
    <Screen
      title={t("newShow")}
      footer={
        <>
          <FieldError
            message={
              errors ? t("form.fixErrors") : error && getApiErrorMessage(error)
            }
          />
          <Button
            variant="primary"
            label={t("form.create")}
            isLoading={isPending}
            onPress={createShow}
          />
        </>
      }
    >
      <ShowFields isNew draft={draft} errors={errors} onChange={setDraft} />
      {guard.dialog}
    </Screen>
  );
}
