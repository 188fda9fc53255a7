import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import { handleLaunchAlert } from '@/services/alerts/events';
import type { Alert } from '@/types/scheduler';
import { logFailure } from '@/utils/log';

import { useServices } from './app-context';
import { useStoreValue } from './use-store-value';

/** Outlives the UI, which Android mounts again when it recreates the activity. */
const navigatedAlerts = new WeakSet<Alert>();

export function openReminder(id: string): void {
  router.push({ pathname: '/reminder/[id]', params: { id } });
}

/** Opens Edit once for each tapped notification, from a cold or a warm start. */
export function useAlertNavigation(): void {
  const services = useServices();
  const navigation = useNavigationContainerRef();
  const alert = useStoreValue(services.openedAlert);

  useEffect(() => {
    handleLaunchAlert(services).catch((error) => logFailure('handleLaunchAlert', error));
  }, [services]);

  useEffect(() => {
    if (!alert?.reminderId || navigatedAlerts.has(alert)) return;
    navigatedAlerts.add(alert);
    const route = navigation.getCurrentRoute() as { params?: { id?: string } } | undefined;
    if (route?.params?.id !== alert.reminderId) openReminder(alert.reminderId);
  }, [alert, navigation]);
}
