import {
  createTimeZoneOptions,
  filterTimeZoneOptions,
} from "../../../src/features/shows/services/timeZoneOptions";

test.each([
  ["los angeles", "America/Los_Angeles"],
  ["Sao Paulo", "America/Sao_Paulo"],
  ["Hamburg", "Europe/Berlin"],
  [" japan ", "Asia/Tokyo"],
])("searching for %j finds %s", (query, timeZone) => {
  expect(
    filterTimeZoneOptions(createTimeZoneOptions("UTC"), query),
  ).toContainEqual(expect.objectContaining({ timeZone }));
});

test("the selected zone is listed first even when it is an alias", () => {
  expect(createTimeZoneOptions("Asia/Calcutta")[0]?.timeZone).toBe(
    "Asia/Calcutta",
  );
});
