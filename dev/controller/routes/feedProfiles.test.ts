import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import { StandInController } from '../StandInController';
import { fetchSeries, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

const PROFILE_PATH = '/feed-profiles/substrateB';
const INVALID_RESPONSE = { status: 400, body: { code: 'INVALID_REQUEST' } };
const STEPS: FeedStep[] = [
  { atMinute: 30, ratePercent: 10 },
  { atMinute: 60, ratePercent: 40 },
];

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function saveSteps(steps: FeedStep[]) {
  return sendRequestAs(controller, 'operator', 'PUT', PROFILE_PATH, {
    pumpKey: 'substrateB',
    steps,
  });
}

describe('GET /feed-profiles/{key}', () => {
  test('has no steps initially', async () => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', PROFILE_PATH);

    expect(response.body).toEqual({ pumpKey: 'substrateB', steps: [] });
  });

  test('returns the saved steps', async () => {
    await saveSteps(STEPS);

    const response = await sendRequestAs(controller, 'viewer', 'GET', PROFILE_PATH);

    expect(response.body).toEqual({ pumpKey: 'substrateB', steps: STEPS });
  });
});

describe('PUT /feed-profiles/{key}', () => {
  test.each([
    [0, 200],
    [50, 200],
    [51, 400],
  ])('answers %d steps with %d', async (stepCount, expectedStatus) => {
    const steps = Array.from({ length: stepCount }, (_, atMinute) => ({
      atMinute,
      ratePercent: 5,
    }));

    const response = await saveSteps(steps);

    expect(response.status).toBe(expectedStatus);
  });

  test.each([
    { atMinute: -1, ratePercent: 5 },
    { atMinute: 0.5, ratePercent: 5 },
    { atMinute: 0, ratePercent: -1 },
    { atMinute: 0, ratePercent: 101 },
    { atMinute: 0, ratePercent: 5, id: 1 },
  ])('refuses the step %j', async (step) => {
    expect(await saveSteps([step])).toMatchObject(INVALID_RESPONSE);
  });

  test.each([59, 60])('refuses minute %d after minute 60', async (atMinute) => {
    expect(await saveSteps([...STEPS, { atMinute, ratePercent: 5 }])).toMatchObject(
      INVALID_RESPONSE,
    );
  });

  test('refuses empty steps in profile mode', async () => {
    await saveSteps(STEPS);
    await sendRequestAs(controller, 'operator', 'PUT', '/parameters/substrateB', {
      mode: 'profile',
    });
    jest.advanceTimersByTime(800);

    expect(await saveSteps([])).toMatchObject(INVALID_RESPONSE);
  });
});

describe('in profile mode', () => {
  beforeEach(async () => {
    await saveSteps(STEPS);
    controller.changeParameter('substrateB', { mode: 'profile' });
  });

  test.each([
    [29, 0],
    [30, 10],
    [59, 10],
    [60, 40],
    [6000, 40],
  ])('the output at minute %d is %d', (minute, expectedOutput) => {
    jest.advanceTimersByTime(minute * MINUTE_MS);

    expect(controller.getParameter('substrateB').output).toBe(expectedOutput);
  });

  test('the volume is exact across steps without a request', () => {
    jest.advanceTimersByTime(3 * HOUR_MS);

    expect(controller.getParameter('substrateB').totalVolumeMl).toBeCloseTo(85, 9);
  });

  test('the history shows every step', async () => {
    const range = { fromMs: Date.now(), toMs: Date.now() + 89 * MINUTE_MS };

    jest.advanceTimersByTime(3 * HOUR_MS);

    const series = await fetchSeries(controller, 'substrateB', range, 30 * MINUTE_MS);
    expect(series.lastValues).toEqual([0, 10, 40]);
  });

  test('the profile time excludes a pause', () => {
    jest.advanceTimersByTime(MINUTE_MS);

    controller.changeParameter('substrateB', { mode: 'off' });
    jest.advanceTimersByTime(HOUR_MS);
    controller.changeParameter('substrateB', { mode: 'profile' });

    expect(controller.getParameter('substrateB').profileElapsedSec).toBe(60);
  });

  test('new steps continue at the current profile time', async () => {
    jest.advanceTimersByTime(HOUR_MS);

    await saveSteps([{ atMinute: 45, ratePercent: 70 }]);

    expect(controller.getParameter('substrateB')).toMatchObject({
      profileElapsedSec: 3600,
      output: 70,
    });
  });
});
