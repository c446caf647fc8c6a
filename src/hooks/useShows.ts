import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { SHOWS_QUERY_KEY } from "../core/api/queryKeys";
import { runInBackground } from "../core/logError";
import { useAppServices } from "./useAppServices";

export function useShows() {
  const { api } = useAppServices();
  return useQuery({
    queryKey: SHOWS_QUERY_KEY,
    queryFn: api.listShows,
    select: ({ shows }) => shows,
  });
}

/** Returns a function that refetches the list in the background. */
export function useRefreshShows(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      runInBackground(
        "Refetching shows",
        queryClient.invalidateQueries({ queryKey: SHOWS_QUERY_KEY }),
      ),
    [queryClient],
  );
}
