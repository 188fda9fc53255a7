import type { Database } from '@/types/database';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Alert } from '@/types/scheduler';
import type { Clock } from '@/types/settings';
import { createStore, type Store } from '@/utils/store';

import { createReconcilerState, type AlertStatus, type ReconcilerState } from './alerts/state';
import { createDatabase } from './database/connection';

export type Resource = 'reminders' | 'categories' | 'settings';

/** The first argument of every service. There is one per process. */
export interface ServiceContext extends Omit<ServiceDependencies, 'openConnection'> {
  database: Database;
  reconciler: ReconcilerState;
  /** Set after each commit to the resources that it changed. */
  changedResources: Store<Resource[]>;
  /** Null until the first reconciliation has finished. */
  alertStatus: Store<AlertStatus | null>;
  /** The notification whose body was tapped last. */
  openedAlert: Store<Alert | null>;
}

export function createServiceContext({
  openConnection,
  ...dependencies
}: ServiceDependencies): ServiceContext {
  return {
    ...dependencies,
    database: createDatabase(openConnection),
    reconciler: createReconcilerState(),
    changedResources: createStore<Resource[]>([]),
    alertStatus: createStore<AlertStatus | null>(null),
    openedAlert: createStore<Alert | null>(null),
  };
}

export function readClock(context: ServiceContext): Clock {
  return { ...context.getRegionalSettings(), now: Date.now() };
}
