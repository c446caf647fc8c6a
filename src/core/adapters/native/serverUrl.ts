const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?$/i;

/**
 * Returns the origin that a release build may send a session token to. A path
 * is refused because Socket.IO would read it as a namespace.
 */
export function parseReleaseServerUrl(setting: string | undefined): string {
  const origin = (setting ?? "").trim().replace(/\/$/, "");
  if (!HTTPS_ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `SERVER_URL in .env must be an https:// origin with no path, got "${setting ?? ""}"`,
    );
  }
  return origin;
}
