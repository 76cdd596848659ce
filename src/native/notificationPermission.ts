import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, IOSNotificationSetting } from 'react-native-notify-kit';

import type { NotificationPermission } from '../services/NotificationService';
import { isAnyChannelBlocked, isAnyChannelSilenced } from './notificationChannels';

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.AUTHORIZED:
      return (await isAnyChannelBlocked()) ? 'denied' : 'granted';
    default:
      return 'denied';
  }
}

export async function requestPermission(): Promise<void> {
  // Without this check, Android would show the prompt again after the first denial.
  if ((await getPermission()) === 'undetermined') {
    // A rejection means that no prompt was shown; `getPermission` still reports the current state.
    await notifee.requestPermission().catch(() => undefined);
  }
}

export async function isSoundEnabled(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return !(await isAnyChannelSilenced());
  }
  const { ios } = await notifee.getNotificationSettings();
  return ios.sound !== IOSNotificationSetting.DISABLED;
}
