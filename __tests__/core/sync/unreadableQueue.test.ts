import { pendingActionsAtom } from "../../../src/core/state/queue";
import { MEMBER } from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  RECONNECT_MS,
  sendSetCommand,
} from "../../support/createTestShow";

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  show = createTestShow();
  operator = await show.openOperator();
  operator.uplink.cut();
  await sendSetCommand(operator, "start");
});

/** Returns a function that makes the queue readable again. */
async function relaunchWithUnreadableQueue(): Promise<() => void> {
  const { storage } = operator.adapters;
  const { read } = storage;
  storage.read = (key) =>
    key === "queue" ? Promise.reject(new Error("I/O error")) : read(key);
  await operator.relaunch();
  return () => {
    storage.read = read;
  };
}

test("an action is refused while the stored queue is unreadable", async () => {
  await relaunchWithUnreadableQueue();
  expect(await sendSetCommand(operator, "skip", {}, 1)).toBe("unavailable");
});

test("an unreadable queue is not overwritten", async () => {
  const repairStorage = await relaunchWithUnreadableQueue();
  await sendSetCommand(operator, "skip", {}, 1);
  repairStorage();
  await operator.relaunch();
  expect(operator.read(pendingActionsAtom)).toMatchObject([
    { payload: { command: "start" } },
  ]);
});

test("a new action follows the stored ones once the queue is readable", async () => {
  const repairStorage = await relaunchWithUnreadableQueue();
  repairStorage();
  await sendSetCommand(operator, "skip", {}, 1);
  expect(operator.read(pendingActionsAtom)).toMatchObject([
    { payload: { command: "start" } },
    { payload: { command: "skip" } },
  ]);
});

test("a queue that was unreadable at launch is sent on the next connection", async () => {
  const repairStorage = await relaunchWithUnreadableQueue();
  repairStorage();
  operator.uplink.restore();
  await advanceTime(RECONNECT_MS);
  expect(show.getServerSet().state).toBe("running");
});

test("signing out erases an unreadable queue", async () => {
  const repairStorage = await relaunchWithUnreadableQueue();
  await operator.services.session.signOut();
  repairStorage();
  await operator.relaunch();
  expect(operator.read(pendingActionsAtom)).toEqual([]);
});

test("an invalid entry does not discard the other queued actions", async () => {
  const { storage } = operator.adapters;
  const storedQueue = JSON.parse((await storage.read("queue"))!);
  storedQueue.value.pendingActions.unshift({ name: "unknown" });
  await storage.write("queue", JSON.stringify(storedQueue));
  await operator.relaunch();
  expect(operator.read(pendingActionsAtom)).toMatchObject([
    { payload: { command: "start" } },
  ]);
});

describe("after a launch with an unreadable keychain", () => {
  beforeEach(async () => {
    const { secureStorage } = operator.adapters;
    const { read } = secureStorage;
    secureStorage.read = () => Promise.reject(new Error("I/O error"));
    await operator.relaunch();
    secureStorage.read = read;
    operator.uplink.restore();
  });

  async function signInAs(email: string) {
    await operator.services.session.signIn(email, "000000");
    await advanceTime(RECONNECT_MS);
  }

  test("the queue is sent when the same member signs in", async () => {
    await signInAs(MEMBER.email);
    expect(show.getServerSet().state).toBe("running");
  });

  test("the queue is not sent when another member signs in", async () => {
    const email = "theo@northlight.example";
    show.server.members.push({ ...MEMBER, id: "member-theo", email });
    await signInAs(email);
    expect(show.getServerSet().state).toBe("pending");
  });
});
