import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorBoundary } from "../components/ErrorBoundary";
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
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderErrorBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Shows" component={View} />
      <Tab.Screen name="Run" component={View} />
      <Tab.Screen name="Order" component={View} />
      <Tab.Screen name="Screens" component={View} />
      <Tab.Screen name="Emergency" component={View} />
    </Tab.Navigator>
  );
}
