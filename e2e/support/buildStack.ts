import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  VITE_CONFIG_PATH,
} from "../../dev/stack/paths";
import { buildServer } from "../../dev/stack/serverProgram";

const PREVIEW_INPUT_DIRECTORIES = ["assets", "dev", "src"];

function hashPreviewInputs(): string {
  const filePaths = PREVIEW_INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .concat(path.join(PROJECT_DIRECTORY, "package-lock.json"));
  const hash = createHash("sha256");
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

async function buildPreviewIfChanged() {
  const markerPath = path.join(
    OUTPUT_DIRECTORY,
    "preview",
    `inputs-${hashPreviewInputs()}`,
  );
  if (!existsSync(markerPath)) {
    const { build } = await import("vite");
    await build({ configFile: VITE_CONFIG_PATH, logLevel: "error" });
    writeFileSync(markerPath, "");
  }
}

export default async function buildStack() {
  await Promise.all([buildServer(), buildPreviewIfChanged()]);
}
