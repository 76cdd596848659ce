import type { AlarmChanges } from '../../../src/domain/alarms/alarm';
import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function fetchActiveAlarms() {
  const { alarms } = await fetchBody<AlarmChanges>(controller, '/alarms');
  return alarms.filter(({ clearedAt }) => clearedAt === null);
}

test('the initial run raises no alarm in 24 h', async () => {
  jest.advanceTimersByTime(24 * HOUR_MS);

  expect(await fetchBody(controller, '/alarms')).toMatchObject({ alarms: [] });
});

test.each([
  [35.9, [{ type: 'low', value: 35.9, limit: 36 }]],
  [36, []],
  [38.1, [{ type: 'high', value: 38.1, limit: 38 }]],
  [null, [{ type: 'sensorFault', value: null, limit: null }]],
])('a temperature of %p immediately raises %j', async (value, expectedAlarms) => {
  controller.holdValue('temp', value);

  expect(await fetchActiveAlarms()).toMatchObject(expectedAlarms);
});

test('a disabled limit raises no alarm', async () => {
  controller.holdValue('DO', 120);

  expect(await fetchActiveAlarms()).toEqual([]);
});

test.each([
  [16.9, 1],
  [17, 0],
])('with a deadband of 2, a return to DO %d leaves %d alarm(s)', async (value, expectedCount) => {
  controller.holdValue('DO', 10);

  controller.holdValue('DO', value);

  expect(await fetchActiveAlarms()).toHaveLength(expectedCount);
});

test.each([
  ['pH', 7.5, 'overshoot'],
  ['foam', 1, 'high'],
] as const)('%s at %d raises %s after 60 s', async (key, value, type) => {
  controller.holdValue(key, value);
  jest.advanceTimersByTime(HOUR_MS);

  expect(await fetchActiveAlarms()).toMatchObject([{ type, raisedAt: '2027-01-07T12:01:00.000Z' }]);
});

test('an interruption restarts the overshoot delay', async () => {
  controller.holdValue('pH', 7.5);
  jest.advanceTimersByTime(59 * SECOND_MS);

  controller.holdValue('pH', 7);
  controller.holdValue('pH', 7.5);
  jest.advanceTimersByTime(59 * SECOND_MS);

  expect(await fetchActiveAlarms()).toEqual([]);
});

test('a sensor fault clears no active alarm', async () => {
  controller.holdValue('DO', 10);

  controller.holdValue('DO', null);

  expect(await fetchActiveAlarms()).toMatchObject([{ type: 'low' }, { type: 'sensorFault' }]);
});

test('a recurring condition raises a new alarm', async () => {
  controller.holdValue('DO', 10);
  controller.releaseValue('DO');

  controller.holdValue('DO', 10);

  expect(await fetchBody(controller, '/alarms')).toHaveProperty('alarms.length', 2);
});

test('an alarm clears when its parameter is no longer monitored', async () => {
  controller.holdValue('DO', 10);

  controller.endRun();

  expect(await fetchActiveAlarms()).toEqual([]);
});

describe('the suppression after a control loop is switched on outside a run', () => {
  beforeEach(() => {
    controller = new StandInController({ runHours: 0 });
    controller.holdValue('DO', 10);
    controller.changeParameter('DO', { mode: 'auto' });
  });

  test('ends after 30 min', async () => {
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchActiveAlarms()).toMatchObject([{ raisedAt: '2027-01-07T12:30:00.000Z' }]);
  });

  test('ends when the value is first inside the limit', async () => {
    controller.holdValue('DO', 30);
    controller.holdValue('DO', 10);

    expect(await fetchActiveAlarms()).toMatchObject([{ type: 'low' }]);
  });

  test('ends when a run starts', async () => {
    await sendRequestAs(controller, 'operator', 'PUT', '/run', { state: 'running' });

    expect(await fetchParameter(controller, 'DO')).toMatchObject({ alarmState: 'low' });
  });
});

test('an overshoot after a setpoint change is approaching', async () => {
  controller.changeParameter('pH', { setpoint: 7.9 });

  jest.advanceTimersByTime(60 * SECOND_MS);

  expect(await fetchActiveAlarms()).toMatchObject([{ type: 'overshoot', isApproaching: true }]);
});

test('an overshoot after the value has reached the band is not approaching', async () => {
  controller.changeParameter('pH', { setpoint: 7.9 });
  jest.advanceTimersByTime(HOUR_MS);

  controller.holdValue('pH', 7.5);
  jest.advanceTimersByTime(60 * SECOND_MS);

  expect(await fetchActiveAlarms()).toMatchObject([{ type: 'overshoot', isApproaching: false }]);
});
