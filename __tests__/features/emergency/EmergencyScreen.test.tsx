import { screen } from "@testing-library/react-native";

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
