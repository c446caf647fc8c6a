import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import type { ImportPreview, Snapshot } from "../../../models/protocol";
import { getImportErrorMessage, isOutdatedError } from "../importErrors";
import { countChanges } from "../previewGroups";

interface Props {
  showId: string;
  preview: ImportPreview;
  deleteMissingSets: boolean;
  onApplied(snapshot: Snapshot): void;
  onPreviewAgain(): void;
}

export function ApplyFooter({
  showId,
  preview,
  deleteMissingSets,
  onApplied,
  onPreviewAgain,
}: Props) {
  const { t } = useTranslation("importer");
  const { api } = useAppServices();
  const showToast = useToast();
  const { create, update } = countChanges(preview);
  const deleteCount = deleteMissingSets ? preview.missingSets.length : 0;
  const count = create + update + deleteCount;

  // The server applies an import once, so a request with no answer can be repeated.
  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      api.applyImport(showId, preview.importId, { deleteMissingSets }),
    onSuccess: () => showToast({ message: t("apply.applied", { count }) }),
  });

  if (isOutdatedError(error)) {
    return (
      <>
        <Notice
          icon="update"
          tone="warning"
          title={t("apply.outdatedTitle")}
          message={t("apply.outdated")}
        />
        <Button
          label={t("apply.previewAgain")}
          icon="refresh"
          variant="primary"
          onPress={onPreviewAgain}
        />
      </>
    );
  }
  return (
    <>
      {error && (
        <Notice
          icon="alert-circle-outline"
          tone="overrun"
          title={t("apply.failed")}
          message={getImportErrorMessage(error)}
        />
      )}
      <TwoTapButton
        label={count > 0 ? t("apply.label", { count }) : t("apply.nothing")}
        effect={
          deleteCount > 0
            ? t("apply.deletingEffect", { count: deleteCount })
            : t("apply.effect")
        }
        icon="check"
        variant="primary"
        isDisabled={count === 0}
        isLoading={isPending}
        onConfirm={() => mutate(undefined, { onSuccess: onApplied })}
      />
    </>
  );
}
