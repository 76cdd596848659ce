import { toTimestamp } from '../time';
import { EMPTY_SERIES } from './trend';
import { appendPoll, type TrendData } from './trendData';

const EMPTY_DATA: TrendData = { seriesByKey: { pH: EMPTY_SERIES }, bucketMs: 1000, endMs: 0 };

function appendSamples(samples: [timeMs: number, value: number][], visibleFromMs = 0) {
  return samples.reduce(
    (data, [timeMs, value]) =>
      appendPoll(
        data,
        { timeMs, parameters: [{ key: 'pH', value, updatedAt: toTimestamp(timeMs) }] },
        visibleFromMs,
      ),
    EMPTY_DATA,
  ).seriesByKey.pH!;
}

/** 5,000 samples of pH 7, with one of pH 4. */
function appendLongRun() {
  return appendSamples(
    Array.from({ length: 5000 }, (_, index) => [2000 * index, index === 77 ? 4 : 7]),
  );
}

test('merges samples of one bucket into its minimum, maximum and last value', () => {
  expect(
    appendSamples([
      [1100, 7.2],
      [1200, 6.8],
      [1300, 7],
    ]),
  ).toEqual({
    bucketStartsMs: [1000],
    minValues: [6.8],
    maxValues: [7.2],
    lastValues: [7],
    gaps: [],
  });
});

test('keeps the buckets ordered when a sample repeats or is late', () => {
  expect(
    appendSamples([
      [1000, 7],
      [3000, 7],
      [3000, 7],
      [2000, 7],
    ]).bucketStartsMs,
  ).toEqual([1000, 2000, 3000]);
});

test('keeps only one bucket before the visible range', () => {
  expect(
    appendSamples(
      [
        [1000, 7],
        [2000, 7],
        [3000, 7],
        [4000, 7],
        [5000, 7],
      ],
      4000,
    ).bucketStartsMs,
  ).toEqual([3000, 4000, 5000]);
});

test('holds at most 1,600 buckets', () => {
  expect(appendLongRun().bucketStartsMs.length).toBeLessThanOrEqual(1600);
});

test('preserves a spike when it reduces the resolution', () => {
  expect(appendLongRun().minValues).toContain(4);
});

test('starts a gap after a sample that is newer than its poll', () => {
  const parameter = { key: 'pH', value: 7, updatedAt: toTimestamp(2010) } as const;
  const data = appendPoll(EMPTY_DATA, { timeMs: 1990, parameters: [parameter] }, 0);

  const { seriesByKey } = appendPoll(
    data,
    { timeMs: 4000, parameters: [{ ...parameter, value: null }] },
    0,
  );

  expect(seriesByKey.pH!.gaps).toEqual([{ fromMs: 2000, toMs: 4000 }]);
});
