import { Buffer } from "buffer";

export function getCsvShareOptions(
  file: { name: string; content: string },
  platform: string,
) {
  // The name becomes a path component in the cache directory.
  const baseName = file.name
    .replace(/\.csv$/i, "")
    .replace(/[\\/:*?"<>|]/g, "-");
  return {
    url: `data:text/csv;base64,${Buffer.from(file.content).toString("base64")}`,
    type: "text/csv",
    // On Android the library appends the extension of `type` itself.
    filename: platform === "android" ? baseName : `${baseName}.csv`,
    useInternalStorage: true,
    failOnCancel: false,
  };
}
