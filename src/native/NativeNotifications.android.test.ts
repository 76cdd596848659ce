import {
  channels,
  displayed,
  nativeModule,
  scheduled,
  TRIGGER_TYPE,
} from '../../test/fakes/fakeNotifeeModule';
import {
  ALARM,
  AUDIBLE,
  MARKUP_ALARM,
  REPEATED_HOUR_TIME,
  SILENT,
} from '../../test/fixtures/notifications';
import { NativeNotifications } from './NativeNotifications';

/** The codes that the Java sources use. */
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
