import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SignInCodeScreen } from "../features/auth/screens/SignInCodeScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { WelcomeScreen } from "../features/auth/screens/WelcomeScreen";
import { OrderMenuScreen } from "../features/runningOrder/screens/OrderMenuScreen";
import { SetFormScreen } from "../features/runningOrder/screens/SetFormScreen";
import { ShiftTimesScreen } from "../features/runningOrder/screens/ShiftTimesScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { DuplicateShowScreen } from "../features/shows/screens/DuplicateShowScreen";
import { EditShowScreen } from "../features/shows/screens/EditShowScreen";
import { NewShowScreen } from "../features/shows/screens/NewShowScreen";
import { ShowMenuScreen } from "../features/shows/screens/ShowMenuScreen";
import { MemberTabs } from "./MemberTabs";
import { RouteFrame } from "./RouteFrame";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For a route whose body is a `Sheet`. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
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
          <Stack.Screen name="NewShow" component={NewShowScreen} />
          <Stack.Screen name="EditShow" component={EditShowScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="ShowMenu" component={ShowMenuScreen} />
            <Stack.Screen
              name="DuplicateShow"
              component={DuplicateShowScreen}
            />
            <Stack.Screen name="OrderMenu" component={OrderMenuScreen} />
            <Stack.Screen name="ShiftTimes" component={ShiftTimesScreen} />
            <Stack.Screen name="SetForm" component={SetFormScreen} />
          </Stack.Group>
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
