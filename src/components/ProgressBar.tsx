import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { getToneColors, type Tone } from "./tone";

interface Props {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: it always accompanies a countdown that states the same value. */
export function ProgressBar({ fraction, tone, height = 6, style }: Props) {
  const { colors } = useAppTheme();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <View
        style={{
          backgroundColor: getToneColors(colors, tone).foreground,
          height,
          width: `${percentage}%`,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, overflow: "hidden" },
});
