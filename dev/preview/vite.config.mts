import { defineConfig } from "vite";

import { createLocalLinkRelay } from "./createLocalLinkRelay.mts";
import { createWorkletsPlugin } from "./createWorkletsPlugin.mts";

// The `.web.*` extensions let libraries pick their own browser files.
const extensions = [
  ".web.tsx",
  ".web.ts",
  ".web.js",
  ".tsx",
  ".ts",
  ".mjs",
  ".js",
  ".json",
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  server: { host: "127.0.0.1" },
  preview: { host: "127.0.0.1" },
  plugins: [createWorkletsPlugin(), createLocalLinkRelay()],
  define: {
    __DEV__: JSON.stringify(mode !== "production"),
    global: "globalThis",
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: "../../out/preview",
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
}));
