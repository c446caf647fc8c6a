import type { Page } from "@playwright/test";

import { getButton, getField, openTab } from "./support/controlSteps";
import { expect, test } from "./support/fixtures";
import { FUTURE_DATE } from "./support/orderSteps";

/** The dial takes the touch itself, so its numbers fail Playwright's hit test. */
async function tapDial(page: Page, number: string) {
  await page.getByText(number, { exact: true }).last().click({ force: true });
}

test("a time picked on the dial fills the field", async ({
  api,
  openOperator,
}) => {
  const { showId } = await api.createShow({ date: FUTURE_DATE });
  const { page } = await openOperator({ showId });
  await openTab(page, "Order");
  await getButton(page, "Add set").click();

  await getButton(page, "Choose on a clock: Planned start").click();
  await getButton(page, "OK").hover();
  await tapDial(page, "21");
  await tapDial(page, "35");
  await getButton(page, "OK").click();

  await expect(getField(page, "Planned start")).toHaveValue("21:35");
});
