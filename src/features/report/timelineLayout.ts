import {
  HOUR_MS,
  MINUTE_MS,
  parseInstant,
  SECOND_MS,
} from "../../models/instant";
import type { ReportSet } from "../../models/protocol";
import { getLocalTime } from "../../models/showTime";
import { getOverrunSeconds } from "./reportFigures";

/** At this scale a 45-minute set holds a short name. */
const PREFERRED_POINTS_PER_MS = 1.6 / MINUTE_MS;
/** Android draws an SVG into one bitmap, whose size is limited. */
const MAX_WIDTH = 2400;
const MIN_TICK_SPACING = 72;
const MIN_BAR_WIDTH = 2;
/** Separates the two sets of a changeover. */
const BAR_GAP = 1;

export interface Bar {
  left: number;
  width: number;
}

function getIntervals(set: ReportSet, nowMs: number) {
  const plannedStartMs = parseInstant(set.plannedStart);
  return {
    set,
    plan: {
      startMs: plannedStartMs,
      endMs: plannedStartMs + set.plannedDurationSeconds * SECOND_MS,
    },
    actual:
      set.startedAt === null
        ? null
        : {
            startMs: parseInstant(set.startedAt),
            endMs: set.endedAt === null ? nowMs : parseInstant(set.endedAt),
          },
  };
}

/** Places one or more sets on an axis that starts on a local hour and is at least `viewportWidth` long. */
export function layOutTimeline(
  sets: ReportSet[],
  timeZone: string,
  nowMs: number,
  viewportWidth: number,
) {
  const entries = sets.map((set) => getIntervals(set, nowMs));
  const intervals = entries.flatMap(({ plan, actual }) =>
    actual ? [plan, actual] : [plan],
  );
  const firstMs = Math.min(...intervals.map(({ startMs }) => startMs));
  const lastMs = Math.max(...intervals.map(({ endMs }) => endMs));
  const originMs =
    firstMs -
    (firstMs % MINUTE_MS) -
    getLocalTime(firstMs, timeZone).minutes * MINUTE_MS;
  const spanMs = lastMs - originMs;
  const width = Math.max(
    viewportWidth,
    Math.min(spanMs * PREFERRED_POINTS_PER_MS, MAX_WIDTH),
  );
  const scale = width / spanMs;

  function createBar({ startMs, endMs }: (typeof intervals)[number]): Bar {
    return {
      left: (startMs - originMs) * scale,
      width: Math.max((endMs - startMs) * scale - BAR_GAP, MIN_BAR_WIDTH),
    };
  }

  const tickStepMs = Math.ceil(MIN_TICK_SPACING / scale / HOUR_MS) * HOUR_MS;
  return {
    width,
    ticks: Array.from(
      { length: Math.ceil(spanMs / tickStepMs) },
      (_, index) => ({
        timeMs: originMs + index * tickStepMs,
        left: index * tickStepMs * scale,
      }),
    ),
    items: entries.map(({ set, plan, actual }) => ({
      set,
      plan: createBar(plan),
      actual: actual && createBar(actual),
      overrunWidth: getOverrunSeconds(set) * SECOND_MS * scale,
    })),
  };
}
