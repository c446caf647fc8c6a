module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  overrides: [
    {
      // The Intl polyfills use static blocks, which React Native's preset refuses.
      test: (filename) => filename?.includes("@formatjs") ?? false,
      plugins: ["@babel/plugin-transform-class-static-block"],
    },
  ],
};
