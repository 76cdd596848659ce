import { isGrowthKey } from '../../../domain/samples/cultureSample';
import { NO_MARKERS } from '../../../domain/trend/alarmMarkers';
import { calculateExtent, findUsualExtent } from '../../../domain/trend/extent';
import { EMPTY_SERIES, type Extent, type Trace } from '../../../domain/trend/trend';
import type { TrendQuantity } from '../../../domain/trend/trendQuantity';
import { sliceSeries } from '../../../domain/trend/trendSeries';
import type { SubplotModel } from '../../../ui/chart/chartModel';
import type { ChartState, RunSources } from './chartState';
import { formatLegendValue } from './legendValue';

interface HistorySubplotModel extends SubplotModel {
  hasOutliers: boolean;
}

interface TraceSummary {
  trace: Trace;
  isLoaded: boolean;
  valueText: string;
  extent: Extent | null;
  /** Null unless there are outliers. */
  usualExtent: Extent | null;
  markerCount: number;
}

export function createSubplotModel(
  quantity: TrendQuantity,
  colorIndex: number,
  state: ChartState,
): HistorySubplotModel {
  const { key, label, minSpan, isSampled } = quantity;
  const { sources, comparisonSources, crosshair } = state;
  const markedValue = crosshair?.subplotId === key ? crosshair.value : null;
  const summary = summarizeTrace(
    quantity,
    sources,
    state,
    crosshair?.isComparison ? null : markedValue,
  );
  // The compared run's value needs neither a time of its own nor this run's frozen state.
  const comparison =
    comparisonSources &&
    summarizeTrace(
      quantity,
      comparisonSources,
      {
        ...state,
        isFollowingLive: true,
        frozenKeys: [],
      },
      crosshair?.isComparison ? markedValue : null,
    );
  const summaries = comparison ? [summary, comparison] : [summary];
  const hasOutliers = summaries.some(({ usualExtent }) => usualExtent !== null);
  const pointDrawing = state.isGrowthLogarithmic && isGrowthKey(key) ? 'logPoints' : 'points';

  return {
    id: key,
    label,
    colorIndex,
    minSpan,
    series: summary.trace.series,
    bucketMs: summary.trace.bucketMs,
    comparison: comparison?.trace,
    drawing: isSampled ? pointDrawing : undefined,
    valueText: summary.valueText,
    comparisonText: comparison?.valueText,
    accessibleName: [
      label,
      ...describeTrace(quantity, summary, state),
      comparison && `earlier: ${comparison.valueText}`,
    ]
      .filter(Boolean)
      .join(', '),
    isStale: state.isStale,
    markedValue,
    hasOutliers,
    fittedValues:
      hasOutliers && state.fittedIds.includes(key) ? summaries.flatMap(listUsualValues) : undefined,
  };
}

function summarizeTrace(
  quantity: TrendQuantity,
  sources: RunSources,
  state: ChartState,
  markedValue: number | null,
): TraceSummary {
  const { key, isSampled, minSpan } = quantity;
  const { seriesByKey, bucketMs, isLoaded } = isSampled ? sources.samples : sources.parameters;
  const trace = { series: seriesByKey[key] ?? EMPTY_SERIES, bucketMs };
  const visibleSeries = sliceSeries(trace.series, bucketMs, state.range, 0);
  const extent = calculateExtent(visibleSeries);
  const { critical, warning } = visibleSeries.alarmMarkers ?? NO_MARKERS;
  return {
    trace,
    isLoaded,
    extent,
    valueText: isLoaded ? formatTraceValue(quantity, trace, markedValue, state) : '…',
    usualExtent: extent && !isSampled ? findUsualExtent(visibleSeries, extent, minSpan) : null,
    markerCount: critical.length + warning.length,
  };
}

function formatTraceValue(
  quantity: TrendQuantity,
  trace: Trace,
  markedValue: number | null,
  state: ChartState,
): string {
  const { crosshair, isFollowingLive, frozenKeys } = state;
  if (markedValue !== null) {
    return quantity.formatValue(markedValue);
  }
  return !crosshair && isFollowingLive && frozenKeys.includes(quantity.key)
    ? 'Frozen'
    : formatLegendValue(quantity, trace, state);
}

function listUsualValues({ usualExtent, extent }: TraceSummary): number[] {
  const fittedExtent = usualExtent ?? extent;
  return fittedExtent ? [fittedExtent.min, fittedExtent.max] : [];
}

/** Returns what a screen reader gets in place of the drawing. */
function describeTrace(
  { formatValue }: TrendQuantity,
  { isLoaded, valueText, extent, markerCount }: TraceSummary,
  { crosshair }: ChartState,
): string[] {
  if (!isLoaded) {
    return ['not loaded'];
  }
  const parts = [`${crosshair ? 'selected' : 'latest'} ${valueText}`];
  if (extent) {
    parts.push(`minimum ${formatValue(extent.min)}`, `maximum ${formatValue(extent.max)}`);
  }
  if (markerCount > 0) {
    parts.push(`alarms marked: ${markerCount}`);
  }
  return parts;
}
