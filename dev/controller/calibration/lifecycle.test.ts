import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { ONE_POINT_RESULT, PUMP_RESULT } from '../testBodies';
import { fetchEvents, fetchProbe, sendRequestAs, writeCalibration } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

const PUMP_STEP = { status: 'inProgress', ref: 0 };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
  controller.changeParameter('substrateA', { mode: 'off' });
});

function requestOneHourDose(role: Role) {
  return sendRequestAs(controller, role, 'POST', '/parameters/substrateA/dose', {
    durationSec: 3600,
  });
}

async function fetchCalibratingUserName(): Promise<string | null> {
  const { calibratingUserName } = await fetchProbe(controller, 'substrateA');
  return calibratingUserName;
}

describe('a pump calibration in progress', () => {
  beforeEach(async () => {
    await writeCalibration(controller, 'substrateA', PUMP_STEP);
  });

  test.each([
    [599_999, 'operator'],
    [600_000, null],
  ])('after %d ms without a request belongs to %p', async (elapsedMs, expectedUserName) => {
    jest.advanceTimersByTime(elapsedMs);

    expect(await fetchCalibratingUserName()).toBe(expectedUserName);
  });

  test('restarts its timeout when its user repeats the step', async () => {
    jest.advanceTimersByTime(9 * MINUTE_MS);

    await writeCalibration(controller, 'substrateA', PUMP_STEP);
    jest.advanceTimersByTime(9 * MINUTE_MS);

    expect(await fetchCalibratingUserName()).toBe('operator');
  });

  test.each([
    ['admin', '/calibration/substrateA'],
    ['operator', '/calibration/substrateA'],
  ] as const)('expires although the %s reads %s', async (role, path) => {
    jest.advanceTimersByTime(9 * MINUTE_MS);

    await sendRequestAs(controller, role, 'GET', path);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await fetchCalibratingUserName()).toBeNull();
  });

  test('ends when its user logs out', async () => {
    await sendRequestAs(controller, 'operator', 'POST', '/logout');

    expect(await fetchCalibratingUserName()).toBeNull();
  });

  test('continues when another user logs out', async () => {
    await sendRequestAs(controller, 'admin', 'POST', '/logout');

    expect(await fetchCalibratingUserName()).toBe('operator');
  });

  test('can be cancelled by an admin', async () => {
    await sendRequestAs(controller, 'admin', 'PUT', '/calibration/substrateA', {
      status: 'cancelled',
    });

    expect(await fetchCalibratingUserName()).toBeNull();
  });

  test('is reported in GET /parameters', async () => {
    const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/parameters');

    expect(body).toContainEqual(
      expect.objectContaining({ key: 'substrateA', calibratingUserName: 'operator' }),
    );
  });

  test('ends at a reboot', async () => {
    controller.reboot();

    expect(await fetchCalibratingUserName()).toBeNull();
  });

  test('excludes its doses from the dosed volume', async () => {
    await requestOneHourDose('operator');
    jest.advanceTimersByTime(MINUTE_MS);

    expect(controller.getParameter('substrateA')).toMatchObject({
      output: 100,
      totalVolumeMl: 118,
      lastDose: { volumeMl: 0 },
    });
  });

  test("blocks another user's dose", async () => {
    const response = await requestOneHourDose('admin');

    expect(response).toMatchObject({ status: 409, body: { code: 'CALIBRATION_IN_PROGRESS' } });
  });

  test.each([{ status: 'cancelled' }, PUMP_RESULT])(
    'stops the pump when it is $status',
    async (body) => {
      await requestOneHourDose('operator');

      await writeCalibration(controller, 'substrateA', body);

      expect(controller.getParameter('substrateA').output).toBe(0);
    },
  );

  test('stops the pump at the time of its expiry', async () => {
    await requestOneHourDose('operator');

    jest.advanceTimersByTime(HOUR_MS);

    expect(controller.getParameter('substrateA').lastDose?.endsAt).toBe('2027-01-07T12:10:00.000Z');
  });

  test('saves a flow that applies only to later doses', async () => {
    await writeCalibration(controller, 'substrateA', PUMP_RESULT);

    await requestOneHourDose('operator');
    jest.advanceTimersByTime(HOUR_MS);

    expect(controller.getParameter('substrateA')).toMatchObject({
      maxFlowMlPerHour: 120,
      totalVolumeMl: 238,
    });
  });
});

describe('during a dose into the vessel', () => {
  beforeEach(async () => {
    await requestOneHourDose('operator');
  });

  test('a calibration cannot start', async () => {
    const response = await writeCalibration(controller, 'substrateA', PUMP_STEP);

    expect(response).toMatchObject({ status: 409, body: { code: 'PUMP_RUNNING' } });
  });

  test('a cancellation does not stop the pump', async () => {
    await writeCalibration(controller, 'substrateA', { status: 'cancelled' });

    expect(controller.getParameter('substrateA').output).toBe(100);
  });
});

describe('a pH correction', () => {
  beforeEach(() => writeCalibration(controller, 'pH', ONE_POINT_RESULT));

  test('preserves calibratedAt', async () => {
    expect(await fetchProbe(controller, 'pH')).toMatchObject({
      calibratedAt: '2027-01-06T17:00:00.000Z',
    });
  });

  test('is recorded with both pH values', async () => {
    const [event] = await fetchEvents(controller);

    expect(event?.text).toBe('pH correction saved: the probe read 6.92, and the sample was 7.00');
  });
});
