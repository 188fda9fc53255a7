import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { AlertPermissions } from '@/types/scheduler';

import { CHANNEL_ID } from './notification';

async function getNotificationPermission(
  settings: NotificationSettings,
): Promise<AlertPermissions['notifications']> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (settings.ios.sound === IOSNotificationSetting.DISABLED) return 'silent';
  const channel = await notifee.getChannel(CHANNEL_ID);
  if (!channel) return 'granted';
  if (channel.blocked) return 'denied';
  const { importance = AndroidImportance.HIGH, soundURI } = channel;
  return importance < AndroidImportance.DEFAULT || !soundURI ? 'silent' : 'granted';
}

export async function getPermissions(): Promise<AlertPermissions> {
  const settings = await notifee.getNotificationSettings();
  const notifications = await getNotificationPermission(settings);
  if (Platform.OS !== 'android') return { notifications, exactAlarms: 'notRequired' };
  const isDenied = settings.android.alarm === AndroidNotificationSetting.DISABLED;
  return { notifications, exactAlarms: isDenied ? 'denied' : 'granted' };
}

export async function openSystemSettings(permission: keyof AlertPermissions): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  if (permission === 'exactAlarms') return notifee.openAlarmPermissionSettings();
  // The channel's page cannot turn on the app-level switch, and exists only with the channel.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  const channel = isAuthorized ? await notifee.getChannel(CHANNEL_ID) : null;
  return notifee.openNotificationSettings(channel?.id);
}
