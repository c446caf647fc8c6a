// Hermes lacks the `longOffset` time zone names that @date-fns/tz parses. Each
// polyfill needs the ones above it, and its data must follow it.
import "@formatjs/intl-getcanonicallocales/polyfill-force.js";
import "@formatjs/intl-locale/polyfill-force.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill-force.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";

interface PolyfilledDateTimeFormat extends Intl.DateTimeFormatConstructor {
  __setDefaultTimeZone(timeZone: string): void;
}

/** FormatJS cannot read the device's time zone, and defaults to UTC. */
export function setDefaultTimeZone(timeZone: string): void {
  (Intl.DateTimeFormat as PolyfilledDateTimeFormat).__setDefaultTimeZone(
    timeZone,
  );
}
