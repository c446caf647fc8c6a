import { MD3DarkTheme } from "react-native-paper";

import {
  type AppColors,
  darkTheme,
  displayTheme,
  lightTheme,
} from "../../src/app/theme";

type Token = Exclude<keyof AppColors, "elevation">;

const TEXT_TOKENS: Token[] = [
  "onSurface",
  "onSurfaceVariant",
  "primary",
  "running",
  "warning",
  "overrun",
];
const GROUND_TOKENS: Token[] = ["background", "surface", "surfaceVariant"];

const TOKEN_PAIRS: [Token, Token][] = [
  ...TEXT_TOKENS.flatMap((text) =>
    GROUND_TOKENS.map((ground): [Token, Token] => [text, ground]),
  ),
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["primary", "primaryContainer"],
  ["running", "runningContainer"],
  ["warning", "warningContainer"],
  ["overrun", "overrunContainer"],
  ["onSurfaceVariant", "track"],
  ["onError", "error"],
  ["onEmergency", "emergency"],
  ["onEmergency", "emergencyDeep"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ["dark", darkTheme],
  ["light", lightTheme],
  ["display", displayTheme],
])("the %s theme", (_name, { colors }) => {
  test("gives text a contrast of at least 4.5:1", () => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, ground]) =>
        !(getContrastRatio(colors[text], colors[ground]) >= 4.5),
    );
    expect(failingPairs).toEqual([]);
  });

  test("defines every Material 3 color", () => {
    expect(Object.keys(colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3DarkTheme.colors)),
    );
  });
});
