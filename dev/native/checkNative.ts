// Checks the phone projects as far as is possible without Xcode or the Android
// SDK. An argument is a pattern that selects checks by name.
import { mkdirSync, rmSync } from "node:fs";

import { checkAndroidResources, checkManifest } from "./checkAndroid";
import { checkBundle, checkIntl } from "./checkBundle";
import {
  checkAssetCatalog,
  checkPlists,
  checkSwiftSyntax,
  checkXcodeProject,
} from "./checkIos";
import {
  checkAutolinking,
  checkCodegen,
  checkCountdownContent,
} from "./checkModules";
import { CHECK_DIRECTORY, resolvePath } from "./projectFiles";

const checks = {
  "Swift syntax": checkSwiftSyntax,
  "iOS property lists": checkPlists,
  "iOS asset catalog": checkAssetCatalog,
  "Xcode project": checkXcodeProject,
  "Android manifest": checkManifest,
  "Android resources": checkAndroidResources,
  "Intl polyfills": checkIntl,
  "Countdown content": checkCountdownContent,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  "iOS bundle and bytecode": () => checkBundle("ios"),
  "Android bundle and bytecode": () => checkBundle("android"),
};

const namePattern = new RegExp(process.argv[2] ?? "");

rmSync(resolvePath(CHECK_DIRECTORY), { recursive: true, force: true });
mkdirSync(resolvePath(CHECK_DIRECTORY), { recursive: true });

for (const [name, runCheck] of Object.entries(checks)) {
  if (namePattern.test(name)) {
    try {
      runCheck();
      console.log(`ok    ${name}`);
    } catch (error) {
      console.error(`FAIL  ${name}\n${error}`);
      process.exitCode = 1;
    }
  }
}
