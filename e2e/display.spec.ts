import type { Page } from "@playwright/test";

import {
  createLiveShow,
  LONGEST_CUES,
  openLeaveDialog,
  raiseEmergency,
} from "./support/displaySteps";
import { expect, test } from "./support/fixtures";

const DISPLAY_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  { width: 1920, height: 1080 },
];

async function enterPairCode(page: Page, code: string) {
  await page
    .getByRole("button", { name: "Use this device as a screen" })
    .click();
  await page.getByLabel("Pair code").fill(code);
}

/** In every shape, `text` lies inside its panel and the countdown stays on screen. */
async function expectTextToFit(page: Page, text: string) {
  for (const size of DISPLAY_SIZES) {
    await page.setViewportSize(size);
    // The footer's button reaches the far corner only once the new size is drawn.
    const helpButton = page.getByRole("button", { name: "Request help" });
    await expect(helpButton).toBeInViewport({ ratio: 1 });
    await expect
      .poll(async () => {
        const box = (await helpButton.boundingBox())!;
        return Math.min(
          (box.x + box.width) / size.width,
          (box.y + box.height) / size.height,
        );
      })
      .toBeGreaterThan(0.9);
    const overflow = await page.getByText(text).evaluate((element) => ({
      width: element.scrollWidth - element.clientWidth,
      height: element.clientHeight - element.parentElement!.clientHeight,
    }));
    expect(
      Math.max(overflow.width, overflow.height),
      `overflow at ${size.width}x${size.height}`,
    ).toBeLessThanOrEqual(1);
    await expect(page.getByRole("timer")).toBeInViewport({ ratio: 1 });
  }
}

test("acceptance 10: a pair code from 11 minutes ago is refused as expired", async ({
  api,
  openGuest,
  server,
}) => {
  const { code, screenId } = await api.createPairCode(await api.createShow());
  await server.runQuery(
    "UPDATE screens SET code_expires_at = code_expires_at - interval '11 minutes' WHERE id = $1",
    [screenId],
  );
  const { page } = await openGuest();
  await enterPairCode(page, code);
  await expect(page.getByRole("alert")).toContainText("This code has expired");
});

test("a paired device returns to Display Mode after a relaunch", async ({
  api,
  openGuest,
}) => {
  const { code } = await api.createPairCode(await createLiveShow(api));
  const { page, relaunch } = await openGuest();
  await enterPairCode(page, code);
  await expect(page.getByRole("timer")).toBeVisible();
  await relaunch();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("an unpaired screen says so and pairs again with a new code", async ({
  api,
  openScreen,
}) => {
  const show = await createLiveShow(api);
  const { page, screen } = await openScreen(show);
  await expect(page.getByRole("timer")).toBeVisible();
  await api.request("DELETE", `/screens/${screen.id}`);
  await page.getByRole("button", { name: "Enter a new code" }).click();
  await page
    .getByLabel("Pair code")
    .fill((await api.createPairCode(show)).code);
  await expect(page.getByRole("timer")).toBeVisible();
});

test("leaving Display Mode unpairs the screen on the server", async ({
  api,
  openScreen,
}) => {
  const { page } = await openScreen(await createLiveShow(api));
  await openLeaveDialog(page);
  await page.getByRole("button", { name: "Leave and unpair" }).click();
  await expect
    .poll(() => api.emit("member.hello", {}))
    .toMatchObject({ screens: [] });
});

test("a tap on a blackout reveals Request help", async ({
  api,
  openScreen,
}) => {
  const { stageId } = await createLiveShow(api);
  const { page } = await openScreen({ stageId });
  const helpButton = page.getByRole("button", { name: "Request help" });
  await expect(helpButton).toBeVisible();
  await api.sendAction("cue.send", { stageId, kind: "blackout" });
  await expect(helpButton).toBeHidden();
  await page.mouse.click(200, 400);
  await expect(helpButton).toBeVisible();
});

for (const [name, text] of Object.entries(LONGEST_CUES)) {
  test(`the longest cue and emergency fit whole in every shape: ${name}`, async ({
    api,
    openScreen,
  }) => {
    const { showId, stageId, set } = await createLiveShow(api);
    const { page } = await openScreen({ stageId });
    await api.sendAction("cue.send", {
      stageId,
      setId: set.id,
      kind: "custom",
      text,
    });
    await expectTextToFit(page, text);
    const emergencyText = [...text.repeat(2)].slice(0, 200).join("").trim();
    await raiseEmergency(api, showId, emergencyText);
    await expect(page.getByText(emergencyText)).toBeVisible();
    await expectTextToFit(page, emergencyText);
  });
}
