import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';

import type { LocalNotification } from '../services/NotificationService';
import { CHANNELS_BY_CATEGORY } from './notificationChannels';
import { NOTIFICATION_ICON_COLOR, NOTIFICATION_ICON_NAME } from './notificationIcon';

const IOS_AUDIBLE_OPTIONS: NotificationIOS = {
  sound: 'default',
  interruptionLevel: 'timeSensitive',
  foregroundPresentationOptions: { banner: true, list: true, sound: true },
};

const IOS_SILENT_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, list: true, sound: false },
};

/**
 * Delegates the alert to a group summary that does not exist, as AndroidX's `setSilent` does.
 * `onlyAlertOnce` would still sound for a notification that is new or that the user has dismissed.
 */
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

function convertTextToHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function convertForAndroid(notification: LocalNotification, isSilent: boolean): Notification {
  // On Android the library parses every text as HTML.
  const titleHtml = convertTextToHtml(notification.title);
  const bodyHtml = convertTextToHtml(notification.body);
  return {
    id: notification.id,
    title: titleHtml,
    body: bodyHtml,
    android: {
      channelId: CHANNELS_BY_CATEGORY[notification.category].id,
      // Do Not Disturb allows this category by default.
      category: AndroidCategory.ALARM,
      // Android 7 has no channels and reads the importance from the notification.
      importance: AndroidImportance.HIGH,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: NOTIFICATION_ICON_COLOR,
      autoCancel: false,
      showTimestamp: true,
      // This style shows a long body in full. The library rejects it with an empty `text`.
      ...(bodyHtml !== '' && { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } }),
      ...(isSilent && ANDROID_SILENT_OPTIONS),
    },
  };
}

function convertForIos({ id, title, body }: LocalNotification, isSilent: boolean): Notification {
  return { id, title, body, ios: isSilent ? IOS_SILENT_OPTIONS : IOS_AUDIBLE_OPTIONS };
}

/** Converts `notification` to the format of react-native-notify-kit. */
export function convertNotification(
  notification: LocalNotification,
  { isSilent }: { isSilent: boolean },
): Notification {
  return Platform.OS === 'android'
    ? convertForAndroid(notification, isSilent)
    : convertForIos(notification, isSilent);
}
