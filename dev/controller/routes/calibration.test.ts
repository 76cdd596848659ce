import type { ProbeKey, ProbeState } from '../../../src/domain/calibration/calibration';
import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

const PH_STEP = { status: 'inProgress', ref: 4 };
const CANCELLATION = { status: 'cancelled' };
const NEUTRAL_POINT = { ref: 7, raw: 0 };
const PH_RESULT = {
  status: 'saved',
  type: 'pH2pt',
  points: [NEUTRAL_POINT, { ref: 4, raw: 177.48 }],
  slope: 100,
  zero: 0,
};
const PH_CORRECTION = {
  status: 'saved',
  type: 'pH1pt',
  points: [{ ref: 6.8, raw: -2 }],
  slope: 98.5,
  zero: -14.12,
};
const IN_PROGRESS_REFUSAL = {
  status: 409,
  body: { code: 'CALIBRATION_IN_PROGRESS', message: 'pH is being calibrated by operator.' },
};

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeCalibration(key: ProbeKey, body: object, role: Role = 'operator') {
  return sendRequestAs(controller, role, 'PUT', `/calibration/${key}`, body);
}

function fetchPhProbe() {
  return fetchBody<ProbeState>(controller, '/calibration/pH');
}

test('a calibration cannot start while its control loop is on', async () => {
  expect(await writeCalibration('pH', PH_STEP)).toMatchObject({ body: { code: 'LOOPS_RUNNING' } });
});

test('a two-point result needs a calibration in progress', async () => {
  expect(await writeCalibration('pH', PH_RESULT)).toMatchObject({ status: 400 });
});

test('a faulty sensor has no reading', async () => {
  controller.holdValue('pH', null);

  expect(await fetchPhProbe()).toMatchObject({ reading: null });
});

describe('a pH calibration in progress', () => {
  beforeEach(async () => {
    controller.changeParameter('pH', { mode: 'off' });
    await writeCalibration('pH', PH_STEP);
  });

  test("settles at the buffer's potential", async () => {
    jest.advanceTimersByTime(MINUTE_MS);

    expect((await fetchPhProbe()).reading?.raw).toBeCloseTo(172.05, 1);
  });

  test('is saved with its user and time', async () => {
    await writeCalibration('pH', PH_RESULT);

    expect(await fetchPhProbe()).toMatchObject({
      saved: { slope: 100, performedBy: 'operator', performedAt: '2027-01-07T12:00:00.000Z' },
      calibratedAt: '2027-01-07T12:00:00.000Z',
      calibratingUserName: null,
    });
  });

  test('moves the idle value of 6.30 when it is saved with another zero', async () => {
    await writeCalibration('pH', { ...PH_RESULT, zero: 28 });
    jest.advanceTimersByTime(HOUR_MS);

    expect((await fetchParameter(controller, 'pH'))?.value).toBeCloseTo(6.8, 1);
  });

  test.each([
    [{ slope: 84.96 }, 200],
    [{ slope: 84.9 }, 400],
    [{ zero: 30.1 }, 400],
    [{ points: [NEUTRAL_POINT, { ref: 5.01, raw: 118 }] }, 400],
  ])('responds to a result of %j with %d', async (fields, status) => {
    expect(await writeCalibration('pH', { ...PH_RESULT, ...fields })).toMatchObject({ status });
  });

  test.each(['operator', 'admin'] as const)('can be cancelled by the %s', async (role) => {
    await writeCalibration('pH', CANCELLATION, role);

    expect(await fetchPhProbe()).toMatchObject({ saved: { zero: -2 }, calibratingUserName: null });
  });

  test('cannot be cancelled by another operator', async () => {
    controller.setUserRole('viewer', 'operator');

    expect(await writeCalibration('pH', CANCELLATION, 'viewer')).toEqual(IN_PROGRESS_REFUSAL);
  });

  test('cannot be saved by another user', async () => {
    expect(await writeCalibration('pH', PH_RESULT, 'admin')).toEqual(IN_PROGRESS_REFUSAL);
  });

  test.each([
    ['switching the control loop on', '/parameters/pH', { mode: 'auto' }],
    ['a correction', '/calibration/pH', PH_CORRECTION],
  ])('blocks %s', async (_description, path, body) => {
    const response = await sendRequestAs(controller, 'operator', 'PUT', path, body);

    expect(response).toEqual(IN_PROGRESS_REFUSAL);
  });

  test("suspends the probe's alarms", async () => {
    controller.holdValue('pH', 4);

    expect(await fetchBody(controller, '/alarms')).toMatchObject({ alarms: [] });
  });

  test('times out after 10 min although its owner reads the probe', async () => {
    jest.advanceTimersByTime(9 * MINUTE_MS);

    await sendRequestAs(controller, 'operator', 'GET', '/calibration/pH');
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await fetchPhProbe()).toMatchObject({ calibratingUserName: null });
  });

  test('restarts its timeout when its owner repeats the step', async () => {
    jest.advanceTimersByTime(9 * MINUTE_MS);

    await writeCalibration('pH', PH_STEP);
    jest.advanceTimersByTime(9 * MINUTE_MS);

    expect(await fetchPhProbe()).toMatchObject({ calibratingUserName: 'operator' });
  });

  test('ends with a reboot', async () => {
    controller.reboot();

    expect(await fetchPhProbe()).toMatchObject({ calibratingUserName: null });
  });
});

