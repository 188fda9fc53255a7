import { createContext, use } from 'react';

import type { ServiceContext } from '@/services/context';
import type { UiDependencies } from '@/types/dependencies';

interface AppContextValue {
  services: ServiceContext;
  ui: UiDependencies;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider. Mount the routes with registerApp.');
  return value;
}

export function useServices(): ServiceContext {
  return useAppContext().services;
}

export function useUiDependencies(): UiDependencies {
  return useAppContext().ui;
}
