import type { ScreenSummary } from "../../models/receipts";
import { i18n } from ".";

export const MAX_NAMED_SCREEN_COUNT = 3;

/** "Wedge, Drum riser (offline), Keys and 4 more". */
export function formatScreenNames(
  screens: ScreenSummary[],
  maxNameCount = MAX_NAMED_SCREEN_COUNT,
): string {
  const names = screens
    .slice(0, maxNameCount)
    .map(({ name, isReachable }) =>
      isReachable ? name : i18n.t("cues:receipt.offlineScreen", { name }),
    )
    .join(", ");
  const count = screens.length - maxNameCount;
  return count > 0 ? i18n.t("cues:receipt.moreNames", { names, count }) : names;
}
