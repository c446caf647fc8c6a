import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { ErrorBoundary } from "../components/ErrorBoundary";
import { openShowIdAtom } from "../core/state/show";
import { useHeldEmergencyPrompt } from "../features/actionQueue/hooks/useHeldEmergencyPrompt";
import { EmergencyScreen } from "../features/emergency/screens/EmergencyScreen";
import { PairedScreensScreen } from "../features/pairedScreens/screens/PairedScreensScreen";
import { RunScreen } from "../features/run/screens/RunScreen";
import { RunningOrderScreen } from "../features/runningOrder/screens/RunningOrderScreen";
import { ShowsScreen } from "../features/shows/screens/ShowsScreen";
import { useDroppedNoticeToasts } from "../hooks/useDroppedNoticeToasts";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import { TabBar } from "./TabBar";
import type { MemberTabParamList } from "./types";

const Tab = createBottomTabNavigator<MemberTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

// A failure in one tab must leave the Emergency tab reachable.
function renderErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function MemberTabs() {
  const hasOpenShow = useAtomValue(openShowIdAtom) !== null;
  const isShortWindow = useIsShortWindow();
  useDroppedNoticeToasts();
  useHeldEmergencyPrompt();
  return (
    <Tab.Navigator
      initialRouteName={hasOpenShow ? "Run" : "Shows"}
      tabBar={renderTabBar}
      screenLayout={renderErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isShortWindow ? "left" : "bottom",
      }}
    >
      <Tab.Screen name="Shows" component={ShowsScreen} />
      <Tab.Screen name="Run" component={RunScreen} />
      <Tab.Screen name="Order" component={RunningOrderScreen} />
      <Tab.Screen
        name="Screens"
        component={PairedScreensScreen}
        // Its previews would otherwise re-render every second behind another tab.
        options={{ freezeOnBlur: true }}
      />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
    </Tab.Navigator>
  );
}
