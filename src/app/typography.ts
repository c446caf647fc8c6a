import type { TextStyle } from "react-native";
import type { MD3Theme } from "react-native-paper";

/**
 * PostScript names. Each names one weight, so a style sets no `fontWeight`:
 * iOS would select another face of the family and Android would synthesize one.
 */
export const fontFamilies = {
  regular: "Barlow-Regular",
  medium: "Barlow-Medium",
  semiBold: "Barlow-SemiBold",
  bold: "Barlow-Bold",
  time: "BarlowSemiCondensed-SemiBold",
} as const;

export const timeTextStyle = {
  fontFamily: fontFamilies.time,
  fontVariant: ["tabular-nums"],
} satisfies TextStyle;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
) {
  return {
    fontFamily: fontFamilies[weight],
    fontWeight: undefined,
    fontSize,
    lineHeight,
    letterSpacing: 0,
  };
}

export const typescale: MD3Theme["fonts"] = {
  default: {
    fontFamily: fontFamilies.regular,
    fontWeight: undefined,
    letterSpacing: 0,
  },
  displayLarge: createTextStyle("bold", 56, 64),
  displayMedium: createTextStyle("semiBold", 44, 52),
  displaySmall: createTextStyle("semiBold", 36, 44),
  headlineLarge: createTextStyle("semiBold", 32, 40),
  headlineMedium: createTextStyle("semiBold", 28, 34),
  headlineSmall: createTextStyle("semiBold", 24, 30),
  titleLarge: createTextStyle("semiBold", 22, 28),
  titleMedium: createTextStyle("semiBold", 17, 22),
  titleSmall: createTextStyle("semiBold", 15, 20),
  labelLarge: createTextStyle("semiBold", 16, 20),
  labelMedium: createTextStyle("semiBold", 13, 16),
  labelSmall: createTextStyle("medium", 12, 16),
  bodyLarge: createTextStyle("regular", 17, 24),
  bodyMedium: createTextStyle("regular", 14, 20),
  bodySmall: createTextStyle("regular", 13, 18),
};
