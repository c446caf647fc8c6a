import { Text, type TextProps } from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import { useAppTheme } from "../app/theme";
import { getToneColors, type Tone } from "./tone";

interface Props extends TextProps {
  variant?: `${MD3TypescaleKey}`;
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
