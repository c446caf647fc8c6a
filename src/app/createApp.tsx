import type { ComponentType } from "react";
import { I18nextProvider } from "react-i18next";

import { ErrorBoundary } from "../components/ErrorBoundary";
import type { DeviceAdapters } from "../core/adapters/DeviceAdapters";
import { createAppServices } from "../core/createAppServices";
import { i18n } from "../core/i18n";
import { AppServicesProvider } from "../hooks/useAppServices";
import { AppNavigation } from "../navigation/AppNavigation";
import { ThemedRoot } from "./ThemedRoot";

/** Starts the services outside React, so they outlive the view, and returns the root component. */
export function createApp(adapters: DeviceAdapters): ComponentType {
  const services = createAppServices(adapters);
  services.start().catch(console.error);

  return function App() {
    return (
      <I18nextProvider i18n={i18n}>
        <AppServicesProvider services={services}>
          <ThemedRoot>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
          </ThemedRoot>
        </AppServicesProvider>
      </I18nextProvider>
    );
  };
}
