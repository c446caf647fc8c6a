import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { displayTheme } from "../../../app/theme";
import { FLASH_DURATION_MS } from "../hooks/useFlash";

/** Each of the three pulses fades in and out. */
const FADE_COUNT = 6;
const FRAME_WIDTH_RATIO = 0.04;

/** Three pulses over the whole display, or a steady frame with reduced motion. */
export function FlashOverlay() {
  const { t } = useTranslation("display");
  const isReducedMotion = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const duration = FLASH_DURATION_MS / FADE_COUNT;
    opacity.set(withRepeat(withTiming(1, { duration }), FADE_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="alert"
      aria-label={t("flash")}
      style={[
        styles.overlay,
        isReducedMotion
          ? [
              styles.frame,
              { borderWidth: Math.min(width, height) * FRAME_WIDTH_RATIO },
            ]
          : [styles.fill, pulseStyle],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { inset: 0, pointerEvents: "none", position: "absolute" },
  fill: { backgroundColor: displayTheme.colors.onSurface },
  frame: {
    borderColor: displayTheme.colors.onSurface,
  },
});
