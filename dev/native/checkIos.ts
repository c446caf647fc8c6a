import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import swiftLanguage from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { parse as parseXcodeProject } from "@bacons/xcode/json";
import { parse as parsePlist } from "plist";
import { z } from "zod";

import {
  assertContainsAll,
  assertWellFormedXml,
  findCaptures,
  listFiles,
  listFontNames,
  readText,
  resolvePath,
} from "./projectFiles";

/** `PBXCopyFilesBuildPhase.dstSubfolderSpec` for the app's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

/** Lists our own files, never those that CocoaPods or Xcode generate. */
const listIosFiles = (
  namePattern: RegExp,
  directories = ["Setcall", "SetcallWidget", "Shared"],
) =>
  directories.flatMap((directory) =>
    listFiles(`ios/${directory}`, namePattern),
  );

/** The parser marks a missing token with an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isError = node.kind() === "ERROR" || (node.isLeaf() && !node.text());
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax() {
  registerDynamicLanguage({ swift: swiftLanguage });
  const errorLocations = listIosFiles(/\.swift$/).flatMap((filePath) =>
    findSyntaxErrors(parse("swift", readText(filePath)).root()).map(
      (node) => `${filePath}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(errorLocations, []);
}

const appPlistSchema = z.object({
  CFBundleURLTypes: z.tuple([
    z.object({ CFBundleURLSchemes: z.tuple([z.literal("setcall")]) }),
  ]),
  // Only a Debug build's script phase may add an exception.
  NSAppTransportSecurity: z.never().optional(),
  NSBluetoothAlwaysUsageDescription: z.string().min(1),
  NSBonjourServices: z.tuple([z.literal("_setcall._tcp")]),
  NSLocalNetworkUsageDescription: z.string().min(1),
  NSSupportsLiveActivities: z.literal(true),
  UIAppFonts: z.array(z.string()),
});

const widgetPlistSchema = z.object({
  NSExtension: z.object({
    NSExtensionPointIdentifier: z.literal("com.apple.widgetkit-extension"),
  }),
  UIAppFonts: z.array(z.string()),
});

const listWidgetFontNames = () =>
  findCaptures(
    readText("ios/SetcallWidget/Theme.swift"),
    /custom\("(.+?)"/g,
  ).map((fontName) => `${fontName}.ttf`);

export function checkPlists() {
  listIosFiles(/\.(entitlements|plist|storyboard|xcprivacy)$/).forEach(
    assertWellFormedXml,
  );
  const readPlist = (target: string) =>
    parsePlist(readText(`ios/${target}/Info.plist`));
  assertContainsAll(
    appPlistSchema.parse(readPlist("Setcall")).UIAppFonts,
    [...listFontNames(), "MaterialDesignIcons.ttf"],
    "the app's UIAppFonts",
  );
  assertContainsAll(
    widgetPlistSchema.parse(readPlist("SetcallWidget")).UIAppFonts,
    listWidgetFontNames(),
    "the widget's UIAppFonts",
  );
}

export function checkAssetCatalog() {
  for (const contentsPath of listIosFiles(/(imageset|iconset)\/Contents/)) {
    const directory = path.dirname(contentsPath);
    assertContainsAll(
      listFiles(directory, /\.png$/).map((filePath) => path.basename(filePath)),
      findCaptures(readText(contentsPath), /"filename" ?: "(.+?)"/g),
      directory,
    );
  }
}

const idsSchema = z.array(z.string()).default([]);

const xcodeObjectSchema = z.object({
  isa: z.string(),
  name: z.string().optional(),
  path: z.string().default(""),
  fileRef: z.string().default(""),
  target: z.string().default(""),
  buildConfigurationList: z.string().default(""),
  dstSubfolderSpec: z.number().optional(),
  buildSettings: z.record(z.string(), z.unknown()).default({}),
  buildConfigurations: idsSchema,
  buildPhases: idsSchema,
  dependencies: idsSchema,
  files: idsSchema,
  targets: idsSchema,
});

export function checkXcodeProject() {
  const { objects, rootObject } = z
    .object({
      objects: z.record(z.string(), xcodeObjectSchema),
      rootObject: z.string(),
    })
    .parse(
      parseXcodeProject(readText("ios/Setcall.xcodeproj/project.pbxproj")),
    );
  const getObject = (id: string) =>
    objects[id] ?? assert.fail(`project.pbxproj lacks object "${id}"`);

  function getTarget(name: string) {
    const target =
      getObject(rootObject)
        .targets.map(getObject)
        .find((candidate) => candidate.name === name) ??
      assert.fail(`project.pbxproj lacks target ${name}`);
    const phases = target.buildPhases.map(getObject);
    const listPhasePaths = (isa: string, destination?: number) =>
      phases
        .filter((phase) => phase.isa === isa)
        .filter((phase) => phase.dstSubfolderSpec === destination)
        .flatMap((phase) => phase.files)
        .map((id) =>
          path.posix.join("ios", getObject(getObject(id).fileRef).path),
        );
    const bundleIds = getObject(target.buildConfigurationList)
      .buildConfigurations.map(getObject)
      .map(({ buildSettings }) => buildSettings.PRODUCT_BUNDLE_IDENTIFIER);
    return { ...target, bundleIds, listPhasePaths };
  }

  const app = getTarget("Setcall");
  const widget = getTarget("SetcallWidget");
  const expectedFonts = [
    [app, listFontNames()],
    [widget, listWidgetFontNames()],
  ] as const;

  for (const [target, fontNames] of expectedFonts) {
    assert.deepEqual(
      target.listPhasePaths("PBXSourcesBuildPhase").sort(),
      listIosFiles(/\.(mm|swift)$/, [`${target.name}`, "Shared"]).sort(),
    );
    const resourcePaths = target.listPhasePaths("PBXResourcesBuildPhase");
    assertContainsAll(
      resourcePaths.filter((filePath) => existsSync(resolvePath(filePath))),
      [...resourcePaths, ...fontNames.map((name) => `assets/fonts/${name}`)],
      `${target.name}'s resources`,
    );
  }

  assert.deepEqual(
    app.listPhasePaths("PBXCopyFilesBuildPhase", PLUGINS_DESTINATION),
    ["ios/SetcallWidget.appex"],
  );
  assert.deepEqual(
    app.dependencies.map((id) => getObject(getObject(id).target).name),
    ["SetcallWidget"],
  );
  assert.deepEqual(
    widget.bundleIds,
    app.bundleIds.map((bundleId) => `${bundleId}.widget`),
  );
}
