import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { showAtom } from "../core/state/show";
import { parseInstant } from "../models/instant";
import { formatLocalTime, getLocalTime } from "../models/showTime";
import { useAppServices } from "./useAppServices";

/**
 * Formats an instant as a time of day in the device's 12- or 24-hour style.
 * The zone is `timeZone`, or else the open show's, or else the device's.
 */
export function useTimeFormatter(
  timeZone?: string,
): (time: string | number) => string {
  const { locale } = useAppServices().adapters;
  const show = useAtomValue(showAtom);
  const zone = timeZone ?? show?.timeZone ?? locale.getTimeZone();
  const uses24HourClock = locale.uses24HourClock();
  return useCallback(
    (time) =>
      formatLocalTime(
        getLocalTime(
          typeof time === "string" ? parseInstant(time) : time,
          zone,
        ),
        uses24HourClock,
      ),
    [zone, uses24HourClock],
  );
}
