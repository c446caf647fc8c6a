import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "out");
export const VITE_CONFIG_PATH = path.join(
  PROJECT_DIRECTORY,
  "dev/preview/vite.config.mts",
);

/** Matches the URL paths that belong to the Go server, not to the preview. */
export const SERVER_PATH_PATTERN =
  /^\/(auth|healthz|readyz|screens|shows|socket\.io|stages)(\/|\?|$)/;
