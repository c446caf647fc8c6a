import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import { createContext, type ReactNode, useContext } from "react";

import type { AppServices } from "../core/createAppServices";

const AppServicesContext = createContext<AppServices | null>(null);

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function AppServicesProvider({ services, children }: Props) {
  return (
    <AppServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </AppServicesContext>
  );
}

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services)
    throw new Error("useAppServices requires an AppServicesProvider ancestor");
  return services;
}
