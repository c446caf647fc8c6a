import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, userEvent } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { storeSession } from "../../dev/fakes/storeSession";
import { AppProviders } from "../../src/app/AppProviders";
import { createApp } from "../../src/app/createApp";
import type { PairedScreen, Snapshot } from "../../src/models/protocol";
import { RouteFrame } from "../../src/navigation/RouteFrame";
import { getTimeMs, MEMBER } from "./builders";
import { createFakeServer, type FakeServer } from "./createFakeServer";
import { createTestDevice, type TestDevice } from "./createTestDevice";

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** Who the device is at launch. The default is the member `MEMBER`. */
  session?: "member" | "signedOut" | PairedScreen;
  /** A show that the server holds and a member has open. */
  snapshot?: Snapshot;
  /** The clock at launch, as a time on the default show's date. */
  localTime?: string;
  /** Runs before the launch. */
  arrange?(context: {
    adapters: TestDevice["adapters"];
    server: FakeServer;
    uplink: TestDevice["uplink"];
  }): unknown;
}

/** Moves the fake clock, and waits for every render that follows. */
export function advanceTime(durationMs = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function prepareDevice({
  session = "member",
  snapshot,
  localTime = "20:00",
  arrange,
}: RenderOptions) {
  // This also discards the timers of the previous test's app.
  jest.useFakeTimers({ now: getTimeMs(localTime) });
  const server = createFakeServer();
  const { adapters, services, uplink } = createTestDevice(server);
  if (snapshot) {
    server.putShow(snapshot);
  }
  if (session === "member") {
    const showId = snapshot?.show.id;
    await storeSession(adapters, { token: MEMBER.id, member: MEMBER, showId });
  } else if (session !== "signedOut") {
    server.putScreen(session);
    await storeSession(adapters, { token: session.id, screen: session });
  }
  await arrange?.({ adapters, server, uplink });
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { adapters, server, services, uplink, user };
}

function SafeArea({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

/** Launches the whole app on fake adapters, a fake server and fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  const { adapters, server, uplink, user } = await prepareDevice(options);
  const App = createApp(adapters);
  await render(<App />, { wrapper: SafeArea });
  await advanceTime();
  return { adapters, server, uplink, user };
}

/** Renders `element` as the only route, with started services and no controllers. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const device = await prepareDevice(options);
  await device.services.start();
  await jest.advanceTimersByTimeAsync(0);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <SafeArea>
        <AppProviders services={device.services}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">
                {() => <RouteFrame>{children}</RouteFrame>}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </AppProviders>
      </SafeArea>
    );
  }

  await render(element, { wrapper: Wrapper });
  await advanceTime();
  return device;
}
