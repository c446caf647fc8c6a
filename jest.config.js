module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["<rootDir>/__tests__", "<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  // The first test of a file waits for Babel to compile lazily required modules.
  testTimeout: 60_000,
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: {
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    "node_modules/(?!(react-native|@react-native|@react-navigation|@noble|fast-check|pure-rand|jotai|color|uuid))",
  ],
};
