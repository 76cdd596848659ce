import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequest, sendRequestAs } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

const PID_SETTINGS = { parameterKey: 'pH', p: 25, i: 300, d: 0, deadband: 0 };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeParameter(key: ParameterKey, body: object) {
  return sendRequestAs(controller, 'operator', 'PUT', `/parameters/${key}`, body);
}

test('a write is accepted with 202 and no body', async () => {
  expect(await writeParameter('temp', { setpoint: 60 })).toEqual({ status: 202, body: null });
});

test.each([
  [2999, 37],
  [3000, 30],
])('%d ms into a write delay of 3 s, the setpoint is %d', async (elapsedMs, setpoint) => {
  await sendRequest(controller, 'PUT', '/stand-in/write-delay', { body: { delayMs: 3000 } });

  await writeParameter('temp', { setpoint: 30 });
  jest.advanceTimersByTime(elapsedMs);

  expect(await fetchParameter(controller, 'temp')).toMatchObject({ setpoint });
});

test.each([800, 0])(
  'a write with a delay of %d ms is applied after an earlier one',
  async (delayMs) => {
    await writeParameter('foam', { doseTimeSec: 8 });
    controller.setWriteDelayMs(delayMs);

    await writeParameter('foam', { doseTimeSec: 3 });
    jest.advanceTimersByTime(SECOND_MS);

    expect(await fetchParameter(controller, 'foam')).toMatchObject({ doseTimeSec: 3 });
  },
);

test('a write is applied on time after the system clock is set back', async () => {
  jest.setSystemTime(Date.now() - HOUR_MS);

  await writeParameter('temp', { setpoint: 30 });
  jest.advanceTimersByTime(SECOND_MS);

  expect(await fetchParameter(controller, 'temp')).toMatchObject({ setpoint: 30 });
});

test.each<[ParameterKey, object]>([
  ['temp', { setpoint: 60.1 }],
  ['temp', { mode: 'manual' }],
  ['temp', { doseTimeSec: 5 }],
  ['temp', { setpoint: 30, mode: 'off' }],
  ['stirrer', { output: 50 }],
  ['foam', { setpoint: 0 }],
  ['substrateB', { mode: 'profile' }],
])('%s refuses %j', async (key, body) => {
  expect(await writeParameter(key, body)).toMatchObject({ status: 400 });
});

test('a switch to manual mode preserves the output', async () => {
  await writeParameter('substrateA', { mode: 'manual' });
  jest.advanceTimersByTime(SECOND_MS);

  const parameter = await fetchParameter(controller, 'substrateA');
  expect(parameter).toMatchObject({ mode: 'manual', output: 20 });
});

test('a sensor fault sets the output to 0, but not manualOutput', async () => {
  controller.changeParameter('DO', { mode: 'manual' });
  controller.changeParameter('DO', { output: 40 });

  controller.holdValue('DO', null);

  expect(await fetchParameter(controller, 'DO')).toMatchObject({ output: 0, manualOutput: 40 });
});

test.each([
  [{ setpoint: 30 }, 30],
  [{ mode: 'off' }, 25],
])('after %j, the temperature settles at %d °C', async (body, expectedValue) => {
  await writeParameter('temp', body);
  jest.advanceTimersByTime(HOUR_MS);

  expect((await fetchParameter(controller, 'temp'))?.value).toBeCloseTo(expectedValue, 0);
});

test('PID settings are stored', async () => {
  await sendRequestAs(controller, 'admin', 'PUT', '/pid/pH', PID_SETTINGS);

  expect(await fetchBody(controller, '/pid/pH')).toEqual(PID_SETTINGS);
});

test.each([{ p: 0 }, { i: -1 }, { parameterKey: 'DO' }])(
  'PID settings with %j are refused',
  async (fields) => {
    const body = { ...PID_SETTINGS, ...fields };

    const response = await sendRequestAs(controller, 'admin', 'PUT', '/pid/pH', body);

    expect(response.status).toBe(400);
  },
);
