const fs = require("node:fs");
const path = require("node:path");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const featureNames = fs.readdirSync(path.join(__dirname, "src/features"));

const importZones = [
  {
    target: ["./src", "./index.js"],
    from: ["./dev", "./e2e", "./__tests__"],
    message: "The release imports no development code.",
  },
  {
    target: "./src/models",
    from: "./src",
    except: ["./models"],
    message: "models imports only models.",
  },
  {
    target: "./src/core",
    from: "./src",
    except: ["./core", "./models"],
    message: "core imports only core and models.",
  },
  {
    target: ["./src/atoms", "./src/components", "./src/hooks"],
    from: "./src/features",
    message: "Shared code imports no feature.",
  },
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: "./src/features",
    except: [`./${featureName}`],
    message: "A feature imports no other feature.",
  })),
];

const phoneOnlyPackages = [
  "react-native-notify-kit",
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "@react-native-documents/picker",
  "@sayem314/react-native-keep-awake",
  "react-native-ble-plx",
  "react-native-config",
  "react-native-get-random-values",
  "react-native-haptic-feedback",
  "react-native-keychain",
  "react-native-localize",
  "react-native-share",
  "react-native-tcp-socket",
  "react-native-zeroconf",
];

module.exports = [
  {
    ignores: [
      "android/",
      "coverage/",
      "ios/",
      "out/",
      "server/",
      "vendor/",
      "**/*.generated.ts",
    ],
  },
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { import: importPlugin, "simple-import-sort": simpleImportSort },
    settings: {
      "import/resolver": { node: { extensions: [".js", ".ts", ".tsx"] } },
    },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: importZones },
      ],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["src/**"],
    ignores: ["src/core/adapters/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: phoneOnlyPackages,
              message: "Use it through an adapter in src/core/adapters/native.",
            },
          ],
        },
      ],
    },
  },
];
