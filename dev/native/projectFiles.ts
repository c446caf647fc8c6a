import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { XMLValidator } from "fast-xml-parser";

import { PROJECT_DIRECTORY } from "../stack/paths";

export const CHECK_DIRECTORY = "out/native";

export const resolvePath = (filePath: string) =>
  path.resolve(PROJECT_DIRECTORY, filePath);

export const readText = (filePath: string) =>
  readFileSync(resolvePath(filePath), "utf8");

/** Returns the matching paths under `directory`, relative to the project. */
export function listFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((filePath) => namePattern.test(filePath))
    .map((filePath) => path.posix.join(directory, filePath))
    .sort();
}

export const listFontNames = () =>
  listFiles("assets/fonts", /\.ttf$/).map((filePath) =>
    path.basename(filePath),
  );

/** Returns the first capture group of each match. */
export const findCaptures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, capture]) => capture ?? "");

export function assertContainsAll(
  actualItems: string[],
  expectedItems: string[],
  owner: string,
) {
  assert.ok(expectedItems.length > 0, `found nothing to expect of ${owner}`);
  const missingItems = expectedItems.filter(
    (item) => !actualItems.includes(item),
  );
  assert.ok(
    missingItems.length === 0,
    `${owner} lacks ${missingItems.join(", ")}`,
  );
}

export function assertWellFormedXml(filePath: string) {
  const result = XMLValidator.validate(readText(filePath));
  if (result !== true) {
    assert.fail(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
}

export function runProgram(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: "utf8",
    stdio: "pipe",
  });
}

export const runReactNative = (...args: string[]) =>
  runProgram(process.execPath, ["node_modules/react-native/cli.js", ...args]);
