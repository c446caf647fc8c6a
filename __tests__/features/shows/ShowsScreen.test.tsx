import { act, screen } from "@testing-library/react-native";

import {
  buildSet,
  buildShow,
  buildSnapshot,
  buildStage,
  getInstant,
} from "../../support/builders";
import {
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
} from "../../support/controlSteps";
import { advanceTime, renderApp } from "../../support/renderApp";

test("tapping a show opens Run", async () => {
  const { user } = await renderApp({
    arrange: ({ server }) => server.putShow(buildSnapshot()),
  });

  await pressButton(user, /1\sstage/);

  expect(screen.getByRole("tab", { name: "Run" })).toBeSelected();
});

test("a list that failed to load reloads on reconnection", async () => {
  const { uplink } = await renderApp({
    arrange: (device) => device.uplink.cut(),
  });
  expect(getButton("Try again")).toBeOnTheScreen();

  await act(() => uplink.restore());
  await advanceTime(10_000);

  expect(screen.getByText("No shows yet")).toBeOnTheScreen();
});

test("a live show cannot be deleted, and the menu says why", async () => {
  const liveSet = buildSet({
    state: "running",
    startedAt: getInstant("20:00"),
  });
  const { user } = await renderApp({
    snapshot: buildSnapshot({ stages: [buildStage({ sets: [liveSet] })] }),
  });
  await openTab(user, "Shows");

  await pressButton(user, "Options for Northlight Festival");

  expect(getButton("Delete show")).toBeDisabled();
  expect(
    screen.getByText(/can’t be deleted while a set is live/),
  ).toBeOnTheScreen();
});

test("an empty form names what is missing and sends nothing", async () => {
  const { server, user } = await renderApp();
  await pressButton(user, "New show");

  await pressButton(user, "Create show");

  expect(screen.getByText("Enter a name for the show.")).toBeOnTheScreen();
  expect(server.requestLog).not.toContain("POST /shows");
});

test("a new show takes its creator's time zone", async () => {
  const { user } = await renderApp({
    arrange({ adapters }) {
      adapters.locale.getTimeZone = () => "America/Los_Angeles";
    },
  });

  await pressButton(user, "New show");

  expect(getButton("Time zone: Los Angeles")).toBeOnTheScreen();
});

test("the time zone list marks the show's zone as selected", async () => {
  const { user } = await renderApp({
    arrange({ adapters }) {
      adapters.locale.getTimeZone = () => "America/Los_Angeles";
    },
  });
  await pressButton(user, "New show");

  await pressButton(user, "Time zone: Los Angeles");

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(
    "Los Angeles",
  );
});

test("a failed create keeps the form", async () => {
  const { uplink, user } = await renderApp();
  await pressButton(user, "New show");
  await fillField(user, "Show name", "Northlight Festival");
  await fillField(user, "Stage 1 name", "Main Stage");
  await act(() => uplink.cut());

  await pressButton(user, "Create show");

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(getField("Show name")).toHaveDisplayValue("Northlight Festival");
});

describe("pulling the list down", () => {
  async function renderShowList() {
    const device = await renderApp({
      arrange: ({ server }) => server.putShow(buildSnapshot()),
    });
    const [list] = screen.container.queryAll(
      ({ props }) => "refreshControl" in props,
    );
    return {
      ...device,
      async pullToRefresh() {
        await device.user.pullToRefresh(list!);
        await advanceTime(3500);
      },
    };
  }

  test("loads the shows again", async () => {
    const { pullToRefresh, server } = await renderShowList();
    const show = {
      ...buildShow({ name: "Winter Sessions" }),
      stageNames: ["Hall"],
      setCount: 0,
      isLive: false,
    };
    server.routes["GET /shows"] = () => ({ shows: [show] });

    await pullToRefresh();

    expect(screen.getByText("Winter Sessions")).toBeOnTheScreen();
  });

  test("keeps the list and says so when the server is unreachable", async () => {
    const { pullToRefresh, uplink } = await renderShowList();
    await act(() => uplink.cut());

    await pullToRefresh();

    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText("Northlight Festival")).toBeOnTheScreen();
  });
});
