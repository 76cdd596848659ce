import {
  channels,
  createSilenceEvent,
  createTapEvent,
  displayed,
  emitBackgroundEvent,
  nativeModule,
  scheduled,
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

/** The codes that the Java sources use. */
const IMPORTANCE_DEFAULT = 3;
const IMPORTANCE_HIGH = 4;
const GROUP_ALERT_SUMMARY = 1;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;

let notifications: NativeNotifications;

beforeEach(() => {
  notifications = new NativeNotifications();
});

afterEach(async () => {
  await notifications.cancelAllNotifications();
  channels.clear();
  nativeModule.createChannels.mockClear();
});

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

test('creates the channels once', async () => {
  await notifications.showNotification(ALARM, AUDIBLE);
  await notifications.scheduleNotification(ALARM, 180_000);

  expect(nativeModule.createChannels).toHaveBeenCalledTimes(1);
});

test('retries creating the channels after a failure', async () => {
  nativeModule.createChannels.mockRejectedValueOnce(new Error('Binder died'));
  await expect(notifications.showNotification(ALARM, AUDIBLE)).rejects.toThrow('Binder died');

  await notifications.showNotification(ALARM, AUDIBLE);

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

test('preserves the timestamp trigger in the repeated hour', async () => {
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

describe('isSoundEnabled', () => {
  test('is true before the channels exist', async () => {
    expect(await notifications.isSoundEnabled()).toBe(true);
  });

  test('is true for unchanged channels', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);

    expect(await notifications.isSoundEnabled()).toBe(true);
  });

  test.each(['alarm', 'status', 'ringing'])(
    'is false when channel %s has no sound',
    async (channelId) => {
      await notifications.showNotification(ALARM, AUDIBLE);

      delete channels.get(channelId)!.soundURI;

      expect(await notifications.isSoundEnabled()).toBe(false);
    },
  );

  test('is false when the importance of a channel is lowered', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);

    channels.get('alarm')!.importance = IMPORTANCE_DEFAULT;

    expect(await notifications.isSoundEnabled()).toBe(false);
  });
});

describe('Silence action', () => {
  test('is absent by default', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);

    expect(displayed.get('ph-low')?.android).not.toHaveProperty('actions');
  });

  test('launches no activity', async () => {
    await notifications.showNotification({ ...ALARM, canSilence: true }, AUDIBLE);

    expect(displayed.get('ph-low')?.android?.actions).toEqual([
      { title: 'Silence', pressAction: { id: 'silence' } },
    ]);
  });

  test('does not remove a notification without isRinging', async () => {
    await notifications.showNotification({ ...ALARM, canSilence: true }, AUDIBLE);

    await emitBackgroundEvent(createSilenceEvent(displayed.get('ph-low')));

    expect([...displayed.keys()]).toEqual(['ph-low']);
  });
});

describe('ringing notification', () => {
  test('loops the alarm sound on its own channel', async () => {
    await notifications.scheduleNotification(RINGING_STATUS, 180_000);

    expect(scheduled.get('watchdog')?.notification.android).toMatchObject({
      channelId: 'ringing',
      loopSound: true,
    });
    expect(channels.get('ringing')).toMatchObject({
      importance: IMPORTANCE_HIGH,
      sound: 'alarm_sound',
    });
  });

  test('does not loop when it is shown silently', async () => {
    await notifications.showNotification(RINGING_STATUS, SILENT);

    expect(displayed.get('watchdog')?.android?.loopSound).toBe(false);
  });

  test.each([
    ['a tap', createTapEvent],
    ['Silence', createSilenceEvent],
  ])('is removed by %s in a new process', async (_pressName, createEvent) => {
    await notifications.showNotification(RINGING_STATUS, AUDIBLE);
    notifications = new NativeNotifications();

    await emitBackgroundEvent(createEvent(displayed.get('watchdog')));

    expect(displayed.size).toBe(0);
  });

  test('can be replaced by the tap listener', async () => {
    await notifications.showNotification(RINGING_STATUS, AUDIBLE);
    notifications.setTapListener(() => void notifications.showNotification(RINGING_STATUS, SILENT));

    await emitBackgroundEvent(createSilenceEvent(displayed.get('watchdog')));

    expect([...displayed.keys()]).toEqual(['watchdog']);
  });
});
