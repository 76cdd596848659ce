import { AppRegistry, NativeModules } from 'react-native';

const SERVICE_START_DELAY_MS = 100;
const AUTHORIZATION = { denied: 0, authorized: 1 };

/** The options of the service while it is in the foreground. */
let runningService: object | null = null;
let pendingTaskCount = 0;
let isNotificationHidden = false;

function runService(options: { taskName: string }) {
  runningService = options;
  pendingTaskCount += 1;
  AppRegistry.startHeadlessTask(1, options.taskName, options);
}

NativeModules.HeadlessJsTaskSupport = { notifyTaskFinished: () => (pendingTaskCount -= 1) };

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  // As on Android, the call resolves before the service runs.
  start: jest.fn(async (options: { taskName: string }) => {
    setTimeout(() => runService(options), SERVICE_START_DELAY_MS);
  }),
  updateNotification: jest.fn(async () => undefined),
  stop: async () => {
    runningService = null;
  },
};
NativeModules.RNBackgroundActions = nativeModule;

const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: AUTHORIZATION.authorized })),
  isChannelBlocked: jest.fn(async () => false),
  getDisplayedNotifications: async () =>
    runningService && !isNotificationHidden ? [{ id: '92901' }] : [],
  isBatteryOptimizationEnabled: async () => true,
  openBatteryOptimizationSettings: jest.fn(async () => undefined),
};
NativeModules.NotifeeApiModule = notifeeModule;

// The library reads its native module on load, so the adapter must load after the fake.
const { nativeBackground } =
  jest.requireActual<typeof import('./nativeBackground')>('./nativeBackground');

const background = nativeBackground!;

async function startExecution() {
  const startPromise = background.startExecution('Monitoring Reactor-2', 'Alerts are on');
  await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS);
  await startPromise;
}

beforeEach(() => {
  jest.clearAllMocks();
  isNotificationHidden = false;
});

afterEach(() => background.stopExecution());

test('starts a connectedDevice service', async () => {
  await startExecution();

  expect(runningService).toMatchObject({ foregroundServiceType: ['connectedDevice'] });
});

test('labels the ongoing notification', async () => {
  await startExecution();

  expect(runningService).toMatchObject({
    taskTitle: 'Monitoring Reactor-2',
    taskDesc: 'Alerts are on',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
  });
});

test('keeps the headless task pending for 8 h', async () => {
  await startExecution();

  await jest.advanceTimersByTimeAsync(8 * 3_600_000);

  expect(pendingTaskCount).toBe(1);
});

test('ends the service and its task on stop', async () => {
  await startExecution();

  await background.stopExecution();

  expect(runningService).toBeNull();
  expect(pendingTaskCount).toBe(0);
});

test('stops a service that is still starting', async () => {
  await Promise.all([startExecution(), background.stopExecution()]);

  expect(runningService).toBeNull();
});

test('does not restart a running service', async () => {
  await startExecution();
  await jest.advanceTimersByTimeAsync(60_000);

  await startExecution();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('does not restart a new service whose notification is delayed', async () => {
  isNotificationHidden = true;
  await startExecution();

  await startExecution();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('does not restart the service while the notification permission is denied', async () => {
  isNotificationHidden = true;
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AUTHORIZATION.denied,
  });
  await startExecution();
  await jest.advanceTimersByTimeAsync(60_000);

  await startExecution();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('does not restart the service while its channel is blocked', async () => {
  isNotificationHidden = true;
  notifeeModule.isChannelBlocked.mockResolvedValueOnce(true);
  await startExecution();
  await jest.advanceTimersByTimeAsync(60_000);

  await startExecution();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('updates the notification of a running service when the title changes', async () => {
  await startExecution();

  await background.startExecution('Monitoring Reactor-3', 'Alerts are on');

  expect(nativeModule.updateNotification).toHaveBeenCalledWith(
    expect.objectContaining({ taskTitle: 'Monitoring Reactor-3' }),
  );
});

test('restarts a service that Android has stopped, with one task', async () => {
  await startExecution();
  await jest.advanceTimersByTimeAsync(60_000);
  runningService = null;

  await startExecution();

  expect(runningService).not.toBeNull();
  expect(pendingTaskCount).toBe(1);
});

test('starts the service again after a stop', async () => {
  await startExecution();
  await background.stopExecution();

  await startExecution();

  expect(runningService).not.toBeNull();
});

test('starts the service after a failed start', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(background.startExecution('Title', 'Body')).rejects.toThrow();

  await startExecution();

  expect(runningService).not.toBeNull();
});

test('rejects when the native start rejects', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('Start not allowed'));

  await expect(background.startExecution('Title', 'Body')).rejects.toThrow('Start not allowed');
});

test('rejects when the service does not run its task in 10 s', async () => {
  nativeModule.start.mockResolvedValueOnce();
  const onError = jest.fn();

  background.startExecution('Title', 'Body').catch(onError);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onError).toHaveBeenCalledWith(
    new Error('The foreground service did not start in 10000 ms'),
  );
});

test('reports battery optimisation as a restriction', async () => {
  expect(await background.isBatteryRestricted()).toBe(true);
});

test('opens the battery optimisation settings', async () => {
  await background.openBatterySettings();

  expect(notifeeModule.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
});
