import { MINUTE_MS, parseInstant } from "../../models/instant";
import type { HelpRequest } from "../../models/protocol";
import { normalizeText } from "../../models/text";

const RATE_LIMIT_WINDOW_MS = MINUTE_MS;
const MAX_REQUEST_COUNT_PER_WINDOW = 3;
export const MAX_OPEN_HELP_REQUEST_COUNT = 5;

export type HelpStatus = "notSent" | "sent" | "noCrew" | "acknowledged";

export function getHelpStatus(
  request: HelpRequest,
  {
    isPending,
    isDeliveryOverdue,
  }: { isPending: boolean; isDeliveryOverdue: boolean },
): HelpStatus {
  if (request.state !== "open") return "acknowledged";
  if (request.isDelivered) return "sent";
  if (isPending) return "notSent";
  return isDeliveryOverdue ? "noCrew" : "sent";
}

/**
 * Why a new request is refused, given this screen's unresolved
 * `requests`. It includes the server's rules, whose refusal the artist would not see.
 */
export function getHelpRefusal(
  requests: HelpRequest[],
  reason: string,
  nowMs: number,
): "duplicate" | "tooFrequent" | "tooMany" | null {
  const recentRequests = requests.filter(
    ({ createdAt }) => nowMs - parseInstant(createdAt) < RATE_LIMIT_WINDOW_MS,
  );
  const openRequests = requests.filter(({ state }) => state === "open");
  const comparedReason = normalizeText(reason).toLowerCase();
  const isDuplicate = [...recentRequests, ...openRequests].some(
    (request) => request.reason.toLowerCase() === comparedReason,
  );
  if (isDuplicate) return "duplicate";
  if (openRequests.length >= MAX_OPEN_HELP_REQUEST_COUNT) return "tooMany";
  return recentRequests.length >= MAX_REQUEST_COUNT_PER_WINDOW
    ? "tooFrequent"
    : null;
}
