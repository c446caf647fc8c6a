import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SignInCodeScreen } from "../features/auth/screens/SignInCodeScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { WelcomeScreen } from "../features/auth/screens/WelcomeScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { MemberTabs } from "./MemberTabs";
import { RouteFrame } from "./RouteFrame";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For a route whose body is a `Sheet`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: 150,
  contentStyle: { backgroundColor: "transparent" },
};

function renderRouteFrame({ children }: { children: ReactNode }) {
  return <RouteFrame>{children}</RouteFrame>;
}

interface Props {
  sessionKind: "signedOut" | "member" | "screen";
}

export function RootNavigator({ sessionKind }: Props) {
  return (
    <Stack.Navigator
      screenLayout={renderRouteFrame}
      screenOptions={{ headerShown: false }}
    >
      {sessionKind === "signedOut" && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      {sessionKind === "member" && (
        <Stack.Group>
          <Stack.Screen name="MemberTabs" component={MemberTabs} />
          <Stack.Screen name="ActionQueue" component={View} />
          <Stack.Screen name="HelpInbox" component={View} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      )}
      {sessionKind === "screen" && (
        <Stack.Group>
          <Stack.Screen name="Display" component={View} />
        </Stack.Group>
      )}
      {sessionKind !== "screen" && (
        <Stack.Group navigationKey={sessionKind}>
          <Stack.Screen name="FreeTimer" component={View} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
