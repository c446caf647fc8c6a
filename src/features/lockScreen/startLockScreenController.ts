import { atom } from "jotai";

import { effectivePinnedStageAtom } from "../../atoms/effectivePinnedStageAtom";
import { isLockScreenEnabledAtom } from "../../atoms/isLockScreenEnabledAtom";
import type { Unsubscribe } from "../../core/adapters/subscription";
import type { CoreContext } from "../../core/CoreContext";
import { logError } from "../../core/logError";
import { localTimerAtom } from "../../core/state/preferences";
import { sessionAtom } from "../../core/state/session";
import { showAtom } from "../../core/state/show";
import { MINUTE_MS } from "../../models/instant";
import { createReconciler } from "./createReconciler";
import {
  type ExpectedCountdown,
  type ExpectedLockScreen,
  getExpectedLockScreen,
} from "./expectedLockScreen";

const EMPTY_LOCK_SCREEN: ExpectedLockScreen = {
  countdown: null,
  isServiceRunning: false,
};

/** Null until the stored state is restored, so that a relaunch ends nothing too early. */
const sourcesAtom = atom((get) => {
  const sessionKind = get(sessionAtom).kind;
  if (sessionKind === "restoring") return null;
  const show = get(showAtom);
  const stage = sessionKind === "member" && get(effectivePinnedStageAtom);
  return {
    pinned: show && stage ? { stage, timeZone: show.timeZone } : null,
    localTimer: get(localTimerAtom),
  };
});

/** Keeps the OS's countdown equal to the drawn state. It needs no mounted UI. */
export function startLockScreenController({
  adapters,
  clock,
  store,
}: CoreContext): Unsubscribe {
  const { appActivity, liveCountdown, locale } = adapters;
  const reconcile = createReconciler(adapters);
  let lastPass: Promise<void> = Promise.resolve();
  let isPassQueued = false;
  let isStopped = false;
  let refreshTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function readExpectedLockScreen(): ExpectedLockScreen | null {
    const sources = store.get(sourcesAtom);
    const serverNowMs = clock.getNowMs();
    return (
      sources &&
      getExpectedLockScreen({
        ...sources,
        serverNowMs,
        deviceNowMs: clock.toDeviceTimeMs(serverNowMs),
        deviceTimeZone: locale.getTimeZone(),
        uses24HourClock: locale.uses24HourClock(),
      })
    );
  }

  /** The captions change on the minute, and the drawing changes at zero. */
  function scheduleRefresh({ endsAt, content }: ExpectedCountdown) {
    const untilMinuteMs = MINUTE_MS - (clock.getNowMs() % MINUTE_MS);
    const untilZeroMs = endsAt - adapters.clock.getWallTimeMs();
    const isCountingDown = !content.pause && untilZeroMs > 0;
    refreshTimeoutId = setTimeout(
      requestPass,
      isCountingDown ? Math.min(untilMinuteMs, untilZeroMs) : untilMinuteMs,
    );
  }

  async function runPass() {
    isPassQueued = false;
    const isEnabled = await liveCountdown.isEnabled();
    store.set(isLockScreenEnabledAtom, isEnabled);
    clearTimeout(refreshTimeoutId);
    const expected = isEnabled ? readExpectedLockScreen() : EMPTY_LOCK_SCREEN;
    if (isStopped || !expected) return;
    if (expected.countdown) scheduleRefresh(expected.countdown);
    await reconcile(expected);
  }

  /** Overlapping starts would leave two activities, so passes run one at a time. */
  function requestPass() {
    if (!isPassQueued) {
      isPassQueued = true;
      lastPass = lastPass
        .then(runPass)
        .catch((error) => logError("Reconciling the Lock Screen", error));
    }
  }

  const subscriptions = [
    store.sub(sourcesAtom, requestPass),
    clock.subscribe(requestPass),
    appActivity.subscribe(requestPass),
    liveCountdown.onEnabledChange(requestPass),
  ];
  requestPass();

  return () => {
    isStopped = true;
    clearTimeout(refreshTimeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
