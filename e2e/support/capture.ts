import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

const MAX_SCREENSHOT_COUNT = 6;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

/** Display Mode is always black, so it has no light variant, and it also runs on a TV. */
const DISPLAY_VARIANTS = {
  viewports: { ...VIEWPORTS, tv: { width: 1920, height: 1080 } },
  colorSchemes: ["dark"],
} as const;

interface Variants {
  viewports: Record<string, { width: number; height: number }>;
  colorSchemes: readonly ("dark" | "light")[];
}

function listVariants({ viewports, colorSchemes }: Variants) {
  const namePattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? "");
  return Object.entries(viewports)
    .flatMap(([size, viewport]) =>
      colorSchemes.map((colorScheme) => ({
        name: `${size}-${colorScheme}`,
        viewport,
        colorScheme,
      })),
    )
    .filter(({ name }) => namePattern.test(name));
}

/** Repeats until two screenshots match, which an endless animation never does. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let screenshot = await page.screenshot();
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}

/**
 * Writes `NAME.SIZE-SCHEME.png` for every variant. `prepare` runs before each
 * one, for a state that expires, such as an armed control.
 */
export async function capture(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
  variants: Variants = {
    viewports: VIEWPORTS,
    colorSchemes: ["dark", "light"],
  },
) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY!;
  const originalViewport = page.viewportSize()!;
  await mkdir(outputDirectory, { recursive: true });
  await page.mouse.move(0, 0);
  for (const variant of listVariants(variants)) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await prepare?.();
    await writeFile(
      path.join(outputDirectory, `${name}.${variant.name}.png`),
      await takeSettledScreenshot(page),
    );
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: "dark" });
}

export function captureDisplay(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
) {
  return capture(page, name, prepare, DISPLAY_VARIANTS);
}
