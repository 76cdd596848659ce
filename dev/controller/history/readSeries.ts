import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange, TrendSeries } from '../../../src/domain/trend/trend';
import type { ControllerState } from '../state';

// Called for every sample or bucket, and each lookup of the global `Math` is slow in Jest's sandbox.
const { max, min, round } = Math;

/** Three decimals, one more than the finest displayed digit. */
const ROUNDING_FACTOR = 1000;

interface Bucket {
  startMs: number;
  minValue: number;
  maxValue: number;
  lastValue: number;
}

/** Returns the parameter's history within `range` in the wire format. */
export function readSeries(
  state: ControllerState,
  key: ParameterKey,
  range: TimeRange,
  bucketMs: number,
): TrendSeries {
  const buckets = readBuckets(state, key, range, bucketMs);
  return {
    bucketStartsMs: buckets.map(({ startMs }) => startMs),
    minValues: buckets.map(({ minValue }) => roundValue(minValue)),
    maxValues: buckets.map(({ maxValue }) => roundValue(maxValue)),
    lastValues: buckets.map(({ lastValue }) => roundValue(lastValue)),
    gaps: readGaps(state, key, range),
  };
}

function readBuckets(
  { history, currentTimeMs }: ControllerState,
  key: ParameterKey,
  range: TimeRange,
  bucketMs: number,
): Bucket[] {
  const buckets: Bucket[] = [];
  history.visitSamples(key, truncateRange(range, currentTimeMs), (timeMs, value) => {
    const bucket = buckets.at(-1);
    if (bucket && timeMs < bucket.startMs + bucketMs) {
      bucket.minValue = min(bucket.minValue, value);
      bucket.maxValue = max(bucket.maxValue, value);
      bucket.lastValue = value;
    } else {
      const startMs = timeMs - (timeMs % bucketMs);
      buckets.push({ startMs, minValue: value, maxValue: value, lastValue: value });
    }
  });
  return buckets;
}

function readGaps(
  { history, currentTimeMs }: ControllerState,
  key: ParameterKey,
  range: TimeRange,
): TimeRange[] {
  return history
    .listGaps(key)
    .filter((gap) => gap.fromMs <= currentTimeMs)
    .map((gap) => truncateRange(gap, currentTimeMs))
    .filter((gap) => gap.fromMs <= range.toMs && gap.toMs >= range.fromMs);
}

function truncateRange({ fromMs, toMs }: TimeRange, maxTimeMs: number): TimeRange {
  return { fromMs, toMs: min(toMs, maxTimeMs) };
}

function roundValue(value: number): number {
  return round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
