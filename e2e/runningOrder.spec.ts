import type { Page } from "@playwright/test";

import { getButton, getField, tapTwice } from "./support/controlSteps";
import { expect, test as baseTest } from "./support/fixtures";
import {
  createLineup,
  dragSet,
  FUTURE_DATE,
  getSetRows,
  openOrderTab,
  openSet,
} from "./support/orderSteps";

interface LineupFixtures {
  show: {
    showId: string;
    stageId: string;
    stageIds: [string, string, ...string[]];
  };
  /** An operator's Order tab, on a stage with three pending sets. */
  orderPage: Page;
}

const test = baseTest.extend<LineupFixtures>({
  async show({ api }, provide) {
    const show = await api.createShow({
      date: FUTURE_DATE,
      stageNames: ["Main Stage", "Forest Tent"],
    });
    await createLineup(api, show.stageId, [
      ["Velvet Arcade", "18:00", 30],
      ["Saint Cassette", "19:00", 60],
      ["DJ Halcyon", "20:15", 45],
    ]);
    await provide(show);
  },
  async orderPage({ openOperator, show }, provide) {
    const { page } = await openOperator({ showId: show.showId });
    await openOrderTab(page);
    await expect(getSetRows(page)).toHaveCount(3);
    await provide(page);
  },
});

test("acceptance 9: the second of two retimes is rejected as stale", async ({
  api,
  openOperator,
  orderPage,
  show,
}) => {
  const { page: secondPage } = await openOperator({
    showId: show.showId,
    name: "Theo Park",
  });
  await openOrderTab(secondPage);
  await openSet(orderPage, "Saint Cassette");
  await openSet(secondPage, "Saint Cassette");
  await getField(orderPage, "Planned start").fill("19:10");
  await getField(secondPage, "Planned start").fill("19:20");

  await tapTwice(orderPage, "Save");
  await expect(secondPage.getByText("19:10").first()).toBeAttached();
  await tapTwice(secondPage, "Save");

  await expect(
    secondPage.getByText("Changed by another operator."),
  ).toBeVisible();
  await expect(secondPage.getByRole("alert")).toContainText("19:10");
  await expect(getField(secondPage, "Planned start")).toHaveValue("19:20");
  const { sets } = await api.getStage(show.stageId);
  expect(sets[1]?.plannedStart).toBe(`${FUTURE_DATE}T18:10:00.000Z`);
});

test("an added set reaches another operator and the lineup board", async ({
  openOperator,
  openScreen,
  orderPage,
  show,
}) => {
  const other = await openOperator({ showId: show.showId, name: "Theo Park" });
  const board = await openScreen({ stageId: show.stageId, role: "board" });
  await openOrderTab(other.page);

  await getButton(orderPage, "Add set").click();
  await getField(orderPage, "Artist").fill("Dune Radio");
  await tapTwice(orderPage, "Save");

  await expect(getSetRows(other.page).last()).toContainText(
    /21:15.*Dune Radio/,
  );
  await expect(board.page.getByText("Dune Radio")).toBeVisible();
});

test("a dragged order is a draft until it is saved", async ({
  api,
  orderPage,
  show,
}) => {
  const getArtists = async () =>
    (await api.getStage(show.stageId)).sets.map(({ artist }) => artist);

  await dragSet(orderPage, "Saint Cassette", "Velvet Arcade");

  await expect(getSetRows(orderPage)).toContainText([
    /18:00.*Saint Cassette/,
    /19:30.*Velvet Arcade/,
    /20:15.*DJ Halcyon/,
  ]);
  expect(await getArtists()).toEqual([
    "Velvet Arcade",
    "Saint Cassette",
    "DJ Halcyon",
  ]);
  await tapTwice(orderPage, "Save order");
  await expect
    .poll(getArtists)
    .toEqual(["Saint Cassette", "Velvet Arcade", "DJ Halcyon"]);
});

test("saving a draft keeps a set that another operator added meanwhile", async ({
  api,
  orderPage,
  show,
}) => {
  await dragSet(orderPage, "Saint Cassette", "Velvet Arcade");
  await expect(getButton(orderPage, "Save order")).toBeVisible();
  await createLineup(api, show.stageId, [["Dune Radio", "22:00", 30]]);
  await expect(orderPage.getByText(/The list changed/)).toBeVisible();

  await tapTwice(orderPage, "Save order");

  await expect
    .poll(async () =>
      (await api.getStage(show.stageId)).sets.map(({ artist }) => artist),
    )
    .toEqual(["Saint Cassette", "Velvet Arcade", "DJ Halcyon", "Dune Radio"]);
});

