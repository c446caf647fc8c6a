import { act, screen } from "@testing-library/react-native";

import {
  buildScreen,
  buildSnapshot,
  buildStage,
  SHOW_ID,
} from "../../support/builders";
import {
  fillField,
  getField,
  openTab,
  pressButton,
  pressTwice,
} from "../../support/controlSteps";
import { buildReportingScreen } from "../../support/displayBuilders";
import { advanceTime, renderApp } from "../../support/renderApp";

const mainStage = buildStage();
const tent = buildStage({ name: "Forest Tent", position: 1 });

async function renderEmergencyTab() {
  const app = await renderApp({
    snapshot: buildSnapshot({ stages: [mainStage, tent] }),
  });
  await openTab(app.user, "Emergency");
  return {
    ...app,
    getEmergencies: () => app.server.getState(SHOW_ID).emergencies,
  };
}

test("a starting text goes to the chosen stage after two taps", async () => {
  const { user, getEmergencies } = await renderEmergencyTab();
  await user.press(screen.getByRole("radio", { name: "Forest Tent" }));
  await pressButton(user, "Medical");
  await pressTwice(user, "Send to Forest Tent");
  expect(getEmergencies()).toMatchObject([
    { stageId: tent.id, text: expect.stringContaining("Medical incident") },
  ]);
});

test.each([
  ["", "Write a message, or pick one below."],
  ["a".repeat(201), "Use 200 characters or fewer."],
])(
  "a message of the wrong length is refused with the text kept (%#)",
  async (text, expectedError) => {
    const { user } = await renderEmergencyTab();
    await fillField(user, "Message", text);
    await pressButton(user, "Send to all stages");
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Tap again/ })).toBeNull();
    expect(getField("Message").props.value).toBe(text);
  },
);

test("a chosen stage that is removed does not widen to all stages", async () => {
  const { user, server } = await renderEmergencyTab();
  await user.press(screen.getByRole("radio", { name: "Forest Tent" }));
  server.putShow(buildSnapshot({ stages: [mainStage] }));
  await advanceTime();
  expect(screen.getByText(/Choose where to send it/)).toBeOnTheScreen();
});

test("the receipt names a screen that is not showing it", async () => {
  const { user, server } = await renderEmergencyTab();
  server.putScreen(buildScreen({ stageId: tent.id, name: "Tent wedge" }));
  await pressButton(user, "Evacuate");
  await pressTwice(user, "Send to all stages");
  await advanceTime(4000);
  expect(screen.getByText(/On 0 of 1 screen.*Tent wedge/)).toBeOnTheScreen();
});

test("the receipt names every missing screen on request", async () => {
  const { user, server } = await renderEmergencyTab();
  for (const name of ["A", "B", "C", "D", "E"])
    server.putScreen(buildScreen({ stageId: tent.id, name }));
  await pressButton(user, "Evacuate");
  await pressTwice(user, "Send to all stages");
  await advanceTime(4000);
  await pressButton(user, "Name all 5");
  expect(screen.getByText(/Not on A, B, C, D, E/)).toBeOnTheScreen();
});

test("the armed Send quotes the message", async () => {
  const { user } = await renderEmergencyTab();
  await fillField(user, "Message", "Use gate four.");
  await pressButton(user, "Send to all stages");
  expect(
    screen.getByRole("button", { name: /^Tap again.*Use gate four/ }),
  ).toBeOnTheScreen();
});

test("a starting text keeps what was typed", async () => {
  const { user } = await renderEmergencyTab();
  await fillField(user, "Message", "Use gate four.");
  await pressButton(user, "Medical");
  expect(getField("Message")).toHaveDisplayValue(
    "Medical incident in the crowd. Stop playing. Use gate four.",
  );
});

test("a starting text replaces the previous one", async () => {
  const { user } = await renderEmergencyTab();
  await pressButton(user, "Evacuate");
  await pressButton(user, "Medical");
  expect(getField("Message")).toHaveDisplayValue(
    "Medical incident in the crowd. Stop playing.",
  );
});

test("the newest active emergency is listed first", async () => {
  const { user } = await renderEmergencyTab();
  for (const text of ["Alarm 1", "Alarm 2"]) {
    await fillField(user, "Message", text);
    await pressTwice(user, "Send to all stages");
  }
  expect(
    screen.getAllByText(/^Alarm/).map(({ props }) => props.children),
  ).toEqual(["Alarm 2", "Alarm 1"]);
});

describe("a clear", () => {
  async function renderShownEmergency() {
    const app = await renderEmergencyTab();
    await pressButton(app.user, "Evacuate");
    await pressTwice(app.user, "Send to all stages");
    const wedge = buildReportingScreen(
      tent,
      { emergencies: app.getEmergencies() },
      { name: "Tent wedge" },
    );
    app.server.putScreen(wedge);
    await advanceTime();
    return { ...app, wedge };
  }

  test("that is only queued names the screens that still show the emergency", async () => {
    const { user, uplink } = await renderShownEmergency();
    await act(() => uplink.cut());
    await pressTwice(user, "Clear emergency");
    await advanceTime(3000);
    expect(screen.getByText(/hasn’t reached Tent wedge/)).toBeOnTheScreen();
  });

  test("that every screen confirms leaves no warning", async () => {
    const { user, server, wedge } = await renderShownEmergency();
    await pressTwice(user, "Clear emergency");
    server.putScreen(buildReportingScreen(tent, {}, { id: wedge.id }));
    await advanceTime();
    await advanceTime(3000);
    expect(screen.queryByText(/may still be showing/)).toBeNull();
  });
});
