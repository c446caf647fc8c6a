import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Figures } from "../../../components/Figures";
import { Icon } from "../../../components/Icon";
import { layoutStyles } from "../../../components/layoutStyles";
import type { ImportPreview } from "../../../models/protocol";
import { countChanges } from "../previewGroups";
import { Remark } from "./Remark";

const MAX_LISTED_STAGE_COUNT = 5;

interface Props {
  preview: ImportPreview;
  fileName: string;
  onStartOver(): void;
}

function listNames(names: string[]): string {
  const text = names.slice(0, MAX_LISTED_STAGE_COUNT).join(", ");
  return names.length > MAX_LISTED_STAGE_COUNT ? `${text}, …` : text;
}

export function PreviewSummary({ preview, fileName, onStartOver }: Props) {
  const { t } = useTranslation("importer");
  const { create, update, unchanged, locked, invalid } = countChanges(preview);
  const { newStageNames, otherDayRowCount, notices } = preview;
  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <Icon name="file-table-outline" size={20} />
        <AppText
          variant="titleMedium"
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {fileName}
        </AppText>
        <Button
          label={t("preview.startOver")}
          accessibilityLabel={t("preview.startOverLabel")}
          variant="text"
          isCompact
          onPress={onStartOver}
          style={styles.startOver}
        />
      </View>
      <Figures
        figures={[
          { label: t("preview.figures.create"), value: create },
          { label: t("preview.figures.update"), value: update },
          { label: t("preview.figures.unchanged"), value: unchanged + locked },
          {
            label: t("preview.figures.invalid"),
            value: invalid,
            tone: invalid > 0 ? "overrun" : "default",
          },
        ]}
      />
      {invalid > 0 && (
        <Remark icon="alert-circle-outline" tone="overrun">
          {t("preview.invalidRows", { count: invalid })}
        </Remark>
      )}
      {notices.map((notice) => (
        <Remark key={notice} icon="information-outline" tone="default">
          {notice}
        </Remark>
      ))}
      {otherDayRowCount > 0 && (
        <Remark icon="calendar-remove-outline">
          {t("preview.otherDayRows", { count: otherDayRowCount })}
        </Remark>
      )}
      {locked > 0 && (
        <Remark icon="lock-outline">
          {t("preview.lockedRows", { count: locked })}
        </Remark>
      )}
      {newStageNames.length > 0 && (
        <Remark icon="plus-circle-outline">
          {t("preview.newStages", {
            count: newStageNames.length,
            names: listNames(newStageNames),
          })}
        </Remark>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  startOver: { marginEnd: -spacing.sm },
});
