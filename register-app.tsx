import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';

import { AppContext } from '@/hooks/app-context';
import { createQueryClient } from '@/hooks/query-client';
import type { ServiceContext } from '@/services/context';
import { startServices } from '@/services/lifecycle';
import type { Dependencies, UiDependencies } from '@/types/dependencies';

export function createAppProvider(
  services: ServiceContext,
  ui: UiDependencies,
): ComponentType<PropsWithChildren> {
  const contextValue = { services, ui };
  const queryClient = createQueryClient(services);
  return function AppProvider({ children }) {
    return (
      <AppContext value={contextValue}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AppContext>
    );
  };
}

/** Starts the services, which handle notification actions with no UI, and registers the routes. */
export function registerApp(dependencies: Dependencies): ServiceContext {
  void preventAutoHideAsync();
  const services = startServices(dependencies);
  const AppProvider = createAppProvider(services, dependencies);
  const routes = require.context('./app');

  registerRootComponent(() => (
    <AppProvider>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
  return services;
}
