import notifee, {
  type AndroidAction,
  type EventDetail,
  type Notification,
} from 'react-native-notify-kit';

import type { LocalNotification, NotificationPress } from '../services/NotificationService';

const SILENCE_ACTION = { id: 'silence', title: 'Silence' };

/** Without `launchActivity`, a press does not open the app. */
export const ANDROID_SILENCE_ACTION: AndroidAction = {
  title: SILENCE_ACTION.title,
  pressAction: { id: SILENCE_ACTION.id },
};

/** An iOS notification gets its actions from a registered category. */
export const IOS_SILENCE_CATEGORY_ID = 'silenceable';

/** Has no effect on Android. */
export function registerSilenceCategory(): Promise<void> {
  return notifee.setNotificationCategories([
    { id: IOS_SILENCE_CATEGORY_ID, actions: [SILENCE_ACTION] },
  ]);
}

/** Stored in the notification, because a later process may receive the press. */
export function createPressData({
  category,
  controllerId,
}: LocalNotification): Notification['data'] {
  // The library rejects an undefined value.
  return controllerId === undefined ? { category } : { category, controllerId };
}

export function parsePress({ notification, pressAction }: EventDetail): NotificationPress {
  const { category, controllerId } = notification?.data ?? {};
  return {
    action: pressAction?.id === SILENCE_ACTION.id ? 'silence' : 'open',
    category: category === 'status' ? 'status' : 'alarm',
    controllerId: typeof controllerId === 'string' ? controllerId : undefined,
  };
}
