import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { StateChip } from "../../../components/StateChip";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { parseInstant, SECOND_MS } from "../../../models/instant";
import type { PreviewItem } from "../previewGroups";
import { Remark } from "./Remark";

const CHIPS = {
  create: { icon: "plus", tone: "primary" },
  update: { icon: "pencil", tone: "primary" },
  locked: { icon: "lock", tone: "muted" },
  invalid: { icon: "close", tone: "overrun" },
  kept: { icon: "help", tone: "muted" },
  deleted: { icon: "trash-can-outline", tone: "overrun" },
} as const;

interface Props {
  item: PreviewItem;
  timeZone: string;
  hasStageName: boolean;
  isDeleted: boolean;
}

function joinParts(parts: unknown[]): string {
  return parts.filter(Boolean).join(" · ");
}

export const PreviewRow = memo(function PreviewRowContent({
  item,
  timeZone,
  hasStageName,
  isDeleted,
}: Props) {
  const { t } = useTranslation(["importer", "common"]);
  const formatTime = useTimeFormatter(timeZone);
  const formatMinutes = (seconds: number) =>
    t("common:minutes", { count: Math.round(seconds / 60) });
  const { plannedStart, durationSeconds, lineNumber, errors } = item;
  const missingChange = isDeleted ? "deleted" : "kept";
  const change = item.change === "missing" ? missingChange : item.change;

  const endMs =
    plannedStart &&
    durationSeconds &&
    parseInstant(plannedStart) + durationSeconds * SECOND_MS;
  const details = joinParts([
    durationSeconds && formatMinutes(durationSeconds),
    hasStageName && item.stageName,
    errors.length === 0 && lineNumber && t("row.line", { lineNumber }),
  ]);
  const previousValues = joinParts([
    item.previousPlannedStart && formatTime(item.previousPlannedStart),
    item.previousDurationSeconds && formatMinutes(item.previousDurationSeconds),
    item.previousStageName,
  ]);

  return (
    <Card accessible role="listitem" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.times}>
          <AppText variant="titleMedium" style={timeTextStyle}>
            {plannedStart ? formatTime(plannedStart) : "––:––"}
          </AppText>
          {endMs ? (
            <AppText tone="muted" style={timeTextStyle}>
              {formatTime(endMs)}
            </AppText>
          ) : null}
        </View>
        <View style={layoutStyles.fill}>
          <AppText
            variant="titleMedium"
            tone={item.artist && !isDeleted ? "default" : "muted"}
            style={isDeleted && styles.deletedText}
          >
            {item.artist || t("row.noArtist")}
          </AppText>
          <View style={styles.details}>
            <AppText tone="muted" style={styles.detailText}>
              {details}
            </AppText>
            {change !== "unchanged" && (
              <StateChip label={t(`row.change.${change}`)} {...CHIPS[change]} />
            )}
          </View>
        </View>
      </View>
      {previousValues ? (
        <Remark icon="history">
          {t(change === "locked" ? "row.current" : "row.previous", {
            values: previousValues,
          })}
        </Remark>
      ) : null}
      {errors.map((error) => (
        <Remark key={error} icon="alert-circle-outline" tone="overrun">
          {error}
        </Remark>
      ))}
      {item.warnings.map((warning) => (
        <Remark key={warning} icon="alert-outline" tone="warning">
          {warning}
        </Remark>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: "row", gap: spacing.md },
  details: {
    alignItems: "center",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.xs,
  },
  detailText: { flexShrink: 1 },
  times: { gap: spacing.xxs, minWidth: 44 },
  deletedText: { textDecorationLine: "line-through" },
});
