import type {
  Alert,
  AlertEvent,
  AlertPermissions,
  ScheduledAlerts,
  Scheduler,
} from '@/types/scheduler';
import { createStore } from '@/utils/store';

interface FakeSchedulerState extends ScheduledAlerts {
  permissions: AlertPermissions;
  isRejecting: boolean;
}

function omitAlert(alerts: Alert[], id: string): Alert[] {
  return alerts.filter(({ notificationId }) => notificationId !== id);
}

/** Keeps alerts in memory. Nothing fires until `fireAlert` or `fireDueAlerts` is called. */
export class FakeScheduler implements Scheduler {
  maxPendingTriggerCount = 200;
  maxDisplayedCount = 20;
  launchAlert: Alert | null = null;
  readonly state = createStore<FakeSchedulerState>({
    pending: [],
    displayed: [],
    permissions: { notifications: 'granted', exactAlarms: 'granted' },
    isRejecting: false,
  });
  private handler?: (event: AlertEvent) => Promise<void>;

  async schedule(alert: Alert): Promise<string> {
    const { pending, isRejecting } = this.state.getValue();
    if (isRejecting) throw new Error(`schedule rejected notificationId=${alert.notificationId}`);
    const alerts = [...omitAlert(pending, alert.notificationId), alert];
    this.updateState({ pending: alerts.sort((first, second) => first.fireTime - second.fireTime) });
    return alert.notificationId;
  }

  async cancel(notificationId: string): Promise<void> {
    this.updateState({ pending: omitAlert(this.state.getValue().pending, notificationId) });
  }

  async dismiss(notificationId: string): Promise<void> {
    this.updateState({ displayed: omitAlert(this.state.getValue().displayed, notificationId) });
  }

  async listScheduled(): Promise<ScheduledAlerts> {
    const { pending, displayed } = this.state.getValue();
    return { pending, displayed };
  }

  onAction(handler: (event: AlertEvent) => Promise<void>): void {
    this.handler = handler;
  }

  async getLaunchAlert(): Promise<Alert | null> {
    return this.launchAlert;
  }

  async getPermissions(): Promise<AlertPermissions> {
    return this.state.getValue().permissions;
  }

  /** Models a user who accepts the prompt, which the system shows only once. */
  async requestNotificationPermission(): Promise<void> {
    const { notifications } = this.state.getValue().permissions;
    if (notifications === 'undetermined') this.setPermissions({ notifications: 'granted' });
  }

  /** Models a user who grants `permission` in the system settings. */
  async openSystemSettings(permission: keyof AlertPermissions): Promise<void> {
    this.setPermissions({ [permission]: 'granted' });
  }

  updateState(fields: Partial<FakeSchedulerState>): void {
    this.state.setValue({ ...this.state.getValue(), ...fields });
  }

  setPermissions(fields: Partial<AlertPermissions>): void {
    this.updateState({ permissions: { ...this.state.getValue().permissions, ...fields } });
  }

  async emitEvent(type: AlertEvent['type'], alert: Alert): Promise<void> {
    await this.handler?.({ type, alert });
  }

  async fireAlert(alert: Alert): Promise<void> {
    const { pending, displayed, permissions } = this.state.getValue();
    const isAllowed = ['granted', 'silent'].includes(permissions.notifications);
    this.updateState({
      pending: omitAlert(pending, alert.notificationId),
      displayed: isAllowed ? [alert, ...omitAlert(displayed, alert.notificationId)] : displayed,
    });
    if (isAllowed) await this.emitEvent('delivered', alert);
  }

  async fireDueAlerts(): Promise<void> {
    const dueAlerts = this.state
      .getValue()
      .pending.filter(({ fireTime }) => fireTime <= Date.now());
    await Promise.all(dueAlerts.map((alert) => this.fireAlert(alert)));
  }
}
