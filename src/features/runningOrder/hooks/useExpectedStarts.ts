import { useMemo } from "react";

import { useClockValue } from "../../../hooks/useClockValue";
import { floorToMinute } from "../../../models/instant";
import type { Stage } from "../../../models/protocol";
import { getExpectedSlots } from "../../../models/schedule";
import { getShowDate, type ShowDay } from "../../../models/showTime";
import { findLiveSet, isPending } from "../../../models/stageSets";

/**
 * Maps each pending set's id to its expected start. Every start follows from
 * the first, so this re-renders only when that one moves to another minute.
 */
export function useExpectedStarts(
  stage: Stage,
  day: ShowDay,
): Map<string, number> {
  const firstStartMs = useClockValue((nowMs) => {
    const [firstSlot] = getExpectedSlots(stage, nowMs);
    const isShowOver =
      getShowDate(nowMs, day.timeZone) > day.date && !findLiveSet(stage.sets);
    return firstSlot && !isShowOver ? floorToMinute(firstSlot.startMs) : null;
  });
  return useMemo(() => {
    const pendingStage = { ...stage, sets: stage.sets.filter(isPending) };
    const slots =
      firstStartMs === null ? [] : getExpectedSlots(pendingStage, firstStartMs);
    return new Map(slots.map(({ set, startMs }) => [set.id, startMs]));
  }, [firstStartMs, stage]);
}
