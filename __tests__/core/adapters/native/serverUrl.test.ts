import { parseReleaseServerUrl } from "../../../../src/core/adapters/native/serverUrl";

test.each([
  ["https://setcall.example.org", "https://setcall.example.org"],
  [" https://setcall.example.org:8443/ ", "https://setcall.example.org:8443"],
])("%j is accepted", (setting, expectedOrigin) => {
  expect(parseReleaseServerUrl(setting)).toBe(expectedOrigin);
});

test.each([
  undefined,
  "",
  "setcall.example.org",
  "http://setcall.example.org",
  "https://setcall.example.org/api",
  "https://user@setcall.example.org",
])("%j is refused by the setting's name", (setting) => {
  expect(() => parseReleaseServerUrl(setting)).toThrow("SERVER_URL");
});
