import { StandInController } from '../StandInController';
import { fetchSeries, sendRequestAs } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

const PUMP_PATH = '/parameters/substrateB';
const DOSE_PATH = '/parameters/substrateB/dose';
const PUMP_RUNNING_RESPONSE = { status: 409, body: { code: 'PUMP_RUNNING' } };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function requestDose(durationSec: number) {
  return sendRequestAs(controller, 'operator', 'POST', DOSE_PATH, { durationSec });
}

describe('POST /parameters/{key}/dose', () => {
  test('answers with the pump at 100 % and the planned dose', async () => {
    const response = await requestDose(180);

    expect(response.body).toMatchObject({
      mode: 'off',
      value: 100,
      output: 100,
      lastDose: {
        startedAt: '2027-01-07T12:00:00.000Z',
        endsAt: '2027-01-07T12:03:00.000Z',
        volumeMl: 5,
      },
    });
  });

  test.each([
    [1799, 100],
    [1800, 0],
  ])('%d ms into a dose of 1.8 s, the pump is at %d percent', async (elapsedMs, ratePercent) => {
    await requestDose(1.8);

    jest.advanceTimersByTime(elapsedMs);

    expect(controller.getParameter('substrateB')).toMatchObject({
      value: ratePercent,
      output: ratePercent,
    });
  });

  test('doses the exact volume without a further request', async () => {
    await requestDose(180);

    jest.advanceTimersByTime(HOUR_MS);

    expect(controller.getParameter('substrateB').totalVolumeMl).toBe(5);
  });

  test('records the start and the end of the dose in the history', async () => {
    const fromMs = Date.now();

    await requestDose(1);
    jest.advanceTimersByTime(HOUR_MS);

    const series = await fetchSeries(
      controller,
      'substrateB',
      { fromMs, toMs: fromMs + SECOND_MS },
      SECOND_MS,
    );
    expect(series.lastValues).toEqual([100, 0]);
  });

  test.each([0.9, 3601])('refuses a duration of %d s', async (durationSec) => {
    const response = await requestDose(durationSec);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });

  test('refuses a parameter that is not a substrate pump', async () => {
    const response = await sendRequestAs(controller, 'operator', 'POST', '/parameters/foam/dose');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });

  test('refuses a pump that is not off', async () => {
    controller.changeParameter('substrateB', { mode: 'auto' });

    expect(await requestDose(180)).toMatchObject(PUMP_RUNNING_RESPONSE);
  });

  test('refuses a pump that a pending write will switch on', async () => {
    await sendRequestAs(controller, 'admin', 'PUT', PUMP_PATH, { mode: 'auto' });

    expect(await requestDose(180)).toMatchObject(PUMP_RUNNING_RESPONSE);
  });

  test('refuses a pump that is dosing', async () => {
    await requestDose(180);

    expect(await requestDose(180)).toMatchObject(PUMP_RUNNING_RESPONSE);
  });
});

describe('DELETE /parameters/{key}/dose', () => {
  test('stops the pump and shortens the last dose', async () => {
    await requestDose(180);
    jest.advanceTimersByTime(36 * SECOND_MS);

    const response = await sendRequestAs(controller, 'operator', 'DELETE', DOSE_PATH);

    expect(response.body).toMatchObject({
      value: 0,
      output: 0,
      totalVolumeMl: 1,
      lastDose: { endsAt: '2027-01-07T12:00:36.000Z', volumeMl: 1 },
    });
  });

  test('leaves a completed dose unchanged', async () => {
    await requestDose(180);
    jest.advanceTimersByTime(HOUR_MS);

    const response = await sendRequestAs(controller, 'operator', 'DELETE', DOSE_PATH);

    expect(response).toMatchObject({ status: 200, body: { lastDose: { volumeMl: 5 } } });
  });
});

test.each(['auto', 'off'])('a write of mode %s is refused during a dose', async (mode) => {
  await requestDose(180);

  const response = await sendRequestAs(controller, 'operator', 'PUT', PUMP_PATH, { mode });

  expect(response).toMatchObject(PUMP_RUNNING_RESPONSE);
});

test('a reboot stops a dose', async () => {
  await requestDose(180);

  controller.reboot();

  expect(controller.getParameter('substrateB').output).toBe(0);
});
