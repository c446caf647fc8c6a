import { i18n } from "../../../core/i18n";
import { getTextErrorMessage } from "../../../core/i18n/errorMessages";
import { addDaysToDate } from "../../../models/calendarDate";
import {
  floorToMinute,
  formatInstant,
  MINUTE_MS,
  parseInstant,
  SECOND_MS,
} from "../../../models/instant";
import {
  MAX_DURATION_SECONDS,
  MAX_SHORT_TEXT_LENGTH,
  MIN_DURATION_SECONDS,
} from "../../../models/limits";
import type { Stage, StageSet } from "../../../models/protocol";
import { getPlannedEndMs } from "../../../models/schedule";
import {
  formatLocalTime,
  getLocalTime,
  getShowDate,
  type LocalTime,
  resolveLocalTime,
  type ShowDay,
} from "../../../models/showTime";
import { parseWholeNumber } from "../../../models/wholeNumber";

const DEFAULT_START = { hours: 18, minutes: 0 };
const DEFAULT_DURATION_SECONDS = 45 * 60;
const START_ROUNDING_MS = 15 * MINUTE_MS;

export type SetFields = Pick<
  StageSet,
  "artist" | "plannedStart" | "durationSeconds"
>;

/** What the operator typed. An absent field keeps the base value. */
export interface SetEdits {
  artist?: string;
  start?: LocalTime | null;
  length?: { minutesText: string } | { end: LocalTime | null };
}

type Parsed = { value: number; error: null } | { value: null; error: string };

function createInvalid(error: string): Parsed {
  return { value: null, error };
}

/** A new set follows the stage's last one by the minimum changeover. */
export function getDefaultSetFields(
  stage: Stage,
  day: ShowDay,
  nowMs: number,
): SetFields {
  const lastSet = stage.sets.at(-1);
  const firstStartMs =
    getShowDate(nowMs, day.timeZone) === day.date
      ? Math.ceil(nowMs / START_ROUNDING_MS) * START_ROUNDING_MS
      : (resolveLocalTime(day, DEFAULT_START) ?? nowMs);
  const startMs = lastSet
    ? getPlannedEndMs(lastSet) + stage.minimumChangeoverSeconds * SECOND_MS
    : firstStartMs;
  return {
    artist: "",
    plannedStart: formatInstant(floorToMinute(startMs)),
    durationSeconds: DEFAULT_DURATION_SECONDS,
  };
}

function parseTime(
  time: LocalTime | null,
  day: ShowDay,
  uses24HourClock: boolean,
): Parsed {
  if (time === null) {
    return createInvalid(i18n.t("picker.invalidTime"));
  }
  const timeMs = resolveLocalTime(day, time);
  return timeMs === null
    ? createInvalid(
        i18n.t("runningOrder:form.skippedTime", {
          time: formatLocalTime(time, uses24HourClock),
        }),
      )
    : { value: timeMs, error: null };
}

function parseDuration(seconds: number): Parsed {
  return seconds >= MIN_DURATION_SECONDS && seconds <= MAX_DURATION_SECONDS
    ? { value: seconds, error: null }
    : createInvalid(i18n.t("runningOrder:form.durationRange"));
}

/** Derives every displayed value and error. `fields` is null while any input is invalid. */
export function evaluateSetForm(
  base: SetFields,
  edits: SetEdits,
  day: ShowDay,
  uses24HourClock: boolean,
) {
  const toLocalTime = (timeMs: number) => getLocalTime(timeMs, day.timeZone);
  const baseStartMs = parseInstant(base.plannedStart);
  const { artist = base.artist, length } = edits;
  const start: Parsed =
    edits.start === undefined
      ? { value: baseStartMs, error: null }
      : parseTime(edits.start, day, uses24HourClock);
  const startMs = start.value ?? baseStartMs;

  function parseEnd(end: LocalTime | null): Parsed {
    const sameDayEnd = parseTime(end, day, uses24HourClock);
    // A set may run past 06:00, into the next show day.
    const { value: endMs, error } =
      sameDayEnd.value !== null && sameDayEnd.value <= startMs
        ? parseTime(
            end,
            { ...day, date: addDaysToDate(day.date, 1) },
            uses24HourClock,
          )
        : sameDayEnd;
    return error === null
      ? parseDuration(Math.round((endMs - startMs) / SECOND_MS))
      : createInvalid(error);
  }

  const typedEnd = length && "end" in length ? length.end : undefined;
  const typedMinutes =
    length && "minutesText" in length ? length.minutesText : undefined;
  const duration =
    typedEnd === undefined
      ? parseDuration(
          typedMinutes === undefined
            ? base.durationSeconds
            : parseWholeNumber(typedMinutes) * 60,
        )
      : parseEnd(typedEnd);
  const artistError = getTextErrorMessage(
    artist,
    MAX_SHORT_TEXT_LENGTH,
    i18n.t("runningOrder:form.artistRequired"),
  );
  const timing =
    start.value === null || duration.value === null
      ? null
      : {
          plannedStart: formatInstant(start.value),
          durationSeconds: duration.value,
        };
  const derivedEnd =
    timing && toLocalTime(startMs + timing.durationSeconds * SECOND_MS);

  return {
    values: {
      artist,
      start: edits.start === undefined ? toLocalTime(baseStartMs) : edits.start,
      end: typedEnd === undefined ? derivedEnd : typedEnd,
      minutesText:
        typedMinutes ??
        (duration.value === null ? "" : `${Math.round(duration.value / 60)}`),
    },
    errors: {
      artist: artistError,
      start: start.error,
      end: typedEnd === undefined ? null : duration.error,
      duration: typedEnd === undefined ? duration.error : null,
    },
    timing,
    fields: timing && artistError === null ? { ...timing, artist } : null,
  };
}

export type SetFormState = ReturnType<typeof evaluateSetForm>;

export function findOverlappingSet(
  sets: StageSet[],
  timing: Omit<SetFields, "artist">,
): StageSet | undefined {
  const startMs = parseInstant(timing.plannedStart);
  const endMs = startMs + timing.durationSeconds * SECOND_MS;
  return sets.find(
    (set) =>
      set.state !== "done" &&
      parseInstant(set.plannedStart) < endMs &&
      getPlannedEndMs(set) > startMs,
  );
}
