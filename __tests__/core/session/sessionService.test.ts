import { sessionAtom } from "../../../src/core/state/session";
import { MEMBER } from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import { advanceTime, createTestShow } from "../../support/createTestShow";

function recordStoredValues(values: Map<string, string>) {
  return ({ adapters }: TestDevice) => {
    adapters.storage.write = async (key, value) => {
      values.set(key, value);
    };
    adapters.storage.remove = async (key) => {
      values.delete(key);
    };
  };
}

test("a relaunch with no network restores the session", async () => {
  const operator = await createTestShow().openOperator();
  operator.uplink.cut();
  await operator.relaunch();
  await advanceTime(60_000);
  expect(operator.read(sessionAtom)).toEqual({
    kind: "member",
    member: MEMBER,
  });
});

test("a revoked session ends with its reason", async () => {
  const show = createTestShow();
  const operator = await show.openOperator();
  show.server.revoke(MEMBER.id, "deactivated");
  await advanceTime(1000);
  expect(operator.read(sessionAtom)).toEqual({
    kind: "signedOut",
    ending: { kind: "member", reason: "deactivated" },
  });
});

test("a revoked session leaves none of the organization's data in storage", async () => {
  const show = createTestShow();
  const values = new Map<string, string>();
  await show.openOperator("Ana", recordStoredValues(values));
  const getStoredText = () => [...values.values()].join();
  expect(getStoredText()).toContain("Paper Lanterns");
  show.server.revoke(MEMBER.id, "revoked");
  await advanceTime(1000);
  expect(getStoredText()).not.toMatch(/Northlight|Paper Lanterns/);
});

test("link keys are stored only in the keychain", async () => {
  const show = createTestShow();
  const values = new Map<string, string>();
  const screen = await show.openScreen();
  const operator = await show.openOperator("Ana", recordStoredValues(values));
  const { linkKey } = show.server.getScreen(screen.host)!;
  expect(await operator.adapters.secureStorage.read("knownScreens")).toContain(
    linkKey,
  );
  expect([...values.values()].join()).not.toContain(linkKey);
});

test("signing out offline removes the token from the device", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const operator = await createTestShow().openOperator();
  operator.uplink.cut();
  await operator.services.session.signOut();
  await operator.relaunch();
  expect(operator.read(sessionAtom)).toEqual({
    kind: "signedOut",
    ending: null,
  });
});
