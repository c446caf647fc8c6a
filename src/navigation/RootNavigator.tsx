import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAppTheme } from "../app/theme";
import { sessionAtom } from "../core/state/session";
import { ActionQueueScreen } from "../features/actionQueue/screens/ActionQueueScreen";
import { SignInCodeScreen } from "../features/auth/screens/SignInCodeScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { WelcomeScreen } from "../features/auth/screens/WelcomeScreen";
import { CueSheetScreen } from "../features/cues/screens/CueSheetScreen";
import { DisplayScreen } from "../features/display/screens/DisplayScreen";
import { EnterPairCodeScreen } from "../features/display/screens/EnterPairCodeScreen";
import { UnpairedScreen } from "../features/display/screens/UnpairedScreen";
import { FreeTimerScreen } from "../features/freeTimer/screens/FreeTimerScreen";
import { HelpInboxScreen } from "../features/help/screens/HelpInboxScreen";
import { ImportOrderScreen } from "../features/importer/screens/ImportOrderScreen";
import { MoveScreensScreen } from "../features/pairedScreens/screens/MoveScreensScreen";
import { PairScreenScreen } from "../features/pairedScreens/screens/PairScreenScreen";
import { ScreenDetailsScreen } from "../features/pairedScreens/screens/ScreenDetailsScreen";
import { ActivityScreen } from "../features/report/screens/ActivityScreen";
import { ReportScreen } from "../features/report/screens/ReportScreen";
import { AdjustTimeScreen } from "../features/run/screens/AdjustTimeScreen";
import { HoldShowScreen } from "../features/run/screens/HoldShowScreen";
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

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
  statusBarHidden: true,
};

function renderRouteFrame({ children }: { children: ReactNode }) {
  return <RouteFrame>{children}</RouteFrame>;
}

interface Props {
  sessionKind: "signedOut" | "member" | "screen";
}

export function RootNavigator({ sessionKind }: Props) {
  const { dark } = useAppTheme();
  const session = useAtomValue(sessionAtom);
  const wasUnpaired =
    session.kind === "signedOut" && session.ending?.kind === "screen";
  return (
    <Stack.Navigator
      screenLayout={renderRouteFrame}
      screenOptions={{
        headerShown: false,
        statusBarStyle: dark ? "light" : "dark",
      }}
    >
      {sessionKind === "signedOut" && (
        <Stack.Group>
          {/* A group opens on its first route. */}
          {wasUnpaired && (
            <Stack.Screen
              name="Unpaired"
              component={UnpairedScreen}
              options={FULL_SCREEN_OPTIONS}
            />
          )}
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EnterPairCode" component={EnterPairCodeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      {sessionKind === "member" && (
        <Stack.Group>
          <Stack.Screen name="MemberTabs" component={MemberTabs} />
          <Stack.Screen name="ActionQueue" component={ActionQueueScreen} />
          <Stack.Screen
            name="CueSheet"
            component={CueSheetScreen}
            options={SHEET_OPTIONS}
          />
          <Stack.Screen name="HelpInbox" component={HelpInboxScreen} />
          <Stack.Screen name="PairScreen" component={PairScreenScreen} />
          <Stack.Screen name="ScreenDetails" component={ScreenDetailsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="ImportOrder" component={ImportOrderScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="NewShow" component={NewShowScreen} />
          <Stack.Screen name="EditShow" component={EditShowScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="AdjustTime" component={AdjustTimeScreen} />
            <Stack.Screen name="HoldShow" component={HoldShowScreen} />
            <Stack.Screen name="MoveScreens" component={MoveScreensScreen} />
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
          <Stack.Screen
            name="Display"
            component={DisplayScreen}
            options={FULL_SCREEN_OPTIONS}
          />
        </Stack.Group>
      )}
      {sessionKind !== "screen" && (
        <Stack.Group navigationKey={sessionKind}>
          <Stack.Screen name="FreeTimer" component={FreeTimerScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
