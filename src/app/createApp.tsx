import type { ComponentType } from "react";

import { ErrorBoundary } from "../components/ErrorBoundary";
import type { DeviceAdapters } from "../core/adapters/DeviceAdapters";
import { createAppServices } from "../core/createAppServices";
import { startTeamAlerts } from "../features/alerts/startTeamAlerts";
import { startFreeTimerAlarm } from "../features/freeTimer/startFreeTimerAlarm";
import { startLockScreenController } from "../features/lockScreen/startLockScreenController";
import { AppNavigation } from "../navigation/AppNavigation";
import { AppProviders } from "./AppProviders";

/** Starts the services outside React, so they outlive the view, and returns the root component. */
export function createApp(adapters: DeviceAdapters): ComponentType {
  const services = createAppServices(adapters);
  startFreeTimerAlarm(services);
  startLockScreenController(services);
  startTeamAlerts(services);
  services.start().catch(console.error);

  return function App() {
    return (
      <AppProviders services={services}>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
