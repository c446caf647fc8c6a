import {
  formatLocalTime,
  getLocalTime,
  getShowDate,
  parseLocalTime,
  resolveLocalTime,
} from "../../src/models/showTime";

function resolveInstant(
  date: string,
  time: string,
  timeZone = "Europe/London",
) {
  const timeMs = resolveLocalTime({ date, timeZone }, parseLocalTime(time));
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

test("on Friday's show, 00:45 is on Saturday's date", () => {
  expect(resolveInstant("2027-07-16", "00:45")).toBe(
    "2027-07-16T23:45:00.000Z",
  );
});

test("06:00 begins the show's day", () => {
  expect(resolveInstant("2027-07-16", "06:00")).toBe(
    "2027-07-16T05:00:00.000Z",
  );
});

test("05:59 on Saturday still belongs to Friday's show", () => {
  expect(getShowDate(Date.parse("2027-07-17T04:59:00Z"), "Europe/London")).toBe(
    "2027-07-16",
  );
});

test("a time that the clock change skips has no instant", () => {
  expect(resolveInstant("2027-03-27", "01:30")).toBeNull();
});

test.each([
  ["2027-10-30", "Europe/London", "2027-10-31T00:30:00.000Z"],
  ["2027-11-06", "America/New_York", "2027-11-07T05:30:00.000Z"],
])(
  "a repeated 01:30 after %s in %s is its first occurrence",
  (date, timeZone, expectedInstant) => {
    expect(resolveInstant(date, "01:30", timeZone)).toBe(expectedInstant);
  },
);

test.each([
  ["2027-03-27", "00:30", "02:30"],
  ["2027-10-30", "01:30", "01:30"],
])(
  "a 60-minute set across the clock change after %s is elapsed time",
  (date, start, expectedEnd) => {
    const startMs = Date.parse(resolveInstant(date, start)!);
    expect(
      formatLocalTime(getLocalTime(startMs + 3_600_000, "Europe/London"), true),
    ).toBe(expectedEnd);
  },
);

test("a zone with a half-hour offset resolves", () => {
  expect(resolveInstant("2027-07-17", "20:00", "Asia/Kolkata")).toBe(
    "2027-07-17T14:30:00.000Z",
  );
});

test.each([
  ["00:05", "12:05\u00a0AM"],
  ["12:00", "12:00\u00a0PM"],
  ["20:41", "8:41\u00a0PM"],
])("%s reads %s in the 12-hour style", (time, expectedText) => {
  expect(formatLocalTime(parseLocalTime(time), false)).toBe(expectedText);
});
