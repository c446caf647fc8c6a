import { screen, within } from "@testing-library/react-native";

import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
} from "../../support/builders";
import { getButton, openTab } from "../../support/controlSteps";
import { renderApp } from "../../support/renderApp";
import { setWindow } from "../../support/setWindow";

const ROW_STYLE = { flexDirection: "row" } as const;

function renderLiveShow(fontScale: number) {
  setWindow({ fontScale });
  const sets = [
    buildSet({ state: "running", startedAt: getInstant("20:00") }),
    buildSet({ artist: "Saint Cassette", plannedStart: getInstant("20:45") }),
  ];
  return renderApp({
    snapshot: buildSnapshot({ stages: [buildStage({ sets })] }),
    localTime: "20:10",
  });
}

describe.each([
  ["the end time", "Ends 20:30"],
  ["the next artist", "Saint Cassette"],
])("%s", (_, text) => {
  test("shares a row at the default text size", async () => {
    await renderLiveShow(1);

    expect(screen.getByText(text).parent).toHaveStyle(ROW_STYLE);
  });

  test("has its own line at 200%", async () => {
    await renderLiveShow(2);

    expect(screen.getByText(text).parent).not.toHaveStyle(ROW_STYLE);
  });
});

test("at 200% the state chip leaves the stage name's row", async () => {
  await renderLiveShow(2);

  const header = screen.getByRole("heading", { name: "Main Stage" }).parent!;
  expect(within(header).queryByText("Running")).toBeNull();
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

test("at 200% a button gives its icon's width to its label", async () => {
  await renderLiveShow(2);

  expect(getButton("Cue").children).toHaveLength(1);
});

test("at 200% a running order row puts the time above the artist", async () => {
  const { user } = await renderLiveShow(2);

  await openTab(user, "Order");

  expect(getButton(/Saint Cassette/)).not.toHaveStyle(ROW_STYLE);
});
