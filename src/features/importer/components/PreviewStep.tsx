import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { layoutStyles } from "../../../components/layoutStyles";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import type { ImportPreview, Snapshot } from "../../../models/protocol";
import { groupPreview } from "../previewGroups";
import { ApplyFooter } from "./ApplyFooter";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

const GROUP_ICONS = {
  problems: "alert-outline",
  changes: "pencil-outline",
  stage: undefined,
} as const;

interface Props {
  preview: ImportPreview;
  snapshot: Snapshot;
  fileName: string;
  onApplied(snapshot: Snapshot): void;
  onPreviewAgain(): void;
  onStartOver(): void;
}

export function PreviewStep({
  preview,
  snapshot: { show, stages },
  fileName,
  onApplied,
  onPreviewAgain,
  onStartOver,
}: Props) {
  const { t } = useTranslation("importer");
  const groups = useMemo(
    () => groupPreview(preview, stages),
    [preview, stages],
  );
  const [groupIndex, setGroupIndex] = useState(0);
  const [isDeletingMissingSets, setIsDeletingMissingSets] = useState(false);
  const group = groups[groupIndex];
  const missingSetCount = preview.missingSets.length;

  const header = (
    <View style={styles.header}>
      <PreviewSummary
        preview={preview}
        fileName={fileName}
        onStartOver={onStartOver}
      />
      {preview.rows.length === 0 && (
        <Notice
          icon="calendar-alert"
          tone="warning"
          message={t("preview.noRows")}
        />
      )}
      {missingSetCount > 0 && (
        <Card style={styles.switchCard}>
          <SwitchRow
            title={t("preview.deleteMissing", { count: missingSetCount })}
            description={t("preview.deleteMissingDescription")}
            value={isDeletingMissingSets}
            onChange={setIsDeletingMissingSets}
          />
        </Card>
      )}
      <ChoiceChips
        label={t("preview.groups")}
        options={groups.map(({ kind, stageName, items }, index) => ({
          value: index,
          icon: GROUP_ICONS[kind],
          label: t("preview.group", {
            name: kind === "stage" ? stageName : t(`preview.${kind}`),
            count: items.length,
          }),
        }))}
        value={groupIndex}
        onChange={setGroupIndex}
        isScrollable
      />
    </View>
  );

  return (
    <Screen
      title={t("preview.title")}
      subtitle={show.name}
      isScrollable={false}
      footer={
        <ApplyFooter
          showId={show.id}
          preview={preview}
          deleteMissingSets={isDeletingMissingSets}
          onApplied={onApplied}
          onPreviewAgain={onPreviewAgain}
        />
      }
    >
      <FlatList
        data={group?.items}
        renderItem={({ item }) => (
          <PreviewRow
            item={item}
            timeZone={show.timeZone}
            hasStageName={group?.kind !== "stage"}
            isDeleted={item.change === "missing" && isDeletingMissingSets}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={layoutStyles.column}
        windowSize={7}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  switchCard: { paddingVertical: spacing.xs },
});
