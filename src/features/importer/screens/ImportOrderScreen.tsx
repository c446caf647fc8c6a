import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useAppServices } from "../../../hooks/useAppServices";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import type { Snapshot } from "../../../models/protocol";
import type { RootScreenProps } from "../../../navigation/types";
import { PreviewStep } from "../components/PreviewStep";
import { SourceStep } from "../components/SourceStep";
import { StageStep } from "../components/StageStep";
import { useImportPreview } from "../hooks/useImportPreview";

export function ImportOrderScreen({
  navigation,
  route,
}: RootScreenProps<"ImportOrder">) {
  const { t } = useTranslation("importer");
  const { sync } = useAppServices();
  const [pastedText, setPastedText] = useState("");
  const upload = useImportPreview(route.params.showId);
  const { dialog, leave } = useUnsavedChangesGuard(pastedText.trim() !== "");

  function showRunningOrder(snapshot: Snapshot) {
    sync.openShow(snapshot.show.id, snapshot);
    leave(() => navigation.popTo("MemberTabs", { screen: "Order" }));
  }

  function renderStep() {
    if (upload.isPending) {
      return (
        <Screen title={t("title")}>
          <LoadingState message={t("source.reading")} />
        </Screen>
      );
    }
    if (!upload.isSuccess) {
      return (
        <SourceStep
          pastedText={pastedText}
          failure={
            upload.isError
              ? {
                  error: upload.error,
                  retry: () => upload.mutate(upload.variables),
                }
              : null
          }
          onChangePastedText={setPastedText}
          onSubmit={(file) => upload.mutate({ file })}
        />
      );
    }
    const { file } = upload.variables;
    const { preview } = upload.data;
    return preview.needsStage && preview.rows.length > 0 ? (
      <StageStep
        {...upload.data}
        onSelect={(stageId) => upload.mutate({ file, stageId })}
        onStartOver={upload.reset}
      />
    ) : (
      <PreviewStep
        key={preview.importId}
        {...upload.data}
        fileName={file.name}
        onApplied={showRunningOrder}
        onPreviewAgain={() => upload.mutate(upload.variables)}
        onStartOver={upload.reset}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {dialog}
    </>
  );
}
