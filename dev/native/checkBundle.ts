import assert from "node:assert/strict";
import path from "node:path";

import {
  CHECK_DIRECTORY,
  readText,
  resolvePath,
  runProgram,
  runReactNative,
} from "./projectFiles";

type Platform = "android" | "ios";

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const hermesDirectory =
  process.platform === "darwin" ? "osx-bin" : "linux64-bin";

function buildBundle(
  platform: Platform,
  entryPath: string,
  bundleName: string,
) {
  const bundlePath = `${CHECK_DIRECTORY}/${bundleName}.js`;
  runReactNative(
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

export function checkIntl() {
  const bundlePath = buildBundle("ios", "dev/native/intlProbe.ts", "intl");
  assert.deepEqual(JSON.parse(runProgram(process.execPath, [bundlePath])), {
    isPolyfilled: true,
    deviceDate: "Sunday, July 18, 2027",
    pluralCategory: "one",
    times: ["12:00", "13:00", "09:30", "17:30"],
  });
}

/** Builds the production bundle, and compiles it as a release build does. */
export function checkBundle(platform: Platform) {
  const bundlePath = buildBundle(platform, "index.js", platform);

  const { sections }: IndexSourceMap = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const modulePaths = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(resolvePath("."), source));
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
