import type { Alarm } from '../../../domain/alarm';
import type { ParameterDescriptor } from '../../../domain/parameter';
import { formatReading, formatReadingWithUnit } from '../../../domain/parameterFormat';
import { getMinChartSpan } from '../../../domain/parameterTraits';
import { getAlarmSeverity } from '../../../domain/severity';
import { EMPTY_SERIES, type TimeRange, type TrendSeries } from '../../../domain/trend';
import type { TrendData } from '../../../domain/trendData';
import { type Bucket, findBucketAt, sliceSeries } from '../../../domain/trendSeries';
import type { Marker, SubplotModel } from '../../../ui/chart/chartModel';

/** The share of the scale from which a bucket's minimum and maximum look different. */
const VISIBLE_SPREAD_FRACTION = 0.2;

export interface ChartState {
  data: TrendData | null;
  alarms: readonly Alarm[];
  range: TimeRange;
  crosshairMs: number | null;
  /** False while `data` is still that of another range, or of an earlier visit. */
  isLoaded: boolean;
}

export function createSubplotModel(
  parameter: ParameterDescriptor,
  colorIndex: number,
  state: ChartState,
): SubplotModel {
  const { data, range, crosshairMs, isLoaded } = state;
  const series = data?.seriesByKey[parameter.key] ?? EMPTY_SERIES;
  const bucketMs = data?.bucketMs ?? 1;
  const minSpan = getMinChartSpan(parameter);
  const extent = calculateExtent(sliceSeries(series, bucketMs, range, 0));
  const bucket = findBucketAt(series, bucketMs, crosshairMs ?? range.toMs);
  const markers = listMarkers(parameter, state);

  const formatValue = (value: number): string => formatReadingWithUnit({ ...parameter, value });
  let valueText = bucket ? formatValue(bucket.last) : 'No data';
  if (
    bucket &&
    extent &&
    crosshairMs !== null &&
    bucket.max - bucket.min > VISIBLE_SPREAD_FRACTION * Math.max(minSpan, extent.max - extent.min)
  ) {
    valueText += ` (${formatSpread(parameter, bucket)})`;
  }

  const summary = [parameter.label, `${crosshairMs === null ? 'latest' : 'selected'} ${valueText}`];
  if (extent) {
    summary.push(`minimum ${formatValue(extent.min)}`, `maximum ${formatValue(extent.max)}`);
  }
  if (markers.length > 0) {
    summary.push(`alarms marked: ${markers.length}`);
  }

  return {
    label: parameter.label,
    valueText: isLoaded ? valueText : '…',
    accessibleName: isLoaded ? summary.join(', ') : `${parameter.label}, not loaded`,
    colorIndex,
    series,
    bucketMs,
    minSpan,
    markers,
  };
}

function calculateExtent({
  minValues,
  maxValues,
}: TrendSeries): { min: number; max: number } | null {
  return minValues.length === 0
    ? null
    : { min: Math.min(...minValues), max: Math.max(...maxValues) };
}

function formatSpread(parameter: ParameterDescriptor, { min, max }: Bucket): string {
  return [min, max].map((value) => formatReading({ ...parameter, value }).text).join(' to ');
}

function listMarkers({ key }: ParameterDescriptor, { alarms, range }: ChartState): Marker[] {
  return alarms
    .filter((alarm) => alarm.parameterKey === key)
    .map((alarm) => ({ timeMs: Date.parse(alarm.raisedAt), kind: getAlarmSeverity(alarm.type) }))
    .filter(({ timeMs }) => range.fromMs <= timeMs && timeMs <= range.toMs);
}
