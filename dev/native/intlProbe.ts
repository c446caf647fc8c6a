// check:native bundles this entry with Metro and runs the result, so that the
// polyfills are exercised as Babel transforms them for the phone.
import { setDefaultTimeZone } from "../../src/core/adapters/native/intlPolyfills";
import { formatLocalTime, getLocalTime } from "../../src/models/showTime";

const NOON_UTC_MS = Date.parse("2027-07-17T12:00:00Z");

const formatNoon = (timeZone: string) =>
  formatLocalTime(getLocalTime(NOON_UTC_MS, timeZone), true);

setDefaultTimeZone("Pacific/Auckland");

console.log(
  JSON.stringify({
    isPolyfilled: "polyfilled" in Intl.DateTimeFormat,
    deviceDate: new Intl.DateTimeFormat("en", { dateStyle: "full" }).format(
      NOON_UTC_MS,
    ),
    pluralCategory: new Intl.PluralRules("en").select(1),
    times: ["UTC", "Europe/London", "America/St_Johns", "Asia/Kolkata"].map(
      formatNoon,
    ),
  }),
);
