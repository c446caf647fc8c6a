import { toIntlTimeZone } from "../../../../src/core/adapters/native/intlTimeZone";

test.each([
  ["GMT+05:30", "+05:30"],
  ["GMT-0330", "-03:30"],
])("the fixed offset %s becomes %s", (deviceTimeZone, expected) => {
  expect(toIntlTimeZone(deviceTimeZone)).toBe(expected);
});

test.each(["Europe/London", "GMT", "Etc/GMT+10"])(
  "the IANA name %s is unchanged",
  (timeZone) => {
    expect(toIntlTimeZone(timeZone)).toBe(timeZone);
  },
);