test("a set can be dragged below one that was just added", async ({
  api,
  orderPage,
  show,
}) => {
  await createLineup(api, show.stageId, [["Dune Radio", "17:00", 30]]);
  await expect(getSetRows(orderPage)).toHaveCount(4);

  await dragSet(orderPage, "Dune Radio", "DJ Halcyon");

  await expect(getSetRows(orderPage).last()).toContainText("Dune Radio");
});

test("a set dropped above the live one returns to its position", async ({
  api,
  orderPage,
  show,
}) => {
  await api.startSet((await api.getStage(show.stageId)).sets[0]!);
  await expect(getSetRows(orderPage).first()).toContainText("Running");
  const getRowBox = () => getSetRows(orderPage).nth(1).boundingBox();
  const expectedBox = await getRowBox();

  await dragSet(orderPage, "Saint Cassette", "Velvet Arcade");

  await expect.poll(getRowBox).toEqual(expectedBox);
});

test("a set moves to another stage", async ({ api, orderPage, show }) => {
  await openSet(orderPage, "DJ Halcyon");
  await tapTwice(orderPage, "Move to Forest Tent");

  await expect
    .poll(async () => (await api.getStage(show.stageIds[1])).sets)
    .toMatchObject([{ artist: "DJ Halcyon" }]);
});

test("Shift moves the pending sets of every stage", async ({
  api,
  orderPage,
  show,
}) => {
  const [tentSet] = await createLineup(api, show.stageIds[1], [
    ["Dune Radio", "22:00", 30],
  ]);

  await getButton(orderPage, "Running order options").click();
  await getButton(orderPage, "Shift times").click();
  await orderPage.getByRole("radio", { name: "All stages" }).click();
  await tapTwice(orderPage, "Shift 4 sets");

  await expect(getSetRows(orderPage)).toContainText([
    "18:10",
    "19:10",
    "20:25",
  ]);
  await expect
    .poll(async () => (await api.getSet(tentSet!)).plannedStart)
    .toBe(`${FUTURE_DATE}T21:10:00.000Z`);
});

test("an armed control drains", async ({ orderPage }) => {
  await openSet(orderPage, "DJ Halcyon");
  await getButton(orderPage, "Skip").click();

  await expect(orderPage.getByTestId("arm-drain")).toHaveCSS(
    "transform",
    /^matrix\(0\./,
  );
});

test("arming keeps a control's position and size", async ({ orderPage }) => {
  await openSet(orderPage, "DJ Halcyon");
  const control = (await getButton(orderPage, "Skip").elementHandle())!;
  const expectedBox = await control.boundingBox();

  await control.click();

  expect(await control.getAttribute("aria-label")).toMatch(/^Tap again/);
  expect(await control.boundingBox()).toEqual(expectedBox);
});

test("a local time that the clock change skips is refused by name", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow({ date: "2027-03-27" });
  const { page } = await openOperator({ showId });
  await openOrderTab(page);
  await getButton(page, "Add set").click();
  await getField(page, "Artist").fill("DJ Halcyon");
  await getField(page, "Planned start").fill("01:30");

  await tapTwice(page, "Save");

  await expect(page.getByRole("alert")).toContainText(
    "01:30 doesn’t exist that night",
  );
  expect((await api.getStage(stageId)).sets).toEqual([]);
});

test("an order of 200 sets mounts only the rows near the viewport", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow({ date: FUTURE_DATE });
  const firstStartMs = Date.parse(`${FUTURE_DATE}T09:00:00Z`);
  for (let index = 0; index < 200; index += 1) {
    await api.sendAction("set.command", {
      command: "create",
      stageId,
      setId: crypto.randomUUID(),
      artist: `Act ${index + 1}`,
      plannedStart: new Date(firstStartMs + index * 300_000),
      durationSeconds: 240,
    });
  }
  const { page } = await openOperator({ showId });
  await openOrderTab(page);

  await dragSet(page, "Act 3", "Act 2");

  await expect(getSetRows(page).nth(1)).toContainText("Act 3");
  expect(await getSetRows(page).count()).toBeLessThan(60);
});

test.describe("for an operator in Los Angeles", () => {
  test.use({ locale: "en-US", timezoneId: "America/Los_Angeles" });

  test("times are shown in the show's zone, in 12-hour style", async ({
    orderPage,
  }) => {
    await expect(getSetRows(orderPage).first()).toContainText("6:00 PM");
    await expect(orderPage.getByText(/· London time$/).last()).toBeVisible();
  });

  test("a typed time is read in the show's zone", async ({
    api,
    orderPage,
    show,
  }) => {
    await openSet(orderPage, "DJ Halcyon");
    await getField(orderPage, "Planned start").fill("9:30");
    await tapTwice(orderPage, "Save");

    await expect
      .poll(
        async () => (await api.getStage(show.stageId)).sets[2]?.plannedStart,
      )
      .toBe(`${FUTURE_DATE}T20:30:00.000Z`);
  });
});
