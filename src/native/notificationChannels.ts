import notifee, { type AndroidChannel, AndroidImportance } from 'react-native-notify-kit';

import type { LocalNotification } from '../services/NotificationService';

/** Android keeps the sound and importance that a channel was created with; a change needs a new `id`. */
export const CHANNELS_BY_CATEGORY: Record<LocalNotification['category'], AndroidChannel> = {
  alarm: {
    id: 'alarm',
    name: 'Alarms',
    description: 'A value crossed an alarm limit, or a sensor failed.',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  status: {
    id: 'status',
    name: 'Monitoring status',
    description: 'This phone has stopped monitoring, or is about to.',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
};

const CHANNELS = Object.values(CHANNELS_BY_CATEGORY);

/** Keeps the user's settings for channels that exist. Has no effect on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(CHANNELS);
}

/** Always false on iOS. */
export async function isAnyChannelBlocked(): Promise<boolean> {
  const blockedFlags = await Promise.all(CHANNELS.map(({ id }) => notifee.isChannelBlocked(id)));
  return blockedFlags.includes(true);
}
