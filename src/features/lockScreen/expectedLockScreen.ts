import type { LiveCountdownContent } from "../../core/adapters/LiveCountdown";
import { i18n } from "../../core/i18n";
import {
  type Countdown,
  formatCountdown,
  getRemainingMs,
  getRemainingSeconds,
  getSetCountdown,
} from "../../models/countdown";
import {
  getLocalTimerCountdown,
  isLocalTimerStarted,
  type LocalTimer,
} from "../../models/LocalTimer";
import type { Stage } from "../../models/protocol";
import { getExpectedSlots } from "../../models/schedule";
import { formatLocalTime, getLocalTime } from "../../models/showTime";
import { findLiveSet } from "../../models/stageSets";

/** The `setId` of the free timer, which no set's UUID can equal. */
export const FREE_TIMER_ID = "free-timer";

export interface LockScreenInput {
  pinned: { stage: Stage; timeZone: string } | null;
  localTimer: LocalTimer | null;
  deviceNowMs: number;
  serverNowMs: number;
  deviceTimeZone: string;
  uses24HourClock: boolean;
}

export interface ExpectedCountdown {
  setId: string;
  /** On the device's clock. While paused, the end if it resumed now. */
  endsAt: number;
  content: LiveCountdownContent;
}

export interface ExpectedLockScreen {
  countdown: ExpectedCountdown | null;
  /** True whenever a stage is pinned: help requests also come after its last set. */
  isServiceRunning: boolean;
}

/** A countdown, with the clock and the time zone that its instants belong to. */
interface CountdownSource {
  countdown: Countdown;
  nowMs: number;
  timeZone: string;
  alwaysShowsHours: boolean;
}

const t = i18n.getFixedT(null, "lockScreen");

const formatTime = (input: LockScreenInput, timeMs: number, timeZone: string) =>
  formatLocalTime(getLocalTime(timeMs, timeZone), input.uses24HourClock);

function getTiming(input: LockScreenInput, source: CountdownSource) {
  const { countdown, nowMs, timeZone, alwaysShowsHours } = source;
  const isPaused = countdown.endsAtMs === null;
  const remainingMs = getRemainingMs(countdown, nowMs);
  const endsAtMs = countdown.endsAtMs ?? nowMs + remainingMs;
  const time = formatTime(input, endsAtMs, timeZone);
  const endsAt = endsAtMs + input.deviceNowMs - nowMs;
  const pause = {
    digits: formatCountdown(
      getRemainingSeconds(countdown, nowMs),
      alwaysShowsHours,
    ),
    remainingFraction: Math.max(0, remainingMs / countdown.totalMs),
  };
  return {
    endsAt,
    startsAt: endsAt - countdown.totalMs,
    pause: isPaused ? pause : null,
    caption: isPaused ? i18n.t("setState.paused") : t("ends", { time }),
    overrunCaption: isPaused ? "" : t("overrunSince", { time }),
    remainingLabel: t(isPaused ? "pausedLabel" : "remainingLabel"),
    overrunLabel: t("overrunLabel"),
  };
}

function getStageCountdown(input: LockScreenInput): ExpectedCountdown | null {
  const liveSet = input.pinned && findLiveSet(input.pinned.stage.sets);
  if (!input.pinned || !liveSet) return null;
  const { stage, timeZone } = input.pinned;
  const nowMs = input.serverNowMs;
  const [nextSlot] = getExpectedSlots(stage, nowMs);
  const { endsAt, ...timing } = getTiming(input, {
    countdown: getSetCountdown(liveSet),
    nowMs,
    timeZone,
    alwaysShowsHours: false,
  });
  return {
    setId: liveSet.id,
    endsAt,
    content: {
      ...timing,
      heading: stage.name,
      title: liveSet.artist,
      url: `setcall://run/${stage.id}`,
      nextCaption: nextSlot
        ? t("next", {
            artist: nextSlot.set.artist,
            time: formatTime(input, nextSlot.startMs, timeZone),
          })
        : null,
      updatedCaption: t("updated", {
        time: formatTime(input, nowMs, timeZone),
      }),
    },
  };
}

function getFreeTimerCountdown(
  input: LockScreenInput,
): ExpectedCountdown | null {
  const timer = input.localTimer;
  if (!timer || !isLocalTimerStarted(timer)) {
    return null;
  }
  const { endsAt, ...timing } = getTiming(input, {
    countdown: getLocalTimerCountdown(timer),
    nowMs: input.deviceNowMs,
    timeZone: input.deviceTimeZone,
    alwaysShowsHours: true,
  });
  return {
    setId: FREE_TIMER_ID,
    endsAt,
    content: {
      ...timing,
      heading: i18n.t("appName"),
      title: t("freeTimer"),
      url: "setcall://timer",
      nextCaption: null,
      updatedCaption: null,
    },
  };
}

export function getExpectedLockScreen(
  input: LockScreenInput,
): ExpectedLockScreen {
  return {
    countdown: getStageCountdown(input) ?? getFreeTimerCountdown(input),
    isServiceRunning: input.pinned !== null,
  };
}
