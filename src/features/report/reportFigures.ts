import { i18n } from "../../core/i18n";
import type { ReportSet } from "../../models/protocol";

/** A smaller difference from the plan is the delay of a tap, and is not reported. */
export const TOLERANCE_SECONDS = 30;

export function getOverrunSeconds({ overrunSeconds }: ReportSet): number {
  return overrunSeconds !== null && overrunSeconds >= TOLERANCE_SECONDS
    ? overrunSeconds
    : 0;
}

/** Short sets do not offset the ones that ran over. */
export function summarizeSets(sets: ReportSet[]) {
  const overruns = sets.map(getOverrunSeconds).filter((seconds) => seconds > 0);
  return {
    playedCount: sets.filter((set) => set.overrunSeconds !== null).length,
    overCount: overruns.length,
    totalOverrunSeconds: overruns.reduce((sum, seconds) => sum + seconds, 0),
  };
}

/** Ignores the sign. */
export function formatDuration(signedSeconds: number): string {
  const seconds = Math.round(Math.abs(signedSeconds));
  const minutes = Math.round(seconds / 60);
  if (seconds > 0 && seconds < 60) {
    return i18n.t("report:duration.seconds", { seconds });
  }
  return minutes < 120
    ? i18n.t("report:duration.minutes", { minutes })
    : i18n.t("report:duration.hours", {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}
