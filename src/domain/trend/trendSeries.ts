import { bisectLeft, bisectRight } from 'd3-array';

import { SECOND_MS } from '../time';
import {
  ALL_TIME,
  type Extent,
  type ExtentsByKey,
  isInRange,
  type Sample,
  type SeriesByKey,
  type TimeRange,
  type TrendSeries,
} from './trend';

/** How long after the last bucket its value still counts as the value at that time. */
const MAX_EXTRAPOLATION_MS = 10 * SECOND_MS;

export interface Bucket {
  startMs: number;
  min: number;
  max: number;
  last: number;
}

/** Returns a series with one bucket per sample. */
export function createSeries(samples: readonly Sample[]): TrendSeries {
  const values = samples.map(({ value }) => value);
  return {
    bucketStartsMs: samples.map(({ timeMs }) => timeMs),
    minValues: values,
    maxValues: values,
    lastValues: values,
    gaps: [],
  };
}

function getBucket(series: TrendSeries, index: number): Bucket | undefined {
  const startMs = series.bucketStartsMs[index];
  const min = series.minValues[index];
  const max = series.maxValues[index];
  const last = series.lastValues[index];
  if (startMs === undefined || min === undefined || max === undefined || last === undefined) {
    return undefined;
  }
  return { startMs, min, max, last };
}

/** Returns the buckets that overlap `range`, plus `neighborCount` on each side. */
export function sliceSeries(
  series: TrendSeries,
  bucketMs: number,
  range: TimeRange,
  neighborCount: number,
): TrendSeries {
  const startIndex = Math.max(
    0,
    bisectRight(series.bucketStartsMs, range.fromMs - bucketMs) - neighborCount,
  );
  const endIndex = bisectRight(series.bucketStartsMs, range.toMs) + neighborCount;
  const earliestMs = Math.min(series.bucketStartsMs[startIndex] ?? Infinity, range.fromMs);
  return {
    bucketStartsMs: series.bucketStartsMs.slice(startIndex, endIndex),
    minValues: series.minValues.slice(startIndex, endIndex),
    maxValues: series.maxValues.slice(startIndex, endIndex),
    lastValues: series.lastValues.slice(startIndex, endIndex),
    gaps: series.gaps.filter((gap) => gap.toMs >= earliestMs),
  };
}

export function calculateExtent(
  series: TrendSeries,
  bucketMs: number,
  range: TimeRange,
): Extent | null {
  const { minValues, maxValues } = sliceSeries(series, bucketMs, range, 0);
  return minValues.length === 0
    ? null
    : { min: Math.min(...minValues), max: Math.max(...maxValues) };
}

/** Merges a sample into its bucket, so a repeated or late sample keeps the series ordered. */
export function addSample(
  series: TrendSeries,
  bucketMs: number,
  timeMs: number,
  value: number,
): TrendSeries {
  const startMs = timeMs - (timeMs % bucketMs);
  const index = bisectLeft(series.bucketStartsMs, startMs);
  const bucket = series.bucketStartsMs[index] === startMs ? getBucket(series, index) : undefined;
  const replacedCount = bucket ? 1 : 0;
  return {
    bucketStartsMs: series.bucketStartsMs.toSpliced(index, replacedCount, startMs),
    minValues: series.minValues.toSpliced(
      index,
      replacedCount,
      Math.min(value, bucket?.min ?? value),
    ),
    maxValues: series.maxValues.toSpliced(
      index,
      replacedCount,
      Math.max(value, bucket?.max ?? value),
    ),
    lastValues: series.lastValues.toSpliced(index, replacedCount, value),
    gaps: series.gaps,
  };
}

/** Replaces everything from `fromMs`, the start of a bucket, with `newSeries`. */
export function replaceSeriesTail(
  series: TrendSeries,
  fromMs: number,
  newSeries: TrendSeries,
): TrendSeries {
  const keptCount = bisectLeft(series.bucketStartsMs, fromMs);
  const joinColumn = (name: Exclude<keyof TrendSeries, 'gaps'>): number[] =>
    series[name].slice(0, keptCount).concat(newSeries[name]);
  return {
    bucketStartsMs: joinColumn('bucketStartsMs'),
    minValues: joinColumn('minValues'),
    maxValues: joinColumn('maxValues'),
    lastValues: joinColumn('lastValues'),
    gaps: [...series.gaps.filter((gap) => gap.toMs < fromMs), ...newSeries.gaps],
  };
}

/** Extends the last gap if it reaches `gap`. */
export function appendGap(series: TrendSeries, gap: TimeRange): TrendSeries {
  const lastGap = series.gaps.at(-1);
  if (lastGap && lastGap.toMs >= gap.fromMs) {
    const extendedGap = { fromMs: lastGap.fromMs, toMs: Math.max(lastGap.toMs, gap.toMs) };
    return { ...series, gaps: [...series.gaps.slice(0, -1), extendedGap] };
  }
  // A poll's sample can be newer than its time, and the line must break after that sample.
  const fromMs = Math.max(gap.fromMs, series.bucketStartsMs.at(-1) ?? -Infinity);
  return { ...series, gaps: [...series.gaps, { ...gap, fromMs }] };
}

/** `bucketMs` must be a multiple of the series' present bucket duration. */
export function mergeBuckets(series: TrendSeries, bucketMs: number): TrendSeries {
  const buckets: Bucket[] = [];
  for (const bucket of series.bucketStartsMs.flatMap(
    (_, index) => getBucket(series, index) ?? [],
  )) {
    const startMs = bucket.startMs - (bucket.startMs % bucketMs);
    const mergedBucket = buckets.at(-1);
    if (mergedBucket?.startMs === startMs) {
      mergedBucket.min = Math.min(mergedBucket.min, bucket.min);
      mergedBucket.max = Math.max(mergedBucket.max, bucket.max);
      mergedBucket.last = bucket.last;
    } else {
      buckets.push({ ...bucket, startMs });
    }
  }
  return {
    bucketStartsMs: buckets.map(({ startMs }) => startMs),
    minValues: buckets.map(({ min }) => min),
    maxValues: buckets.map(({ max }) => max),
    lastValues: buckets.map(({ last }) => last),
    gaps: series.gaps,
  };
}

/** Returns the latest bucket that starts by `timeMs`, or undefined where no line is drawn. */
export function findBucketAt(
  series: TrendSeries,
  bucketMs: number,
  timeMs: number,
): Bucket | undefined {
  const lastStartMs = series.bucketStartsMs.at(-1) ?? -Infinity;
  const isAfterData = timeMs > lastStartMs + bucketMs + MAX_EXTRAPOLATION_MS;
  const isInGap = series.gaps.some((gap) => isInRange(timeMs, gap));
  return isAfterData || isInGap
    ? undefined
    : getBucket(series, bisectRight(series.bucketStartsMs, timeMs) - 1);
}

export function calculateExtents(seriesByKey: SeriesByKey): ExtentsByKey {
  return Object.fromEntries(
    Object.entries<TrendSeries>(seriesByKey).map(([key, series]) => [
      key,
      calculateExtent(series, 1, ALL_TIME),
    ]),
  );
}
