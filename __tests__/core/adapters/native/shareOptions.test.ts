import { getCsvShareOptions } from "../../../../src/core/adapters/native/shareOptions";

test.each([
  ["ios", "report.csv"],
  ["android", "report"],
])("on %s the file ends up with one extension", (platform, expectedName) => {
  const file = { name: "report.csv", content: "" };
  expect(getCsvShareOptions(file, platform).filename).toBe(expectedName);
});

test("a slash in a show's name does not become a directory", () => {
  const file = { name: "AC/DC night.csv", content: "" };
  expect(getCsvShareOptions(file, "ios").filename).toBe("AC-DC night.csv");
});

test("the content is encoded as UTF-8", () => {
  const { url } = getCsvShareOptions({ name: "a", content: "Kōji 🎸" }, "ios");
  expect(`${Buffer.from(url.split(",")[1]!, "base64")}`).toBe("Kōji 🎸");
});
