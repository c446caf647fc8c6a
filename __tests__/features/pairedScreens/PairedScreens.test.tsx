import { act, screen } from "@testing-library/react-native";

import {
  getDisplayContent,
  trimDisplayContent,
} from "../../../src/models/displayContent";
import type { StageSet } from "../../../src/models/protocol";
import {
  buildScreen,
  buildSet,
  buildSnapshot,
  buildStage,
  buildState,
  getInstant,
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

const set = buildSet();
const stage = buildStage({ sets: [set] });
const monitor = buildScreen({ stageId: stage.id });

async function renderScreensTab(reportedSet: StageSet = set) {
  const reportedState = buildState({
    stages: [buildStage({ id: stage.id, sets: [reportedSet] })],
  });
  const report = {
    content: trimDisplayContent(getDisplayContent(reportedState, monitor)),
    flashId: null,
    localAddress: null,
  };
  const app = await renderApp({
    snapshot: buildSnapshot({ stages: [stage] }),
    arrange: ({ server }) => server.putScreen({ ...monitor, report }),
  });
  await openTab(app.user, "Screens");
  return app;
}

const startedSet: StageSet = {
  ...set,
  state: "running",
  startedAt: getInstant("20:00"),
  version: 2,
};

test("a screen that reports the operator's state is not flagged", async () => {
  await renderScreensTab();
  await advanceTime(6000);
  expect(screen.queryByText("Out of sync")).toBeNull();
});

test("a screen whose report differs is flagged once the difference has lasted", async () => {
  await renderScreensTab(startedSet);
  expect(screen.queryByText("Out of sync")).toBeNull();
  await advanceTime(6000);
  expect(screen.getByText("Out of sync")).toBeOnTheScreen();
});

test("Resync reaches a screen with no local link through the server", async () => {
  const { user, server } = await renderScreensTab(startedSet);
  const resync = (server.routes[`POST /screens/${monitor.id}/resync`] =
    jest.fn());
  await pressButton(user, /Drum riser/);
  await advanceTime(6000);
  await pressTwice(user, "Resync");
  expect(resync).toHaveBeenCalledTimes(1);
});

test("a rename that cannot be saved says so and keeps the text", async () => {
  const { user, uplink } = await renderScreensTab();
  await pressButton(user, /Drum riser/);
  await fillField(user, "Name", "Keys");
  await act(() => uplink.cut());
  await pressTwice(user, "Save");
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(getField("Name")).toHaveDisplayValue("Keys");
});

test("a pair code can be replaced after 10 minutes", async () => {
  const { user, server } = await renderScreensTab();
  server.routes["POST /screens/pair-codes"] = () => ({
    code: "407129",
    screenId: "new",
    expiresAt: getInstant("20:10"),
  });
  await pressButton(user, "Pair screen");
  await pressButton(user, "Get code");
  expect(screen.getByText("407 129")).toBeOnTheScreen();
  await advanceTime(601_000);
  expect(
    screen.getByRole("button", { name: "Get a new code" }),
  ).toBeOnTheScreen();
});

test("a report re-renders no other screen's card", async () => {
  const { server } = await renderScreensTab();
  const otherScreen = buildReportingScreen(stage, {}, { name: "Keys" });
  server.putScreen(otherScreen);
  await advanceTime();
  // Every render builds a new style array.
  const getNameStyle = () => screen.getByText("Drum riser").props.style;
  const previousStyle = getNameStyle();
  server.putScreen({ ...otherScreen, link: "offline" });
  await advanceTime();
  expect(screen.getByText("1 of 2 online")).toBeOnTheScreen();
  expect(getNameStyle()).toBe(previousStyle);
});

test("numbered screens are listed in numeric order", async () => {
  const { server } = await renderScreensTab();
  for (const name of ["Monitor 10", "Monitor 2"])
    server.putScreen(buildScreen({ stageId: stage.id, name }));
  await advanceTime();
  expect(
    screen.getAllByText(/^Monitor \d/).map(({ props }) => props.children),
  ).toEqual(["Monitor 2", "Monitor 10"]);
});

test("the default name of a new screen is one that no screen has", async () => {
  const { user, server } = await renderScreensTab();
  server.putScreen({ ...monitor, name: "Monitor 2" });
  await pressButton(user, "Pair screen");
  expect(getField("Name")).toHaveDisplayValue("Monitor 1");
});

test("a board's blackout keeps its receipt after a later cue to the monitors", async () => {
  const { user, server } = await renderScreensTab();
  server.putScreen({ ...monitor, role: "board" });
  await pressButton(user, /Drum riser/);
  await pressTwice(user, "Blackout");
  const cue = server.getState(SHOW_ID).stages[0]!.screenCues[0]!;
  server.putScreen(
    buildReportingScreen(stage, { cue }, { id: monitor.id, role: "board" }),
  );
  await advanceTime(1000);
  server.sendAction({
    name: "cue.send",
    payload: { stageId: stage.id, kind: "wrap_up" },
  });
  await advanceTime();
  expect(screen.getByText("On 1 of 1 screen")).toBeOnTheScreen();
});

test("a screen with no stage says why it cannot be blacked out", async () => {
  const { user, server } = await renderScreensTab();
  server.putScreen({
    ...monitor,
    stageId: null,
    stageName: null,
    showId: null,
  });
  await pressButton(user, /Drum riser/);
  expect(
    screen.getByText(/give it a stage of the open show/),
  ).toBeOnTheScreen();
});
