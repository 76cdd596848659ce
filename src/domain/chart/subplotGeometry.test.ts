import * as fc from 'fast-check';

import { EMPTY_SERIES, type TimeRange } from '../trend/trend';
import { calculateSubplotGeometry, LINE_WIDTH } from './subplotGeometry';
import { getTimeX } from './timeScale';

const INPUT = {
  bucketMs: 1000,
  range: { fromMs: 0, toMs: 100_000 },
  minSpan: 1,
  referenceValues: [],
  width: 108,
  height: 54,
  pixelRatio: 3,
};

function createSeries(valuesBySecond: Record<number, number>, gaps: TimeRange[] = []) {
  const values = Object.values(valuesBySecond);
  const bucketStartsMs = Object.keys(valuesBySecond).map((second) => 1000 * Number(second));
  return { bucketStartsMs, minValues: values, maxValues: values, lastValues: values, gaps };
}

/** Returns whether the stroke of a column of `path` covers the point inside the plot, to the device pixel. */
function isPointDrawn(path: string, point: { x: number; y: number }) {
  const reach = LINE_WIDTH / 2 + 0.51 / INPUT.pixelRatio;
  const nearbyYs = [...path.matchAll(/(-?\d+),(-?\d+)/g)]
    .map((match) => match.slice(1).map((pixels) => Number(pixels) / INPUT.pixelRatio))
    .filter(([x]) => Math.abs(x - point.x) <= reach)
    .map(([, y]) => y);
  return (
    Math.max(0, Math.min(...nearbyYs) - reach) <= point.y &&
    point.y <= Math.min(INPUT.height, Math.max(...nearbyYs) + reach)
  );
}

function getTickLabels(input: object) {
  return calculateSubplotGeometry({ ...INPUT, series: EMPTY_SERIES, ...input }).ticks.map(
    ({ label }) => label,
  );
}

test('draws every minimum and maximum inside the plot', () => {
  const value = fc
    .integer({ min: -20_000, max: 1_400_000 })
    .map((thousandths) => thousandths / 1000);
  const bucket = fc.record({
    second: fc.nat(100),
    values: fc.tuple(value, value, value),
    isBeforeGap: fc.boolean(),
  });

  const property = fc.property(
    fc.uniqueArray(bucket, { selector: ({ second }) => second, maxLength: 60 }),
    fc.integer({ min: 20, max: 400 }),
    (unsortedBuckets, width) => {
      const buckets = unsortedBuckets.toSorted((first, second) => first.second - second.second);
      const series = {
        bucketStartsMs: buckets.map(({ second }) => 1000 * second),
        minValues: buckets.map(({ values }) => Math.min(...values)),
        maxValues: buckets.map(({ values }) => Math.max(...values)),
        lastValues: buckets.map(({ values }) => values[2]),
        gaps: buckets
          .filter(({ isBeforeGap }) => isBeforeGap)
          .map(({ second }) => ({ fromMs: 1000 * second, toMs: 1000 * second + 900 })),
      };

      const { path, getY } = calculateSubplotGeometry({ ...INPUT, series, width });
      const missingExtremes = series.bucketStartsMs
        .flatMap((startMs, index) =>
          [series.minValues[index], series.maxValues[index]].map((extreme) => ({
            x: getTimeX(startMs, INPUT.range, width),
            y: getY(extreme),
          })),
        )
        .filter((extreme) => !isPointDrawn(path, extreme));
      expect(missingExtremes).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('leaves a break as wide as the gap', () => {
  const series = createSeries({ 0: 0, 25: 0, 75: 0, 100: 0 }, [{ fromMs: 25_000, toMs: 75_000 }]);

  expect(calculateSubplotGeometry({ ...INPUT, series }).path).toBe(
    'M12,150,87,150M237,150,312,150',
  );
});

test('continues the line to a sample outside the range', () => {
  const series = createSeries({ 50: 0, 300: 0, 600: 0 });

  expect(calculateSubplotGeometry({ ...INPUT, series }).path).toBe('M162,150,912,150');
});

test('widens the scale around noise to the smallest range', () => {
  expect(getTickLabels({ series: createSeries({ 1: 36.95, 2: 37.05 }) })).toEqual(['36.5', '37.5']);
});

test('gives a stopped pump no negative scale', () => {
  expect(getTickLabels({ series: createSeries({ 1: 0 }), minSpan: 10 })).toEqual(['0', '10']);
});

test('includes the reference values in the scale', () => {
  expect(getTickLabels({ series: createSeries({ 1: 37 }), referenceValues: [36, 38] })).toEqual([
    '36',
    '38',
  ]);
});

test('scales to where the line leaves the plot, not to the sample beyond', () => {
  expect(getTickLabels({ series: createSeries({ 50: 37, 300: 121 }) })).toEqual(['36', '56']);
});
