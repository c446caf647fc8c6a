import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";

import { dependencies } from "../../package.json";
import {
  assertContainsAll,
  CHECK_DIRECTORY,
  findCaptures,
  listFiles,
  readText,
  resolvePath,
  runReactNative,
} from "./projectFiles";

const CODEGEN_DIRECTORY = `${CHECK_DIRECTORY}/codegen`;

export function checkAutolinking() {
  const config = JSON.parse(runReactNative("config"));
  const nativePackageNames = Object.keys(dependencies).filter(
    (name) =>
      existsSync(resolvePath(`node_modules/${name}/android`)) &&
      readdirSync(resolvePath(`node_modules/${name}`)).some((fileName) =>
        fileName.endsWith(".podspec"),
      ),
  );
  for (const platform of ["android", "ios"]) {
    assertContainsAll(
      nativePackageNames.filter(
        (name) => config.dependencies[name]?.platforms[platform],
      ),
      nativePackageNames,
      `${platform} autolinking`,
    );
  }
}

function readGeneratedFile(pathPattern: RegExp): string {
  const [filePath] = listFiles(CODEGEN_DIRECTORY, pathPattern);
  assert.ok(filePath, `codegen wrote no file that matches ${pathPattern}`);
  return readText(filePath);
}

/** Returns each instance method's whole signature, without whitespace. */
const findObjectiveCMethods = (source: string) =>
  findCaptures(source, /^- (\([^;{]+)[;{]/gm).map((signature) =>
    signature.replace(/\s/g, ""),
  );

/** Returns the first selector part that Swift generates for each public method. */
const findSwiftSelectors = (source: string) =>
  [...source.matchAll(/public func (\w+)\(\s*(\w*)/g)].map(
    ([, name, label = ""]) =>
      label === "" || label === "_"
        ? `${name}`
        : `${name}With${label.charAt(0).toUpperCase()}${label.slice(1)}`,
  );

function checkIosModule(moduleName: string) {
  const header = readGeneratedFile(/ios\/.*SetcallSpec\.h$/);
  const findDeclaration = (opening: string) =>
    findCaptures(header, new RegExp(`${opening}\\b([^]*?)@end`, "g")).join("");
  const directory = `ios/Setcall/${moduleName}`;
  const glue = readText(`${directory}/RCT${moduleName}.mm`);

  assertContainsAll(
    findObjectiveCMethods(glue),
    findObjectiveCMethods(findDeclaration(`@protocol Native${moduleName}Spec`)),
    `RCT${moduleName}.mm`,
  );
  assertContainsAll(
    findCaptures(glue, /\b(emitOn\w+):/g),
    findCaptures(
      findDeclaration(`@interface Native${moduleName}SpecBase`),
      /(emitOn\w+):/g,
    ),
    `RCT${moduleName}.mm`,
  );
  assertContainsAll(
    findSwiftSelectors(readText(`${directory}/${moduleName}.swift`)),
    findCaptures(glue, /\[_\w+ (\w+)/g),
    `${moduleName}.swift`,
  );
  assert.match(
    readGeneratedFile(/RCTModuleProviders\.mm$/),
    new RegExp(`@"${moduleName}": @"RCT${moduleName}"`),
  );
}

/** Rewrites a Java parameter list, "String id", in Kotlin's form, "id:String". */
const convertJavaParameters = (parameters: string) =>
  parameters.replace(/(\w+) (\w+)/g, "$2:$1");

const normalizeSignature = (signature: string) =>
  signature.replace(/\s/g, "").replace(",)", ")");

function checkAndroidModule(moduleName: string) {
  const spec = readGeneratedFile(new RegExp(`Native${moduleName}Spec\\.java$`));
  const source = listFiles(
    "android/app/src",
    new RegExp(`${moduleName}Module\\.kt$`),
  )
    .map(readText)
    .join("");

  assertContainsAll(
    findCaptures(source, /override fun (\w+\([^)]*\))/g).map(
      normalizeSignature,
    ),
    findCaptures(spec, /abstract void (\w+\([^)]*\))/g)
      .map(convertJavaParameters)
      .map(normalizeSignature),
    `${moduleName}Module.kt`,
  );
  const emitPattern = /\b(emitOn\w+)\(/g;
  assertContainsAll(
    findCaptures(source, emitPattern),
    findCaptures(spec, emitPattern),
    `${moduleName}Module.kt`,
  );
}

/** Compares what codegen expects of our TurboModules with what they implement. */
export function checkCodegen() {
  runReactNative("codegen", `--outputPath=${CODEGEN_DIRECTORY}`);
  checkIosModule("LiveCountdown");
  checkIosModule("BluetoothPeripheral");
  checkAndroidModule("BluetoothPeripheral");
}

/** The content crosses as JSON, which codegen cannot check. */
export function checkCountdownContent() {
  const findBody = (filePath: string, pattern: RegExp) =>
    findCaptures(readText(filePath), pattern).join("");
  const typeScriptBody = findBody(
    "src/core/adapters/LiveCountdown.ts",
    /interface LiveCountdownContent \{([^]*?)^\}/gm,
  );
  const swiftBody = findBody(
    "ios/Shared/CountdownAttributes.swift",
    /struct CountdownContent: .*\{([^]*?)^\}/gm,
  );
  assertContainsAll(
    findCaptures(typeScriptBody, /^ {2}(\w+):/gm),
    findCaptures(swiftBody, /let (\w+):/g),
    "LiveCountdownContent",
  );
  assertContainsAll(
    findCaptures(swiftBody, /let (\w+): \w+\?/g),
    findCaptures(typeScriptBody, /^ {2}(\w+):.*\| null;/gm),
    "CountdownContent's optional fields",
  );
}
