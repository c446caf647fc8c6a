import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { getMinutesPastCurfew } from "../../../models/schedule";
import { useExpectedStarts } from "../hooks/useExpectedStarts";
import { useRowReordering } from "../hooks/useRowReordering";
import { createOrderRows, type OrderRow } from "../services/orderRows";
import { ScheduleNote } from "./ScheduleNote";
import { SetRow } from "./SetRow";

/** More finished sets than this are collapsed, so that the list opens near the live one. */
const VISIBLE_FINISHED_COUNT = 2;
/** In viewport heights. Every mounted row takes part in a drag's animation. */
const WINDOW_SIZE = 5;
const LIFTED_ROW_STYLE = { opacity: 1 };

interface Props {
  show: Show;
  stage: Stage;
  /** `stage.sets` in their drafted order. */
  sets: StageSet[];
  onReorder(pendingSetIds: string[]): void;
}

export function SetList({ show, stage, sets, onReorder }: Props) {
  const { t } = useTranslation("runningOrder");
  const navigation = useNavigation();
  const { locale } = useAppServices().adapters;
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const draftStage = useMemo(() => ({ ...stage, sets }), [stage, sets]);
  const expectedStarts = useExpectedStarts(draftStage, show);
  const minutesPastCurfew = useClockValue((nowMs) =>
    getMinutesPastCurfew(draftStage, show, nowMs),
  );
  const firstUnfinishedIndex = sets.findIndex(({ state }) => state !== "done");
  const hiddenCount = isExpanded
    ? 0
    : Math.max(0, firstUnfinishedIndex - VISIBLE_FINISHED_COUNT);
  const rows = useMemo(
    () => createOrderRows(sets, stage.sets, expectedStarts).slice(hiddenCount),
    [expectedStarts, hiddenCount, sets, stage.sets],
  );
  const { dropCount, dropSet, liftSet, moveSet } = useRowReordering(
    sets.slice(hiddenCount),
    onReorder,
  );

  const openSet = useCallback(
    (setId: string) =>
      navigation.navigate("SetForm", { stageId: stage.id, setId }),
    [navigation, stage.id],
  );
  const timeColumnWidth = useIsLargeText()
    ? undefined
    : (locale.uses24HourClock() ? 62 : 82) * fontScale;
  const renderRow = useCallback(
    ({ item }: { item: OrderRow }) => (
      <SetRow
        {...item}
        timeColumnWidth={timeColumnWidth}
        onOpen={openSet}
        onLift={liftSet}
        onMove={moveSet}
      />
    ),
    [liftSet, moveSet, openSet, timeColumnWidth],
  );

  return (
    <ReorderableList
      role="list"
      aria-label={stage.name}
      data={rows}
      extraData={dropCount}
      // The list caches offsets by index, so a row whose saved index changes must be measured again.
      keyExtractor={({ set, savedPosition }) =>
        `${set.id}:${savedPosition - hiddenCount}`
      }
      renderItem={renderRow}
      onReorder={dropSet}
      shouldUpdateActiveItem
      cellAnimations={LIFTED_ROW_STYLE}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      ListHeaderComponent={
        hiddenCount > 0 ? (
          <Button
            isCompact
            variant="text"
            icon="history"
            label={t("showEarlier", { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        ) : undefined
      }
      ListFooterComponent={
        minutesPastCurfew > 0 ? (
          <View
            style={[
              styles.curfew,
              { marginStart: (timeColumnWidth ?? 0) + spacing.md },
            ]}
          >
            <ScheduleNote
              isWarning
              text={t("pastCurfew", { count: minutesPastCurfew })}
            />
          </View>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  curfew: { marginTop: spacing.sm },
});
