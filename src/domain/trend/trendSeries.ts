import { bisectLeft, bisectRight } from 'd3-array';

import { mapMarkers, NO_MARKERS } from './alarmMarkers';
import { clampValue } from './extent';
import { type Extent, type Sample, shiftRange, type TimeRange, type TrendSeries } from './trend';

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

export function getBucket(series: TrendSeries, index: number): Bucket | undefined {
  const startMs = series.bucketStartsMs[index];
  const min = series.minValues[index];
  const max = series.maxValues[index];
  const last = series.lastValues[index];
  if (startMs === undefined || min === undefined || max === undefined || last === undefined) {
    return undefined;
  }
  return { startMs, min, max, last };
}

export function listBuckets(series: TrendSeries): Bucket[] {
  return series.bucketStartsMs.flatMap((_, index) => getBucket(series, index) ?? []);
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
    alarmMarkers:
      series.alarmMarkers &&
      mapMarkers(series.alarmMarkers, (timesMs) =>
        timesMs.slice(
          bisectRight(timesMs, range.fromMs - bucketMs),
          bisectRight(timesMs, range.toMs),
        ),
      ),
  };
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
    ...series,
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
  };
}

/** Replaces everything from `fromMs`, the start of a bucket, with `newSeries`. */
export function replaceSeriesTail(
  series: TrendSeries,
  fromMs: number,
  newSeries: TrendSeries,
): TrendSeries {
  const keptCount = bisectLeft(series.bucketStartsMs, fromMs);
  const joinColumn = (name: Exclude<keyof TrendSeries, 'gaps' | 'alarmMarkers'>): number[] =>
    series[name].slice(0, keptCount).concat(newSeries[name]);
  return {
    bucketStartsMs: joinColumn('bucketStartsMs'),
    minValues: joinColumn('minValues'),
    maxValues: joinColumn('maxValues'),
    lastValues: joinColumn('lastValues'),
    gaps: [...series.gaps.filter((gap) => gap.toMs < fromMs), ...newSeries.gaps],
    alarmMarkers: mapMarkers(series.alarmMarkers ?? NO_MARKERS, (timesMs, severity) =>
      timesMs.filter((timeMs) => timeMs < fromMs).concat(newSeries.alarmMarkers?.[severity] ?? []),
    ),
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
  for (const bucket of listBuckets(series)) {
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
    ...series,
    bucketStartsMs: buckets.map(({ startMs }) => startMs),
    minValues: buckets.map(({ min }) => min),
    maxValues: buckets.map(({ max }) => max),
    lastValues: buckets.map(({ last }) => last),
  };
}

export function clampSeries(series: TrendSeries, extent: Extent): TrendSeries {
  const clampValues = (values: number[]): number[] =>
    values.map((value) => clampValue(value, extent));
  return {
    ...series,
    minValues: clampValues(series.minValues),
    maxValues: clampValues(series.maxValues),
  };
}

export function shiftSeries(series: TrendSeries, offsetMs: number): TrendSeries {
  const shiftTimes = (timesMs: number[]): number[] => timesMs.map((timeMs) => timeMs + offsetMs);
  return {
    ...series,
    bucketStartsMs: shiftTimes(series.bucketStartsMs),
    gaps: series.gaps.map((gap) => shiftRange(gap, offsetMs)),
    alarmMarkers: series.alarmMarkers && mapMarkers(series.alarmMarkers, shiftTimes),
  };
}
