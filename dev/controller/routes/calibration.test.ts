import { StandInController } from '../StandInController';
import { ONE_POINT_RESULT } from '../testBodies';
import { fetchProbe, sendRequestAs, writeCalibration } from '../testClient';

const FIRST_STEP = { status: 'inProgress', ref: 7 };
const CANCELLATION = { status: 'cancelled' };
const TWO_POINT_RESULT = {
  status: 'saved',
  type: 'pH2pt',
  points: [
    { ref: 7, raw: -12 },
    { ref: 4, raw: 160 },
  ],
  slope: 96.9,
  zero: -12,
};
const IN_PROGRESS_RESPONSE = {
  status: 409,
  body: { code: 'CALIBRATION_IN_PROGRESS', message: 'pH is being calibrated by operator.' },
};

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

describe('GET /calibration/{probe}', () => {
  test.each([
    ['pH', 98.5, -2],
    ['DO', 62, 0.4],
    ['substrateA', 100, 0],
  ] as const)('%s was calibrated 1 h before the run', async (probeKey, slope, zero) => {
    const { saved } = await fetchProbe(controller, probeKey);

    expect(saved).toMatchObject({
      probeKey,
      slope,
      zero,
      performedBy: 'operator',
      performedAt: '2027-01-06T17:00:00.000Z',
    });
  });

  test.each(['level', 'substrateB'] as const)('%s was never calibrated', async (key) => {
    expect(await fetchProbe(controller, key)).toMatchObject({ saved: null });
  });

  test('pH was never calibrated if no run was started', async () => {
    const idleController = new StandInController({ runHours: 0 });

    expect(await fetchProbe(idleController, 'pH')).toMatchObject({ saved: null });
  });

  test('refuses a parameter that is not a probe', async () => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', '/calibration/temp');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

describe('with no calibration in progress', () => {
  test('refuses a step while the control loop is on', async () => {
    const response = await writeCalibration(controller, 'pH', FIRST_STEP);

    expect(response).toMatchObject({ status: 409, body: { code: 'LOOPS_RUNNING' } });
  });

  test('refuses a two-point result', async () => {
    const response = await writeCalibration(controller, 'pH', TWO_POINT_RESULT);

    expect(response.body).toEqual({
      code: 'INVALID_REQUEST',
      message: 'No pH calibration is in progress. Start it again.',
    });
  });

  test('saves a one-point result while the control loop is on', async () => {
    const response = await writeCalibration(controller, 'pH', ONE_POINT_RESULT);

    expect(response.body).toMatchObject({ saved: ONE_POINT_RESULT });
  });

  test.each([
    ['pH', null],
    ['pH', { status: 'paused' }],
    ['pH', { status: 'inProgress' }],
    ['pH', { status: 'inProgress', ref: 14.1 }],
    ['pH', { status: 'cancelled', ref: 7 }],
    ['DO', { status: 'inProgress', ref: 50 }],
    ['DO', ONE_POINT_RESULT],
    ['level', { status: 'inProgress', ref: 2 }],
    ['substrateB', { status: 'inProgress', ref: 1 }],
  ] as const)('refuses the malformed write %s %j', async (key, body) => {
    const response = await writeCalibration(controller, key, body);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });
});

describe('with a calibration in progress', () => {
  beforeEach(async () => {
    controller.changeParameter('pH', { mode: 'off' });
    await writeCalibration(controller, 'pH', FIRST_STEP);
  });

  test('reports the calibrating user', async () => {
    expect(await fetchProbe(controller, 'pH')).toMatchObject({ calibratingUserName: 'operator' });
  });

  test.each([TWO_POINT_RESULT, CANCELLATION])('status $status ends it', async (body) => {
    const response = await writeCalibration(controller, 'pH', body);

    expect(response.body).toMatchObject({ calibratingUserName: null });
  });

  test('a result replaces the saved calibration', async () => {
    const response = await writeCalibration(controller, 'pH', TWO_POINT_RESULT);

    expect(response.body).toMatchObject({
      saved: {
        ...TWO_POINT_RESULT,
        probeKey: 'pH',
        performedBy: 'operator',
        performedAt: '2027-01-07T12:00:00.000Z',
      },
    });
  });

  test('a cancellation keeps the saved calibration', async () => {
    const response = await writeCalibration(controller, 'pH', CANCELLATION);

    expect(response.body).toMatchObject({ saved: { slope: 98.5 } });
  });

  test('a result outside the limits changes nothing', async () => {
    await writeCalibration(controller, 'pH', { ...TWO_POINT_RESULT, slope: 80 });

    expect(await fetchProbe(controller, 'pH')).toMatchObject({
      calibratingUserName: 'operator',
      saved: { slope: 98.5 },
    });
  });

  test.each([FIRST_STEP, TWO_POINT_RESULT])(
    'refuses status $status from another user',
    async (body) => {
      const response = await sendRequestAs(controller, 'admin', 'PUT', '/calibration/pH', body);

      expect(response).toEqual(IN_PROGRESS_RESPONSE);
    },
  );

  test('refuses a one-point result', async () => {
    const response = await writeCalibration(controller, 'pH', ONE_POINT_RESULT);

    expect(response).toEqual(IN_PROGRESS_RESPONSE);
  });

  test('refuses to switch the control loop on', async () => {
    const response = await sendRequestAs(controller, 'operator', 'PUT', '/parameters/pH', {
      mode: 'auto',
    });

    expect(response).toEqual(IN_PROGRESS_RESPONSE);
  });

  test("suspends the probe's alarms", () => {
    controller.holdValue('pH', 4);

    expect(controller.getParameter('pH').alarmState).toBe('none');
  });

  test("resumes the probe's alarms when it ends", async () => {
    controller.holdValue('pH', 4);

    await writeCalibration(controller, 'pH', CANCELLATION);

    expect(controller.getParameter('pH').alarmState).toBe('low');
  });
});
