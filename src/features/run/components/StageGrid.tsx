import { useEffect, useRef } from "react";
import { FlatList, useWindowDimensions } from "react-native";

import { useCardGrid } from "../../../hooks/useCardGrid";
import type { Show, Stage } from "../../../models/protocol";
import { getControlLayout } from "../services/controlLayout";
import { PermissionPrompt } from "./PermissionPrompt";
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
  const { cardWidth, columnCount, listProps } = useCardGrid(stages.length);
  const controlLayout = getControlLayout(
    cardWidth,
    useWindowDimensions().fontScale,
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
      key={columnCount}
      ref={listRef}
      data={stages}
      {...listProps}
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
      ListHeaderComponent={PermissionPrompt}
      // A row that is not measured yet is reached by an estimate first, and exactly once the content has grown.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        })
      }
      onContentSizeChange={scrollToTarget}
      onTouchStart={onTouch}
    />
  );
}
