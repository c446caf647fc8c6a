import { act, screen } from "@testing-library/react-native";

import { createSetDraft } from "../../src/models/setDrafts";
import {
  buildEmergency,
  buildSet,
  buildSnapshot,
  buildStage,
} from "../support/builders";
import {
  getButton,
  openTab,
  pressButton,
  pressTwice,
} from "../support/controlSteps";
import { advanceTime, renderApp } from "../support/renderApp";

function getSelectedTab() {
  return screen.getByRole("tab", { selected: true });
}

test("nothing is drawn while the session is restored", async () => {
  await renderApp({
    arrange({ adapters }) {
      adapters.secureStorage.read = () => new Promise(() => {});
    },
  });

  expect(screen.queryAllByRole("button")).toEqual([]);
});

test("a launch with an open show lands on Run", async () => {
  await renderApp({ snapshot: buildSnapshot() });

  expect(getSelectedTab()).toHaveAccessibleName("Run");
});

test.each([
  ["setcall://emergency", "Emergency"],
  ["setcall://run/5e7ca110-0000-4000-8000-000000000009", "Run"],
  ["setcall://unknown", "Shows"],
])("the launch link %s opens the %s tab", async (url, expectedTab) => {
  await renderApp({
    arrange({ adapters }) {
      adapters.deepLinks.initialUrl = url;
    },
  });

  expect(getSelectedTab()).toHaveAccessibleName(expectedTab);
});

test("a link to a tab closes the route above the tabs", async () => {
  const { adapters, user } = await renderApp();
  await pressButton(user, "Settings");

  await act(() => adapters.deepLinks.openUrl("setcall://emergency"));

  expect(
    screen.getAllByRole("tab", { includeHiddenElements: true }),
  ).toHaveLength(5);
  expect(getSelectedTab()).toHaveAccessibleName("Emergency");
});

test("a member's link is ignored while signed out", async () => {
  const { adapters } = await renderApp({ session: "signedOut" });

  await act(() => adapters.deepLinks.openUrl("setcall://help"));

  expect(getButton("Sign in")).toBeOnTheScreen();
});

test("the emergency banner opens the Emergency tab", async () => {
  const { user } = await renderApp({
    snapshot: buildSnapshot({ emergencies: [buildEmergency()] }),
  });
  await openTab(user, "Shows");

  await pressButton(user, /Emergency active/);

  expect(getSelectedTab()).toHaveAccessibleName("Emergency");
});

describe("with two pending sets on the Order tab", () => {
  const stage = buildStage({
    sets: [buildSet({ artist: "Dune Radio" }), buildSet()],
  });

  async function openFirstSet() {
    const device = await renderApp({
      snapshot: buildSnapshot({ stages: [stage] }),
    });
    await openTab(device.user, "Order");
    await pressButton(device.user, /Dune Radio/);
    return device;
  }

  test("navigation disarms a control", async () => {
    const { user } = await openFirstSet();
    await pressButton(user, "Move down");
    await pressButton(user, "Save order");

    await openTab(user, "Shows");
    await openTab(user, "Order");

    expect(screen.queryByText("Tap again")).toBeNull();
  });

  test("a queued action that the server refuses is reported in a toast", async () => {
    const { server, uplink, user } = await openFirstSet();
    await act(() => uplink.cut());
    await pressTwice(user, "Skip");
    server.sendAction(createSetDraft(stage.sets[0]!, "start"));

    await act(() => uplink.restore());
    await advanceTime(5000);

    expect(
      screen.getByText("Changed by another operator. 1 change wasn’t applied."),
    ).toBeOnTheScreen();
  });

  test("no toast repeats a refusal that the open queue shows", async () => {
    const { server, uplink, user } = await openFirstSet();
    await act(() => uplink.cut());
    await pressTwice(user, "Skip");
    await pressButton(user, /No internet/);
    server.sendAction(createSetDraft(stage.sets[0]!, "start"));

    await act(() => uplink.restore());
    await advanceTime(5000);

    expect(getButton("Apply again")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
  });
});
