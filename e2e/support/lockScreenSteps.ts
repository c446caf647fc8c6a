import type { Device } from "./device";

/** Opens the preview's rendition of the device's Lock Screen in a second window. */
export async function openLockScreen(device: Device) {
  const page = await device.page.context().newPage();
  const url = new URL(device.page.url());
  url.searchParams.set("view", "lockScreen");
  await page.goto(url.href);
  return { page, card: page.getByRole("region", { name: "Lock Screen" }) };
}
