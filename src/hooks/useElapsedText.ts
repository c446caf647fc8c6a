import { useTranslation } from "react-i18next";

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  parseInstant,
  SECOND_MS,
} from "../models/instant";
import { useClockValue } from "./useClockValue";

const UNITS = [
  { name: "days", unitMs: DAY_MS, step: 1 },
  { name: "hours", unitMs: HOUR_MS, step: 1 },
  { name: "minutes", unitMs: MINUTE_MS, step: 1 },
  { name: "seconds", unitMs: SECOND_MS, step: 5 },
] as const;

/** The time since `instant` in its largest unit, such as "20 s" or "3 min". */
export function useElapsedText(instant: string): string {
  const { t } = useTranslation();
  return useClockValue((nowMs) => {
    const elapsedMs = nowMs - parseInstant(instant);
    const { name, unitMs, step } =
      UNITS.find((unit) => elapsedMs >= unit.unitMs) ?? UNITS[3];
    return t(`elapsed.${name}`, {
      count: Math.max(1, Math.floor(elapsedMs / unitMs / step) * step),
    });
  });
}
