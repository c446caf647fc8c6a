// An entry point imports this file before any other.
import { setDefaultTimeZone } from "./intlPolyfills";
import { deviceLocale } from "./localize";

setDefaultTimeZone(deviceLocale.getTimeZone());
