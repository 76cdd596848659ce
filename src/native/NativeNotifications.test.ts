import {
  AUTHORIZATION,
  createSilenceEvent,
  createTapEvent,
  displayed,
  emitBackgroundEvent,
  emitForegroundEvent,
  EVENT_TYPE,
  nativeModule,
  scheduled,
  setAuthorizationStatus,
  TAP_EVENT,
} from '../../test/fakes/fakeNotifeeModule';
import { ALARM, AUDIBLE, RINGING_STATUS } from '../../test/fixtures/notifications';
import { NativeNotifications } from './NativeNotifications';

async function listenForTaps() {
  const listener = jest.fn();
  notifications.setTapListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

let notifications: NativeNotifications;

beforeEach(() => {
  setAuthorizationStatus(AUTHORIZATION.authorized);
  notifications = new NativeNotifications();
});

afterEach(async () => {
  await notifications.cancelAllNotifications();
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

  test('preserves the previous trigger when rescheduling fails', async () => {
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

  test('receives the tap that launched the app', async () => {
    await notifications.scheduleNotification(RINGING_STATUS, 180_000);
    const { notification } = scheduled.get('watchdog')!;
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });

    notifications = new NativeNotifications();
    const listener = await listenForTaps();

    expect(listener.mock.calls).toEqual([
      [{ action: 'open', category: 'status', controllerId: 'reactor-2' }],
    ]);
  });

  test.each([
    ['open', createTapEvent],
    ['silence', createSilenceEvent],
  ])('receives the %s action with the category and controllerId', async (action, createEvent) => {
    await notifications.showNotification(RINGING_STATUS, AUDIBLE);
    const listener = await listenForTaps();

    await emitBackgroundEvent(createEvent(displayed.get('watchdog')));

    expect(listener).toHaveBeenCalledWith({
      action,
      category: 'status',
      controllerId: 'reactor-2',
    });
  });

  test('receives no controllerId for a notification without one', async () => {
    await notifications.showNotification(ALARM, AUDIBLE);
    const listener = await listenForTaps();

    await emitForegroundEvent(createTapEvent(displayed.get('ph-low')));

    expect(listener).toHaveBeenCalledWith({
      action: 'open',
      category: 'alarm',
      controllerId: undefined,
    });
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
