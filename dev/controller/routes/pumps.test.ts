import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import type { PumpKey } from '../../../src/domain/parameters/parameter';
import { StandInController } from '../StandInController';
import { fetchParameter, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const PUMP_RUNNING = { status: 409, body: { code: 'PUMP_RUNNING' } };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function fetchPump() {
  return fetchParameter(controller, 'substrateB');
}

function requestDose(key: PumpKey, durationSec: number) {
  return sendRequestAs(controller, 'operator', 'POST', `/parameters/${key}/dose`, { durationSec });
}

test('a pump that is not off refuses a dose', async () => {
  expect(await requestDose('substrateA', 36)).toMatchObject(PUMP_RUNNING);
});

test('a pump with a pending mode refuses a dose', async () => {
  await sendRequestAs(controller, 'operator', 'PUT', '/parameters/substrateB', { mode: 'auto' });

  expect(await requestDose('substrateB', 36)).toMatchObject(PUMP_RUNNING);
});

describe('a dose of 36 s', () => {
  beforeEach(() => requestDose('substrateB', 36));

  test.each([
    [35_999, 100],
    [36_000, 0],
  ])('after %d ms runs the pump at %d percent', async (elapsedMs, output) => {
    jest.advanceTimersByTime(elapsedMs);

    expect(await fetchPump()).toMatchObject({ mode: 'off', value: output, output });
  });

  test('adds its volume to the total', async () => {
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchPump()).toMatchObject({ totalVolumeMl: 1 });
  });

  test('reports its actual end and volume after DELETE', async () => {
    jest.advanceTimersByTime(18 * SECOND_MS);

    await sendRequestAs(controller, 'admin', 'DELETE', '/parameters/substrateB/dose');

    expect(await fetchPump()).toMatchObject({
      lastDose: { endsAt: '2027-01-07T12:00:18.000Z', volumeMl: 0.5 },
    });
  });

  test.each([
    ['PUT', '/parameters/substrateB', { mode: 'off' }],
    ['POST', '/parameters/substrateB/dose', { durationSec: 1 }],
    ['PUT', '/calibration/substrateB', { status: 'inProgress', ref: 0 }],
  ])('blocks %s %s', async (method, path, body) => {
    const response = await sendRequestAs(controller, 'operator', method, path, body);

    expect(response).toMatchObject(PUMP_RUNNING);
  });

  test.each(['reboot', 'endRun'] as const)('is stopped by %s', async (methodName) => {
    controller[methodName]();

    expect(await fetchPump()).toMatchObject({ output: 0 });
  });
});

describe('a running feed profile', () => {
  const FIRST_STEP = { atMinute: 30, ratePercent: 10 };
  const SECOND_STEP = { atMinute: 60, ratePercent: 40 };

  function writeSteps(steps: FeedStep[]) {
    const body = { pumpKey: 'substrateB', steps };
    return sendRequestAs(controller, 'operator', 'PUT', '/feed-profiles/substrateB', body);
  }

  beforeEach(async () => {
    await writeSteps([FIRST_STEP, SECOND_STEP]);
    controller.changeParameter('substrateB', { mode: 'profile' });
  });

  test.each([
    [29, 0],
    [30, 10],
    [600, 40],
  ])('at minute %d has the output %d', async (minute, output) => {
    jest.advanceTimersByTime(minute * MINUTE_MS);

    expect(await fetchPump()).toMatchObject({ output });
  });

  test("adds each step's volume to the total", async () => {
    jest.advanceTimersByTime(2 * HOUR_MS);

    expect(await fetchPump()).toMatchObject({ totalVolumeMl: expect.closeTo(45) });
  });

  test('pauses in another mode', async () => {
    jest.advanceTimersByTime(MINUTE_MS);

    controller.changeParameter('substrateB', { mode: 'off' });
    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchPump()).toMatchObject({ profileElapsedSec: 60 });
  });

  test.each([
    ['no steps', []],
    ['a repeated minute', [FIRST_STEP, FIRST_STEP]],
    ['51 steps', Array.from({ length: 51 }, (_, atMinute) => ({ atMinute, ratePercent: 5 }))],
  ])('refuses %s', async (_description, steps) => {
    expect(await writeSteps(steps)).toMatchObject({ status: 400 });
  });
});

test.each([
  ['substrateA', true],
  ['substrateB', false],
] as const)('%s reports isCalibrated as %p', async (key, isCalibrated) => {
  expect(await fetchParameter(controller, key)).toMatchObject({ isCalibrated });
});

test.each([
  [0.01, 0],
  [18, 118],
  [336, 164],
])('the history of a run of %d h has fed %d mL', async (runHours, totalVolumeMl) => {
  controller = new StandInController({ runHours });

  expect(await fetchParameter(controller, 'substrateA')).toMatchObject({ totalVolumeMl });
});
