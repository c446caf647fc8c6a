import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { pendingActionsAtom } from "../../../core/state/queue";
import { ownHelpRequestsAtom } from "../displayAtoms";
import { getHelpStatus } from "../helpStatus";

const DELIVERY_TIMEOUT_MS = 4000;

/** The progress of this screen's latest unresolved request. Null when it has none. */
export function useHelpStatus() {
  const request = useAtomValue(ownHelpRequestsAtom).at(-1);
  const requestId = request?.id;
  const isPending = useAtomValue(pendingActionsAtom).some(
    ({ name, payload }) =>
      name === "help.request" && payload.helpRequestId === requestId,
  );
  const [overdueRequestId, setOverdueRequestId] = useState<string>();

  // Counts from the server's acknowledgement, which can be long after `createdAt`.
  useEffect(() => {
    if (requestId === undefined || isPending) return;
    const timeout = setTimeout(
      () => setOverdueRequestId(requestId),
      DELIVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isPending, requestId]);

  if (!request) return null;
  const isDeliveryOverdue = overdueRequestId === requestId;
  return {
    status: getHelpStatus(request, { isPending, isDeliveryOverdue }),
    handledByName: request.handledByName,
  };
}
