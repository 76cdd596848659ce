import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

const TEMP_LIMIT = {
  parameterKey: 'temp',
  low: 24,
  high: 38,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
};
const TEMP_SETPOINT = { key: 'temp', setpoint: 25 };
const FEED_PROFILE = {
  pumpKey: 'substrateB',
  steps: [
    { atMinute: 0, ratePercent: 5 },
    { atMinute: 60, ratePercent: 10 },
  ],
};
const EMPTY_PROFILE = { pumpKey: 'substrateB', steps: [] };
const CALIBRATION_STEP = { status: 'inProgress', ref: 0 };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ pastEventCount: 0 });
});

function writeSetup(setup: object) {
  return sendRequestAs(controller, 'operator', 'PUT', '/setup', setup);
}

test('a setup takes effect before its response', async () => {
  await writeSetup({ vesselId: 'microbial-2l', parameters: [TEMP_SETPOINT] });

  expect(await fetchParameter(controller, 'temp')).toMatchObject({ setpoint: 25 });
});

test("a run's setup can be written unchanged", async () => {
  const { setup } = await fetchBody<{ setup: object }>(controller, '/runs/1');

  expect(await writeSetup(setup)).toMatchObject({ status: 204 });
});

test('each changed part has the event of its single route', async () => {
  await writeSetup({ parameters: [{ ...TEMP_SETPOINT, mode: 'auto' }], alarmLimits: [TEMP_LIMIT] });

  expect(await fetchBody(controller, '/events')).toMatchObject({
    events: [
      { text: 'Temperature low alarm limit changed from 36.0 to 24.0 °C' },
      { text: 'Temperature setpoint changed from 37.0 to 25.0 °C' },
    ],
  });
});

test.each([
  { key: 'pH', setpoint: 13 },
  { key: 'pH', mode: 'manual' },
  { key: 'pH', bottleVolumeMl: 100 },
  { key: 'foam', setpoint: 1 },
  { key: 'substrateB', mode: 'profile' },
  { key: 'substrateB', bottleVolumeMl: 100_001 },
  { key: 'substrateB', profileElapsedSec: -1 },
  { key: 'temp', mode: 'auto' },
])('nothing is applied if a second entry is %j', async (invalidEntry) => {
  const { status } = await writeSetup({ parameters: [TEMP_SETPOINT, invalidEntry] });

  expect(status).toBe(400);
  expect(await fetchParameter(controller, 'temp')).toMatchObject({ setpoint: 37 });
});

test('a setup for another vessel is refused before its ranges are checked', async () => {
  const parameters = [{ key: 'gasFlow', setpoint: 5 }];

  const response = await writeSetup({ vesselId: 'microbial-5l', parameters });

  expect(response).toMatchObject({ status: 409, body: { code: 'OTHER_VESSEL' } });
});

test("a mode is refused during the parameter's calibration", async () => {
  await sendRequestAs(controller, 'admin', 'PUT', '/calibration/level', CALIBRATION_STEP);

  const { body } = await writeSetup({ parameters: [{ key: 'level', mode: 'auto' }] });

  expect(body).toMatchObject({ code: 'CALIBRATION_IN_PROGRESS' });
});

test('a setup discards a pending write of the same field', async () => {
  await sendRequestAs(controller, 'admin', 'PUT', '/parameters/temp', { setpoint: 40 });

  await writeSetup({ parameters: [TEMP_SETPOINT] });
  jest.advanceTimersByTime(SECOND_MS);

  expect(await fetchParameter(controller, 'temp')).toMatchObject({ setpoint: 25 });
});

test('the start-up suppression covers the limits of the same setup', async () => {
  controller = new StandInController({ runHours: 0 });
  await writeSetup({ alarmLimits: [TEMP_LIMIT] });

  await writeSetup({
    parameters: [{ key: 'temp', mode: 'auto' }],
    alarmLimits: [{ ...TEMP_LIMIT, low: 36 }],
  });

  expect(await fetchBody(controller, '/alarms')).toMatchObject({ alarms: [] });
});

describe('after a setup with profile mode and its steps', () => {
  beforeEach(() =>
    writeSetup({
      parameters: [{ key: 'substrateB', mode: 'profile' }],
      feedProfiles: [FEED_PROFILE],
    }),
  );

  test('the pump follows the profile', async () => {
    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ output: 5 });
  });

  test('profileElapsedSec selects the step', async () => {
    await writeSetup({ parameters: [{ key: 'substrateB', profileElapsedSec: 3600 }] });

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ output: 10 });
  });

  test.each([
    [[], 400],
    [[{ key: 'substrateB', mode: 'off' }], 204],
  ])('an empty profile with the parameters %j gets %d', async (parameters, expectedStatus) => {
    const { status } = await writeSetup({ parameters, feedProfiles: [EMPTY_PROFILE] });

    expect(status).toBe(expectedStatus);
  });
});

describe('a bottle of 50 mL', () => {
  beforeEach(() => writeSetup({ parameters: [{ key: 'substrateB', bottleVolumeMl: 50 }] }));

  test.each([
    [1, 30],
    [3, 0],
  ])('after %d h at 20 mL/h has %d mL', async (hourCount, bottleVolumeMl) => {
    await writeSetup({ parameters: [{ key: 'substrateB', mode: 'auto', setpoint: 20 }] });

    jest.advanceTimersByTime(hourCount * HOUR_MS);

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({
      bottleVolumeMl: expect.closeTo(bottleVolumeMl),
    });
  });

  test('decreases with a calibration run', async () => {
    await sendRequestAs(controller, 'admin', 'PUT', '/calibration/substrateB', CALIBRATION_STEP);

    await sendRequestAs(controller, 'admin', 'POST', '/parameters/substrateB/dose', {
      durationSec: 36,
    });
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ bottleVolumeMl: 49 });
  });

  test('is not reset by the start of a run', async () => {
    controller.endRun();

    await sendRequestAs(controller, 'operator', 'PUT', '/run', { state: 'running' });

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ bottleVolumeMl: 50 });
  });

  test('is cleared by null', async () => {
    await writeSetup({ parameters: [{ key: 'substrateB', bottleVolumeMl: null }] });

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ bottleVolumeMl: null });
  });
});
