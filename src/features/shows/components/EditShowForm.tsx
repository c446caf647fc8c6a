import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { ApiError } from "../../../core/api/ApiError";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import type { Snapshot } from "../../../models/protocol";
import { useShowDraft } from "../hooks/useShowDraft";
import {
  createShowDraft,
  createStageInput,
  rebaseShowDraft,
} from "../services/showDraft";
import { ShowFields } from "./ShowFields";

interface Props {
  initialSnapshot: Snapshot;
}

export function EditShowForm({ initialSnapshot }: Props) {
  const { t } = useTranslation(["shows", "common"]);
  const { api } = useAppServices();
  const [snapshot, setSnapshot] = useState(initialSnapshot);
  const baseDraft = createShowDraft(snapshot);
  const { draft, setDraft, errors, hasChanges, guard, validate } =
    useShowDraft(baseDraft);
  const { id: showId, version } = snapshot.show;

  async function updateShow(): Promise<"saved" | "stale"> {
    try {
      const stages = draft.stages.map(createStageInput);
      await api.updateShow(showId, { ...draft, stages, version });
      return "saved";
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "stale")) {
        throw error;
      }
      const latestSnapshot = await api.getSnapshot(showId);
      setSnapshot(latestSnapshot);
      setDraft((currentDraft) =>
        rebaseShowDraft(
          baseDraft,
          currentDraft,
          createShowDraft(latestSnapshot),
        ),
      );
      return "stale";
    }
  }

  const update = useMutation({ mutationFn: updateShow });
  const removedStages = snapshot.stages.filter(
    (stage) => !draft.stages.some(({ id }) => id === stage.id),
  );
  const removedSetCount = removedStages.flatMap(({ sets }) => sets).length;

  function saveShow() {
    if (validate()) {
      update.mutate(undefined, {
        onSuccess: (result) => result === "saved" && guard.leave(),
      });
    }
  }

  return (
    <Screen
      // A conflict remounts the screen, which scrolls it to the notice.
      key={version}
      title={t("menu.edit")}
      footer={
        <>
          <FieldError
            message={
              errors
                ? t("form.fixErrors")
                : update.error &&
                  getApiErrorMessage(update.error, {
                    invalid_state: t("form.liveStage"),
                  })
            }
          />
          <TwoTapButton
            variant="primary"
            label={t("form.save")}
            effect={
              removedSetCount > 0
                ? t("form.removedSets", { count: removedSetCount })
                : t("form.saveEffect")
            }
            targetKey={JSON.stringify(draft)}
            isDisabled={!hasChanges}
            isLoading={update.isPending}
            onConfirm={saveShow}
          />
        </>
      }
    >
      {update.data === "stale" && (
        <Notice
          title={t("common:actionError.stale")}
          message={t("form.merged")}
        />
      )}
      <ShowFields
        isNew={false}
        draft={draft}
        errors={errors}
        onChange={setDraft}
      />
      {removedSetCount > 0 && (
        <Notice
          title={t("form.removedSets", { count: removedSetCount })}
          message={t("form.removedStages", {
            names: removedStages.map(({ name }) => name).join(", "),
          })}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
