import { useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { moveItem } from "../../../models/moveItem";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { getMinutesPastCurfew } from "../../../models/schedule";
import { useExpectedStarts } from "../hooks/useExpectedStarts";
import { getPendingSetIds } from "../services/orderDraft";
import { createOrderRows, type OrderRow } from "../services/orderRows";
import { ScheduleNote } from "./ScheduleNote";
import { SetRow } from "./SetRow";

/** More finished sets than this are collapsed, so that the list opens near the live one. */
const VISIBLE_FINISHED_COUNT = 2;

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
  const { haptics, locale } = useAppServices().adapters;
  const { fontScale } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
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

  // Rows are memoized, so their callbacks read the current order through a ref.
  const latestRef = useRef({ sets, onReorder });
  useLayoutEffect(() => {
    latestRef.current = { sets, onReorder };
  });
  const moveSet = useCallback(
    (setId: string, offset: number) => {
      const latest = latestRef.current;
      const setIds = moveItem(getPendingSetIds(latest.sets), setId, offset);
      latest.onReorder(setIds);
      AccessibilityInfo.announceForAccessibility(
        t("row.moved", {
          number: setIds.indexOf(setId) + 1,
          count: setIds.length,
        }),
      );
    },
    [t],
  );
  const openSet = useCallback(
    (setId: string) =>
      navigation.navigate("SetForm", { stageId: stage.id, setId }),
    [navigation, stage.id],
  );
  const timeColumnWidth = (locale.uses24HourClock() ? 62 : 82) * fontScale;
  const renderRow = useCallback(
    ({ item }: { item: OrderRow }) => (
      <SetRow
        {...item}
        timeColumnWidth={timeColumnWidth}
        onOpen={openSet}
        onMove={moveSet}
      />
    ),
    [moveSet, openSet, timeColumnWidth],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          icon="history"
          label={t("showEarlier", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View role="list" aria-label={stage.name}>
        <Sortable.Grid
          customHandle
          columns={1}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          activeItemScale={1.02}
          dragActivationDelay={100}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragStart={() => haptics.trigger("selection")}
          onDragEnd={({ data }) =>
            onReorder(getPendingSetIds(data.map(({ set }) => set)))
          }
        />
      </View>
      {minutesPastCurfew > 0 && (
        <View
          style={[styles.curfew, { marginStart: timeColumnWidth + spacing.md }]}
        >
          <ScheduleNote
            isWarning
            text={t("pastCurfew", { count: minutesPastCurfew })}
          />
        </View>
      )}
    </Animated.ScrollView>
  );
}

function getRowKey({ set }: OrderRow): string {
  return set.id;
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  curfew: { marginTop: spacing.sm },
});
