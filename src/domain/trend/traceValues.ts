import { bisectRight } from 'd3-array';

import { SECOND_MS } from '../time';
import { isInRange, type Trace, type TrendSeries } from './trend';
import { type Bucket, getBucket } from './trendSeries';

/** How long after the last bucket its value still counts as the value at that time. */
const MAX_EXTRAPOLATION_MS = 10 * SECOND_MS;

/** Returns the last value measured by `timeMs`, or null in a gap and after the end of the data. */
export function findLastValue({ series, bucketMs }: Trace, timeMs: number): number | null {
  const lastStartMs = series.bucketStartsMs.at(-1) ?? -Infinity;
  const isAfterData = timeMs > lastStartMs + bucketMs + MAX_EXTRAPOLATION_MS;
  const isInGap = series.gaps.some((gap) => isInRange(timeMs, gap));
  return isAfterData || isInGap
    ? null
    : (series.lastValues[bisectRight(series.bucketStartsMs, timeMs) - 1] ?? null);
}

export function findBucketAt({ series, bucketMs }: Trace, timeMs: number): Bucket | null {
  const bucket = getBucket(series, bisectRight(series.bucketStartsMs, timeMs) - 1);
  return bucket && timeMs < bucket.startMs + bucketMs ? bucket : null;
}

/** Returns the value of the line between the buckets around `timeMs`, or null if there is no line. */
export function interpolateValue(series: TrendSeries, timeMs: number): number | null {
  const index = bisectRight(series.bucketStartsMs, timeMs);
  const earlier = getBucket(series, index - 1);
  const later = getBucket(series, index);
  if (
    !earlier ||
    !later ||
    series.gaps.some(({ fromMs }) => earlier.startMs <= fromMs && fromMs < later.startMs)
  ) {
    return null;
  }
  const fraction = (timeMs - earlier.startMs) / (later.startMs - earlier.startMs);
  return earlier.last + fraction * (later.last - earlier.last);
}
