import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';

import { SECOND_MS } from '@/constants/time';
import type { Alert, AlertEvent, Scheduler } from '@/types/scheduler';

import {
  ACTIONS,
  BODY_PRESS_ID,
  CATEGORY_ID,
  CHANNEL_ID,
  parseAlert,
  toAndroidNotification,
  toIosNotification,
} from './notification';
import { getPermissions, openSystemSettings } from './permissions';

/** iOS never fires a trigger whose time passes before the request reaches the system. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

/** Each call does nothing on the other platform. */
async function registerChannelAndCategory(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions: [...ACTIONS] }]);
}

async function createTrigger(alert: Alert): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  const notification = isAndroid ? toAndroidNotification(alert) : toIosNotification(alert);
  const now = Date.now();
  if (alert.fireTime <= now) {
    await notifee.displayNotification(notification);
    // On iOS the request with the same id has replaced the trigger.
    if (isAndroid) await notifee.cancelTriggerNotification(alert.notificationId);
    return;
  }
  // iOS truncates to seconds, which would fire before `fireTime`.
  const timestamp =
    Math.ceil(Math.max(alert.fireTime, now + MIN_TRIGGER_DELAY_MS) / SECOND_MS) * SECOND_MS;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  if (isAndroid || Date.now() < timestamp) return;
  // The call outlasted MIN_TRIGGER_DELAY_MS, so the trigger has either fired or been discarded.
  const displayed = await notifee.getDisplayedNotifications();
  if (!displayed.some(({ id }) => id === notification.id))
    await notifee.displayNotification(notification);
}

function getEventType({ type, detail }: Event): AlertEvent['type'] | undefined {
  if (type === EventType.DELIVERED) return 'delivered';
  if (type === EventType.PRESS) return 'open';
  if (type !== EventType.ACTION_PRESS) return undefined;
  return ACTIONS.find(({ id }) => id === detail.pressAction?.id)?.id;
}

export function createScheduler(): Scheduler {
  const isAndroid = Platform.OS === 'android';
  let isRegistered = false;

  return {
    // Android allows 500 alarms and 24 to 50 notifications. iOS keeps 64 pending requests.
    maxPendingTriggerCount: isAndroid ? 200 : 60,
    maxDisplayedCount: isAndroid ? 20 : Infinity,

    async schedule(alert) {
      if (!isRegistered) await registerChannelAndCategory();
      isRegistered = true;
      await createTrigger(alert);
      return alert.notificationId;
    },
    cancel: async (notificationId) => notifee.cancelTriggerNotification(notificationId),
    dismiss: async (notificationId) => notifee.cancelDisplayedNotification(notificationId),

    async listScheduled() {
      const pending = await notifee.getTriggerNotifications();
      const displayed = await notifee.getDisplayedNotifications();
      return {
        pending: pending.flatMap(({ notification }) => parseAlert(notification) ?? []),
        displayed: displayed.flatMap(({ notification }) => parseAlert(notification) ?? []),
      };
    },

    onAction(handler) {
      async function handleEvent(event: Event): Promise<void> {
        const type = getEventType(event);
        const alert = type && parseAlert(event.detail.notification);
        if (alert) await handler({ type, alert });
      }
      notifee.onBackgroundEvent(handleEvent);
      // On iOS only this call subscribes to the native emitter, for background events too.
      notifee.onForegroundEvent(handleEvent);
    },

    async getLaunchAlert() {
      const initial = await notifee.getInitialNotification();
      // iOS also reports action presses, and Android replays an old intent with no pressAction.
      return initial?.pressAction?.id === BODY_PRESS_ID ? parseAlert(initial.notification) : null;
    },

    getPermissions,
    async requestNotificationPermission() {
      await notifee.requestPermission();
    },
    openSystemSettings,
  };
}
