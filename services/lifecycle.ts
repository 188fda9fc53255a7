import type { ServiceDependencies } from '@/types/dependencies';
import { logFailure } from '@/utils/log';

import { handleAlertEvent } from './alerts/events';
import { reconcileAlerts } from './alerts/reconcile';
import { recordForeground } from './alerts/state';
import { createServiceContext, type ServiceContext } from './context';
import { grantPro } from './pro';

/** Runs once per process, before any UI, so that a notification action needs no mounted view. */
export function startServices(dependencies: ServiceDependencies): ServiceContext {
  const context = createServiceContext(dependencies);
  context.scheduler.onAction((event) => handleAlertEvent(context, event));
  context.billing.onPurchase((token) => grantPro(context, token));
  return context;
}

/** Runs each time the app becomes visible, the first time included. Never rejects. */
export async function handleForeground(context: ServiceContext): Promise<void> {
  context.billing.refreshPurchases().catch((error) => logFailure('refreshPurchases', error));
  recordForeground(context.reconciler, Date.now());
  await reconcileAlerts(context);
}
