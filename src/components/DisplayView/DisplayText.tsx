import { StyleSheet, Text, type TextProps } from "react-native";

import { fontFamilies } from "../../app/typography";

interface Props extends TextProps {
  fontSize: number;
  color: string;
  weight?: keyof typeof fontFamilies;
  /** Spaced capitals, for a label above or beside the main text. */
  isOverline?: boolean;
}

/** Short text of the app's own, whose size the display's layout has chosen. */
export function DisplayText({
  fontSize,
  color,
  weight = "semiBold",
  isOverline = false,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        styles.text,
        { color, fontFamily: fontFamilies[weight], fontSize },
        isOverline && [styles.overline, { letterSpacing: fontSize * 0.08 }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], includeFontPadding: false },
  overline: { textTransform: "uppercase" },
});
