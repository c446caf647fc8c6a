import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { CountdownProgress } from "../../../components/CountdownProgress";
import { FittedCountdown } from "../../../components/DisplayView/FittedCountdown";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { getCountdownPhase } from "../../../models/countdown";
import {
  getLocalTimerCountdown,
  type LocalTimer,
} from "../../../models/LocalTimer";

/** The height of the progress bar, the caption and their gaps. */
const RESERVED_HEIGHT = 80;
const MAX_DIGITS_HEIGHT_PER_WIDTH = 0.26;
/** From this view height the caption is larger, for a tablet read at a distance. */
const LARGE_VIEW_HEIGHT = 560;

interface Props {
  timer: LocalTimer;
}

export function TimerCountdown({ timer }: Props) {
  const { t } = useTranslation("freeTimer");
  const { locale } = useAppServices().adapters;
  const formatTime = useTimeFormatter(locale.getTimeZone());
  const { size, onLayout } = useLayoutSize();
  const countdown = getLocalTimerCountdown(timer);
  const { endsAtMs } = countdown;
  const phase = useClockValue((nowMs) => getCountdownPhase(countdown, nowMs), {
    phaseMs: endsAtMs,
    isDeviceClock: true,
  });
  const isPaused = timer.pausedRemainingMs !== null;
  const tone = isPaused ? "muted" : undefined;
  const width = size.width - 2 * spacing.base;

  function getCaption(): string {
    if (endsAtMs === null) return t(isPaused ? "paused" : "ready");
    return t(`phase.${phase}`, { time: formatTime(endsAtMs) });
  }

  return (
    <View onLayout={onLayout} style={styles.view}>
      <FittedCountdown
        isLocalTimer
        countdown={countdown}
        tone={tone}
        width={width}
        height={Math.min(
          size.height - RESERVED_HEIGHT,
          width * MAX_DIGITS_HEIGHT_PER_WIDTH,
        )}
      />
      <CountdownProgress isDeviceClock countdown={countdown} tone={tone} />
      <AppText
        role="status"
        aria-live="polite"
        variant={
          size.height < LARGE_VIEW_HEIGHT ? "titleMedium" : "headlineSmall"
        }
        maxFontSizeMultiplier={1.5}
        tone={tone ?? (phase === "normal" ? "muted" : phase)}
        style={styles.caption}
      >
        {getCaption()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    gap: spacing.base,
    justifyContent: "center",
    paddingHorizontal: spacing.base,
  },
  caption: { textAlign: "center" },
});
