import { StandInController } from '../StandInController';
import { fetchOpenAlarms, sendRequestAs } from '../testClient';
import { HOUR_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test('covers 63 % of a setpoint step in one time constant', () => {
  controller.changeParameter('gasFlow', { setpoint: 3 });
  jest.advanceTimersByTime(3000);

  expect(controller.getParameter('gasFlow').value).toBeCloseTo(2.63, 1);
});

test('is at the setpoint after a jump of 24 h', () => {
  controller.changeParameter('temp', { setpoint: 30 });
  jest.advanceTimersByTime(24 * HOUR_MS);

  expect(controller.getParameter('temp').value).toBeCloseTo(30, 0);
});

test('settles at room temperature with temperature control off', () => {
  controller.changeParameter('temp', { mode: 'off' });
  jest.advanceTimersByTime(HOUR_MS);

  expect(controller.getParameter('temp').value).toBeCloseTo(25, 0);
});

test('DO settles near 100 % after the run has ended', () => {
  controller.endRun();
  jest.advanceTimersByTime(HOUR_MS);

  expect(controller.getParameter('DO').value).toBeCloseTo(100, -1);
});

test('follows the output in manual mode', () => {
  controller.changeParameter('gasFlow', { mode: 'manual' });

  controller.changeParameter('gasFlow', { output: 25 });
  jest.advanceTimersByTime(HOUR_MS);

  expect(controller.getParameter('gasFlow').value).toBeCloseTo(1, 1);
});

test('does not diverge when the system clock is set back', () => {
  controller.changeParameter('temp', { setpoint: 30 });

  jest.setSystemTime(new Date('2027-01-07T09:00:00Z'));

  expect(controller.getParameter('temp').value).toBeCloseTo(37, 0);
});

test('adds 20 mL per hour for a pump at 20 %', () => {
  jest.advanceTimersByTime(HOUR_MS);

  expect(controller.getParameter('substrateA').totalVolumeMl).toBe(138);
});

test('adds volume only until a delayed write switches the pump off', async () => {
  controller.setWriteDelayMs(HOUR_MS / 2);
  await sendRequestAs(controller, 'operator', 'PUT', '/parameters/substrateA', { mode: 'off' });

  jest.advanceTimersByTime(24 * HOUR_MS);

  expect(controller.getParameter('substrateA').totalVolumeMl).toBe(128);
});

describe('after 24 h without a request', () => {
  test('raisedAt is within 1 s of the limit crossing', async () => {
    // DO falls from 30 toward 2 % and crosses 15 % after 30 s * ln(28 / 13) = 23.02 s.
    controller.changeParameter('DO', { mode: 'off' });
    jest.advanceTimersByTime(24 * HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { raisedAt: '2027-01-07T12:00:24.000Z' },
    ]);
  });

  test('clearedAt is within 1 s of the return to the overshoot band', async () => {
    // The deviation falls from 0.8 to the band of 0.2 in 60 s * ln(4) = 83.2 s.
    controller.changeParameter('pH', { setpoint: 7.8 });
    jest.advanceTimersByTime(24 * HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { clearedAt: '2027-01-07T12:01:24.000Z' },
    ]);
  });

  test('the overshoot delay of a held value is exact to the millisecond', async () => {
    jest.advanceTimersByTime(250);

    controller.holdValue('pH', 7.5);
    jest.advanceTimersByTime(24 * HOUR_MS);

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { raisedAt: '2027-01-07T12:01:00.250Z' },
    ]);
  });
});
