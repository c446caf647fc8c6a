import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Stage, StageSet } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  SHOW_ID,
} from "../../support/builders";
import {
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  pressTwice,
} from "../../support/controlSteps";
import { advanceTime, renderApp } from "../../support/renderApp";

const LIVE_SET = buildSet({
  artist: "Velvet Arcade",
  state: "running",
  startedAt: getInstant("20:00"),
});

function buildPendingSet(artist: string, localTime: string): StageSet {
  return buildSet({ artist, plannedStart: getInstant(localTime) });
}

const PENDING_SETS = [
  buildPendingSet("Dune Radio", "20:50"),
  buildPendingSet("DJ Halcyon", "21:15"),
];

async function renderOrder(
  overrides: Partial<Stage> = {},
  localTime = "20:10",
) {
  const stage = buildStage({ sets: [LIVE_SET, ...PENDING_SETS], ...overrides });
  const device = await renderApp({
    snapshot: buildSnapshot({ stages: [stage] }),
    localTime,
  });
  await openTab(device.user, "Order");
  return {
    ...device,
    getServerSets: () => device.server.getState(SHOW_ID).stages[0]!.sets,
    /** Sends a command for "Dune Radio" as another operator. */
    sendOtherCommand: (command: "edit" | "delete", fields = {}) =>
      act(async () => {
        device.server.sendAction(
          createSetDraft(stage.sets[1]!, command, fields),
        );
        await jest.advanceTimersByTimeAsync(0);
      }),
  };
}

describe("the list", () => {
  test("names gaps and overlaps", async () => {
    await renderOrder();

    expect(screen.getByText("20 min changeover")).toBeOnTheScreen();
    expect(screen.getByText("Overlaps by 5 min")).toBeOnTheScreen();
  });

  test("counts down the live set", async () => {
    await renderOrder();

    await advanceTime(60_000);

    expect(getButton(/Velvet Arcade/)).toHaveTextContent(/19:00 left/);
  });

  test("shows the expected start beside the planned one during an overrun", async () => {
    await renderOrder({}, "20:42");

    expect(getButton(/Dune Radio/)).toHaveTextContent(
      /^20:50.*expected 20:57$/,
    );
  });

  test("warns when the last set is expected to pass the curfew", async () => {
    await renderOrder({ curfew: "21:45" });

    expect(screen.getByText("Ends 5 min after the curfew")).toBeOnTheScreen();
  });

  test("keeps older finished sets behind a button", async () => {
    const finishedSets = ["First", "Second", "Third"].map((artist) =>
      buildSet({ artist, state: "done" }),
    );
    const { user } = await renderOrder({
      sets: [...finishedSets, ...PENDING_SETS],
    });
    expect(screen.queryByText("First")).toBeNull();

    await pressButton(user, "Show 1 earlier set");

    expect(screen.getByText("First")).toBeOnTheScreen();
  });
});

describe("a draft", () => {
  async function renderDraft() {
    const device = await renderOrder();
    await fireEvent(getButton(/DJ Halcyon/), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });
    return device;
  }

  test("made with a screen reader's Move up is saved with two taps", async () => {
    const { getServerSets, user } = await renderDraft();

    await pressTwice(user, "Save order");

    expect(getServerSets().map(({ artist }) => artist)).toEqual([
      "Velvet Arcade",
      "DJ Halcyon",
      "Dune Radio",
    ]);
  });

  test("restores the saved times when discarded", async () => {
    const { user } = await renderDraft();
    expect(getButton(/DJ Halcyon/)).toHaveTextContent(/^20:50.*was 21:15$/);

    await pressButton(user, "Discard");

    expect(getButton(/DJ Halcyon/)).toHaveTextContent(/^21:15/);
  });
});

describe("the set form", () => {
  async function openSet(artist: RegExp) {
    const device = await renderOrder();
    await pressButton(device.user, artist);
    return device;
  }

  test("refuses a new set with no artist", async () => {
    const { getServerSets, user } = await renderOrder();
    await pressButton(user, "Add set");

    await pressTwice(user, "Save");

    expect(screen.getByText("Enter the artist’s name.")).toBeOnTheScreen();
    expect(getServerSets()).toHaveLength(3);
  });

  test("takes an end time in place of a duration", async () => {
    const { getServerSets, user } = await openSet(/DJ Halcyon/);

    await fillField(user, "End time", "22:30");
    await pressTwice(user, "Save");

    expect(getServerSets()[2]?.durationSeconds).toBe(75 * 60);
  });

  test("refuses to delete a live set, with the reason", async () => {
    await openSet(/Velvet Arcade/);

    expect(getButton("Delete")).toBeDisabled();
    expect(screen.getByText(/A live set can’t be deleted/)).toBeOnTheScreen();
  });

  test.each([
    ["Delete", /Dune Radio/, ["running", "pending"]],
    ["Skip", /Dune Radio/, ["running", "done", "pending"]],
    ["Reset", /Velvet Arcade/, ["pending", "pending", "pending"]],
  ])(
    "%s changes the set on the server",
    async (buttonName, artist, expectedStates) => {
      const { getServerSets, user } = await openSet(artist);

      await pressTwice(user, buttonName);

      expect(getServerSets().map(({ state }) => state)).toEqual(expectedStates);
    },
  );

  test("after a stale save, saves the typed field over the reloaded ones", async () => {
    const { getServerSets, sendOtherCommand, user } =
      await openSet(/Dune Radio/);
    await fillField(user, "Duration", "20");
    await sendOtherCommand("edit", { artist: "Dune Radio Trio" });
    await pressTwice(user, "Save");
    expect(screen.getByText("Changed by another operator.")).toBeOnTheScreen();

    await pressTwice(user, "Save");

    expect(getServerSets()[1]).toMatchObject({
      artist: "Dune Radio Trio",
      durationSeconds: 1200,
    });
  });

  test("says when another operator deletes the set", async () => {
    const { sendOtherCommand } = await openSet(/Dune Radio/);

    await sendOtherCommand("delete");

    expect(
      screen.getByText("Another operator deleted this set."),
    ).toBeOnTheScreen();
  });

  test("asks before discarding what was typed", async () => {
    const { user } = await openSet(/Dune Radio/);
    await fillField(user, "Artist", "Dune Radio Trio");

    await pressButton(user, "Close");
    await pressButton(user, "Keep editing");

    expect(getField("Artist")).toHaveDisplayValue("Dune Radio Trio");
  });

  test("draws an edit made offline at once", async () => {
    const { uplink, user } = await openSet(/Dune Radio/);
    await act(() => uplink.cut());

    await fillField(user, "Artist", "Dune Radio Trio");
    await pressTwice(user, "Save");

    expect(getButton(/Dune Radio Trio/)).toBeOnTheScreen();
  });
});

test("Shift earlier moves only the pending sets", async () => {
  const { getServerSets, user } = await renderOrder();
  await pressButton(user, "Running order options");
  await pressButton(user, "Shift times");

  await user.press(screen.getByRole("radio", { name: "Earlier" }));
  await pressTwice(user, "Shift 2 sets");

  expect(getServerSets().map(({ plannedStart }) => plannedStart)).toEqual(
    ["20:00", "20:40", "21:05"].map(getInstant),
  );
});
