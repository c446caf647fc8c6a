const fs = require("node:fs");
const path = require("node:path");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const ADAPTER_DIRECTORY = "src/core/adapters/native";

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

const adapterFileByPackage = {
  "@react-native-async-storage/async-storage": "asyncStorage.ts",
  "@react-native-community/netinfo": "netInfo.ts",
  "@react-native-documents/picker": "documentPicker.ts",
  "@sayem314/react-native-keep-awake": "keepAwake.ts",
  "react-native-ble-plx": "bluetooth/blePlx.ts",
  "react-native-config": "buildConfig.ts",
  "react-native-get-random-values": "randomValues.ts",
  "react-native-haptic-feedback": "hapticFeedback.ts",
  "react-native-keychain": "keychain.ts",
  "react-native-localize": "localize.ts",
  "react-native-notify-kit": "notifee.ts",
  "react-native-share": "share.ts",
  "react-native-tcp-socket": "wifi/tcpSocket.ts",
  "react-native-zeroconf": "wifi/zeroconf.ts",
};

/** Restricts every phone-only package except `allowedPackage`. */
function createAdapterRules(allowedPackage) {
  const patterns = Object.entries(adapterFileByPackage)
    .filter(([packageName]) => packageName !== allowedPackage)
    .map(([packageName, fileName]) => ({
      group: [packageName],
      message: `Only ${ADAPTER_DIRECTORY}/${fileName} may import it.`,
    }));
  return { "no-restricted-imports": ["error", { patterns }] };
}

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
  { files: ["src/**"], rules: createAdapterRules(null) },
  ...Object.entries(adapterFileByPackage).map(([packageName, fileName]) => ({
    files: [`${ADAPTER_DIRECTORY}/${fileName}`],
    rules: createAdapterRules(packageName),
  })),
];
