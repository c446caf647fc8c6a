import {
  getButton,
  getField,
  getStageCard,
  tapTwice,
} from "./support/controlSteps";
import { expect, test } from "./support/fixtures";

test("acceptance 2: one tap on Start disarms after 4 seconds and leaves the set pending", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId);
  const { page } = await openOperator({ showId, hasFakeClock: true });

  await getButton(page, "Start").click();
  await expect(page.getByText("Tap again")).toBeVisible();
  await page.clock.runFor(4000);

  await expect(page.getByText("Tap again")).toBeHidden();
  await expect(getStageCard(page)).toContainText("Pending");
  expect((await api.getSet(set)).state).toBe("pending");
});

test("acceptance 3: two taps on Start run the set, and the monitor counts within 1 second", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.createSet(stageId, { durationSeconds: 1800 });
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });
  await expect(monitor.page.getByText("Ready")).toBeVisible();

  await tapTwice(page, "Start");

  await expect(monitor.page.getByRole("timer")).toHaveText(/^(30:00|29:5\d)$/, {
    timeout: 1000,
  });
  await expect(getStageCard(page)).toContainText("Running");
  await expect(monitor.page.getByRole("timer")).toHaveText(/^29:\d\d$/);
});

test("acceptance 4: Extend +5 with 2:00 left shows about 7:00 on the phone and the monitor", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId, { durationSeconds: 1800 });
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });
  await expect(getButton(page, "Start")).toBeVisible();
  await api.startSet(set, { elapsedSeconds: 1680 });

  await tapTwice(page, "Extend by 5 minutes");

  await expect(page.getByRole("timer")).toHaveText(/^(7:00|6:[45]\d)$/);
  await expect(monitor.page.getByRole("timer")).toHaveText(/^(7:00|6:[45]\d)$/);
});

test("a custom extension reaches the server", async ({ api, openOperator }) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.startSet(await api.createSet(stageId));
  const { page } = await openOperator({ showId });

  await getButton(page, "Adjust time").click();
  await getField(page, "Extend by").fill("12");
  await tapTwice(page, "Extend");

  await expect
    .poll(async () => (await api.getSet(set)).extendedSeconds)
    .toBe(720);
});

test("Undo after a Changeover puts the previous act back on the monitor", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId, { artist: "Velvet Arcade" }));
  await api.createSet(stageId, { artist: "Saint Cassette" });
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });

  await tapTwice(page, "Changeover");
  await expect(monitor.page.getByText("Saint Cassette")).toBeVisible();
  await tapTwice(page, "Undo Changeover");

  await expect(monitor.page.getByText("Velvet Arcade")).toBeVisible();
});

test("a link to a stage scrolls its card into view", async ({
  api,
  openOperator,
}) => {
  const stageNames = Array.from(
    { length: 12 },
    (_, index) => `Tent ${String.fromCharCode(65 + index)}`,
  );
  const { showId, stageIds } = await api.createShow({ stageNames });
  const { page } = await openOperator({
    showId,
    url: `setcall://run/${stageIds[9]}`,
  });

  await expect(getStageCard(page, "Tent J")).toBeInViewport();
});
