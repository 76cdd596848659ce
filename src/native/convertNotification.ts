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
import { ALARM_SOUND_FILE_NAME, ALARM_SOUND_NAME } from './alarmSound';
import { CHANNELS_BY_CATEGORY, RINGING_CHANNEL } from './notificationChannels';
import { NOTIFICATION_ICON_COLOR, NOTIFICATION_ICON_NAME } from './notificationIcon';
import {
  ANDROID_SILENCE_ACTION,
  createPressData,
  IOS_SILENCE_CATEGORY_ID,
} from './notificationPress';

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

const ANDROID_RINGING_OPTIONS: NotificationAndroid = {
  channelId: RINGING_CHANNEL.id,
  loopSound: true,
  // Android 7 has no channels and reads the sound from the notification.
  sound: ALARM_SOUND_NAME,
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
    data: createPressData(notification),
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
      ...(notification.canSilence && { actions: [ANDROID_SILENCE_ACTION] }),
      ...(notification.isRinging && !isSilent && ANDROID_RINGING_OPTIONS),
      ...(isSilent && ANDROID_SILENT_OPTIONS),
    },
  };
}

function convertForIos(notification: LocalNotification, isSilent: boolean): Notification {
  return {
    id: notification.id,
    title: notification.title,
    body: notification.body,
    data: createPressData(notification),
    ios: {
      ...(isSilent ? IOS_SILENT_OPTIONS : IOS_AUDIBLE_OPTIONS),
      ...(notification.canSilence && { categoryId: IOS_SILENCE_CATEGORY_ID }),
      ...(notification.isRinging && !isSilent && { sound: ALARM_SOUND_FILE_NAME }),
    },
  };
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
