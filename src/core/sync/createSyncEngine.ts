import type { ServerEvent } from "../../models/applyEvent";
import { MINUTE_MS, parseInstant } from "../../models/instant";
import {
  removeOtherDevicesCommands,
  removeSupersededCommands,
} from "../../models/OperatorOverlay";
import type {
  ApiErrorBody,
  ClockSyncAcknowledgement,
  ErrorAcknowledgement,
} from "../../models/protocol";
import {
  combineSubscriptions,
  createEmitter,
  type Emitter,
  type Unsubscribe,
} from "../adapters/subscription";
import type { CoreContext } from "../CoreContext";
import { runInBackground } from "../logError";
import { clockOffsetAtom } from "../state/clock";
import { connectionAtom } from "../state/connection";
import { confirmedStateAtom, operatorOverlaysAtom } from "../state/show";
import { sampleClock } from "../time/sampleClock";
import { watchWallClock } from "../time/watchWallClock";
import { type ActionQueue, createActionQueue } from "./createActionQueue";
import { type ActionSender, createActionSender } from "./createActionSender";
import {
  type ConfirmedState,
  createConfirmedState,
} from "./createConfirmedState";
import { createServerConnection } from "./createServerConnection";
import { fetchState } from "./fetchState";
import { applyScreenStatus, watchServerSilence } from "./screenDirectory";
import { sendHelpReceipts, sendScreenReports } from "./sendReceipts";

const CLOCK_SAMPLE_COUNT = 3;
const CLOCK_SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

export interface SyncEngine {
  queue: ActionQueue;
  sender: ActionSender;
  confirmedState: ConfirmedState;
  /** Emits each server event after it is applied. An acknowledgement can repeat a broadcast. */
  events: Emitter<ServerEvent>;
  isSocketReady(): boolean;
  /** Stays connected as `token` until the returned function is called. */
  connect(token: string): Unsubscribe;
}

/** Joins the connection, the confirmed state and the queue. Members and screens share it. */
export function createSyncEngine(
  context: CoreContext,
  onUnauthorized: (token: string, refusal: ApiErrorBody) => void,
): SyncEngine {
  const { adapters, store } = context;
  const events = createEmitter<ServerEvent>();
  const queue = createActionQueue(context);
  const confirmedState = createConfirmedState(
    context,
    () => fetchState(store, connection),
    handleAppliedEvent,
  );
  const connection = createServerConnection(context, {
    async onReady() {
      await synchronizeClock();
      // Repeats the launch's read if that failed.
      await queue.restore();
      await confirmedState.refresh();
    },
    onEvent: confirmedState.receiveEvent,
    onUnauthorized,
  });

  function handleAppliedEvent(event: ServerEvent): void {
    const { name, payload } = event;
    if (name === "screen.status") applyScreenStatus(store, payload);
    if (name === "screen.resync") {
      // The sender reached the server, so none of its own commands is pending.
      store.set(operatorOverlaysAtom, (overlays) =>
        removeOtherDevicesCommands(overlays, null),
      );
    }
    events.emit(event);
  }

  async function synchronizeClock(): Promise<void> {
    const { offsetMs, remoteTimeMs } = await sampleClock(
      adapters.clock,
      readServerTimeMs,
      CLOCK_SAMPLE_COUNT,
    );
    store.set(clockOffsetAtom, { offsetMs, sampledAtMs: remoteTimeMs });
  }

  async function readServerTimeMs(): Promise<number> {
    const acknowledgement = await connection.request<
      ClockSyncAcknowledgement | ErrorAcknowledgement
    >("clock.sync", {});
    if ("error" in acknowledgement)
      throw new Error(
        `the server refused clock.sync with ${acknowledgement.error}`,
      );
    return parseInstant(acknowledgement.serverTime);
  }

  /** A half-open socket fails the clock request, which restarts the connection. */
  function checkConnection(): void {
    if (connection.isReady())
      runInBackground("Sampling the server's clock", synchronizeClock());
    else if (store.get(connectionAtom) === "offline") connection.reconnectNow();
  }

  store.sub(confirmedStateAtom, () =>
    store.set(operatorOverlaysAtom, (overlays) =>
      removeSupersededCommands(overlays, store.get(confirmedStateAtom)),
    ),
  );
  watchServerSilence(context);
  sendScreenReports(store, connection);
  sendHelpReceipts(store, connection);

  return {
    queue,
    sender: createActionSender(context, connection, queue, confirmedState),
    confirmedState,
    events,
    isSocketReady: connection.isReady,
    connect(token) {
      connection.start(token);
      const interval = setInterval(checkConnection, CLOCK_SAMPLE_INTERVAL_MS);
      return combineSubscriptions(
        () => clearInterval(interval),
        connection.stop,
        watchWallClock(context, checkConnection),
        adapters.network.subscribe(checkConnection),
        adapters.appActivity.subscribe(
          (isForeground) => isForeground && checkConnection(),
        ),
      );
    },
  };
}
