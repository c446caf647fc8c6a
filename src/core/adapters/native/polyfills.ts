// An entry point imports this file before any other.
import { logError } from "../../logError";
import { setDefaultTimeZone } from "./intlPolyfills";
import { toIntlTimeZone } from "./intlTimeZone";
import { deviceLocale } from "./localize";

try {
  setDefaultTimeZone(toIntlTimeZone(deviceLocale.getTimeZone()));
} catch (error) {
  // A zone that is newer than the polyfill's data must not stop the launch.
  logError("Setting the default time zone", error);
}
