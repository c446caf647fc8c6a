import type { Store } from "../CoreContext";
import { connectionAtom } from "../state/connection";
import { ownFullReportAtom } from "../state/screens";
import { sessionAtom } from "../state/session";
import { confirmedStateAtom } from "../state/show";
import type { ServerConnection } from "./createServerConnection";

const REPORT_DELAY_MS = 100;

/** On a screen: tells the server what is drawn, after each change and each reconnection. */
export function sendScreenReports(
  store: Store,
  connection: ServerConnection,
): void {
  let isScheduled = false;

  function scheduleReport(): void {
    if (
      isScheduled ||
      store.get(connectionAtom) !== "online" ||
      !store.get(ownFullReportAtom)
    )
      return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      const report = store.get(ownFullReportAtom);
      if (report) connection.send("screen.report", report);
    }, REPORT_DELAY_MS);
  }

  store.sub(ownFullReportAtom, scheduleReport);
  store.sub(connectionAtom, scheduleReport);
}

/** On a member's device: tells the server which help requests arrived, so that the artist sees "Sent". */
export function sendHelpReceipts(
  store: Store,
  connection: ServerConnection,
): void {
  const sentRequestIds = new Set<string>();

  function sendNewReceipts(): void {
    if (store.get(connectionAtom) !== "online") return sentRequestIds.clear();
    if (store.get(sessionAtom).kind !== "member") return;
    for (const { id, isDelivered, state } of store.get(confirmedStateAtom)
      .helpRequests) {
      if (isDelivered || state !== "open" || sentRequestIds.has(id)) continue;
      sentRequestIds.add(id);
      connection.send("help.receive", { helpRequestId: id });
    }
  }

  store.sub(confirmedStateAtom, sendNewReceipts);
  store.sub(connectionAtom, sendNewReceipts);
}
