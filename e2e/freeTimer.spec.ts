import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}

/** Stops the fake clock, so that only the test moves it. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt(Date.now() + 600_000);
}

test("acceptance 1: the free timer turns red and counts up with a minus", async ({
  openGuest,
}) => {
  const { page } = await openGuest({ hasFakeClock: true });
  await pressButtons(page, "Free timer", "5");
  await pauseClock(page);
  await pressButtons(page, "Start");
  await expect(page.getByRole("timer")).toHaveText("0:00:05");
  await page.clock.runFor(6000);
  await expect(page.getByRole("timer").getByText("−0:00:01")).toHaveCSS(
    "color",
    "rgb(255, 69, 58)",
  );
});

for (const [state, buttonNames, expectedDigits] of [
  ["running", ["Start"], /^0:0[23]:\d\d$/],
  ["paused", ["Start", "Pause"], /^0:0(5:00|4:5\d)$/],
] as const) {
  test(`a ${state} timer survives a relaunch`, async ({ openGuest }) => {
    const { page, relaunch } = await openGuest({ hasFakeClock: true });
    await pressButtons(page, "Free timer", "5", "00", ...buttonNames);
    await page.clock.fastForward("02:00");
    await relaunch();
    await pressButtons(page, "Free timer");
    await expect(page.getByRole("timer")).toHaveText(expectedDigits);
  });
}

test("the free timer makes no request to the server", async ({ openGuest }) => {
  const { page, relaunch } = await openGuest();
  const urls: string[] = [];
  page.on("websocket", (socket) => urls.push(socket.url()));
  page.on("request", (request) => {
    if (["fetch", "xhr"].includes(request.resourceType()))
      urls.push(request.url());
  });
  await relaunch();
  await pressButtons(page, "Free timer", "1", "Start");
  await expect(page.getByText("Time is up")).toBeVisible();
  expect(urls).toEqual([]);
});
