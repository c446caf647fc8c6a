import { useTranslation } from "react-i18next";

import { FieldError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { useZoneLabel } from "../../../hooks/useZoneLabel";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { isPending } from "../../../models/stageSets";
import { useSetForm } from "../hooks/useSetForm";
import { findOverlappingSet } from "../services/setForm";
import { MoveToStage } from "./MoveToStage";
import { ScheduleNote } from "./ScheduleNote";
import { SetActions } from "./SetActions";
import { SetFields } from "./SetFields";

interface Props {
  show: Show;
  stage: Stage;
  set: StageSet | undefined;
}

export function SetForm({ show, stage, set }: Props) {
  const { t } = useTranslation(["runningOrder", "common"]);
  const formatTime = useTimeFormatter();
  const zoneLabel = useZoneLabel(show.timeZone);
  const { form, guard, hasEdits, status, ...editor } = useSetForm(
    show,
    stage,
    set,
  );
  const otherSets = stage.sets.filter(({ id }) => id !== set?.id);
  // While saving, the list already holds the new set, which would overlap itself.
  const overlappingSet =
    form.timing && status !== "saving" && set?.state !== "done"
      ? findOverlappingSet(otherSets, form.timing)
      : undefined;

  return (
    <Sheet
      // A conflict remounts the sheet, which scrolls it to the notice.
      key={String(editor.hasConflict)}
      title={t(set ? "form.editTitle" : "addSet")}
      subtitle={[stage.name, zoneLabel].filter(Boolean).join(" · ")}
      footer={
        <>
          <FieldError message={editor.saveError} />
          <TwoTapButton
            variant="primary"
            label={t("form.save")}
            effect={t(set ? "form.saveEffect" : "form.addEffect")}
            targetKey={JSON.stringify([form.values, set?.version])}
            isDisabled={set !== undefined && !hasEdits}
            isLoading={status === "saving"}
            onConfirm={editor.save}
          />
        </>
      }
    >
      {set && editor.hasConflict && (
        <Notice
          title={t("common:actionError.stale")}
          message={t("form.currentValues", {
            artist: set.artist,
            start: formatTime(set.plannedStart),
            minutes: Math.round(set.durationSeconds / 60),
          })}
        />
      )}
      {editor.wasDeleted && (
        <Notice title={t("form.deleted")} message={t("form.deletedHint")} />
      )}
      <SetFields
        form={form}
        isNew={!set}
        showsAllErrors={status === "invalid"}
        onEdit={editor.applyEdits}
      />
      {overlappingSet && (
        <ScheduleNote
          isWarning
          text={t("form.overlap", { artist: overlappingSet.artist })}
        />
      )}
      {set && (
        <SetActions
          stage={stage}
          set={set}
          hasEdits={hasEdits}
          onClose={guard.leave}
        />
      )}
      {set && isPending(set) && (
        <MoveToStage
          showId={show.id}
          set={set}
          isDisabled={hasEdits}
          onClose={guard.leave}
        />
      )}
      {guard.dialog}
    </Sheet>
  );
}
