import { spawnSync } from "node:child_process";
import path from "node:path";

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (!outputDirectory) {
  console.error("Usage: npm run capture:screenshots -- DIRECTORY [FILTER]");
  process.exit(2);
}

const { status } = spawnSync("playwright", ["test", ...playwrightArguments], {
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  stdio: "inherit",
});
process.exit(status ?? 1);
