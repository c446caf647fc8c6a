import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/FieldError";
import { Screen } from "../../../components/Screen";
import { TwoTapButton } from "../../../components/TwoTapButton";
import {
  getApiErrorMessage,
  getTextErrorMessage,
} from "../../../core/i18n/errorMessages";
import { stagesAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { PairedScreen } from "../../../models/protocol";
import { ReportedPreview } from "./ReportedPreview";
import { ResyncNotice } from "./ResyncNotice";
import { ScreenCueControls } from "./ScreenCueControls";
import { ScreenFields, type ScreenValues } from "./ScreenFields";
import { ScreenStatusChips } from "./ScreenStatusChips";

const MAX_PREVIEW_WIDTH = 400;
const MAX_PREVIEW_HEIGHT_RATIO = 0.3;

interface Props {
  screen: PairedScreen;
}

export function ScreenDetails({ screen }: Props) {
  const { t } = useTranslation(["pairedScreens", "common"]);
  const { api } = useAppServices();
  const showToast = useToast();
  const { width, height } = useWindowDimensions();
  const stages = useAtomValue(stagesAtom);
  const stage = stages.find(({ id }) => id === screen.stageId);

  // Only the edited fields are held, so another operator's change to the rest is kept.
  const [changes, setChanges] = useState<Partial<ScreenValues>>({});
  const values = {
    name: screen.name,
    role: screen.role,
    stageId: screen.stageId,
    ...changes,
  };
  const hasChanges =
    values.name !== screen.name ||
    values.role !== screen.role ||
    values.stageId !== screen.stageId;
  const nameError = getTextErrorMessage(
    values.name,
    MAX_SHORT_TEXT_LENGTH,
    t("field.nameEmpty"),
  );
  const { dialog, leave } = useUnsavedChangesGuard(hasChanges);

  const save = useMutation({
    mutationFn: () => api.updateScreen(screen.id, values),
    onSuccess: () => leave(),
  });
  const unpair = useMutation({
    mutationFn: () => api.deleteScreen(screen.id),
    onError: (error) => showToast({ message: getApiErrorMessage(error) }),
  });

  const stageOptions = [
    ...(screen.stageId !== null && !stage
      ? [
          {
            value: screen.stageId,
            label: t("stageOfOtherShow", { stageName: screen.stageName }),
          },
        ]
      : []),
    ...stages.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t("noStage") },
  ];
  return (
    <Screen
      title={screen.name}
      hasConnectionBanner
      footer={
        hasChanges && (
          <>
            {save.error && (
              <FieldError message={getApiErrorMessage(save.error)} />
            )}
            <TwoTapButton
              variant="primary"
              label={t("common:actions.save")}
              effect={t("saveEffect")}
              isDisabled={nameError !== null}
              isLoading={save.isPending}
              targetKey={JSON.stringify(values)}
              onConfirm={save.mutate}
            />
          </>
        )
      }
    >
      <View style={styles.status}>
        <ReportedPreview
          screen={screen}
          width={Math.min(
            MAX_PREVIEW_WIDTH,
            width - 2 * spacing.base,
            (height * MAX_PREVIEW_HEIGHT_RATIO * 16) / 9,
          )}
        />
        <ScreenStatusChips screen={screen} />
      </View>
      {stage ? (
        <ScreenCueControls screen={screen} stage={stage} />
      ) : (
        <AppText tone="muted">{t("noCueControls")}</AppText>
      )}
      <ResyncNotice screen={screen} />
      <ScreenFields
        values={values}
        onChange={(change) => setChanges({ ...changes, ...change })}
        stageOptions={stageOptions}
        nameError={nameError}
      />
      <TwoTapButton
        variant="danger"
        icon="link-variant-off"
        label={t("unpair")}
        effect={t("unpairEffect")}
        isLoading={unpair.isPending}
        onConfirm={unpair.mutate}
      />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center" },
});
