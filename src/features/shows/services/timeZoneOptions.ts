import { rawTimeZones } from "@vvo/tzdb";

import { getZoneCity } from "../../../models/timeZones";

export interface TimeZoneOption {
  timeZone: string;
  description: string;
  searchText: string;
}

/** Lowercases and strips accents, so that "sao" finds "São Paulo". */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/_/g, " ")
    .toLowerCase();
}

function createOption(
  timeZone: string,
  description: string,
  keywords: string[] = [],
): TimeZoneOption {
  const searchText = normalizeSearchText(
    [timeZone, description, ...keywords].join(" "),
  );
  return { timeZone, description, searchText };
}

/** Sorted by city, with `selectedTimeZone` first even if the database lists it as an alias. */
export function createTimeZoneOptions(
  selectedTimeZone: string,
): TimeZoneOption[] {
  const collator = new Intl.Collator("en");
  const options = rawTimeZones
    .map(({ name, countryName, alternativeName, mainCities, group }) =>
      createOption(name, `${countryName} · ${alternativeName}`, [
        ...mainCities,
        ...group,
      ]),
    )
    .concat(createOption("UTC", "Coordinated Universal Time"))
    .sort((left, right) =>
      collator.compare(getZoneCity(left.timeZone), getZoneCity(right.timeZone)),
    );
  return [
    options.find(({ timeZone }) => timeZone === selectedTimeZone) ??
      createOption(selectedTimeZone, selectedTimeZone),
    ...options.filter(({ timeZone }) => timeZone !== selectedTimeZone),
  ];
}

export function filterTimeZoneOptions(
  options: TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  const foldedQuery = normalizeSearchText(query.trim());
  return options.filter(({ searchText }) => searchText.includes(foldedQuery));
}
