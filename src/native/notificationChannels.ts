import notifee, { type AndroidChannel, AndroidImportance } from 'react-native-notify-kit';

import type { LocalNotification } from '../services/NotificationService';
import { ALARM_SOUND_NAME } from './alarmSound';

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

export const RINGING_CHANNEL: AndroidChannel = {
  id: 'ringing',
  name: 'On-call ringing',
  description: 'Rings when this phone has stopped monitoring while you are on call.',
  importance: AndroidImportance.HIGH,
  sound: ALARM_SOUND_NAME,
};

const CHANNELS = [...Object.values(CHANNELS_BY_CATEGORY), RINGING_CHANNEL];

/** Keeps the user's settings for channels that exist. Has no effect on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(CHANNELS);
}

/** Always false on iOS. */
export async function isAnyChannelBlocked(): Promise<boolean> {
  const blockedFlags = await Promise.all(CHANNELS.map(({ id }) => notifee.isChannelBlocked(id)));
  return blockedFlags.includes(true);
}

async function isChannelSilenced(channelId: string): Promise<boolean> {
  const channel = await notifee.getChannel(channelId);
  if (!channel) {
    return false;
  }
  // `sound` is also absent for a system sound, so only `soundURI` identifies a muted channel.
  const { importance = AndroidImportance.NONE, soundURI } = channel;
  return importance < AndroidImportance.HIGH || !soundURI;
}

/** Whether the user has removed a channel's sound or lowered its importance. Always false on iOS. */
export async function isAnyChannelSilenced(): Promise<boolean> {
  const silencedFlags = await Promise.all(CHANNELS.map(({ id }) => isChannelSilenced(id)));
  return silencedFlags.includes(true);
}
