import { applySnapshot } from "../../models/applyEvent";
import { mergeEmergency } from "../../models/mergeRecords";
import type {
  ErrorAcknowledgement,
  MemberHelloAcknowledgement,
  ScreenHelloAcknowledgement,
  ShowJoinAcknowledgement,
  Snapshot,
} from "../../models/protocol";
import type { Store } from "../CoreContext";
import {
  type ActiveSession,
  getScreenDetails,
  sessionAtom,
} from "../state/session";
import { openShowIdAtom } from "../state/show";
import type { FetchState } from "./createConfirmedState";
import type { ServerConnection } from "./createServerConnection";
import { replaceScreens } from "./screenDirectory";

/** Throws a refusal after restarting the connection, whose next handshake tells an outage from a revocation. */
function unwrapAcknowledgement<Value extends object>(
  connection: ServerConnection,
  acknowledgement: Value | ErrorAcknowledgement,
): Value {
  if (!("error" in acknowledgement)) return acknowledgement;
  connection.restart();
  throw new Error(
    `the server refused a state request with ${acknowledgement.error}`,
  );
}

async function requestHello<Value extends object>(
  connection: ServerConnection,
  name: string,
): Promise<Value> {
  return unwrapAcknowledgement(
    connection,
    await connection.request<Value | ErrorAcknowledgement>(name, {}),
  );
}

function updateSession(store: Store, session: ActiveSession): void {
  if (JSON.stringify(session) !== JSON.stringify(store.get(sessionAtom)))
    store.set(sessionAtom, session);
}

async function joinOpenShow(
  store: Store,
  connection: ServerConnection,
): Promise<Snapshot | null> {
  const showId = store.get(openShowIdAtom);
  if (showId === null) return null;
  const acknowledgement = await connection.request<
    ShowJoinAcknowledgement | ErrorAcknowledgement
  >("show.join", { showId });
  if ("error" in acknowledgement && acknowledgement.error === "not_found") {
    if (store.get(openShowIdAtom) === showId) store.set(openShowIdAtom, null);
    return null;
  }
  return unwrapAcknowledgement(connection, acknowledgement).snapshot;
}

async function fetchMemberState(
  store: Store,
  connection: ServerConnection,
): ReturnType<FetchState> {
  const [hello, snapshot] = await Promise.all([
    requestHello<MemberHelloAcknowledgement>(connection, "member.hello"),
    joinOpenShow(store, connection),
  ]);
  updateSession(store, { kind: "member", member: hello.member });
  replaceScreens(store, hello.screens);
  return (state) => {
    const organizationState = hello.emergencies.reduce(mergeEmergency, {
      ...state,
      show: null,
      stages: [],
      emergencies: [],
      helpRequests: hello.helpRequests,
    });
    return snapshot
      ? applySnapshot(organizationState, snapshot)
      : organizationState;
  };
}

async function fetchScreenState(
  store: Store,
  connection: ServerConnection,
): ReturnType<FetchState> {
  const { screen, snapshot, helpRequests } =
    await requestHello<ScreenHelloAcknowledgement>(connection, "screen.hello");
  updateSession(store, { kind: "screen", screen: getScreenDetails(screen) });
  return (state) => {
    const screenState = {
      ...state,
      show: null,
      stages: [],
      emergencies: [],
      helpRequests,
    };
    return snapshot ? applySnapshot(screenState, snapshot) : screenState;
  };
}

export function fetchState(
  store: Store,
  connection: ServerConnection,
): ReturnType<FetchState> {
  return store.get(sessionAtom).kind === "screen"
    ? fetchScreenState(store, connection)
    : fetchMemberState(store, connection);
}
