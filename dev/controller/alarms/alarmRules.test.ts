import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { StandInController } from '../StandInController';
import { fetchOpenAlarms, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function changeAlarmLimit(key: ParameterKey, change: Partial<AlarmLimit>) {
  const body = { ...controller.state.controlLoops[key].alarmLimit, ...change };
  await sendRequestAs(controller, 'operator', 'PUT', `/alarm-limits/${key}`, body);
}

describe('a low or high alarm', () => {
  test.each([
    ['low', 35.9, 36],
    ['high', 38.1, 38],
  ])('is raised as %s at the instant of %d °C', async (type, value, limit) => {
    controller.holdValue('temp', value);
    jest.advanceTimersByTime(5000);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { parameterKey: 'temp', type, value, limit, raisedAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });

  test.each([36, 38])('is not raised at exactly the limit of %d °C', async (value) => {
    controller.holdValue('temp', value);

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });

  test.each([-1, 101])('is not raised at %d if the limits are disabled', async (value) => {
    controller.holdValue('substrateA', value);

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });

  test('is raised when a new limit excludes the value', async () => {
    await changeAlarmLimit('DO', { low: 40 });

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'low', value: 30, limit: 40 },
    ]);
  });

  test('clears when its limit is disabled', async () => {
    controller.holdValue('DO', 10);

    await changeAlarmLimit('DO', { lowEnabled: false });

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { clearedAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });
});

describe.each([
  { key: 'temp', type: 'low', alarmValue: 35, deadbandValue: 36.19, clearingValue: 36.2 },
  { key: 'temp', type: 'high', alarmValue: 39, deadbandValue: 37.81, clearingValue: 37.8 },
  { key: 'pH', type: 'high', alarmValue: 9, deadbandValue: 7.98, clearingValue: 7.97 },
  { key: 'DO', type: 'low', alarmValue: 10, deadbandValue: 16.9, clearingValue: 17 },
  { key: 'stirrer', type: 'low', alarmValue: 0, deadbandValue: 209, clearingValue: 210 },
  { key: 'gasFlow', type: 'low', alarmValue: 0, deadbandValue: 1.03, clearingValue: 1.04 },
] as const)(
  'the deadband of $key $type',
  ({ key, type, alarmValue, deadbandValue, clearingValue }) => {
    test(`keeps the alarm active at ${deadbandValue}`, () => {
      controller.holdValue(key, alarmValue);

      controller.holdValue(key, deadbandValue);

      expect(controller.getParameter(key).alarmState).toBe(type);
    });

    test(`lets the alarm clear at ${clearingValue}`, () => {
      controller.holdValue(key, alarmValue);

      controller.holdValue(key, clearingValue);

      expect(controller.getParameter(key).alarmState).toBe('none');
    });
  },
);

describe('an overshoot alarm', () => {
  test.each([
    [7.5, 7.2],
    [6.5, 6.8],
  ])('is raised after 60 s at pH %d, with the limit %d', async (value, limit) => {
    controller.holdValue('pH', value);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'overshoot', value, limit, raisedAt: '2027-01-07T12:01:00.000Z' },
    ]);
  });

  test('restarts its delay when the value returns to the band', async () => {
    controller.holdValue('pH', 7.5);
    jest.advanceTimersByTime(59_000);

    controller.holdValue('pH', 7.2);
    controller.holdValue('pH', 7.5);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { raisedAt: '2027-01-07T12:01:59.000Z' },
    ]);
  });

  test('clears at the edge of the band', async () => {
    controller.holdValue('pH', 7.5);
    jest.advanceTimersByTime(HOUR_MS);

    controller.holdValue('pH', 7.2);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { clearedAt: '2027-01-07T13:00:00.000Z' },
    ]);
  });

  test.each(['off', 'manual'] as const)('is not raised in %s mode', async (mode) => {
    await changeAlarmLimit('DO', { overshootBand: 5 });
    controller.changeParameter('DO', { mode });

    controller.holdValue('DO', 90);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });

  test('is not raised with a band of 0', async () => {
    controller.holdValue('DO', 90);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });
});

describe('a contact sensor', () => {
  test.each(['foam', 'level'] as const)('raises high after 60 s of %s contact', async (key) => {
    controller.holdValue(key, 1);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'high', value: 1, limit: 1, raisedAt: '2027-01-07T12:01:00.000Z' },
    ]);
  });

  test('clears its alarm when the contact ends', async () => {
    controller.holdValue('foam', 1);
    jest.advanceTimersByTime(HOUR_MS);

    controller.releaseValue('foam');

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { clearedAt: '2027-01-07T13:00:00.000Z' },
    ]);
  });

  test('ignores the low limit', async () => {
    await changeAlarmLimit('foam', { low: 0.5, lowEnabled: true });

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });

  test('ignores the overshoot band', async () => {
    await changeAlarmLimit('foam', { highEnabled: false, overshootBand: 0.5 });

    controller.holdValue('foam', 1);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toEqual([]);
  });
});

describe('a sensor fault', () => {
  test('raises an alarm without a value or a limit', async () => {
    controller.holdValue('pH', null);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'sensorFault', value: null, limit: null, raisedAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });

  test('clears when there is a value again', async () => {
    controller.holdValue('pH', null);
    jest.advanceTimersByTime(5000);

    controller.releaseValue('pH');

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { clearedAt: '2027-01-07T12:00:05.000Z' },
    ]);
  });

  test('does not clear another active alarm', async () => {
    controller.holdValue('DO', 10);

    controller.holdValue('DO', null);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'low', clearedAt: null },
      { type: 'sensorFault' },
    ]);
  });

  test('cancels a running overshoot delay', async () => {
    controller.holdValue('pH', 7.5);
    jest.advanceTimersByTime(30_000);

    controller.holdValue('pH', null);
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([{ type: 'sensorFault' }]);
  });
});
