import { useEffect } from "react";

import { runInBackground } from "../../../core/logError";
import { useAppServices } from "../../../hooks/useAppServices";

const LOGGED_EVENT_PATTERN = /^(set|order|cue|show|emergency|help)\./;

/** Keeps a query current while other operators run the open show. */
export function useRefetchOnShowChange(refetch: () => Promise<unknown>) {
  const { sync } = useAppServices();
  useEffect(
    () =>
      sync.subscribeToEvents(({ name }) => {
        if (LOGGED_EVENT_PATTERN.test(name)) {
          runInBackground("Refetching after a show event", refetch());
        }
      }),
    [sync, refetch],
  );
}
