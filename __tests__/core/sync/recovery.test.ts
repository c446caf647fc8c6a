import { connectionAtom } from "../../../src/core/state/connection";
import {
  droppedNoticesAtom,
  pendingActionsAtom,
} from "../../../src/core/state/queue";
import { sessionAtom } from "../../../src/core/state/session";
import { emergenciesAtom } from "../../../src/core/state/show";
import { createSetDraft } from "../../../src/models/setDrafts";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getDrawnSet,
  RECONNECT_MS,
} from "../../support/createTestShow";
import { CLEAR_DRAFT, RAISE_DRAFT } from "../../support/emergencyDrafts";

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  show = createTestShow();
  operator = await show.openOperator();
});

const rejectOperation = () => Promise.reject(new Error("I/O error"));

/** Returns the names of the requests on sockets that are opened after this call. */
function recordRequestNames(): string[] {
  const requestNames: string[] = [];
  const { server } = operator.adapters;
  const { openSocket } = server;
  server.openSocket = (token, handlers) => {
    const socket = openSocket(token, handlers);
    return {
      ...socket,
      request(name, payload) {
        requestNames.push(name);
        return socket.request(name, payload);
      },
    };
  };
  return requestNames;
}

test("a launch with unreadable storage restores the session", async () => {
  operator.adapters.storage.read = rejectOperation;
  await operator.relaunch();
  expect(operator.read(sessionAtom).kind).toBe("member");
});

test("a launch with an unreadable keychain starts signed out", async () => {
  operator.adapters.secureStorage.read = rejectOperation;
  await operator.relaunch();
  expect(operator.read(sessionAtom).kind).toBe("signedOut");
});

test("a storage failure after an acknowledgement keeps the connection", async () => {
  await operator.services.sync.sendAction(
    createSetDraft(getDrawnSet(operator), "start"),
  );
  operator.adapters.storage.write = rejectOperation;
  await advanceTime();
  expect(operator.read(pendingActionsAtom)).toHaveLength(1);
  expect(operator.read(connectionAtom)).toBe("online");
});

test("a repeated acknowledgement does not restore a cleared emergency of another show", async () => {
  operator.uplink.losesAcknowledgements = true;
  await operator.services.sync.sendAction(RAISE_DRAFT);
  await advanceTime();
  operator.uplink.cut();
  operator.services.sync.openShow(null);
  show.server.sendAction(CLEAR_DRAFT);
  operator.uplink.losesAcknowledgements = false;
  operator.uplink.restore();
  await advanceTime(RECONNECT_MS);
  expect(operator.read(emergenciesAtom)).toEqual([]);
});

test("stale queued actions share the snapshot of the reconnection", async () => {
  operator.uplink.cut();
  for (const setIndex of [0, 1, 2]) {
    const draft = createSetDraft(getDrawnSet(operator, setIndex), "skip");
    await operator.services.sync.sendAction(draft);
    show.server.sendAction(draft);
  }
  const requestNames = recordRequestNames();
  operator.uplink.restore();
  await advanceTime(RECONNECT_MS);
  expect(operator.read(droppedNoticesAtom)).toHaveLength(3);
  expect(requestNames.filter((name) => name === "show.join")).toHaveLength(1);
});

test("a network change does not abandon a connection that is loading its state", async () => {
  operator.uplink.cut();
  operator.uplink.restore();
  operator.uplink.latencyMs = 200;
  const requestNames = recordRequestNames();
  await advanceTime(2000);
  operator.adapters.network.setStatus({ isConnected: true, isWifi: false });
  await advanceTime(10_000);
  expect(requestNames.filter((name) => name === "show.join")).toHaveLength(1);
});
