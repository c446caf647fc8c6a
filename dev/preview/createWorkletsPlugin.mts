import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";

const projectDirectory = path.resolve(import.meta.dirname, "../..");
// `npm ci` empties it, so an upgraded Babel plugin never meets old output.
const cacheDirectory = path.join(
  projectDirectory,
  "node_modules/.cache/worklets",
);

async function transformWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    envName: "production",
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith(".ts")
        ? ["typescript"]
        : ["typescript", "jsx"],
    },
    plugins: ["react-native-worklets/plugin"],
  });
  return result?.code ?? code;
}

/** Reanimated finds an animation's inputs through the worklets Babel plugin. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: "worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: /\.(tsx?|js)$/,
        code: /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const cacheKey = createHash("sha256")
          .update(path.relative(projectDirectory, filename))
          .update(code)
          .digest("hex");
        const cachePath = path.join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          const partialPath = `${cachePath}.${process.pid}`;
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(partialPath, await transformWorklets(code, filename));
          await rename(partialPath, cachePath);
        }
        return { code: await readFile(cachePath, "utf8"), map: null };
      },
    },
  };
}
