import assert from "node:assert/strict";
import path from "node:path";

import {
  CHECK_DIRECTORY,
  readText,
  resolvePath,
  runProgram,
  runReactNative,
} from "./projectFiles";

const hermesDirectory =
  process.platform === "darwin" ? "osx-bin" : "linux64-bin";

/** Builds the production bundle, and compiles it as a release build does. */
export function checkBundle(platform: "android" | "ios") {
  const bundlePath = `${CHECK_DIRECTORY}/${platform}.js`;
  runReactNative(
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const modulePaths = sources.map((source) =>
    path.relative(resolvePath("."), source),
  );
  assert.ok(modulePaths.includes("index.js"), "the source map lacks index.js");
  assert.deepEqual(
    modulePaths.filter((modulePath) =>
      /^(dev|e2e|__tests__|node_modules\/react-native-web)\//.test(modulePath),
    ),
    [],
  );

  runProgram(
    resolvePath(
      `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`,
    ),
    ["-w", "-emit-binary", `-out=${bundlePath}.hbc`, bundlePath],
  );
}
