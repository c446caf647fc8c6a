import type { Locator, Page } from "@playwright/test";

import type { ShowApi } from "./showApi";

const DRAG_STEP_COUNT = 12;

/** Far enough ahead that no set is ever late. London is on summer time. */
export const FUTURE_DATE = "2099-07-17";

export async function openOrderTab(page: Page) {
  await page.getByRole("tab", { name: "Order" }).click();
}

export function getSetRows(page: Page): Locator {
  return page.getByRole("listitem");
}

export async function openSet(page: Page, artist: string) {
  await getSetRows(page).getByRole("button", { name: artist }).click();
}

/** Creates sets of `[artist, London summer time, minutes]` on `FUTURE_DATE`. */
export async function createLineup(
  api: ShowApi,
  stageId: string,
  lineup: [string, string, number][],
) {
  const sets = [];
  for (const [artist, localTime, minutes] of lineup) {
    sets.push(
      await api.createSet(stageId, {
        artist,
        plannedStart: new Date(`${FUTURE_DATE}T${localTime}+01:00`),
        durationSeconds: minutes * 60,
      }),
    );
  }
  return sets;
}

/** Drags `artist`'s row by its handle to where `targetArtist`'s row is. */
export async function dragSet(
  page: Page,
  artist: string,
  targetArtist: string,
) {
  const handle = page.getByRole("img", { name: `Drag ${artist}`, exact: true });
  await handle.hover();
  const source = (await handle.boundingBox())!;
  const target = (await getSetRows(page)
    .getByRole("button", { name: targetArtist })
    .first()
    .boundingBox())!;
  const hapticCount = await page.evaluate(
    () => window.setcallAdapters.haptics.triggered.length,
  );
  await page.mouse.down();
  // A row lifts after a short hold, and gives a haptic when it does.
  await page.waitForFunction(
    (count) => window.setcallAdapters.haptics.triggered.length > count,
    hapticCount,
  );
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const offset = ((target.y - source.y) * step) / DRAG_STEP_COUNT;
    await page.mouse.move(
      source.x + source.width / 2,
      source.y + source.height / 2 + offset,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
