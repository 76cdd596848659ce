import { StandInController } from '../StandInController';
import { fetchSeries } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

const START_MS = Date.parse('2027-01-07T12:00:00Z');
const FIRST_SIX_SECONDS = { fromMs: START_MS, toMs: START_MS + 6000 };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  controller = new StandInController();
});

test('records a sample every 2 s without requests', async () => {
  jest.advanceTimersByTime(24 * HOUR_MS);

  const series = await fetchSeries(controller, 'pH', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series.bucketStartsMs).toEqual([
    START_MS,
    START_MS + 2000,
    START_MS + 4000,
    START_MS + 6000,
  ]);
});

test('records the value that the parameter reported at that time', async () => {
  jest.advanceTimersByTime(6000);
  const { value } = controller.getParameter('stirrer');

  const series = await fetchSeries(controller, 'stirrer', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series.lastValues.at(-1)).toBeCloseTo(value!, 3);
});

test('records the response to a setpoint step', async () => {
  controller.changeParameter('substrateA', { setpoint: 50 });
  jest.advanceTimersByTime(24 * HOUR_MS);

  const series = await fetchSeries(controller, 'substrateA', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series.lastValues).toEqual([20, 49.798, 49.999, 50, 50]);
});

test('records a held value until it is released', async () => {
  controller.holdValue('substrateA', 90);
  jest.advanceTimersByTime(4000);
  controller.releaseValue('substrateA');

  const series = await fetchSeries(controller, 'substrateA', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series.lastValues).toEqual([90, 90, 20]);
});

test('records one sample of a value that is held and released at once', async () => {
  jest.advanceTimersByTime(1000);
  controller.holdValue('substrateA', 90);
  controller.releaseValue('substrateA');
  jest.advanceTimersByTime(2000);

  const series = await fetchSeries(controller, 'substrateA', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series).toMatchObject({ maxValues: [20, 90, 20], lastValues: [20, 20, 20] });
});

test('records a sensor fault as a gap', async () => {
  jest.advanceTimersByTime(1000);
  controller.holdValue('level', null);
  jest.advanceTimersByTime(4000);
  controller.releaseValue('level');
  jest.advanceTimersByTime(HOUR_MS);

  const series = await fetchSeries(controller, 'level', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series).toMatchObject({
    bucketStartsMs: [START_MS, START_MS + 5000],
    gaps: [{ fromMs: START_MS + 1000, toMs: START_MS + 5000 }],
  });
});

test('ends the gap of an ongoing sensor fault at the current time', async () => {
  controller.holdValue('pH', null);
  jest.advanceTimersByTime(HOUR_MS);

  const series = await fetchSeries(controller, 'pH', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series.gaps).toEqual([{ fromMs: START_MS, toMs: START_MS + HOUR_MS }]);
});

test('records neither samples nor a gap for a frozen parameter', async () => {
  controller.freezeParameter('pH');
  jest.advanceTimersByTime(HOUR_MS);

  const series = await fetchSeries(controller, 'pH', FIRST_SIX_SECONDS, SECOND_MS);

  expect(series).toMatchObject({ bucketStartsMs: [], gaps: [] });
});

test('overwrites later samples after the system clock is set back', async () => {
  jest.advanceTimersByTime(5000);
  controller.holdValue('substrateA', 90);

  jest.setSystemTime(START_MS + 2000);
  controller.holdValue('substrateA', 50);
  jest.advanceTimersByTime(4000);

  const series = await fetchSeries(controller, 'substrateA', FIRST_SIX_SECONDS, SECOND_MS);
  expect(series.maxValues).toEqual([20, 50, 50, 50]);
});
