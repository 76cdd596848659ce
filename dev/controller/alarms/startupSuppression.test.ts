import { PARAMETER_KEYS } from '../simulation/parameterModels';
import { StandInController } from '../StandInController';
import { fetchOpenAlarms, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ runHours: 0 });
});

test('switching every control loop on before a run raises no alarm', async () => {
  PARAMETER_KEYS.forEach((key) => controller.changeParameter(key, { mode: 'auto' }));
  jest.advanceTimersByTime(HOUR_MS);

  expect(await fetchOpenAlarms(controller)).toEqual([]);
});

test('a change between two modes other than off does not restart the timeout', async () => {
  controller.holdValue('stirrer', 0);
  controller.changeParameter('stirrer', { mode: 'auto' });
  jest.advanceTimersByTime(20 * MINUTE_MS);

  controller.changeParameter('stirrer', { mode: 'manual' });
  jest.advanceTimersByTime(HOUR_MS);

  expect(await fetchOpenAlarms(controller)).toMatchObject([
    { raisedAt: '2027-01-07T12:30:00.000Z' },
  ]);
});

describe('after temperature control is switched on at 25 °C', () => {
  beforeEach(() => {
    controller.holdValue('temp', 25);
    controller.changeParameter('temp', { mode: 'auto' });
  });

  test('the suppression times out after 30 min', async () => {
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { type: 'low', raisedAt: '2027-01-07T12:30:00.000Z' },
      { type: 'overshoot', raisedAt: '2027-01-07T12:31:00.000Z' },
    ]);
  });

  test('only a limit that the value has been inside raises its alarm', async () => {
    controller.holdValue('temp', 36);

    controller.holdValue('temp', 35);
    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([{ type: 'low', value: 35 }]);
  });

  test('starting a run ends the suppression', async () => {
    await sendRequestAs(controller, 'operator', 'PUT', '/run', { state: 'running' });

    expect(controller.getParameter('temp').alarmState).toBe('low');
  });

  test('a sensor fault raises its alarm', async () => {
    controller.holdValue('temp', null);

    expect(await fetchOpenAlarms(controller)).toMatchObject([{ type: 'sensorFault' }]);
  });

  test('a sensor fault does not end the suppression', () => {
    controller.holdValue('temp', null);

    controller.holdValue('temp', 25);

    expect(controller.getParameter('temp').alarmState).toBe('none');
  });
});
