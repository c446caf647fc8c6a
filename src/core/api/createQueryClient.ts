import { QueryClient } from "@tanstack/react-query";

import type { Store } from "../CoreContext";
import { runInBackground } from "../logError";
import { connectionAtom } from "../state/connection";
import type { SyncEngine } from "../sync/createSyncEngine";
import { SHOWS_QUERY_KEY } from "./queryKeys";

/** Caches the lists that are read over HTTP. The socket says when they are out of date. */
export function createQueryClient(
  store: Store,
  engine: SyncEngine,
): QueryClient {
  const queryClient = new QueryClient({
    // A failure shows at once with a Retry button, and a reconnection refetches.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  });
  store.sub(connectionAtom, () => {
    if (store.get(connectionAtom) === "online")
      runInBackground("Refetching lists", queryClient.invalidateQueries());
  });
  engine.events.subscribe(({ name }) => {
    if (name === "shows.changed")
      runInBackground(
        "Refetching shows",
        queryClient.invalidateQueries({ queryKey: SHOWS_QUERY_KEY }),
      );
  });
  return queryClient;
}
