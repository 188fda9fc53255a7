import { useSyncExternalStore } from 'react';

import type { AlertStatus } from '@/services/alerts/state';

import { useServices } from './app-context';

/** Returns null until the first reconciliation has finished. */
export function useAlertStatus<Value>(selectValue: (status: AlertStatus) => Value): Value | null {
  const { alertStatus } = useServices();
  return useSyncExternalStore(alertStatus.subscribe, () => {
    const status = alertStatus.getValue();
    return status && selectValue(status);
  });
}
