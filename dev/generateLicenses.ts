import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../package.json";
import { PROJECT_DIRECTORY } from "./stack/paths";

const OUTPUT_PATH = "src/features/settings/licenses.generated.json";

function readProjectFile(...segments: string[]): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, ...segments), "utf8");
}

/** Joins hard-wrapped lines, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

function readPackageLicense(name: string) {
  const directory = path.join("node_modules", name);
  const { license }: { license: string } = JSON.parse(
    readProjectFile(directory, "package.json"),
  );
  const fileName = readdirSync(path.join(PROJECT_DIRECTORY, directory))
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readProjectFile(directory, fileName)
    : `https://spdx.org/licenses/${license}.html`;
  return { name, license, text: unwrapParagraphs(text) };
}

const licenses = [
  {
    name: "Barlow",
    license: "OFL-1.1",
    text: unwrapParagraphs(readProjectFile("assets/fonts/OFL.txt")),
  },
  ...Object.keys(dependencies).map(readPackageLicense),
];

writeFileSync(
  path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
