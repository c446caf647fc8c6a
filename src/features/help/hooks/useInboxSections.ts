import { useAtomValue } from "jotai";
import { useState } from "react";

import { helpRequestsAtom } from "../../../core/state/show";
import { parseInstant } from "../../../models/instant";

/**
 * Cards are oldest first, so a new request moves no button. A request resolved
 * while the inbox is open keeps its card as long as an unresolved one follows:
 * that one's Resolve, a single tap, would otherwise move under the finger.
 */
export function useInboxSections() {
  const [cardIds, setCardIds] = useState<string[]>([]);
  const requests = [...useAtomValue(helpRequestsAtom)].sort(
    (left, right) =>
      parseInstant(left.createdAt) - parseInstant(right.createdAt),
  );
  const lastUnresolvedIndex = requests
    .map(({ state }) => state !== "resolved")
    .lastIndexOf(true);
  const cardRequests = requests
    .slice(0, lastUnresolvedIndex + 1)
    .filter(({ id, state }) => state !== "resolved" || cardIds.includes(id));
  const nextCardIds = cardRequests.map(({ id }) => id);
  if (nextCardIds.join() !== cardIds.join()) setCardIds(nextCardIds);
  return {
    cardRequests,
    historyRequests: requests
      .filter(({ id }) => !nextCardIds.includes(id))
      .reverse(),
  };
}
