import type { TrendSeries } from '../../../src/domain/trend/trend';
import { StandInController } from '../StandInController';
import { fetchBody, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const START_MS = Date.parse('2027-01-07T12:00:00Z');

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  controller = new StandInController();
});

async function fetchPhSeries(fromMs: number, toMs: number, bucketMs: number) {
  const path = `/trend?keys=pH&from=${fromMs}&to=${toMs}&bucketMs=${bucketMs}`;
  return (await fetchBody<{ series: { pH: TrendSeries } }>(controller, path)).series.pH;
}

function holdPhValues(values: (number | null)[], durationMs: number) {
  for (const value of values) {
    controller.holdValue('pH', value);
    jest.advanceTimersByTime(durationMs);
  }
}

test('buckets start at multiples of bucketMs', async () => {
  const series = await fetchPhSeries(START_MS - 90_000, START_MS, MINUTE_MS);

  expect(series.bucketStartsMs).toEqual([START_MS - 120_000, START_MS - 60_000, START_MS]);
});

test('there are no samples after the current time', async () => {
  const series = await fetchPhSeries(START_MS, START_MS + HOUR_MS, MINUTE_MS);

  expect(series.bucketStartsMs).toEqual([START_MS]);
});

test('a bucket has its minimum, maximum and last value at three decimals', async () => {
  holdPhValues([6.5, 7.5, 7.12345], SECOND_MS);

  const series = await fetchPhSeries(START_MS, Date.now(), MINUTE_MS);

  expect(series).toMatchObject({ minValues: [6.5], maxValues: [7.5], lastValues: [7.123] });
});

test('a sensor fault that overlaps the range is a gap of its full length', async () => {
  holdPhValues([null, 7], MINUTE_MS);

  const series = await fetchPhSeries(START_MS + SECOND_MS, Date.now(), MINUTE_MS);

  expect(series.gaps).toEqual([{ fromMs: START_MS, toMs: START_MS + MINUTE_MS }]);
});

test('an ongoing gap ends at the current time', async () => {
  holdPhValues([null], MINUTE_MS);

  const series = await fetchPhSeries(START_MS, START_MS + HOUR_MS, MINUTE_MS);

  expect(series.gaps).toEqual([{ fromMs: START_MS, toMs: START_MS + MINUTE_MS }]);
});

test('adjacent gaps are merged', async () => {
  controller.removeHistory({ fromMs: START_MS - HOUR_MS, toMs: START_MS - MINUTE_MS });
  controller.removeHistory({ fromMs: START_MS - MINUTE_MS, toMs: START_MS });

  const series = await fetchPhSeries(START_MS - HOUR_MS, START_MS, MINUTE_MS);

  expect(series.gaps).toEqual([{ fromMs: START_MS - HOUR_MS, toMs: START_MS }]);
});

test('a replay is shifted to end at the current time', async () => {
  controller = new StandInController({
    replayRows: [
      { timeMs: 0, key: 'pH', value: 6.5 },
      { timeMs: HOUR_MS, key: 'pH', value: 7 },
    ],
  });

  const series = await fetchPhSeries(START_MS - 2 * HOUR_MS, START_MS - 1, MINUTE_MS);

  expect(series).toMatchObject({ bucketStartsMs: [START_MS - HOUR_MS], lastValues: [6.5] });
});

test.each([
  ['keys=pH&from=0&to=1000000', 200],
  ['keys=pH&from=0&to=1999&bucketMs=1', 200],
  ['keys=pH&from=0&to=2000&bucketMs=1', 400],
  ['keys=pH&from=2&to=1', 400],
  ['keys=pH,redox&from=0&to=1', 400],
])('the query %s gets %d', async (query, expectedStatus) => {
  const response = await sendRequestAs(controller, 'viewer', 'GET', `/trend?${query}`);

  expect(response.status).toBe(expectedStatus);
});

test('alarmStartsMs has each bucket in which an alarm of the parameter was raised once', async () => {
  controller.holdValue('DO', null);
  holdPhValues([5, 7, 5, 7, 9, 7, 5, 7], 10 * SECOND_MS);

  const series = await fetchPhSeries(START_MS, Date.now(), MINUTE_MS);

  expect(series).toHaveProperty('alarmStartsMs', {
    low: [START_MS, START_MS + MINUTE_MS],
    high: [START_MS],
  });
});
