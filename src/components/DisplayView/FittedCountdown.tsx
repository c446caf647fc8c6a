import { StyleSheet, Text, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { timeTextStyle } from "../../app/typography";
import { useCountdownReading } from "../../hooks/useCountdownReading";
import { type Countdown, formatCountdown } from "../../models/countdown";
import { getToneColors, type Tone } from "../tone";
import { DisplayText } from "./DisplayText";
import { fitDigits, type Size } from "./fitText";
import { TIME_FONT_METRICS } from "./textMetrics";

interface Props extends Size {
  countdown: Countdown;
  /** A word above the digits, inside the same box. */
  label?: string;
  /** Overrides the phase's tone. */
  tone?: Tone;
  textAlign?: "left" | "center" | "right";
  /** Reads the device clock and always shows hours. */
  isLocalTimer?: boolean;
}

/** Digits that fill a box. It is the only part of a display that renders on every tick. */
export function FittedCountdown({
  countdown,
  label,
  tone,
  width,
  height,
  textAlign = "center",
  isLocalTimer = false,
}: Props) {
  const { colors } = useAppTheme();
  const reading = useCountdownReading(countdown, isLocalTimer);
  const digits = formatCountdown(reading.seconds, isLocalTimer);
  const labelFontSize = label ? Math.min(height * 0.16, width * 0.08) : 0;
  const labelHeight = labelFontSize * 1.7;
  const fontSize = fitDigits(digits, { width, height: height - labelHeight });
  const phaseTone = reading.phase === "normal" ? "default" : reading.phase;
  const color = getToneColors(colors, tone ?? phaseTone).foreground;
  const { ascent, digitHeight, lineHeight } = TIME_FONT_METRICS;
  // Spare width, so that pixel rounding cannot wrap the last digit.
  const overhang = fontSize * 0.05;
  const left = textAlign === "left" ? 0 : -overhang;
  const right = textAlign === "right" ? 0 : -overhang;
  return (
    <View style={[styles.box, { width, height }]}>
      {label && (
        <DisplayText
          isOverline
          fontSize={labelFontSize}
          color={color}
          style={{ height: labelHeight, textAlign }}
        >
          {label}
        </DisplayText>
      )}
      <View
        accessible
        role="timer"
        aria-label={reading.label}
        style={{ height: fontSize * digitHeight }}
      >
        {/* The line overflows its parent, because iOS clips a shortened line. */}
        <Text
          allowFontScaling={false}
          style={[
            styles.digits,
            { color, fontSize, textAlign },
            {
              height: fontSize * lineHeight,
              left,
              lineHeight: fontSize * lineHeight,
              right,
              top: fontSize * (digitHeight - ascent),
            },
          ]}
        >
          {digits}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  digits: {
    ...timeTextStyle,
    includeFontPadding: false,
    pointerEvents: "none",
    position: "absolute",
  },
});
