import { serializeAlarm } from '../../dev/controller/records/AlarmLog';
import type { ControllerEvent } from '../../src/domain/run/event';
import { MINUTE_MS } from '../../src/domain/time';
import { sendAsAdmin } from '../controllerRequests';
import { checkAfterSequences, PROPERTY_TIMEOUT_MS } from './checkAfterSequences';
import type { FaultEnvironment } from './createFaultEnvironment';
import { CREDENTIALS } from './Operator';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** Waits past the request timeout and one poll interval, then signs in if the session has ended. */
async function waitForReconnection({ device, operator, authenticationStore }: FaultEnvironment) {
  await jest.advanceTimersByTimeAsync(device.getAppState() === 'active' ? 8000 : 36_000);
  await operator.signIn();
  return authenticationStore.sessionStores!;
}

test('the setpoint shown is one that the controller reported', async () => {
  await checkAfterSequences(({ monitor, authenticationStore }) => {
    const setpoint =
      authenticationStore.sessionStores?.parameterStore.findParameter('temp')?.setpoint;

    expect([undefined, ...monitor.reportedSetpoints]).toContain(setpoint);
  });
});

test('a setpoint change is confirmed only after the controller has reported it', async () => {
  await checkAfterSequences(({ operator }) => {
    for (const { setpoint, reportedSetpoints } of operator.confirmations) {
      expect(reportedSetpoints).toContain(setpoint);
    }
  });
});

test('no write is sent while the data is stale', async () => {
  await checkAfterSequences(({ monitor }) => {
    expect(monitor.staleWriteRoutes).toEqual([]);
  });
});

test('no dose or note is applied twice', async () => {
  await checkAfterSequences(async ({ controller }) => {
    const { events } = await sendAsAdmin(controller, 'GET /events');

    const texts = events
      .map(({ text }: ControllerEvent) => text)
      .filter((text: string) => /dose of|^Note/.test(text));
    expect(texts).toEqual([...new Set(texts)]);
  });
});

test('the open alarms equal the controller’s once the connection is back', async () => {
  await checkAfterSequences(async (environment) => {
    const { alarmStore } = await waitForReconnection(environment);

    const expectedAlarms = environment.controller.state.alarmLog.listOpenAlarms();
    expect(new Set(alarmStore.openAlarms)).toEqual(new Set(expectedAlarms.map(serializeAlarm)));
  });
});

test('the badge counts the controller’s unacknowledged alarms once the connection is back', async () => {
  await checkAfterSequences(async (environment) => {
    const { alarmStore } = await waitForReconnection(environment);

    const expectedAlarms = environment.controller.state.alarmLog
      .listOpenAlarms()
      .filter(({ acknowledgedAtMs }) => acknowledgedAtMs === null);
    expect(alarmStore.unacknowledgedAlarms).toHaveLength(expectedAlarms.length);
  });
});

test('no token or password reaches storage', async () => {
  await checkAfterSequences(({ http, storage }) => {
    const tokens = http.requests.flatMap(
      ({ options }) => options.headers.Authorization?.replace('Bearer ', '') ?? [],
    );

    const storedText = [...storage.items].join();
    for (const secret of new Set([CREDENTIALS.password, ...tokens])) {
      expect(storedText).not.toContain(secret);
    }
  });
});

test('no request outlives sign-out', async () => {
  await checkAfterSequences(async ({ http, operator }) => {
    await operator.signOut();

    // The client aborts the signal of every request that has ended.
    const openRequests = http.requests.filter(({ options }) => !options.signal.aborted);
    http.clearRequests();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect([...openRequests, ...http.requests].map(({ route }) => route)).toEqual([]);
  });
});

test('no timer outlives sign-out', async () => {
  await checkAfterSequences(async ({ operator }) => {
    await operator.signOut();

    expect(jest.getTimerCount()).toBe(0);
  });
});
