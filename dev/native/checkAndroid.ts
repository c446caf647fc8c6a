import assert from "node:assert/strict";
import path from "node:path";

import {
  assertContainsAll,
  assertWellFormedXml,
  findCaptures,
  listFiles,
  readText,
} from "./projectFiles";

const MAIN_DIRECTORY = "android/app/src/main";
const ADAPTER_DIRECTORY = "src/core/adapters/native";

export function checkManifest() {
  const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const permissionPattern = /"android\.permission\.(\w+)"/g;
  assertContainsAll(
    findCaptures(manifest, permissionPattern),
    [
      ...findCaptures(
        readText(`${ADAPTER_DIRECTORY}/androidPermissions.ts`),
        permissionPattern,
      ),
      "CHANGE_NETWORK_STATE",
      "FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "POST_NOTIFICATIONS",
    ],
    "AndroidManifest.xml",
  );
  assert.match(
    manifest,
    /<service[^>]*core\.ForegroundService"[^>]*Type="connectedDevice"/,
  );
  assert.match(manifest, /<data android:scheme="setcall"/);
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
}

/** Every resource that XML or the notifee adapter names must exist. */
export function checkAndroidResources() {
  const xmlPaths = listFiles(MAIN_DIRECTORY, /\.xml$/);
  xmlPaths.forEach(assertWellFormedXml);
  const xml = xmlPaths
    .map(readText)
    .join("")
    .replace(/<!--[^]*?-->/g, "");

  const fileResources = listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/)
    .map((filePath) => path.parse(filePath))
    .map(({ dir, name }) => `${path.basename(dir).split("-")[0]}/${name}`);
  const valueResources = [
    ...xml.matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  const smallIcons = findCaptures(
    readText(`${ADAPTER_DIRECTORY}/notifee.ts`),
    /smallIcon: "(\w+)"/g,
  );

  assertContainsAll(
    [...fileResources, ...valueResources],
    [
      ...findCaptures(
        xml,
        /[">]@((?:color|drawable|mipmap|string|style)\/\w+)/g,
      ),
      ...smallIcons.map((name) => `drawable/${name}`),
    ].filter((resource) => !resource.startsWith("drawable/abc_")), // AppCompat's own
    `${MAIN_DIRECTORY}/res`,
  );
}
