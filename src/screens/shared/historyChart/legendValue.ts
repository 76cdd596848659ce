import { least } from 'd3-array';

import { formatClockTime } from '../../../domain/timeFormat';
import { findBucketAt, findLastValue, interpolateValue } from '../../../domain/trend/traceValues';
import type { Trace } from '../../../domain/trend/trend';
import type { TrendQuantity } from '../../../domain/trend/trendQuantity';
import { listBuckets, sliceSeries } from '../../../domain/trend/trendSeries';
import { getCrosshairRange } from '../../../domain/trend/trendView';
import type { ChartState } from './chartState';

/** The fraction of a quantity's smallest scale from which a minimum and a maximum look different. */
const VISIBLE_SPREAD_FRACTION = 0.5;
const NO_DATA_TEXT = 'No data';

/** Formats the value at the crosshair or, without one, at the end of the range. */
export function formatLegendValue(
  quantity: TrendQuantity,
  trace: Trace,
  state: ChartState,
): string {
  const { crosshair, range, isFollowingLive } = state;
  if (quantity.isSampled) {
    return formatSample(quantity, trace, state);
  }
  if (crosshair) {
    return formatValueAt(quantity, trace, crosshair.timeMs);
  }
  const value = findLastValue(trace, range.toMs);
  if (value === null) {
    return NO_DATA_TEXT;
  }
  return isFollowingLive
    ? quantity.formatValue(value)
    : `${quantity.formatValue(value)} at ${formatClockTime(range.toMs)}`;
}

function formatValueAt(
  { formatValue, minSpan }: TrendQuantity,
  trace: Trace,
  timeMs: number,
): string {
  const bucket = findBucketAt(trace, timeMs);
  if (bucket) {
    return bucket.max - bucket.min > VISIBLE_SPREAD_FRACTION * minSpan
      ? `${formatValue(bucket.min)} to ${formatValue(bucket.max)}`
      : formatValue(bucket.last);
  }
  const value = interpolateValue(trace.series, timeMs);
  return value === null ? NO_DATA_TEXT : `about ${formatValue(value)}`;
}

/** Nothing is known between two samples, so none is interpolated. */
function formatSample(
  { formatValue }: TrendQuantity,
  { series, bucketMs }: Trace,
  { crosshair, range }: ChartState,
): string {
  const timeMs = crosshair?.timeMs ?? range.toMs;
  const candidates = listBuckets(
    sliceSeries(series, bucketMs, crosshair ? getCrosshairRange(timeMs, range) : range, 0),
  );
  const sample = least(candidates, ({ startMs }) => Math.abs(startMs - timeMs));
  return sample ? formatValue(sample.last) : 'No sample';
}
