import type { Locator, Page } from "@playwright/test";

/** Arms the two-tap control named `name`, then confirms it. */
export async function tapTwice(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole("button", { name, exact: true }).click();
  await scope.getByRole("button", { name: /^Tap again/ }).click();
}
