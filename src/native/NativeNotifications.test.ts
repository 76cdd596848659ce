import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { AndroidChannel, Notification, Trigger } from 'react-native-notify-kit';

import type { LocalNotification } from '../services/NotificationService';

/** The codes that the Java and Objective-C sources use. */
const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };
const CANCEL_SCOPE = { all: 0, displayed: 1, trigger: 2 };
const EVENT_TYPE = { press: 1, delivered: 3 };
const TRIGGER_TYPE = { timestamp: 0, interval: 1 };
const IMPORTANCE_HIGH = 4;
const GROUP_ALERT_SUMMARY = 1;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;

/** In Europe/Berlin, 02:30 occurs for the second time on this day. */
const REPEATED_HOUR_TIME = new Date('2027-10-31T02:30:00+01:00');

const displayed = new Map<string, Notification>();
const scheduled = new Map<string, { notification: Notification; trigger: Trigger }>();
const channels = new Map<string, AndroidChannel>();

async function cancelIds(ids: string[], scope: number) {
  if (scope !== CANCEL_SCOPE.trigger) {
    ids.forEach((id) => displayed.delete(id));
  }
  if (scope !== CANCEL_SCOPE.displayed) {
    ids.forEach((id) => scheduled.delete(id));
  }
}

const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: AUTHORIZATION.authorized })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: AUTHORIZATION.authorized })),
  isChannelBlocked: jest.fn(async () => false),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  createChannels: async (newChannels: AndroidChannel[]) =>
    newChannels.forEach((channel) => channels.set(channel.id, channel)),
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

// The library registers its headless task on load, so the adapter must load after the spy.
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { NativeNotifications } =
  jest.requireActual<typeof import('./NativeNotifications')>('./NativeNotifications');
const taskProviders = new Map(registerHeadlessTask.mock.calls);

const ALARM: LocalNotification = {
  id: 'ph-low',
  title: 'Reactor-2: pH low',
  body: 'pH is 6.40',
  category: 'alarm',
};
const MARKUP_ALARM = { ...ALARM, title: '<b>R&D</b>', body: 'pH <6.5\nlow' };
const TAP_EVENT = { type: EVENT_TYPE.press, detail: { notification: { id: 'ph-low' } } };
const AUDIBLE = { isSilent: false };
const SILENT = { isSilent: true };

async function emitForegroundEvent(event: object) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
  await jest.advanceTimersByTimeAsync(0);
}

async function emitBackgroundEvent(event: object) {
  if (Platform.OS === 'android') {
    await taskProviders.get('app.notifee.notification-event')!()(event);
  } else {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  }
  await jest.advanceTimersByTimeAsync(0);
}

function setAuthorizationStatus(authorizationStatus: number) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

async function listenForTaps() {
  const listener = jest.fn();
  notifications.setTapListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

let notifications: InstanceType<typeof NativeNotifications>;

beforeEach(() => {
  setAuthorizationStatus(AUTHORIZATION.authorized);
  notifications = new NativeNotifications();
});

afterEach(async () => {
  await notifications.cancelAllNotifications();
  channels.clear();
  nativeModule.requestPermission.mockClear();
});

describe('permission', () => {
  test.each([
    ['undetermined', AUTHORIZATION.notDetermined],
    ['denied', AUTHORIZATION.denied],
    ['granted', AUTHORIZATION.authorized],
  ])('is %s for authorization status %i', async (expectedPermission, authorizationStatus) => {
    setAuthorizationStatus(authorizationStatus);

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('is requested while it is undetermined', async () => {
    setAuthorizationStatus(AUTHORIZATION.notDetermined);

    await notifications.requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested after a denial', async () => {
    setAuthorizationStatus(AUTHORIZATION.denied);

    await notifications.requestPermission();

    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('stays undetermined when the native request rejects', async () => {
    setAuthorizationStatus(AUTHORIZATION.notDetermined);
    nativeModule.requestPermission.mockRejectedValueOnce(new Error('Request failed'));

    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('undetermined');
  });
});

describe('scheduling', () => {
  test('sets the trigger to delayMs from now', async () => {
    await notifications.scheduleNotification(ALARM, 180_000);

    expect(scheduled.get('ph-low')?.trigger).toMatchObject({ timestamp: Date.now() + 180_000 });
  });

  test('raises a delayMs of 0 to 2 s', async () => {
    await notifications.scheduleNotification(ALARM, 0);

    expect(scheduled.get('ph-low')?.trigger).toMatchObject({ timestamp: Date.now() + 2000 });
  });

  test('uses the options of an audible notification', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);
    const audibleNotification = displayed.get('ph-low');

    await notifications.scheduleNotification(ALARM, 180_000);

    expect(scheduled.get('ph-low')!.notification).toEqual(audibleNotification);
  });

  test('removes the displayed notification with the same ID', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);

    await notifications.scheduleNotification(ALARM, 180_000);

    expect(displayed.size).toBe(0);
  });

  test('keeps the previous trigger when rescheduling fails', async () => {
    await notifications.scheduleNotification(ALARM, 180_000);
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('Disk full'));

    await expect(notifications.scheduleNotification(ALARM, 180_000)).rejects.toThrow('Disk full');

    expect([...scheduled.keys()]).toEqual(['ph-low']);
  });
});

