import { StandInController } from '../StandInController';
import { fetchSeries, sendRequestAs } from '../testClient';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');
const PREVIOUS_MINUTE = { fromMs: NOW_MS - MINUTE_MS, toMs: NOW_MS };
const NEXT_MINUTE = { fromMs: NOW_MS, toMs: NOW_MS + MINUTE_MS };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  controller = new StandInController();
});

async function requestTrend(query: string) {
  return sendRequestAs(controller, 'viewer', 'GET', `/trend?${query}`);
}

describe('query', () => {
  test('returns an empty series for each key in a range without history', async () => {
    const emptySeries = {
      bucketStartsMs: [],
      minValues: [],
      maxValues: [],
      lastValues: [],
      gaps: [],
    };

    const { body } = await requestTrend('keys=pH,DO&from=0&to=1');

    expect(body).toEqual({ series: { pH: emptySeries, DO: emptySeries } });
  });

  test('defaults bucketMs to a thousandth of the range', async () => {
    const { body } = await requestTrend(`keys=pH&from=${NOW_MS - 10 * HOUR_MS}&to=${NOW_MS}`);

    expect(body).toHaveProperty('series.pH.bucketStartsMs.length', 1001);
  });

  test('accepts 2,000 buckets', async () => {
    const response = await requestTrend('keys=pH&from=0&to=19999&bucketMs=10');

    expect(response.status).toBe(200);
  });

  test.each([
    ['from=0&to=1', 'keys is a required field'],
    ['keys=pH&to=1', 'from is a required field'],
    ['keys=pH&from=0', 'to is a required field'],
    ['keys=pH,redox&from=0&to=1', 'keys must list parameter keys, got "redox"'],
    ['keys=pH&from=0.5&to=1', 'from must be a non-negative integer, got "0.5"'],
    ['keys=pH&from=2&to=1', 'from must not exceed to, got 2 and 1'],
    ['keys=pH&from=0&to=1&bucketMs=0', 'bucketMs must be positive, got 0'],
    [
      'keys=pH&from=9&to=20000&bucketMs=10',
      'from, to and bucketMs must give at most 2000 buckets, got 2001',
    ],
  ])('refuses %s', async (query, message) => {
    const response = await requestTrend(query);

    expect(response).toEqual({ status: 400, body: { code: 'INVALID_REQUEST', message } });
  });
});

describe('buckets', () => {
  test('start at multiples of bucketMs', async () => {
    const range = { fromMs: NOW_MS - 90_000, toMs: NOW_MS - 30_000 };

    const series = await fetchSeries(controller, 'pH', range, MINUTE_MS);

    expect(series.bucketStartsMs).toEqual([NOW_MS - 120_000, NOW_MS - 60_000]);
  });

  test('include the samples at from and to', async () => {
    const range = { fromMs: NOW_MS - 10_000, toMs: NOW_MS - 5000 };

    const series = await fetchSeries(controller, 'pH', range, SECOND_MS);

    expect(series.bucketStartsMs).toEqual([NOW_MS - 10_000, NOW_MS - 5000]);
  });

  test('end at the current time', async () => {
    const series = await fetchSeries(controller, 'pH', NEXT_MINUTE, SECOND_MS);

    expect(series.bucketStartsMs).toEqual([NOW_MS]);
  });

  test('hold the minimum, maximum and last value', async () => {
    controller.holdValue('pH', 9);
    controller.holdValue('pH', 5);
    controller.holdValue('pH', 6);

    const series = await fetchSeries(controller, 'pH', NEXT_MINUTE, MINUTE_MS);

    expect(series).toMatchObject({ minValues: [5], maxValues: [9], lastValues: [6] });
  });

  test('hold values rounded to three decimals', async () => {
    controller.holdValue('pH', 7.12351);

    const series = await fetchSeries(controller, 'pH', NEXT_MINUTE, MINUTE_MS);

    expect(series.lastValues).toEqual([7.124]);
  });
});

describe('after removeHistory', () => {
  test('omits the samples from fromMs until before toMs', async () => {
    controller.removeHistory({ fromMs: NOW_MS - 55_000, toMs: NOW_MS - 5000 });

    const series = await fetchSeries(controller, 'pH', PREVIOUS_MINUTE, SECOND_MS);

    expect(series.bucketStartsMs).toEqual([NOW_MS - 60_000, NOW_MS - 5000, NOW_MS]);
  });

  test('reports the whole of a gap that overlaps the range', async () => {
    const gap = { fromMs: NOW_MS - HOUR_MS, toMs: NOW_MS - 30_000 };
    controller.removeHistory(gap);

    const series = await fetchSeries(controller, 'pH', PREVIOUS_MINUTE, SECOND_MS);

    expect(series.gaps).toEqual([gap]);
  });

  test('omits a gap outside the range', async () => {
    controller.removeHistory({ fromMs: NOW_MS - HOUR_MS, toMs: NOW_MS - 60_001 });

    const series = await fetchSeries(controller, 'pH', PREVIOUS_MINUTE, SECOND_MS);

    expect(series.gaps).toEqual([]);
  });

  test('merges overlapping gaps', async () => {
    controller.removeHistory({ fromMs: NOW_MS - 30_000, toMs: NOW_MS - 10_000 });
    controller.removeHistory({ fromMs: NOW_MS - 50_000, toMs: NOW_MS - 20_000 });

    const series = await fetchSeries(controller, 'pH', PREVIOUS_MINUTE, SECOND_MS);

    expect(series.gaps).toEqual([{ fromMs: NOW_MS - 50_000, toMs: NOW_MS - 10_000 }]);
  });
});
