import { atom, useAtom } from "jotai";
import { useCallback, useMemo } from "react";

import { reorderPendingSets } from "../../../models/orderDrafts";
import type { Stage } from "../../../models/protocol";
import {
  getOrderSignature,
  getPendingSetIds,
  type OrderDraft,
  rebaseOrder,
} from "../services/orderDraft";

/** By stage id, so that a draft survives a visit to another stage. */
const orderDraftsAtom = atom<Record<string, OrderDraft | undefined>>({});

/** The stage's sets in their drafted order, rebased on its current list. */
export function useOrderDraft({ id: stageId, sets: savedSets }: Stage) {
  const [drafts, setDrafts] = useAtom(orderDraftsAtom);
  const draft = drafts[stageId];
  const signature = getOrderSignature(savedSets);
  const savedOrder = getPendingSetIds(savedSets).join();

  const sets = useMemo(
    () =>
      draft
        ? reorderPendingSets(
            savedSets,
            rebaseOrder(draft.pendingSetIds, getPendingSetIds(savedSets)),
          )
        : savedSets,
    [draft, savedSets],
  );

  const setOrder = useCallback(
    (pendingSetIds: string[] | null) =>
      setDrafts((currentDrafts) => ({
        ...currentDrafts,
        [stageId]:
          pendingSetIds && pendingSetIds.join() !== savedOrder
            ? { pendingSetIds, baseSignature: signature }
            : undefined,
      })),
    [savedOrder, setDrafts, signature, stageId],
  );

  return {
    sets,
    hasDraft: getPendingSetIds(sets).join() !== savedOrder,
    hasListChanged: draft !== undefined && draft.baseSignature !== signature,
    /** Null discards the draft. */
    setOrder,
  };
}
