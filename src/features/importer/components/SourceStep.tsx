import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import type { PickedFile } from "../../../core/adapters/DeviceAdapters";
import { logError } from "../../../core/logError";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import { getImportErrorMessage, isFileError } from "../importErrors";
import { SheetIllustration } from "./SheetIllustration";

interface Props {
  pastedText: string;
  failure: { error: Error; retry(): void } | null;
  onChangePastedText(text: string): void;
  onSubmit(file: PickedFile): void;
}

export function SourceStep({
  pastedText,
  failure,
  onChangePastedText,
  onSubmit,
}: Props) {
  const { t } = useTranslation(["importer", "common"]);
  const { files } = useAppServices().adapters;
  const showToast = useToast();

  async function pickFile() {
    try {
      const file = await files.pickSpreadsheet();
      if (file) {
        onSubmit(file);
      }
    } catch (error) {
      logError("Picking a file", error);
      showToast({ message: t("source.pickFailed") });
    }
  }

  // React Native's FormData attaches only files on disk, so the text is a plain field.
  function submitPastedText() {
    onSubmit({
      name: t("source.pastedRows"),
      sizeBytes: null,
      appendTo: (form, fieldName) => form.append(fieldName, pastedText),
    });
  }

  return (
    <Screen
      title={t("title")}
      footer={
        pastedText.trim() !== "" && (
          <Button
            label={t("source.previewRows")}
            variant="primary"
            onPress={submitPastedText}
          />
        )
      }
    >
      {failure && (
        <Notice
          icon="alert-circle-outline"
          tone="overrun"
          title={t("source.failed")}
          message={getImportErrorMessage(failure.error)}
        />
      )}
      {failure && !isFileError(failure.error) && (
        <Button
          label={t("common:actions.retry")}
          icon="refresh"
          isCompact
          onPress={failure.retry}
        />
      )}
      <Card style={styles.card}>
        {!failure && <SheetIllustration />}
        <View style={styles.text}>
          <AppText role="heading" variant="titleLarge">
            {t("source.title")}
          </AppText>
          <AppText tone="muted">{t("source.message")}</AppText>
        </View>
        <Button
          label={t("source.chooseFile")}
          icon="file-table-outline"
          variant="primary"
          onPress={pickFile}
        />
        <AppText variant="bodySmall" tone="muted" style={styles.formats}>
          {t("source.formats")}
        </AppText>
      </Card>
      <TextField
        label={t("source.pasteLabel")}
        placeholder={t("source.pastePlaceholder")}
        value={pastedText}
        onChangeText={onChangePastedText}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        numberOfLines={6}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.base },
  text: { gap: spacing.xs },
  formats: { marginTop: -spacing.sm, textAlign: "center" },
});
