import { StandInController } from '../StandInController';
import { fetchOpenAlarms } from '../testClient';
import { HOUR_MS } from '../time';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

test('the initial run raises no alarm in 24 h', async () => {
  const controller = new StandInController();

  jest.advanceTimersByTime(24 * HOUR_MS);

  expect(await fetchOpenAlarms(controller)).toEqual([]);
});

test('a recurring condition raises a new alarm', async () => {
  const controller = new StandInController({ pastAlarmCount: 0 });
  controller.holdValue('DO', 10);
  controller.releaseValue('DO');

  controller.holdValue('DO', 10);

  expect(await fetchOpenAlarms(controller)).toMatchObject([
    { id: '1', clearedAt: '2027-01-07T12:00:00.000Z' },
    { id: '2', clearedAt: null },
  ]);
});

test('during a run, a parameter raises alarms with its control loop off', async () => {
  const controller = new StandInController();
  controller.changeParameter('DO', { mode: 'off' });

  controller.holdValue('DO', 10);

  expect(await fetchOpenAlarms(controller)).toMatchObject([{ parameterKey: 'DO', type: 'low' }]);
});

test('ending the run clears an active alarm', async () => {
  const controller = new StandInController();
  controller.holdValue('DO', 10);
  jest.advanceTimersByTime(5000);

  controller.endRun();

  expect(await fetchOpenAlarms(controller)).toMatchObject([
    { clearedAt: '2027-01-07T12:00:05.000Z' },
  ]);
});

describe('without a run', () => {
  test.each([121, null])(
    'the value %p raises no alarm with the control loop off',
    async (value) => {
      const controller = new StandInController();
      controller.endRun();

      controller.holdValue('temp', value);
      jest.advanceTimersByTime(HOUR_MS);

      expect(await fetchOpenAlarms(controller)).toEqual([]);
    },
  );

  test.each(['auto', 'manual'] as const)('a parameter raises alarms in %s mode', async (mode) => {
    const controller = new StandInController();
    controller.endRun();
    controller.changeParameter('DO', { mode });

    controller.holdValue('DO', 10);

    expect(await fetchOpenAlarms(controller)).toMatchObject([{ parameterKey: 'DO', type: 'low' }]);
  });
});