describe('a pH correction', () => {
  beforeEach(() => writeCalibration('pH', PH_CORRECTION));

  test("moves the reported value to the sample's pH", async () => {
    expect((await fetchParameter(controller, 'pH'))?.value).toBeCloseTo(6.8, 1);
  });

  test('preserves calibratedAt', async () => {
    expect(await fetchPhProbe()).toMatchObject({
      saved: { type: 'pH1pt' },
      calibratedAt: '2027-01-06T17:00:00.000Z',
    });
  });

  test('has an event with both pH values', async () => {
    expect(await fetchBody(controller, '/events')).toHaveProperty(
      'events.0.text',
      'pH correction saved: the probe read 7.00, and the sample was 6.80',
    );
  });
});

test.each([
  [6, 200],
  [6.1, 400],
])('a DO zero of %d nA with 60 nA in air gets %d', async (zero, expectedStatus) => {
  controller.changeParameter('DO', { mode: 'off' });
  await writeCalibration('DO', { status: 'inProgress', ref: 0 });
  const points = [
    { ref: 0, raw: zero },
    { ref: 100, raw: 60 },
  ];
  const result = { status: 'saved', type: 'DO2pt', points, slope: 60 - zero, zero };

  const response = await writeCalibration('DO', result);

  expect(response.status).toBe(expectedStatus);
});

describe('a pump calibration with a running dose', () => {
  beforeEach(async () => {
    const dose = { durationSec: 120 };
    await writeCalibration('substrateB', { status: 'inProgress', ref: 0 });
    await sendRequestAs(controller, 'operator', 'POST', '/parameters/substrateB/dose', dose);
  });

  test('adds no volume', async () => {
    jest.advanceTimersByTime(MINUTE_MS);

    const pump = await fetchParameter(controller, 'substrateB');
    expect(pump).toMatchObject({ output: 100, totalVolumeMl: 0, lastDose: { volumeMl: 0 } });
  });

  test('stops the dose when it ends', async () => {
    await writeCalibration('substrateB', CANCELLATION);

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ output: 0 });
  });

  test("saves its slope as the pump's maximum flow", async () => {
    const points = [{ ref: 4, raw: 120 }];
    const result = { status: 'saved', type: 'pump', points, slope: 120, zero: 0 };

    await writeCalibration('substrateB', result);

    expect(await fetchParameter(controller, 'substrateB')).toMatchObject({ maxFlowMlPerHour: 120 });
  });
});
