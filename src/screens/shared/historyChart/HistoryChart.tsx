import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { calculateHourTicks } from '../../../domain/chart/timeTicks';
import { getEventTimeMs } from '../../../domain/run/event';
import { isInRange } from '../../../domain/trend/trend';
import { listTrendQuantities } from '../../../domain/trend/trendQuantity';
import type { TrendKey, TrendSelection } from '../../../domain/trend/trendSelection';
import {
  createViewFromRange,
  getCrosshairRange,
  getVisibleRange,
} from '../../../domain/trend/trendView';
import {
  type ChartOptions,
  DEFAULT_CHART_OPTIONS,
} from '../../../stores/session/chart/ChartOptionsStore';
import { MAX_MARKED_EVENT_COUNT } from '../../../stores/session/chart/EventMarkerStore';
import { Button } from '../../../ui/Button';
import { ChartColumns } from '../../../ui/chart/ChartColumns';
import type { Enlargement, ReferenceLine } from '../../../ui/chart/chartModel';
import { Column } from '../../../ui/Column';
import { Text } from '../../../ui/Text';
import { LoadStatus } from '../loading/LoadStatus';
import { useIsScreenLive } from '../loading/useIsScreenLive';
import { useSessionStores } from '../storeContexts';
import { formatChartCaption } from './chartCaption';
import { ChartHeader } from './ChartHeader';
import { CrosshairEvents } from './CrosshairEvents';
import { createSubplotModel } from './subplotModel';
import { type ChartedRun, useChartData } from './useChartData';
import { type ChartView, selectCrosshair } from './useChartView';

interface HistoryChartProps {
  /** Must keep its identity between renders. */
  keys: readonly TrendKey[];
  chartView: ChartView;
  plotHeight: number;
  columnCount?: number;
  colors?: TrendSelection['colors'];
  referenceLines?: readonly ReferenceLine[];
  includesEvents?: boolean;
  /** The latest run by default. */
  run?: ChartedRun;
  options?: ChartOptions;
  enlargement?: Enlargement;
  headerAccessory?: ReactNode;
}

/** The recorded values of parameters and samples. It does no work while its screen is hidden. */
export const HistoryChart = observer(function HistoryChart({
  keys,
  chartView,
  plotHeight,
  columnCount = 1,
  colors,
  referenceLines,
  includesEvents = false,
  run: otherRun,
  options: { comparedRun, showsRunHours, isGrowthLogarithmic } = DEFAULT_CHART_OPTIONS,
  enlargement,
  headerAccessory,
}: HistoryChartProps) {
  const { connectionStore, parameterStore, runStore } = useSessionStores();
  const [fittedIds, setFittedIds] = useState<readonly string[]>([]);
  const isScreenLive = useIsScreenLive();
  const { view } = chartView;
  const run = otherRun ?? runStore.run;
  const { chartStore, sources, comparisonSources, retryLoad } = useChartData({
    keys,
    view,
    includesEvents,
    run,
    comparedRun,
  });
  const { isCurrent, frozenKeys, currentTimeMs } = chartStore.seriesStore;
  const { events } = chartStore.eventMarkerStore;
  const range = getVisibleRange(view, currentTimeMs);
  const crosshair = selectCrosshair(chartView, range, comparedRun?.id);
  const state = {
    sources,
    comparisonSources,
    frozenKeys,
    range,
    crosshair,
    fittedIds,
    isGrowthLogarithmic,
    isFollowingLive:
      isScreenLive && (isCurrent || !sources.parameters.isLoaded) && view.type !== 'fixed',
    isStale: !connectionStore.isLive && view.type !== 'fixed',
  };
  const subplots = listTrendQuantities(keys, parameterStore.descriptors)
    .filter(({ key }) => key === (enlargement?.enlargedId ?? key))
    .map((quantity) => ({
      ...createSubplotModel(quantity, colors?.[quantity.key] ?? 0, state),
      referenceLines,
    }));
  const outlierIds = subplots.filter(({ hasOutliers }) => hasOutliers).map(({ id }) => id);
  // A fit ends with its outlier, so that it cannot cut off a later, real excursion.
  if (fittedIds.some((id) => !outlierIds.includes(id))) {
    setFittedIds(fittedIds.filter((id) => outlierIds.includes(id)));
  }
  const isScaleFitted = fittedIds.length > 0;
  const eventTimesMs = events.map(getEventTimeMs).filter((timeMs) => isInRange(timeMs, range));
  const hoursOrigin = (showsRunHours || comparedRun) && run?.startedAt;

  return (
    <>
      <LoadStatus isIncomplete={false} error={chartStore.error} onRetry={retryLoad} />
      <ChartHeader
        caption={formatChartCaption(state, run, currentTimeMs)}
        chartView={chartView}
        accessory={headerAccessory}
      />
      <Column>
        <ChartColumns
          columnCount={columnCount}
          subplots={subplots}
          range={range}
          plotHeight={plotHeight}
          crosshairMs={crosshair?.timeMs}
          eventTimesMs={includesEvents ? eventTimesMs : undefined}
          calculateTicks={
            hoursOrigin
              ? (tickRange, width) => calculateHourTicks(tickRange, width, Date.parse(hoursOrigin))
              : undefined
          }
          interaction={{
            currentTimeMs,
            onRangeChange: (newRange) =>
              chartView.setView(createViewFromRange(newRange, currentTimeMs)),
            onSelectPoint: (subplotId, point) =>
              chartView.setCrosshair({ ...point, subplotId, comparedRunId: comparedRun?.id }),
          }}
          enlargement={enlargement}
        />
        {comparedRun && (
          <Text variant="caption" color="secondaryText">
            In grey and in brackets: {comparedRun.name}
          </Text>
        )}
        {crosshair && (
          <CrosshairEvents
            events={events}
            crosshairRange={getCrosshairRange(crosshair.timeMs, range)}
          />
        )}
        {eventTimesMs.length === MAX_MARKED_EVENT_COUNT && (
          <Text variant="caption" color="secondaryText">
            Only the newest {MAX_MARKED_EVENT_COUNT} events are marked. Zoom in for older ones.
          </Text>
        )}
      </Column>
      {outlierIds.length > 0 && (
        <Button
          variant="secondary"
          label={isScaleFitted ? 'Show the cut-off values' : 'Fit to usual values'}
          onPress={() => setFittedIds(isScaleFitted ? [] : outlierIds)}
        />
      )}
    </>
  );
});
