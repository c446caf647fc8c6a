import { useInfiniteQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { pendingActionsAtom } from "../../../core/state/queue";
import { drawnStateAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import type { Stage } from "../../../models/protocol";
import { getCueHistory, getPendingCues } from "../cueHistory";

/** The server's pages, merged with the cues that this device already knows. */
export function useCueHistory(stage: Stage) {
  const { api, sync } = useAppServices();
  const { flashes } = useAtomValue(drawnStateAtom);
  const pendingActions = useAtomValue(pendingActionsAtom);
  const query = useInfiniteQuery({
    queryKey: ["cues", stage.id],
    queryFn: ({ pageParam }) => api.listCues(stage.id, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnMount: "always",
  });
  const { refetch } = query;

  useEffect(
    () =>
      sync.subscribeToEvents((event) => {
        if (event.name === "cue.sent" && event.payload.stageId === stage.id)
          refetch();
      }),
    [refetch, stage.id, sync],
  );

  const cues = getCueHistory(
    [
      ...(query.data?.pages.flatMap((page) => page.cues) ?? []),
      ...(stage.activeCue ? [stage.activeCue] : []),
      ...flashes,
      ...getPendingCues(pendingActions),
    ],
    stage.id,
  );
  return { cues, query };
}
