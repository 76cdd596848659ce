import type { Alarm } from '../../../domain/alarms/alarm';
import { getAlarmSeverity } from '../../../domain/alarms/severity';
import type { ParameterDescriptor, ParameterKey } from '../../../domain/parameters/parameter';
import { formatReading, formatReadingWithUnit } from '../../../domain/parameters/parameterFormat';
import { getMinChartSpan } from '../../../domain/parameters/parameterTraits';
import { formatClockTime } from '../../../domain/timeFormat';
import {
  EMPTY_SERIES,
  isInRange,
  type TimeRange,
  type TrendSeries,
} from '../../../domain/trend/trend';
import type { TrendData } from '../../../domain/trend/trendData';
import { calculateExtent, findBucketAt } from '../../../domain/trend/trendSeries';
import { getCrosshairRange } from '../../../domain/trend/trendView';
import type { Marker, SubplotModel } from '../../../ui/chart/chartModel';

/** The fraction of the scale from which a minimum and a maximum look different. */
const VISIBLE_SPREAD_FRACTION = 0.1;

export interface ChartState {
  data: TrendData | null;
  alarms: readonly Alarm[];
  frozenKeys: readonly ParameterKey[];
  range: TimeRange;
  crosshairMs: number | null;
  /** False while `data` is still that of another range, or of an earlier visit. */
  isLoaded: boolean;
  isFollowingLive: boolean;
}

export function createSubplotModel(
  parameter: ParameterDescriptor,
  colorIndex: number,
  state: ChartState,
): SubplotModel {
  const { label, key } = parameter;
  const series = state.data?.seriesByKey[key] ?? EMPTY_SERIES;
  const bucketMs = state.data?.bucketMs ?? 1;
  const markers = listMarkers(key, state);
  const model = {
    label,
    colorIndex,
    series,
    bucketMs,
    markers,
    minSpan: getMinChartSpan(parameter),
  };
  if (!state.isLoaded) {
    return { ...model, valueText: '…', accessibleName: `${label}, not loaded` };
  }

  const valueText = formatLegendValue(parameter, series, bucketMs, state);
  const summary = [label, `${state.crosshairMs === null ? 'latest' : 'selected'} ${valueText}`];
  const extent = calculateExtent(series, bucketMs, state.range);
  if (extent) {
    summary.push(
      `minimum ${formatReadingWithUnit({ ...parameter, value: extent.min })}`,
      `maximum ${formatReadingWithUnit({ ...parameter, value: extent.max })}`,
    );
  }
  if (markers.length > 0) {
    summary.push(`alarms marked: ${markers.length}`);
  }
  return { ...model, valueText, accessibleName: summary.join(', ') };
}

function formatLegendValue(
  parameter: ParameterDescriptor,
  series: TrendSeries,
  bucketMs: number,
  state: ChartState,
): string {
  const { range, crosshairMs, isFollowingLive, frozenKeys } = state;
  const bucket = findBucketAt(series, bucketMs, crosshairMs ?? range.toMs);
  if (!bucket) {
    return 'No data';
  }
  const valueText = formatReadingWithUnit({ ...parameter, value: bucket.last });
  if (crosshairMs === null && isFollowingLive) {
    return frozenKeys.includes(parameter.key) ? 'Frozen' : valueText;
  }
  if (crosshairMs === null) {
    return `${valueText} at ${formatClockTime(range.toMs)}`;
  }

  const { min, max } =
    calculateExtent(series, bucketMs, getCrosshairRange(crosshairMs, range)) ?? bucket;
  const visibleExtent = calculateExtent(series, bucketMs, range) ?? bucket;
  const scaleSpan = Math.max(getMinChartSpan(parameter), visibleExtent.max - visibleExtent.min);
  const spreadText = [min, max]
    .map((value) => formatReading({ ...parameter, value }).text)
    .join(' to ');
  return max - min > VISIBLE_SPREAD_FRACTION * scaleSpan
    ? `${valueText} (${spreadText})`
    : valueText;
}

function listMarkers(key: ParameterKey, { alarms, range }: ChartState): Marker[] {
  return alarms
    .filter((alarm) => alarm.parameterKey === key)
    .map((alarm) => ({ timeMs: Date.parse(alarm.raisedAt), kind: getAlarmSeverity(alarm.type) }))
    .filter(({ timeMs }) => isInRange(timeMs, range));
}
