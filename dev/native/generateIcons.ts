// Renders assets/icons/logo.svg to every PNG that the native projects use.
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { PROJECT_DIRECTORY } from "../stack/paths";
import { findChromium } from "../stack/prerequisites";

const IOS_CATALOG = "ios/Setcall/Images.xcassets";
const LAUNCH_LOGO_POINTS = 88;

/** For Android 7. Later versions use the vector drawables of the adaptive icon. */
const launcherSizes = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const icons = [
  // The App Store refuses an icon with an alpha channel, and iOS rounds it.
  {
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    isRounded: false,
  },
  ...[2, 3].map((scale) => ({
    outputPath: `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_POINTS * scale,
    isRounded: true,
  })),
  ...Object.entries(launcherSizes).map(([density, size]) => ({
    outputPath: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    size,
    isRounded: true,
  })),
];

async function generateIcons() {
  const logoSvg = readFileSync(
    path.join(PROJECT_DIRECTORY, "assets/icons/logo.svg"),
    "utf8",
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { outputPath, size, isRounded } of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; border-radius: ${isRounded ? 25 : 0}% }</style>${logoSvg}`,
    );
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, outputPath),
      omitBackground: isRounded,
    });
  }
  await browser.close();
}

generateIcons();
