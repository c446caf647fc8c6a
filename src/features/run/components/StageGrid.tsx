import { useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import type { Show, Stage } from "../../../models/protocol";
import { CARD_GAP, useGridLayout } from "../hooks/useGridLayout";
import { LocalLinkPrompt } from "./LocalLinkPrompt";
import { StageCard } from "./StageCard";

const INITIAL_ROW_COUNT = 3;

interface Props {
  show: Show;
  stages: Stage[];
  /** The card to scroll to. */
  targetStageId?: string;
  /** The operator touched the list, so it stops following the target. */
  onTouch(): void;
}

export function StageGrid({ show, stages, targetStageId, onTouch }: Props) {
  const { columnCount, cardWidth, gridWidth, controlLayout } = useGridLayout(
    stages.length,
  );
  const listRef = useRef<FlatList<Stage>>(null);
  const targetRowIndex = Math.floor(
    stages.findIndex(({ id }) => id === targetStageId) / columnCount,
  );

  function scrollToTarget() {
    if (targetRowIndex >= 0)
      listRef.current?.scrollToIndex({
        index: targetRowIndex,
        animated: false,
      });
  }

  useEffect(scrollToTarget, [targetRowIndex]);

  return (
    <FlatList
      // A FlatList cannot change its column count.
      key={columnCount}
      ref={listRef}
      data={stages}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      initialNumToRender={Math.max(INITIAL_ROW_COUNT, targetRowIndex + 1)}
      renderItem={({ item }) => (
        <StageCard
          show={show}
          stage={item}
          width={cardWidth}
          controlLayout={controlLayout}
        />
      )}
      ListHeaderComponent={LocalLinkPrompt}
      // A row that is not measured yet is reached by an estimate first, and exactly once the content has grown.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        })
      }
      onContentSizeChange={scrollToTarget}
      onTouchStart={onTouch}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { width: gridWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", paddingBottom: spacing.xs },
  row: { gap: CARD_GAP },
});
