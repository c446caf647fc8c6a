import type { Locator, Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Arms the two-tap control named `name`, then confirms it. */
export function tapTwice(scope: Page | Locator, name: string): Promise<void> {
  return getButton(scope, name).dblclick();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function getStageCard(page: Page, stageName = "Main Stage"): Locator {
  return page.getByRole("region", { name: stageName });
}
