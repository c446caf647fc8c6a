import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useMemo, useState } from "react";

import { useAppTheme } from "../app/theme";
import { armedControlAtom } from "../atoms/armedControlAtom";
import { sessionAtom } from "../core/state/session";
import { RootNavigator } from "./RootNavigator";
import type { RootStackParamList } from "./types";
import { useDeepLinks } from "./useDeepLinks";

function useNavigationTheme(): Theme {
  const { colors, dark } = useAppTheme();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        background: colors.background,
        border: colors.outlineVariant,
        card: colors.surface,
        notification: colors.error,
        primary: colors.primary,
        text: colors.onSurface,
      },
    }),
    [colors, dark],
  );
}

export function AppNavigation() {
  const { kind } = useAtomValue(sessionAtom);
  const setArmedControl = useSetAtom(armedControlAtom);
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady);

  if (kind === "restoring") {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setIsReady(true)}
      onStateChange={() => setArmedControl(null)}
    >
      <RootNavigator sessionKind={kind} />
    </NavigationContainer>
  );
}
