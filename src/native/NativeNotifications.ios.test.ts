import {
  createSilenceEvent,
  displayed,
  emitBackgroundEvent,
  nativeModule,
  scheduled,
  TAP_EVENT,
  TRIGGER_TYPE,
} from '../../test/fakes/fakeNotifeeModule';
import {
  ALARM,
  AUDIBLE,
  MARKUP_ALARM,
  REPEATED_HOUR_TIME,
  RINGING_STATUS,
  SILENT,
} from '../../test/fixtures/notifications';
import { NativeNotifications } from './NativeNotifications';

let notifications: NativeNotifications;

beforeEach(() => {
  notifications = new NativeNotifications();
});

afterEach(async () => {
  await notifications.cancelAllNotifications();
});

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

test('restores a notification silently after Silence', async () => {
  await notifications.showNotification({ ...ALARM, canSilence: true }, AUDIBLE);
  const silenceEvent = createSilenceEvent(displayed.get('ph-low'));

  displayed.delete('ph-low');
  await emitBackgroundEvent(silenceEvent);

  expect(displayed.get('ph-low')?.ios).toMatchObject({ interruptionLevel: 'passive' });
});

test('adds a Silence action that needs neither the foreground nor an unlocked phone', async () => {
  await notifications.showNotification({ ...ALARM, canSilence: true }, AUDIBLE);

  expect(nativeModule.setNotificationCategories).toHaveBeenLastCalledWith([
    expect.objectContaining({
      id: displayed.get('ph-low')?.ios?.categoryId,
      actions: [
        expect.objectContaining({
          id: 'silence',
          foreground: false,
          authenticationRequired: false,
        }),
      ],
    }),
  ]);
});

test('plays the alarm sound for a ringing notification', async () => {
  await notifications.scheduleNotification(RINGING_STATUS, 180_000);

  expect(scheduled.get('watchdog')?.notification.ios?.sound).toBe('alarm_sound.wav');
});

test('plays no sound for a ringing notification that is shown silently', async () => {
  await notifications.showNotification(RINGING_STATUS, SILENT);

  expect(displayed.get('watchdog')?.ios).not.toHaveProperty('sound');
});

test.each([
  [false, 0],
  [true, 1],
])('reports isSoundEnabled as %s for sound setting %i', async (expectedResult, sound) => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({ ios: { sound } });

  expect(await notifications.isSoundEnabled()).toBe(expectedResult);
});
