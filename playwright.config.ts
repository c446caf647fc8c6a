import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/stack/prerequisites";

const isCapturing = Boolean(process.env.SCREENSHOT_DIRECTORY);

export default defineConfig({
  testDir: "e2e",
  testMatch: isCapturing ? "*.capture.ts" : "*.spec.ts",
  outputDir: "out/test-results",
  globalSetup: "./e2e/support/buildStack.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: isCapturing ? 300_000 : 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 20_000,
    colorScheme: "dark",
    locale: "en-GB",
    timezoneId: "Europe/London",
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
      ],
    },
  },
});
