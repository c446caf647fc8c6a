import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { timeTextStyle } from "../app/typography";
import { useCountdownReading } from "../hooks/useCountdownReading";
import { type Countdown, formatCountdown } from "../models/countdown";
import { AppText } from "./AppText";
import type { Tone } from "./tone";

/** An upper bound on a tabular digit's advance in the time font, in em. */
const CHARACTER_WIDTH_EM = 0.5;
const LINE_HEIGHT_EM = 1.08;

interface Props {
  countdown: Countdown;
  /** The largest size. The digits shrink to fit the available width. */
  fontSize: number;
  /** Overrides the phase's tone, as for a paused or pending set. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Subscribes to the clock itself, so that a tick re-renders only the digits. */
export function CountdownText({ countdown, fontSize, tone, style }: Props) {
  const [width, setWidth] = useState<number>();
  const { seconds, phase, label } = useCountdownReading(countdown);
  const text = formatCountdown(seconds);
  const fittedSize = width
    ? Math.min(fontSize, width / (text.length * CHARACTER_WIDTH_EM))
    : fontSize;
  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, { height: fontSize * LINE_HEIGHT_EM }, style]}
    >
      <AppText
        allowFontScaling={false}
        numberOfLines={1}
        tone={tone ?? (phase === "normal" ? "default" : phase)}
        style={[
          timeTextStyle,
          { fontSize: fittedSize, lineHeight: fittedSize * LINE_HEIGHT_EM },
        ]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: "stretch", justifyContent: "center" },
});
