import { PARAMETER_KEYS } from '../simulation/parameterModels';
import { StandInController } from '../StandInController';
import { sendRequestAs } from '../testClient';
import { SECOND_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

function writeVessel(body: object) {
  return sendRequestAs(controller, 'admin', 'PUT', '/vessel', body);
}

describe('with every control loop off', () => {
  beforeEach(() => {
    controller = new StandInController({ runHours: 0 });
  });

  test('stores the vessel', async () => {
    await writeVessel({ currentVesselId: 'microbial-5l' });

    const response = await sendRequestAs(controller, 'viewer', 'GET', '/vessel');

    expect(response.body).toEqual({ currentVesselId: 'microbial-5l' });
  });

  test('applies the ranges and default setpoints immediately', async () => {
    await writeVessel({ currentVesselId: 'cell-culture-1l' });

    expect(controller.getParameter('pH')).toMatchObject({ min: 6.5, max: 7.6, setpoint: 7.1 });
  });

  test.each([
    ['cell-culture-1l', { parameterKey: 'stirrer', low: 90, high: 350 }],
    ['microbial-1l', { parameterKey: 'gasFlow', low: 0.5, high: 2 }],
    ['microbial-5l', { parameterKey: 'gasFlow', low: 2.5, high: 7.5 }],
    ['microbial-5l', { parameterKey: 'stirrer', low: 150, high: 800 }],
  ])('resets alarm limits that do not fit %s to %j', async (currentVesselId, expectedLimit) => {
    await writeVessel({ currentVesselId });

    const response = await sendRequestAs(controller, 'viewer', 'GET', '/alarm-limits');

    expect(response.body).toContainEqual(expect.objectContaining(expectedLimit));
  });

  test('keeps alarm limits that fit', async () => {
    await writeVessel({ currentVesselId: 'microbial-1l' });

    expect(controller.state.controlLoops.stirrer.alarmLimit).toMatchObject({
      low: 200,
      high: 1200,
    });
  });

  test('refuses an unknown vessel', async () => {
    const response = await writeVessel({ currentVesselId: 'microbial-9l' });

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });

  test('refuses a change while a mode is pending', async () => {
    await sendRequestAs(controller, 'operator', 'PUT', '/parameters/stirrer', { mode: 'manual' });

    const response = await writeVessel({ currentVesselId: 'microbial-5l' });

    expect(response).toMatchObject({ status: 409, body: { code: 'LOOPS_RUNNING' } });
  });

  test('discards a pending setpoint', async () => {
    await sendRequestAs(controller, 'operator', 'PUT', '/parameters/stirrer', { setpoint: 1200 });

    await writeVessel({ currentVesselId: 'microbial-5l' });
    jest.advanceTimersByTime(SECOND_MS);

    expect(controller.getParameter('stirrer').setpoint).toBe(300);
  });
});

describe('with control loops running', () => {
  beforeEach(() => {
    controller = new StandInController();
  });

  test('refuses a change without stopLoops', async () => {
    const response = await writeVessel({ currentVesselId: 'microbial-5l' });

    expect(response).toMatchObject({ status: 409, body: { code: 'LOOPS_RUNNING' } });
  });

  test('stopLoops switches every control loop off', async () => {
    await writeVessel({ currentVesselId: 'microbial-5l', stopLoops: true });

    const modes = PARAMETER_KEYS.map((key) => controller.getParameter(key).mode);
    expect(new Set(modes)).toEqual(new Set(['off']));
  });

  test('stopLoops stops a dose', async () => {
    const body = { durationSec: 60 };
    await sendRequestAs(controller, 'operator', 'POST', '/parameters/substrateB/dose', body);

    await writeVessel({ currentVesselId: 'microbial-5l', stopLoops: true });

    expect(controller.getParameter('substrateB').lastDose?.endsAt).toBe('2027-01-07T12:00:00.000Z');
  });
});
