import { expect, test } from "./support/fixtures";
import { openLockScreen } from "./support/lockScreenSteps";

test("the Lock Screen follows another operator from start to end", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  const set = await api.createSet(stageId, { artist: "The Paper Lanterns" });
  const nextSet = await api.createSet(stageId, { artist: "Mirela" });
  const { card } = await openLockScreen(await openOperator({ showId }));

  await api.startSet(set);
  await expect(card).toContainText("The Paper Lanterns");
  await expect(card).toContainText("Next: Mirela");

  await api.sendSetCommand(set, "pause");
  await expect(card).toContainText("Paused");

  await api.sendSetCommand(set, "changeover", { nextSetId: nextSet.id });
  await expect(card.getByText("Mirela", { exact: true })).toBeVisible();

  await api.sendSetCommand(nextSet, "end");
  await expect(card).toBeHidden();
});

test("a phone whose clock is 10 minutes ahead shows the right time left", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId, { durationSeconds: 1799 }));
  const operator = await openOperator({ showId, clockOffsetMs: 600_000 });
  const { card } = await openLockScreen(operator);
  await expect(card.getByRole("timer")).toHaveText(/^29:\d\d$/);
});

test("the countdown runs into overrun with the app closed", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId, { durationSeconds: 1800 }));
  const operator = await openOperator({ showId, hasFakeClock: true });
  const { card, page } = await openLockScreen(operator);
  await expect(card).toContainText("Ends");

  await operator.page.close();
  await page.clock.fastForward("31:00");
  await expect(card.getByRole("timer")).toHaveText(/^\u22121:\d\d$/);
  await expect(card).toContainText("Overrun since");
});

test("the pin picks a stage, and a relaunch adopts its countdown", async ({
  api,
  openOperator,
}) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  await api.startSet(await api.createSet(stageIds[1]));
  const operator = await openOperator({ showId, url: "setcall://run" });
  await operator.page.getByRole("button", { name: "Pin Forest Tent" }).click();
  const { card } = await openLockScreen(operator);
  await expect(card).toContainText("Forest Tent");

  await operator.relaunch();
  await expect
    .poll(() =>
      operator.page.evaluate(
        () => window.setcallAdapters.liveCountdown.calls[0]?.method,
      ),
    )
    .toBe("update");
});

test("the countdown's link opens its stage on Run", async ({
  api,
  openOperator,
}) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(await api.createSet(stageId));
  const operator = await openOperator({ showId });
  const { page } = operator;
  await expect((await openLockScreen(operator)).card).toBeVisible();
  await page.getByRole("tab", { name: "Order" }).click();

  await page.evaluate(() => {
    const { deepLinks, liveCountdown } = window.setcallAdapters;
    const [call] = liveCountdown.calls;
    if (call?.method === "start") deepLinks.openUrl(call.content.url);
  });
  await expect(
    page.getByRole("button", { name: "Unpin Main Stage" }),
  ).toBeVisible();
});
