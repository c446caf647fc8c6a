import type { ActionDraft, Actor } from "../../models/Action";
import { applySnapshot, type ServerEvent } from "../../models/applyEvent";
import { createAction } from "../../models/createAction";
import { trimDisplayContent } from "../../models/displayContent";
import type {
  ActionError,
  ScreenReport,
  Snapshot,
} from "../../models/protocol";
import type { Unsubscribe } from "../adapters/subscription";
import type { CoreContext } from "../CoreContext";
import { logError, runInBackground } from "../logError";
import { oldRaiseIdsAtom } from "../state/queue";
import { ownReportAtom } from "../state/screens";
import { type Session, sessionAtom } from "../state/session";
import { confirmedStateAtom, openShowIdAtom } from "../state/show";
import type { SyncEngine } from "./createSyncEngine";

export interface SyncService {
  /**
   * Stores the action, then draws and sends it. Resolves to null, or to why the rules refuse it.
   * With `waitForServer`, an online device also waits for the server's answer.
   */
  sendAction(
    draft: ActionDraft,
    options?: { waitForServer?: boolean },
  ): Promise<ActionError | null>;
  /** `snapshot` is drawn at once, before the socket has joined the show. */
  openShow(showId: string | null, snapshot?: Snapshot): void;
  /** Fetches the confirmed state again. Does nothing while offline. */
  refresh(): Promise<void>;
  reportScreen(report: Omit<ScreenReport, "localAddress">): void;
  applyDroppedAgain(noticeId: string): Promise<ActionError | null>;
  dismissNotice(noticeId: string): Promise<void>;
  /** Lets an old queued emergency be sent. */
  releaseHeldAction(actionId: string): void;
  subscribeToEvents(listener: (event: ServerEvent) => void): Unsubscribe;
}

function getActor(session: Session): Actor | null {
  if (session.kind === "member")
    return { id: session.member.id, name: session.member.displayName };
  return session.kind === "screen"
    ? { id: session.screen.id, name: session.screen.name }
    : null;
}

function reportStorageFailure(error: unknown): ActionError {
  logError("Storing the queue", error);
  return "unavailable";
}

/** What screens and components may ask of the sync engine. */
export function createSyncService(
  { store, clock, createId }: CoreContext,
  engine: SyncEngine,
): SyncService {
  async function refresh(): Promise<void> {
    if (!engine.isSocketReady()) return;
    await engine.confirmedState
      .refresh()
      .catch((error: unknown) => logError("Fetching a snapshot", error));
  }

  return {
    async sendAction(draft, { waitForServer = false } = {}) {
      const actor = getActor(store.get(sessionAtom));
      if (!actor) return "forbidden";
      const origin = { actionId: createId(), actor, nowMs: clock.getNowMs() };
      const error = await engine.queue
        .enqueue((state) => createAction(state, draft, origin))
        .catch(reportStorageFailure);
      return (
        error ??
        (waitForServer ? engine.sender.waitForResult(origin.actionId) : null)
      );
    },
    openShow(showId, snapshot) {
      if (snapshot)
        store.set(confirmedStateAtom, (state) =>
          applySnapshot(state, snapshot),
        );
      store.set(openShowIdAtom, showId);
      runInBackground("Opening a show", refresh());
    },
    refresh,
    reportScreen({ content, flashId }) {
      const report = { content: trimDisplayContent(content), flashId };
      if (JSON.stringify(report) !== JSON.stringify(store.get(ownReportAtom)))
        store.set(ownReportAtom, report);
    },
    applyDroppedAgain: (noticeId) =>
      engine.queue.requeueNotice(noticeId).catch(reportStorageFailure),
    dismissNotice: engine.queue.dismissNotice,
    releaseHeldAction: (actionId) =>
      store.set(oldRaiseIdsAtom, (ids) => ids.filter((id) => id !== actionId)),
    subscribeToEvents: engine.events.subscribe,
  };
}
