import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import { typescale } from "./typography";

const sharedColors = {
  emergency: "#C8161D",
  emergencyDeep: "#820E13",
  onEmergency: "#FFFFFF",
  wrapUpCue: "#FF7AD1",
  shadow: "#000000",
  scrim: "#000000",
};

const darkColors = {
  ...sharedColors,
  background: "#0B0E14",
  onBackground: "#EEF1F8",
  surface: "#151A23",
  onSurface: "#EEF1F8",
  surfaceVariant: "#1E2430",
  onSurfaceVariant: "#A3ACBF",
  surfaceDisabled: "rgba(163, 172, 191, 0.06)",
  onSurfaceDisabled: "rgba(238, 241, 248, 0.42)",
  track: "#2A3140",
  outline: "#737D92",
  outlineVariant: "#394254",
  primary: "#A9C1FF",
  onPrimary: "#0A2463",
  primaryContainer: "#25396F",
  onPrimaryContainer: "#DCE5FF",
  secondary: "#BAC6E6",
  onSecondary: "#1B2744",
  secondaryContainer: "#25396F",
  onSecondaryContainer: "#DCE5FF",
  tertiary: "#A9C1FF",
  onTertiary: "#0A2463",
  tertiaryContainer: "#25396F",
  onTertiaryContainer: "#DCE5FF",
  error: "#FF6B61",
  onError: "#3D0603",
  errorContainer: "#3A2429",
  onErrorContainer: "#FFDAD6",
  inverseSurface: "#EEF1F8",
  inverseOnSurface: "#11151D",
  inversePrimary: "#2449B3",
  backdrop: "rgba(0, 0, 0, 0.64)",
  running: "#5FE3A1",
  runningContainer: "#1F3835",
  warning: "#FFC24B",
  warningContainer: "#383329",
  overrun: "#FF6B61",
  overrunContainer: "#3A2429",
  armDrain: "#3F74F5",
  elevation: {
    level0: "transparent",
    level1: "#151A23",
    level2: "#151A23",
    level3: "#151A23",
    level4: "#242B39",
    level5: "#2A3140",
  },
};

const lightColors: typeof darkColors = {
  ...sharedColors,
  background: "#F4F6FB",
  onBackground: "#11151D",
  surface: "#FFFFFF",
  onSurface: "#11151D",
  surfaceVariant: "#E9EDF6",
  onSurfaceVariant: "#4F596D",
  surfaceDisabled: "rgba(17, 21, 29, 0.07)",
  onSurfaceDisabled: "rgba(17, 21, 29, 0.42)",
  track: "#DCE2EF",
  outline: "#737D92",
  outlineVariant: "#C3CAD9",
  primary: "#2449B3",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DCE5FF",
  onPrimaryContainer: "#0A2463",
  secondary: "#45557D",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#DCE5FF",
  onSecondaryContainer: "#0A2463",
  tertiary: "#2449B3",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#DCE5FF",
  onTertiaryContainer: "#0A2463",
  error: "#C21F17",
  onError: "#FFFFFF",
  errorContainer: "#FAE3E1",
  onErrorContainer: "#410002",
  inverseSurface: "#1E2430",
  inverseOnSurface: "#EEF1F8",
  inversePrimary: "#A9C1FF",
  backdrop: "rgba(11, 14, 20, 0.48)",
  running: "#0A7544",
  runningContainer: "#DDEEE5",
  warning: "#8F5A00",
  warningContainer: "#FBEFD6",
  overrun: "#C21F17",
  overrunContainer: "#FAE3E1",
  armDrain: "#7FA2FF",
  elevation: {
    level0: "transparent",
    level1: "#FFFFFF",
    level2: "#FFFFFF",
    level3: "#FFFFFF",
    level4: "#E9EDF6",
    level5: "#DCE2EF",
  },
};

export const darkTheme = {
  ...MD3DarkTheme,
  fonts: typescale,
  colors: darkColors,
};

export type AppTheme = typeof darkTheme;
export type AppColors = AppTheme["colors"];

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts: typescale,
  colors: lightColors,
};

/** Display Mode and the running free timer use it whatever the system's scheme. */
export const displayTheme: AppTheme = {
  ...darkTheme,
  colors: {
    ...darkColors,
    background: "#000000",
    onBackground: "#FFFFFF",
    onSurface: "#FFFFFF",
    overrun: "#FF453A",
    overrunContainer: "#2B0B09",
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
