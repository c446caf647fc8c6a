import type { Page } from "@playwright/test";

export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

export function getCodeField(page: Page) {
  return page.getByRole("textbox", { name: "Sign-in code" });
}

/** Returns once the mail has been delivered. */
export async function openCodeStep(page: Page, email: string) {
  await requestSignInCode(page, email);
  await getCodeField(page).waitFor();
}

export function createWrongCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

export async function openSettings(page: Page) {
  await page.getByRole("button", { name: "Settings", exact: true }).click();
}
