import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import type { AppServices } from "../core/createAppServices";
import { i18n } from "../core/i18n";
import { AppServicesProvider } from "../hooks/useAppServices";
import { ThemedRoot } from "./ThemedRoot";

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props) {
  return (
    <I18nextProvider i18n={i18n}>
      <AppServicesProvider services={services}>
        <ThemedRoot>{children}</ThemedRoot>
      </AppServicesProvider>
    </I18nextProvider>
  );
}
