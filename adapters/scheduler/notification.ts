import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from 'react-native-notify-kit';

import { PALETTES } from '@/constants/colors';
import type { Alert } from '@/types/scheduler';

/** Android freezes a channel's sound and importance at creation. Changing them needs a new id. */
export const CHANNEL_ID = 'reminders-v1';
export const CATEGORY_ID = 'reminder';
export const BODY_PRESS_ID = 'default';
export const ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: 'Snooze' },
] as const;

/** The library parses Android text as HTML, which also collapses newlines and repeated spaces. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/^ +| {2,}/gm, (spaces) => '&nbsp;'.repeat(spaces.length))
    .replace(/\r\n|[\r\n]/g, '<br>');
}

function toCommonFields(alert: Alert): Notification {
  return { id: alert.notificationId, data: { alert: JSON.stringify(alert) } };
}

export function toAndroidNotification(alert: Alert): Notification {
  const body = escapeHtml(alert.body);
  const actions = alert.reminderId === null ? [] : ACTIONS;
  return {
    ...toCommonFields(alert),
    title: escapeHtml(alert.title),
    ...(body && { body }),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels and takes the importance and sound from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      smallIcon: 'notification_icon',
      color: PALETTES.light.primary,
      timestamp: alert.fireTime,
      showTimestamp: true,
      // autoCancel would remove the notification even when its action fails to commit.
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: BODY_PRESS_ID, launchActivity: 'default' },
      // With no launchActivity, an action runs without unlocking the phone.
      actions: actions.map(({ id, title }) => ({ title, pressAction: { id } })),
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(alert.expiresAt !== null && { timeoutAfter: alert.expiresAt - alert.fireTime }),
    },
  };
}

export function toIosNotification(alert: Alert): Notification {
  return {
    ...toCommonFields(alert),
    title: alert.title,
    ...(alert.body && { body: alert.body }),
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      ...(alert.reminderId !== null && { categoryId: CATEGORY_ID }),
    },
  };
}

/** Returns null for a notification that the app did not create, such as Android's group summary. */
export function parseAlert(notification: Notification | undefined): Alert | null {
  const json = notification?.data?.alert;
  return typeof json === 'string' ? (JSON.parse(json) as Alert) : null;
}
