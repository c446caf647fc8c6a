import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { layoutStyles } from "../components/layoutStyles";
import { themePreferenceAtom } from "../core/state/preferences";
import { darkTheme, lightTheme } from "./theme";

interface Props {
  children: ReactNode;
}

export function ThemedRoot({ children }: Props) {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView
      style={[layoutStyles.fill, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
