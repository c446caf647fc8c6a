import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("free timer", async ({ openGuest }) => {
  const { page } = await openGuest({
    hasFakeClock: true,
    url: "setcall://timer",
  });
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  await pressButton("Start");
  await capture(page, "timer-zero");
  for (const key of ["2", "5", "00", "00"]) await pressButton(key);
  await capture(page, "timer-too-long");
  await page.getByRole("radio", { name: "5 min", exact: true }).click();
  await capture(page, "timer-duration");
  await pressButton("Start");
  await capture(page, "timer-running");
  await pressButton("Back");
  await capture(page, "welcome-timer-running");
  await pressButton("Free timer");
  await pressButton("Pause");
  await capture(page, "timer-paused");
  await pressButton("Reset");
  await capture(page, "timer-reset");
  await pressButton("Start");
  await page.clock.fastForward("04:05");
  await expect(page.getByText("Ending soon")).toBeVisible();
  await capture(page, "timer-warning");
  await page.clock.fastForward("01:10");
  await expect(page.getByText("Time is up")).toBeVisible();
  await capture(page, "timer-overrun");
});
