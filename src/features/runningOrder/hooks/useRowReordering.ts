import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import {
  type ReorderableListReorderEvent,
  reorderItems,
} from "react-native-reorderable-list";

import { useAppServices } from "../../../hooks/useAppServices";
import { moveItem } from "../../../models/moveItem";
import type { StageSet } from "../../../models/protocol";
import { getPendingSetIds } from "../services/orderDraft";

/** Turns drags and screen reader actions on the listed `sets` into a new pending order. */
export function useRowReordering(
  sets: StageSet[],
  onReorder: (pendingSetIds: string[]) => void,
) {
  const { t } = useTranslation("runningOrder");
  const { haptics } = useAppServices().adapters;
  const liftedSetIdRef = useRef<string>(undefined);
  // The list resets its rows only on a render, and a drop may leave the order unchanged.
  const [dropCount, setDropCount] = useState(0);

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

  const liftSet = useCallback(
    (setId: string) => {
      liftedSetIdRef.current = setId;
      haptics.trigger("selection");
    },
    [haptics],
  );

  function dropSet({ from, to }: ReorderableListReorderEvent) {
    const latest = latestRef.current;
    setDropCount((count) => count + 1);
    // Another operator's change during the drag can put a different set at `from`.
    if (latest.sets[from]?.id === liftedSetIdRef.current) {
      latest.onReorder(getPendingSetIds(reorderItems(latest.sets, from, to)));
    }
  }

  return { dropCount, dropSet, liftSet, moveSet };
}
