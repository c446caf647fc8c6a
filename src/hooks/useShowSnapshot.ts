import { useQuery } from "@tanstack/react-query";

import { SHOWS_QUERY_KEY } from "../core/api/queryKeys";
import { useAppServices } from "./useAppServices";

/** Reads any show over HTTP, whether or not it is the open one. */
export function useShowSnapshot(showId: string) {
  const { api } = useAppServices();
  return useQuery({
    queryKey: [...SHOWS_QUERY_KEY, showId],
    queryFn: () => api.getSnapshot(showId),
  });
}
