import { randomUUID } from "node:crypto";

import type { ServerGateway } from "../../src/core/adapters/ServerGateway";
import type { ActionDraft } from "../../src/models/Action";
import type { ServerEvent } from "../../src/models/applyEvent";
import { isEmergencyForStage } from "../../src/models/displayContent";
import { mergeHelpRequest } from "../../src/models/mergeRecords";
import type {
  Member,
  PairedScreen,
  ScreenReport,
  Snapshot,
  UnauthorizedReason,
} from "../../src/models/protocol";
import { isLive } from "../../src/models/stageSets";
import { MEMBER } from "./builders";
import {
  createFakeDatabase,
  type WireAction,
} from "./fakeServer/createFakeDatabase";
import { createFakeHttp, type Routes } from "./fakeServer/createFakeHttp";
import {
  type AcceptSocket,
  createFakeUplink,
  type SocketPeer,
} from "./fakeServer/createFakeUplink";

interface Client extends SocketPeer {
  /** A member's or a screen's id. It is also the token. */
  id: string;
  showId: string | null;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

/**
 * An in-process server for one organization. Any sign-in code is accepted for a
 * member's address, and a screen's pair code is its id.
 */
export function createFakeServer() {
  const database = createFakeDatabase();
  const members: Member[] = [MEMBER];
  const screens = new Map<string, PairedScreen>();
  const revocations = new Map<string, UnauthorizedReason>();
  const clients = new Set<Client>();
  const requestLog: string[] = [];

  function isReceiver(client: Client, { name, payload }: ServerEvent): boolean {
    const screen = screens.get(client.id);
    if (
      name === "set.updated" ||
      name === "order.changed" ||
      name === "cue.sent"
    ) {
      return screen
        ? screen.stageId === payload.stageId
        : client.showId === database.findShowId(payload.stageId);
    }
    if (!screen || name === "show.updated") return true;
    if (name === "help.updated")
      return payload.helpRequest.screenId === screen.id;
    const isEmergency =
      name === "emergency.raised" || name === "emergency.cleared";
    return (
      isEmergency &&
      isEmergencyForStage(payload.emergency, screen.showId, screen.stageId)
    );
  }

  function broadcast(event: ServerEvent): void {
    clients.forEach(
      (client) =>
        isReceiver(client, event) && client.emit(event.name, event.payload),
    );
  }

  function putScreen(screen: PairedScreen): PairedScreen {
    screens.set(screen.id, screen);
    broadcast({
      name: "screen.status",
      payload: { screens: [screen], removedScreenIds: [] },
    });
    return screen;
  }

  function receiveAction(senderId: string, action: WireAction) {
    const relayedScreenId =
      action.name === "help.request" ? action.payload.screenId : undefined;
    const screen = screens.get(relayedScreenId ?? senderId);
    const name =
      screen?.name ??
      members.find(({ id }) => id === senderId)?.displayName ??
      "Theo";
    const { result, isNew } = database.applyAction(
      action,
      { id: screen?.id ?? senderId, name },
      screen?.stageId ?? null,
    );
    if (isNew && "events" in result) result.events.forEach(broadcast);
    return result;
  }

  function markDelivered(helpRequestId: string): void {
    const state = database.getState(null);
    const helpRequest = {
      ...state.helpRequests.find(({ id }) => id === helpRequestId)!,
      isDelivered: true,
    };
    database.setRecords(mergeHelpRequest(state, helpRequest));
    broadcast({ name: "help.updated", payload: { helpRequest } });
  }

  function handleEvent(
    client: Client,
    name: string,
    payload: unknown,
  ): unknown {
    const screen = screens.get(client.id)!;
    const { emergencies, helpRequests } = database.getState(null);
    switch (name) {
      case "clock.sync":
        return { serverTime: new Date().toISOString() };
      case "member.hello":
        return {
          member: members.find(({ id }) => id === client.id),
          screens: [...screens.values()],
          emergencies,
          helpRequests,
        };
      case "show.join": {
        client.showId = (payload as { showId: string }).showId;
        const snapshot = database.getSnapshot(client.showId);
        return snapshot ? { snapshot } : { error: "not_found" };
      }
      case "screen.hello":
        return {
          screen,
          snapshot: database.getSnapshot(screen.showId, screen),
          helpRequests: helpRequests.filter(
            ({ screenId }) => screenId === screen.id,
          ),
        };
      case "screen.report":
        return putScreen({ ...screen, report: payload as ScreenReport });
      case "help.receive":
        return markDelivered(
          (payload as { helpRequestId: string }).helpRequestId,
        );
      default:
        return receiveAction(client.id, { name, payload } as WireAction);
    }
  }

  const acceptSocket: AcceptSocket = (token, peer) => {
    const reason = revocations.get(token);
    if (reason) {
      peer.disconnect({ code: "unauthorized", reason });
      return null;
    }
    const client: Client = { ...peer, id: token, showId: null };
    clients.add(client);
    peer.emit("connection.ready", {});
    return {
      handleEvent: (name, payload) => handleEvent(client, name, payload),
      handleClose: () => clients.delete(client),
    };
  };

  const routes: Routes = {
    "POST /auth/code": ({ body: { email } }) =>
      members.some((member) => member.email === email)
        ? undefined
        : { error: { code: "not_invited", message: "not invited" } },
    "POST /auth/verify": ({ body: { email } }) => {
      const member = members.find((other) => other.email === email);
      return { token: member?.id, member };
    },
    "POST /auth/sign-out": () => undefined,
    "POST /screens/pair": ({ body: { code } }) =>
      screens.has(code)
        ? { token: code, screen: screens.get(code) }
        : { error: { code: "code_invalid", message: "invalid code" } },
    "POST /screens/unpair": () => undefined,
    "GET /shows": () => ({
      shows: [...database.shows.values()].map(({ show, stages }) => {
        const sets = stages.flatMap((stage) => stage.sets);
        return {
          ...show,
          stageNames: stages.map(({ name }) => name),
          setCount: sets.length,
          isLive: sets.some(isLive),
        };
      }),
    }),
  };

  return {
    members,
    /** Assign to add or replace an HTTP route. */
    routes,
    requestLog,
    results: database.results,
    getState: database.getState,
    /** Replaces emergencies or help requests. It emits nothing, so call it before connecting. */
    setRecords: database.setRecords,
    getScreen: (screenId: string) => screens.get(screenId),
    putScreen,
    broadcast,
    putShow({ show, stages, emergencies }: Snapshot) {
      database.shows.set(show.id, { show, stages });
      database.setRecords({
        emergencies: [...database.getState(null).emergencies, ...emergencies],
      });
      broadcast({ name: "show.updated", payload: { showId: show.id } });
      broadcast({ name: "shows.changed", payload: {} });
    },
    /** Applies an action as a screen, or by default as another member, Theo. */
    sendAction(draft: ActionDraft, senderId: string = randomUUID()) {
      const payload = {
        ...draft.payload,
        actionId: randomUUID(),
        issuedAt: new Date().toISOString(),
      };
      return receiveAction(senderId, {
        name: draft.name,
        payload,
      } as WireAction);
    },
    revoke(id: string, reason: UnauthorizedReason) {
      revocations.set(id, reason);
      clients.forEach((client) => client.id === id && client.disconnect());
    },
    /** Returns one device's gateway, and the uplink with which a test disconnects it. */
    connectDevice() {
      const uplink = createFakeUplink(acceptSocket);
      const gateway: ServerGateway = {
        http: createFakeHttp(routes, () => uplink.isUp, requestLog),
        openSocket: uplink.openSocket,
      };
      return { gateway, uplink };
    },
  };
}
