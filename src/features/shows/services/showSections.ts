import type { ShowSummary } from "../../../models/protocol";
import { getShowDate } from "../../../models/showTime";

const SECTION_KEYS = ["today", "upcoming", "past"] as const;

type SectionKey = (typeof SECTION_KEYS)[number];

/** "Today" is the show day in the show's own zone. A live show is always today's. */
function getSectionKey(show: ShowSummary, nowMs: number): SectionKey {
  const today = getShowDate(nowMs, show.timeZone);
  if (show.isLive || show.date === today) {
    return "today";
  }
  return show.date > today ? "upcoming" : "past";
}

/** Returns the non-empty sections, each with the show nearest to today first. */
export function createShowSections(shows: ShowSummary[], nowMs: number) {
  return SECTION_KEYS.map((key) => ({
    key,
    data: shows
      .filter((show) => getSectionKey(show, nowMs) === key)
      .sort(
        (left, right) =>
          left.date.localeCompare(right.date) * (key === "past" ? -1 : 1),
      ),
  })).filter(({ data }) => data.length > 0);
}
