import type { Page } from "@playwright/test";

import { getButton, getField, openTab } from "./controlSteps";

/** Gets a code for a monitor named `name` on the operator's `page`, and types it on `guestPage`. */
export async function pairMonitor(page: Page, guestPage: Page, name: string) {
  await openTab(page, "Screens");
  await getButton(page, "Pair screen").click();
  await getField(page, "Name").fill(name);
  await getButton(page, "Get code").click();
  const code = await page
    .getByRole("status", { name: /Pair code/ })
    .innerText();
  await getButton(guestPage, "Use this device as a screen").click();
  await getField(guestPage, "Pair code").pressSequentially(code);
}
