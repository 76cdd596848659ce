// Import this module before react-native-notify-kit, which registers its headless task on load.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { AndroidChannel, Notification, Trigger } from 'react-native-notify-kit';

import { ALARM } from '../fixtures/notifications';

/** The codes that the Java and Objective-C sources use. */
export const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };
const CANCEL_SCOPE = { all: 0, displayed: 1, trigger: 2 };
export const EVENT_TYPE = { press: 1, actionPress: 2, delivered: 3 };
export const TRIGGER_TYPE = { timestamp: 0, interval: 1 };

export const TAP_EVENT = createTapEvent({ id: ALARM.id });

export const displayed = new Map<string, Notification>();
export const scheduled = new Map<string, { notification: Notification; trigger: Trigger }>();
export const channels = new Map<string, AndroidChannel>();

export function createTapEvent(notification?: Notification) {
  return { type: EVENT_TYPE.press, detail: { notification, pressAction: { id: 'default' } } };
}

export function createSilenceEvent(notification?: Notification) {
  return { type: EVENT_TYPE.actionPress, detail: { notification, pressAction: { id: 'silence' } } };
}

async function cancelIds(ids: string[], scope: number) {
  if (scope !== CANCEL_SCOPE.trigger) {
    ids.forEach((id) => displayed.delete(id));
  }
  if (scope !== CANCEL_SCOPE.displayed) {
    ids.forEach((id) => scheduled.delete(id));
  }
}

export const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(async (): Promise<object> => ({
    authorizationStatus: AUTHORIZATION.authorized,
  })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: AUTHORIZATION.authorized })),
  isChannelBlocked: jest.fn(async () => false),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  createChannels: jest.fn(async (newChannels: AndroidChannel[]) => {
    for (const channel of newChannels) {
      channels.set(channel.id, { ...channel, soundURI: `content://sounds/${channel.sound}` });
    }
  }),
  getChannel: async (channelId: string) => channels.get(channelId) ?? null,
  setNotificationCategories: jest.fn(async () => undefined),
  displayNotification: jest.fn(async (notification: Notification) => {
    displayed.set(notification.id!, notification);
  }),
  createTriggerNotification: jest.fn(async (notification: Notification, trigger: Trigger) => {
    scheduled.set(notification.id!, { notification, trigger });
  }),
  getTriggerNotifications: async () => [...scheduled.values()],
  cancelAllNotifications: () =>
    cancelIds([...displayed.keys(), ...scheduled.keys()], CANCEL_SCOPE.all),
  cancelAllNotificationsWithIds: cancelIds,
  cancelNotification: (id: string) => cancelIds([id], CANCEL_SCOPE.all),
  cancelDisplayedNotification: (id: string) => cancelIds([id], CANCEL_SCOPE.displayed),
  cancelTriggerNotification: (id: string) => cancelIds([id], CANCEL_SCOPE.trigger),
};
NativeModules.NotifeeApiModule = nativeModule;

export async function emitForegroundEvent(event: object) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
  await jest.advanceTimersByTimeAsync(0);
}

export async function emitBackgroundEvent(event: object) {
  if (Platform.OS === 'android') {
    AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', event);
  } else {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  }
  await jest.advanceTimersByTimeAsync(0);
}

export function setAuthorizationStatus(authorizationStatus: number) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}
