import { toastAtom } from "../../../src/atoms/toastAtom";
import { startTeamAlerts } from "../../../src/features/alerts/startTeamAlerts";
import { buildScreen, MEMBER } from "../../support/builders";
import type { TestDevice } from "../../support/createTestDevice";
import { advanceTime, createTestShow } from "../../support/createTestShow";
import { RAISE_DRAFT } from "../../support/emergencyDrafts";

let show: ReturnType<typeof createTestShow>;
let operator: TestDevice;

beforeEach(async () => {
  show = createTestShow();
  operator = await show.openOperator("Ana", ({ services }) =>
    startTeamAlerts(services),
  );
});

async function requestHelp() {
  const screen = show.server.putScreen(buildScreen({ stageId: show.stage.id }));
  show.server.sendAction(
    { name: "help.request", payload: { helpRequestId: "mic", reason: "mic" } },
    screen.id,
  );
  await advanceTime();
}

test("a help request shows a notification that opens the inbox", async () => {
  await requestHelp();
  expect(operator.adapters.notifications.shown).toMatchObject([
    { title: "Help needed: Main Stage", url: "setcall://help" },
  ]);
});

test("with notifications denied, the toast still shows", async () => {
  operator.adapters.notifications.permission = "denied";
  await requestHelp();
  expect(operator.read(toastAtom)?.message).toContain("mic");
});

test("the push service is told once, across a reconnection", async () => {
  await requestHelp();
  operator.uplink.cut();
  operator.uplink.restore();
  await advanceTime(3000);
  expect(operator.adapters.pushService.sent).toMatchObject([
    { memberIds: [MEMBER.id] },
  ]);
});

test("another member's Acknowledge withdraws the notification", async () => {
  await requestHelp();
  show.server.sendAction({
    name: "help.update",
    payload: { helpRequestId: "mic", state: "acknowledged" },
  });
  await advanceTime();
  expect(operator.adapters.notifications.shown).toEqual([]);
});

test("another member's emergency is announced", async () => {
  show.server.sendAction(RAISE_DRAFT);
  await advanceTime();
  expect(operator.adapters.notifications.shown).toMatchObject([
    { title: "Emergency: All stages" },
  ]);
});

test("an operator's own emergency is not announced to them", async () => {
  await operator.services.sync.sendAction(RAISE_DRAFT);
  await advanceTime();
  expect(operator.adapters.notifications.shown).toEqual([]);
});

test("signing out withdraws every notification", async () => {
  await requestHelp();
  await operator.services.session.signOut();
  expect(operator.adapters.notifications.shown).toEqual([]);
});
