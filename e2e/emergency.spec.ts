import { getButton, getField, openTab, tapTwice } from "./support/controlSteps";
import { raiseEmergency } from "./support/displaySteps";
import { expect, test } from "./support/fixtures";

const MESSAGE = "Lightning nearby. Leave the stage.";

test("acceptance 6: an emergency to all stages shows on both monitors until it is cleared", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent"],
  });
  const monitors = [
    await openScreen({ stageId: stageIds[0] }),
    await openScreen({ stageId: stageIds[1] }),
  ];
  const { page } = await openOperator({ showId });
  await openTab(page, "Emergency");

  await page.getByRole("radio", { name: "All stages" }).click();
  await getField(page, "Message").fill(MESSAGE);
  await tapTwice(page, "Send to all stages");
  await expect(page.getByText("On 2 of 2 screens")).toBeVisible();
  for (const monitor of monitors) {
    await monitor.relaunch();
    await expect(monitor.page.getByRole("alert")).toContainText(MESSAGE);
  }

  await tapTwice(page, "Clear emergency");
  for (const monitor of monitors)
    await expect(monitor.page.getByRole("alert")).toBeHidden();
  await expect(page.getByRole("list", { name: "Cleared" })).toContainText(
    MESSAGE,
  );
});

test("an emergency takes precedence over a blackout", async ({
  api,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  const monitor = await openScreen({ stageId });
  await raiseEmergency(api, showId, MESSAGE);
  await api.sendAction("cue.send", { stageId, kind: "blackout" });
  await monitor.relaunch();
  await expect(monitor.page.getByRole("alert")).toContainText(MESSAGE);
});

test("an emergency survives kill -9 and reaches a board that is paired later", async ({
  api,
  openScreen,
  server,
}) => {
  const { showId, stageId } = await api.createShow();
  await raiseEmergency(api, showId, MESSAGE);
  await server.kill();
  await server.start();
  const board = await openScreen({ stageId, role: "board" });
  await expect(board.page.getByRole("alert")).toContainText(MESSAGE);
});

test("an emergency stays when another is cleared", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await raiseEmergency(api, showId, MESSAGE);
  await raiseEmergency(api, showId, "Medic needed", stageId);
  const monitor = await openScreen({ stageId });
  const { page } = await openOperator({ showId });
  await expect(monitor.page.getByText("Medic needed")).toBeVisible();
  await openTab(page, "Emergency");

  await tapTwice(
    page.getByRole("region", { name: "Medic needed" }),
    "Clear emergency",
  );

  await expect(monitor.page.getByText("Medic needed")).toBeHidden();
  await expect(monitor.page.getByRole("alert")).toContainText(MESSAGE);
});

test("an operator with another show open is notified and sees the banner", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow();
  const otherShow = await api.createShow({ name: "Sunday" });
  const { page } = await openOperator({ showId: otherShow.showId });
  await expect(getButton(page, "Add set")).toBeVisible();

  await raiseEmergency(api, showId, MESSAGE);

  await expect(
    page.getByRole("button", { name: /Emergency active/ }),
  ).toContainText(MESSAGE);
  expect(
    await page.evaluate(() => window.setcallAdapters.notifications.shown),
  ).toMatchObject([{ kind: "emergency" }]);
});

test("a phone in landscape shows the message field and the receipt without scrolling", async ({
  api,
  openOperator,
  openScreen,
}) => {
  const { showId, stageId } = await api.createShow();
  await openScreen({ stageId });
  const { page } = await openOperator({
    showId,
    url: "setcall://emergency",
    viewport: { width: 844, height: 390 },
  });

  await getButton(page, "Medical").click();
  await tapTwice(page, "Send to all stages");

  await expect(page.getByText("On 1 of 1 screen")).toBeInViewport({ ratio: 1 });
  await expect(getField(page, "Message")).toBeInViewport({ ratio: 1 });
});
