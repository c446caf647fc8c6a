import { useTranslation } from "react-i18next";

import { getZoneCity } from "../models/timeZones";
import { useAppServices } from "./useAppServices";

/** Returns "London time" when `timeZone` is not the device's, and null when it is. */
export function useZoneLabel(timeZone: string | undefined): string | null {
  const { t } = useTranslation();
  const { locale } = useAppServices().adapters;
  return timeZone === undefined || timeZone === locale.getTimeZone()
    ? null
    : t("zoneLabel", { city: getZoneCity(timeZone) });
}
