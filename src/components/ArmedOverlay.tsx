import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useAppServices } from "../hooks/useAppServices";
import { ARM_TIMEOUT_MS } from "../hooks/useTwoTap";
import { AppText } from "./AppText";

const NARROW_WIDTH = 88;

interface Props {
  armedAtMs: number;
  effect: string;
}

/** Covers an armed button with "Tap again", its effect and the time left. */
export function ArmedOverlay({ armedAtMs, effect }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { clock } = useAppServices().adapters;
  const isReducedMotion = useReducedMotion();
  const [isNarrow, setIsNarrow] = useState(false);
  const remainingFraction = useSharedValue(1);
  const drainStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t("twoTap.armedLabel", { effect }),
    );
  }, [effect, t]);

  useEffect(() => {
    if (!isReducedMotion) {
      const duration = armedAtMs + ARM_TIMEOUT_MS - clock.getMonotonicTimeMs();
      remainingFraction.set(withTiming(0, { duration, easing: Easing.linear }));
    }
  }, [armedAtMs, clock, isReducedMotion, remainingFraction]);

  const textProps = {
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.2,
    style: [styles.text, { color: colors.inverseOnSurface }],
  };
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < NARROW_WIDTH)
      }
      style={[styles.overlay, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText
        variant={isNarrow ? "labelMedium" : "labelLarge"}
        numberOfLines={1}
        {...textProps}
      >
        {t("twoTap.armed")}
      </AppText>
      <AppText
        variant="labelSmall"
        numberOfLines={2}
        {...textProps}
        style={[textProps.style, styles.effect]}
      >
        {effect}
      </AppText>
      <Animated.View
        testID="arm-drain"
        style={[styles.drain, { backgroundColor: colors.armDrain }, drainStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    inset: 0,
    justifyContent: "center",
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    pointerEvents: "none",
    position: "absolute",
  },
  text: { textAlign: "center" },
  effect: { lineHeight: 14 },
  drain: {
    bottom: 0,
    height: spacing.xs,
    left: 0,
    position: "absolute",
    right: 0,
    transformOrigin: "left",
  },
});