describe('cancelling', () => {
  test('removes only the displayed notification with that ID', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);
    await notifications.showNotification({ ...ALARM, id: 'ph-high' }, AUDIBLE);

    await notifications.cancelNotification('ph-low');

    expect([...displayed.keys()]).toEqual(['ph-high']);
  });

  test('removes a scheduled notification', async () => {
    await notifications.scheduleNotification(ALARM, 180_000);

    await notifications.cancelNotification('ph-low');

    expect(scheduled.size).toBe(0);
  });

  test('removes all displayed and scheduled notifications', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);
    await notifications.scheduleNotification({ ...ALARM, id: 'ph-high' }, 180_000);

    await notifications.cancelAllNotifications();

    expect([...displayed.keys(), ...scheduled.keys()]).toEqual([]);
  });
});

describe('call order', () => {
  test('cancels a notification whose display call is still pending', async () => {
    await Promise.all([
      notifications.showNotification(ALARM, AUDIBLE),
      notifications.cancelNotification('ph-low'),
    ]);

    expect(displayed.size).toBe(0);
  });

  test('shows a notification after an earlier call has failed', async () => {
    nativeModule.displayNotification.mockRejectedValueOnce(new Error('No permission'));
    await expect(notifications.showNotification(ALARM, AUDIBLE)).rejects.toThrow('No permission');

    await notifications.showNotification(ALARM, AUDIBLE);

    expect([...displayed.keys()]).toEqual(['ph-low']);
  });
});

