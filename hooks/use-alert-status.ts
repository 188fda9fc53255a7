import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { AlertStatus } from '@/services/alerts/state';
import type { AlertPermissions } from '@/types/scheduler';

import { useServices } from './app-context';

/** Returns null until the first reconciliation has finished. */
export function useAlertStatus<Value>(selectValue: (status: AlertStatus) => Value): Value | null {
  const { alertStatus } = useServices();
  return useSyncExternalStore(alertStatus.subscribe, () => {
    const status = alertStatus.getValue();
    return status && selectValue(status);
  });
}

/** Does not wait for the first reconciliation, which creates every trigger again. */
export function useAlertPermissions(): AlertPermissions | undefined {
  const { scheduler } = useServices();
  const { data: initialPermissions } = useQuery({
    queryKey: ['settings', 'permissions'],
    queryFn: () => scheduler.getPermissions(),
  });
  return useAlertStatus((status) => status.permissions) ?? initialPermissions;
}
