import {
  evaluateSetForm,
  getDefaultSetFields,
  type SetEdits,
} from "../../../src/features/runningOrder/services/setForm";
import { parseLocalTime } from "../../../src/models/showTime";
import {
  buildSet,
  buildShow,
  buildStage,
  getInstant,
  getTimeMs,
} from "../../support/builders";

function evaluateEdits(edits: SetEdits, date = "2027-07-17") {
  return evaluateSetForm(buildSet(), edits, buildShow({ date }), true);
}

function evaluateRange(date: string, start: string, end: string) {
  return evaluateEdits(
    { start: parseLocalTime(start), length: { end: parseLocalTime(end) } },
    date,
  );
}

test.each(["1", "600"])(
  "a duration of %s minutes is accepted",
  (minutesText) => {
    expect(
      evaluateEdits({ length: { minutesText } }).fields?.durationSeconds,
    ).toBe(Number(minutesText) * 60);
  },
);

test.each(["", "0", "601", "1.5", "-5", "1e2"])(
  "a duration of %j is refused with the limits",
  (minutesText) => {
    expect(evaluateEdits({ length: { minutesText } })).toMatchObject({
      fields: null,
      errors: { duration: "A set lasts 1 to 600 minutes." },
    });
  },
);

test.each([
  ["midnight", "2027-07-17", "23:30", "00:45", "75"],
  ["the end of the show day", "2027-07-17", "05:00", "07:00", "120"],
  ["London's spring clock change", "2027-03-27", "00:30", "02:30", "60"],
  ["London's autumn clock change", "2027-10-30", "00:30", "02:30", "180"],
])(
  "an end time across %s gives the elapsed minutes",
  (_name, date, start, end, expectedMinutes) => {
    expect(evaluateRange(date, start, end).values.minutesText).toBe(
      expectedMinutes,
    );
  },
);

test("a start after midnight is on the next date", () => {
  expect(
    evaluateEdits({ start: parseLocalTime("00:45") }).fields?.plannedStart,
  ).toBe("2027-07-17T23:45:00.000Z");
});

test("a skipped end time is refused by name", () => {
  expect(evaluateRange("2027-03-27", "00:30", "01:30").errors.end).toMatch(
    /^01:30 doesn’t exist/,
  );
});

test("a repeated start time is its first occurrence", () => {
  expect(
    evaluateEdits({ start: parseLocalTime("01:30") }, "2027-10-30").fields
      ?.plannedStart,
  ).toBe("2027-10-31T00:30:00.000Z");
});

test("renaming a set in the repeated hour's second occurrence keeps its start", () => {
  const set = buildSet({ plannedStart: "2027-10-31T01:30:00.000Z" });

  const { fields } = evaluateSetForm(
    set,
    { artist: "Dune Radio" },
    buildShow({ date: "2027-10-30" }),
    true,
  );

  expect(fields?.plannedStart).toBe(set.plannedStart);
});

test("a new set starts one changeover after the last set", () => {
  const stage = buildStage({ sets: [buildSet()] });

  expect(
    getDefaultSetFields(stage, buildShow(), getTimeMs("12:00")).plannedStart,
  ).toBe(getInstant("20:45"));
});

test("the first set of today's show starts at the next quarter hour", () => {
  expect(
    getDefaultSetFields(buildStage(), buildShow(), getTimeMs("12:07"))
      .plannedStart,
  ).toBe(getInstant("12:15"));
});
