import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { AlertStatus } from '@/services/alerts/state';
import type { AlertPermissions } from '@/types/scheduler';

import { useServices } from './app-context';
import { useStoreValue } from './use-store-value';

/** Returns null until the first reconciliation has finished. */
export function useAlertStatus<Value>(selectValue: (status: AlertStatus) => Value): Value | null {
  const { alertStatus } = useServices();
  return useSyncExternalStore(alertStatus.subscribe, () => {
    const status = alertStatus.getValue();
    return status && selectValue(status);
  });
}

/** Does not wait for the first reconciliation, which creates every trigger again. */
export function useAlertPermissions(): AlertPermissions | null {
  const { scheduler, alertStatus } = useServices();
  const status = useStoreValue(alertStatus);
  const { data: initialPermissions = null } = useQuery({
    queryKey: ['permissions'],
    queryFn: () => scheduler.getPermissions(),
    enabled: status === null,
  });
  return status ? status.permissions : initialPermissions;
}
