import "../../src/core/adapters/native/intlPolyfills";

import assert from "node:assert/strict";

import { getLocalTime } from "../../src/models/showTime";

/** The polyfills replace this process's `Intl`, as they replace Hermes's. */
export function checkIntl() {
  assert.ok("polyfilled" in Intl.DateTimeFormat);
  const noonUtcMs = Date.parse("2027-07-17T12:00:00Z");
  const expectedTimes = {
    UTC: { hours: 12, minutes: 0 },
    "Europe/London": { hours: 13, minutes: 0 },
    "America/St_Johns": { hours: 9, minutes: 30 },
    "Asia/Kolkata": { hours: 17, minutes: 30 },
    "Asia/Calcutta": { hours: 17, minutes: 30 },
    "Africa/Accra": { hours: 12, minutes: 0 },
  };
  for (const [timeZone, expectedTime] of Object.entries(expectedTimes)) {
    assert.deepEqual(getLocalTime(noonUtcMs, timeZone), expectedTime, timeZone);
  }
}
