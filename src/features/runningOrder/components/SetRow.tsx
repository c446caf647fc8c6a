import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsActive } from "react-native-reorderable-list";

import { radius, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { layoutStyles } from "../../../components/layoutStyles";
import { Touchable } from "../../../components/Touchable";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { isLive, isPending } from "../../../models/stageSets";
import type { OrderRow } from "../services/orderRows";
import { DragHandle } from "./DragHandle";
import { LiveSetChip, LiveSetOutline } from "./LiveSetState";
import { ScheduleNote } from "./ScheduleNote";
import { SetDetails } from "./SetDetails";

interface Props extends OrderRow {
  /** Undefined puts the time above the artist. */
  timeColumnWidth: number | undefined;
  onOpen(setId: string): void;
  onLift(setId: string): void;
  onMove(setId: string, offset: number): void;
}

export const SetRow = memo(function SetRowContent({
  gapMinutes,
  timeColumnWidth,
  onOpen,
  onLift,
  onMove,
  ...detailsProps
}: Props) {
  const { t } = useTranslation("runningOrder");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter();
  const { set } = detailsProps;
  const isStacked = timeColumnWidth === undefined;
  const isLifted = useIsActive();
  const isDone = set.state === "done";
  const tone = isDone ? "muted" : "default";
  const moveActions = [
    { name: "moveUp", label: t("row.moveUp") },
    { name: "moveDown", label: t("row.moveDown") },
  ];

  function getGapText(minutes: number) {
    return minutes === 0
      ? t("gap.none")
      : t(minutes < 0 ? "gap.overlap" : "gap.changeover", {
          count: Math.abs(minutes),
        });
  }

  return (
    <View role="listitem">
      <View
        style={[
          styles.gap,
          { marginStart: (timeColumnWidth ?? 0) + spacing.md },
          isLifted && styles.hidden,
        ]}
      >
        {gapMinutes !== null && (
          <ScheduleNote
            text={getGapText(gapMinutes)}
            isWarning={gapMinutes < 0}
          />
        )}
      </View>
      <View
        style={[
          styles.row,
          !isDone && {
            backgroundColor: isLifted
              ? colors.primaryContainer
              : colors.surface,
          },
        ]}
      >
        <Touchable
          accessibilityActions={isPending(set) ? moveActions : undefined}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(set.id, nativeEvent.actionName === "moveUp" ? -1 : 1)
          }
          onPress={() => onOpen(set.id)}
          style={[styles.body, !isStacked && styles.columns]}
        >
          <AppText
            variant="titleMedium"
            tone={tone}
            style={[timeTextStyle, styles.time, { width: timeColumnWidth }]}
          >
            {formatTime(set.plannedStart)}
          </AppText>
          <View style={!isStacked && layoutStyles.fill}>
            <AppText variant="titleMedium" tone={tone} numberOfLines={2}>
              {set.artist}
            </AppText>
            <SetDetails {...detailsProps} />
          </View>
          {isLive(set) && <LiveSetChip set={set} />}
        </Touchable>
        {isLive(set) && <LiveSetOutline set={set} />}
        {isPending(set) && (
          <DragHandle
            artist={set.artist}
            onLift={() => onLift(set.id)}
            style={styles.handle}
          />
        )}
        {isDone && (
          <View style={styles.handle}>
            <Icon
              name={set.startedAt ? "check" : "skip-next-outline"}
              color={colors.onSurfaceVariant}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  gap: { paddingVertical: spacing.xs + spacing.xxs },
  row: {
    alignItems: "center",
    borderRadius: radius.button,
    flexDirection: "row",
  },
  body: {
    flex: 1,
    minHeight: sizes.control,
    padding: spacing.sm + spacing.xxs,
    paddingEnd: spacing.xs,
    paddingStart: spacing.md,
  },
  columns: { alignItems: "center", flexDirection: "row" },
  hidden: { opacity: 0 },
  time: { fontSize: 18 },
  handle: {
    alignItems: "center",
    height: sizes.control,
    justifyContent: "center",
    width: sizes.control,
  },
});
