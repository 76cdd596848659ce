import { StandInController } from '../StandInController';
import { sendRequestAs } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function writeParameter(key: string, body: unknown) {
  return sendRequestAs(controller, 'operator', 'PUT', `/parameters/${key}`, body);
}

describe('GET /parameters', () => {
  test('lists the nine parameters of the 2 L microbial vessel', async () => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', '/parameters');

    expect(response.body).toMatchObject([
      { key: 'temp', label: 'Temperature', mode: 'auto', setpoint: 37, min: 10, max: 60 },
      { key: 'stirrer', label: 'Stirrer', mode: 'auto', setpoint: 800, min: 30, max: 1200 },
      { key: 'pH', label: 'pH', mode: 'auto', setpoint: 7, min: 2, max: 12 },
      { key: 'DO', label: 'DO', mode: 'auto', setpoint: 30, min: 0, max: 100 },
      { key: 'gasFlow', label: 'Gas flow', mode: 'auto', setpoint: 2, min: 0, max: 4 },
      { key: 'foam', label: 'Foam', mode: 'auto', value: 0, doseTimeSec: 5 },
      { key: 'substrateA', label: 'Substrate A', mode: 'auto', setpoint: 20, totalVolumeMl: 118 },
      { key: 'substrateB', label: 'Substrate B', mode: 'off', setpoint: 0, totalVolumeMl: 0 },
      { key: 'level', label: 'Level', mode: 'off', value: 0, doseTimeSec: 5 },
    ]);
  });
});

describe('PUT /parameters/{key}', () => {
  test.each([10, 60])('accepts the boundary setpoint %d with 202 and no body', async (setpoint) => {
    const response = await writeParameter('temp', { setpoint });

    expect(response).toEqual({ status: 202, body: null });
  });

  test.each([
    [799, 37],
    [800, 30],
  ])('%d ms after a write of 30, the setpoint is %d', async (elapsedMs, expectedSetpoint) => {
    await writeParameter('temp', { setpoint: 30 });
    jest.advanceTimersByTime(elapsedMs);

    expect(controller.getParameter('temp').setpoint).toBe(expectedSetpoint);
  });

  test('never applies a write with an infinite write delay', async () => {
    controller.setWriteDelayMs(Infinity);

    await writeParameter('temp', { setpoint: 30 });
    jest.advanceTimersByTime(60_000);

    expect(controller.getParameter('temp').setpoint).toBe(37);
  });

  test('applies two writes in the order of their arrival', async () => {
    await writeParameter('temp', { setpoint: 30 });
    await writeParameter('temp', { setpoint: 32 });
    jest.advanceTimersByTime(800);

    expect(controller.getParameter('temp').setpoint).toBe(32);
  });

  test('changes the mode', async () => {
    await writeParameter('pH', { mode: 'off' });
    jest.advanceTimersByTime(800);

    expect(controller.getParameter('pH').mode).toBe('off');
  });

  test('changes the output in manual mode', async () => {
    controller.changeParameter('stirrer', { mode: 'manual' });

    await writeParameter('stirrer', { output: 25 });
    jest.advanceTimersByTime(800);

    expect(controller.getParameter('stirrer').output).toBe(25);
  });

  test('changes the dose time', async () => {
    await writeParameter('foam', { doseTimeSec: 12 });
    jest.advanceTimersByTime(800);

    expect(controller.getParameter('foam').doseTimeSec).toBe(12);
  });

  test.each([
    ['temp', { setpoint: 9.9 }, 'setpoint must be greater than or equal to 10'],
    ['temp', { setpoint: 60.1 }, 'setpoint must be less than or equal to 60'],
    ['foam', { setpoint: 1 }, 'Foam has no setpoint.'],
    ['temp', { mode: 'manual' }, 'mode must be one of the following values: off, auto'],
    ['stirrer', { mode: 'profile' }, 'mode must be one of the following values: off, auto, manual'],
    ['stirrer', { output: -1 }, 'output must be greater than or equal to 0'],
    ['stirrer', { output: 101 }, 'output must be less than or equal to 100'],
    ['stirrer', { output: 50 }, 'Stirrer is not in manual mode.'],
    ['foam', { doseTimeSec: 0 }, 'doseTimeSec must be greater than or equal to 1'],
    ['foam', { doseTimeSec: 61 }, 'doseTimeSec must be less than or equal to 60'],
    ['level', { doseTimeSec: 1.5 }, 'doseTimeSec must be an integer'],
    ['substrateA', { doseTimeSec: 5 }, 'Substrate A has no dose time.'],
    ['substrateA', { mode: 'profile' }, 'Substrate A has no feed profile.'],
    ['temp', {}, 'body must have exactly one of setpoint, mode, output, doseTimeSec'],
    [
      'temp',
      { setpoint: 30, mode: 'off' },
      'body must have exactly one of setpoint, mode, output, doseTimeSec',
    ],
  ])('refuses %s %j', async (key, body, message) => {
    const response = await writeParameter(key, body);

    expect(response).toEqual({ status: 400, body: { code: 'INVALID_REQUEST', message } });
  });

  test.each(['pressure', 'constructor'])('refuses the unknown key "%s"', async (key) => {
    const response = await writeParameter(key, { setpoint: 1 });

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

test('reports manualOutput during a sensor fault', async () => {
  controller.changeParameter('stirrer', { mode: 'manual' });
  controller.changeParameter('stirrer', { output: 40 });
  controller.holdValue('stirrer', null);

  const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/parameters');

  expect(body).toContainEqual(
    expect.objectContaining({ key: 'stirrer', output: 0, manualOutput: 40 }),
  );
});
