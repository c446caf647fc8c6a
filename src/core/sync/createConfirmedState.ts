import { applyEvent, type ServerEvent } from "../../models/applyEvent";
import { mergeEmergency } from "../../models/mergeRecords";
import {
  EMPTY_SHOW_STATE,
  findStage,
  type ShowState,
} from "../../models/ShowState";
import type { CoreContext } from "../CoreContext";
import { logError, runInBackground } from "../logError";
import { confirmedStateAtom } from "../state/show";
import { createConfirmedStateStorage } from "../storage/createConfirmedStateStorage";

/** Asks the server for everything, and returns the function that puts it into a state. */
export type FetchState = () => Promise<(state: ShowState) => ShowState>;

export interface ConfirmedState {
  restore(): Promise<void>;
  erase(): Promise<void>;
  /** Calls made while a fetch is under way share one further fetch. */
  refresh(): Promise<void>;
  receiveEvent(event: ServerEvent): void;
  /** Resolves once every received event is applied and stored. */
  waitUntilStored(): Promise<void>;
}

/** The local link can deliver a newer stage or an emergency while the server's snapshot is in transit. */
function keepNewerRecords(
  fetchedState: ShowState,
  currentState: ShowState,
  stateAtRequest: ShowState,
): ShowState {
  const stages = fetchedState.stages.map((stage) => {
    const currentStage = findStage(currentState, stage.id);
    const hasArrivedSince =
      currentStage !== undefined &&
      currentStage !== findStage(stateAtRequest, stage.id);
    return hasArrivedSince && currentStage.revision > stage.revision
      ? currentStage
      : stage;
  });
  return currentState.emergencies
    .filter((emergency) => !stateAtRequest.emergencies.includes(emergency))
    .reduce(mergeEmergency, { ...fetchedState, stages });
}

/** Keeps `confirmedStateAtom` equal to the server's state, and stored. */
export function createConfirmedState(
  { adapters, store }: CoreContext,
  fetchState: FetchState,
  onEventApplied: (event: ServerEvent) => void,
): ConfirmedState {
  const storage = createConfirmedStateStorage(adapters.storage);
  let bufferedEvents: ServerEvent[] | null = null;
  let activeRefresh: Promise<void> | null = null;
  let isRefreshRequested = false;
  let lastWrite: Promise<void> = Promise.resolve();

  function receiveEvent(event: ServerEvent): void {
    if (bufferedEvents) {
      bufferedEvents.push(event);
      return;
    }
    const nextState = applyEvent(store.get(confirmedStateAtom), event);
    if (nextState) store.set(confirmedStateAtom, nextState);
    else runInBackground(`Fetching a snapshot after ${event.name}`, refresh());
    onEventApplied(event);
  }

  async function runRefreshes(): Promise<void> {
    try {
      while (isRefreshRequested) {
        isRefreshRequested = false;
        const stateAtRequest = store.get(confirmedStateAtom);
        const events: ServerEvent[] = (bufferedEvents = []);
        const applyFetched = await fetchState();
        store.set(confirmedStateAtom, (state) =>
          keepNewerRecords(applyFetched(state), state, stateAtRequest),
        );
        bufferedEvents = null;
        events.forEach(receiveEvent);
      }
    } finally {
      bufferedEvents = null;
      activeRefresh = null;
    }
  }

  function refresh(): Promise<void> {
    isRefreshRequested = true;
    activeRefresh ??= runRefreshes();
    return activeRefresh;
  }

  return {
    async restore() {
      store.set(confirmedStateAtom, await storage.read());
      store.sub(confirmedStateAtom, () => {
        lastWrite = storage
          .write(store.get(confirmedStateAtom))
          .catch((error: unknown) =>
            logError("Storing the confirmed state", error),
          );
      });
    },
    erase() {
      store.set(confirmedStateAtom, EMPTY_SHOW_STATE);
      return lastWrite;
    },
    refresh,
    receiveEvent,
    async waitUntilStored() {
      await activeRefresh;
      await lastWrite;
    },
  };
}