describe('tap listener', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('is called for a tap in the %s', async (_appState, emitEvent) => {
    const listener = await listenForTaps();

    await emitEvent(TAP_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is called for the tap that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce(TAP_EVENT.detail);

    const listener = await listenForTaps();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is called once per tap after it has replaced another listener', async () => {
    await listenForTaps();
    const listener = await listenForTaps();

    await emitForegroundEvent(TAP_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not called for a delivery', async () => {
    const listener = await listenForTaps();

    await emitForegroundEvent({ ...TAP_EVENT, type: EVENT_TYPE.delivered });

    expect(listener).not.toHaveBeenCalled();
  });

  test('is not required for a background event to be handled', async () => {
    await emitBackgroundEvent({ ...TAP_EVENT, type: EVENT_TYPE.delivered });

    expect(console.warn).not.toHaveBeenCalled();
  });
});

// The library reads Platform.OS on load, so each Jest project runs only its own platform's tests.
if (Platform.OS === 'android') {
  describe('on Android', () => {
    test.each(['alarm', 'status'] as const)(
      'posts category %s to its own audible, high-importance channel',
      async (category) => {
        await notifications.showNotification({ ...ALARM, category }, AUDIBLE);

        const channel = channels.get(displayed.get('ph-low')!.android!.channelId!);
        expect(channel).toMatchObject({
          id: category,
          importance: IMPORTANCE_HIGH,
          sound: 'default',
        });
      },
    );

    test('creates the channel of a scheduled notification', async () => {
      await notifications.scheduleNotification(ALARM, 180_000);

      expect(channels.has('alarm')).toBe(true);
    });

    test('reports the permission as denied when one channel is blocked', async () => {
      nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

      expect(await notifications.getPermission()).toBe('denied');
    });

    test('lets an audible notification alert on every update', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);

      expect(displayed.get('ph-low')?.android).toMatchObject({ onlyAlertOnce: false });
      expect(displayed.get('ph-low')?.android).not.toHaveProperty('groupId');
    });

    test('suppresses the alert of a silent notification', async () => {
      await notifications.showNotification(ALARM, SILENT);

      expect(displayed.get('ph-low')?.android).toMatchObject({
        groupId: 'silent',
        groupAlertBehavior: GROUP_ALERT_SUMMARY,
      });
    });

    test('escapes HTML in the title and body', async () => {
      await notifications.showNotification(MARKUP_ALARM, AUDIBLE);

      expect(displayed.get('ph-low')).toMatchObject({
        title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
        body: 'pH &lt;6.5<br>low',
        android: { style: { text: 'pH &lt;6.5<br>low' } },
      });
    });

    test('shows a notification with an empty body', async () => {
      await notifications.showNotification({ ...ALARM, body: '' }, AUDIBLE);

      expect([...displayed.keys()]).toEqual(['ph-low']);
    });

    test('lets a tap open the app without dismissing the notification', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);

      expect(displayed.get('ph-low')?.android).toMatchObject({
        pressAction: { launchActivity: 'default' },
        autoCancel: false,
      });
    });

    test('removes the scheduled notification with the ID of a shown one', async () => {
      await notifications.scheduleNotification(ALARM, 180_000);

      await notifications.showNotification(ALARM, AUDIBLE);

      expect(scheduled.size).toBe(0);
    });

    test('keeps the timestamp trigger in the repeated hour', async () => {
      jest.setSystemTime(REPEATED_HOUR_TIME);

      await notifications.scheduleNotification(ALARM, 180_000);

      expect(scheduled.get('ph-low')?.trigger.type).toBe(TRIGGER_TYPE.timestamp);
    });

    test('schedules an exact alarm that fires in Doze', async () => {
      await notifications.scheduleNotification(ALARM, 180_000);

      expect(scheduled.get('ph-low')?.trigger).toMatchObject({
        alarmManager: { type: SET_EXACT_AND_ALLOW_WHILE_IDLE },
      });
    });
  });
}

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    test('makes an audible notification time-sensitive, with sound', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);

      expect(displayed.get('ph-low')?.ios).toMatchObject({
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      });
    });

    test('presents the banner and sound in the foreground', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);

      expect(displayed.get('ph-low')?.ios?.foregroundPresentationOptions).toMatchObject({
        banner: true,
        sound: true,
      });
    });

    test('lists a silent notification without banner or sound', async () => {
      await notifications.showNotification(ALARM, SILENT);

      expect(displayed.get('ph-low')?.ios).not.toHaveProperty('sound');
      expect(displayed.get('ph-low')?.ios).toMatchObject({
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { banner: false, list: true, sound: false },
      });
    });

    test('does not escape the title or body', async () => {
      await notifications.showNotification(MARKUP_ALARM, AUDIBLE);

      expect(displayed.get('ph-low')).toMatchObject({ title: '<b>R&D</b>', body: 'pH <6.5\nlow' });
    });

    test.each([
      ['timestamp', '02:59:59+02:00'],
      ['interval', '02:00:00+01:00'],
      ['interval', '02:59:59+01:00'],
      ['timestamp', '03:00:00+01:00'],
    ] as const)(
      'uses the %s trigger for %s when daylight saving ends',
      async (expectedType, dueTime) => {
        jest.setSystemTime(Date.parse(`2027-10-31T${dueTime}`) - 180_000);

        await notifications.scheduleNotification(ALARM, 180_000);

        expect(scheduled.get('ph-low')?.trigger.type).toBe(TRIGGER_TYPE[expectedType]);
      },
    );

    test.each([
      [180_000, 900],
      [3_600_000, 3600],
    ])(
      'converts a delayMs of %i that ends in the repeated hour to %i s',
      async (delayMs, expectedSeconds) => {
        jest.setSystemTime(REPEATED_HOUR_TIME.getTime() - delayMs);

        await notifications.scheduleNotification(ALARM, delayMs);

        expect(scheduled.get('ph-low')?.trigger).toMatchObject({
          interval: expectedSeconds,
          timeUnit: 'SECONDS',
        });
      },
    );

    test('cancels only the interval triggers of an earlier process at start-up', async () => {
      await notifications.scheduleNotification({ ...ALARM, id: 'timestamp' }, 180_000);
      jest.setSystemTime(REPEATED_HOUR_TIME);
      await notifications.scheduleNotification({ ...ALARM, id: 'interval' }, 180_000);

      notifications = new NativeNotifications();
      await jest.advanceTimersByTimeAsync(0);

      expect([...scheduled.keys()]).toEqual(['timestamp']);
    });

    test('restores a tapped notification silently', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);

      displayed.delete('ph-low');
      await emitBackgroundEvent(TAP_EVENT);

      expect(displayed.get('ph-low')?.ios).toMatchObject({ interruptionLevel: 'passive' });
    });

    test('does not restore a tapped notification that was cancelled', async () => {
      await notifications.showNotification(ALARM, AUDIBLE);
      await notifications.cancelNotification('ph-low');

      await emitBackgroundEvent(TAP_EVENT);

      expect(displayed.size).toBe(0);
    });
  });
}
