import { AppRegistry, NativeModules } from 'react-native';

const SERVICE_START_DELAY_MS = 100;

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
/** The options of the service while it is in the foreground. */
let runningService: object | null = null;
let pendingTaskCount = 0;

async function runService(options: { taskName: string }) {
  const taskProvider = new Map(registerHeadlessTask.mock.calls).get(options.taskName)!;
  runningService = options;
  pendingTaskCount += 1;
  await taskProvider()(options);
  pendingTaskCount -= 1;
}

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  // As on Android, the call resolves before the service runs.
  start: jest.fn(async (options: { taskName: string }) => {
    setTimeout(() => runService(options), SERVICE_START_DELAY_MS);
  }),
  stop: async () => {
    runningService = null;
  },
};
NativeModules.RNBackgroundActions = nativeModule;

const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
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

test('runs one task after a second start', async () => {
  await startExecution();

  await startExecution();

  expect(pendingTaskCount).toBe(1);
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
