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

/** The digits' share of the view's height, and of its width in a tall window. */
const DIGITS_HEIGHT_RATIO = 0.72;
const DIGITS_WIDTH_RATIO = 0.26;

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
          size.height * DIGITS_HEIGHT_RATIO,
          width * DIGITS_WIDTH_RATIO,
        )}
      />
      <CountdownProgress isDeviceClock countdown={countdown} tone={tone} />
      <AppText
        role="status"
        aria-live="polite"
        variant="titleMedium"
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
