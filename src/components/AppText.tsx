import { Text, type TextProps } from "react-native";

import { type AppTheme, useAppTheme } from "../app/theme";
import { getToneColors, type Tone } from "./tone";

interface Props extends TextProps {
  variant?: Exclude<keyof AppTheme["fonts"], "default">;
  tone?: Tone;
}

export function AppText({
  variant = "bodyMedium",
  tone = "default",
  style,
  ...textProps
}: Props) {
  const { colors, fonts } = useAppTheme();
  const color = getToneColors(colors, tone).foreground;
  return <Text {...textProps} style={[fonts[variant], { color }, style]} />;
}
