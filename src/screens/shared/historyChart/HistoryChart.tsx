import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ParameterKey } from '../../../domain/parameters/parameter';
import type { RunTimes } from '../../../domain/run/runRecord';
import { isInRange, type TimeRange } from '../../../domain/trend/trend';
import type { TrendSelection } from '../../../domain/trend/trendSelection';
import {
  createViewFromRange,
  getCrosshairRange,
  getVisibleRange,
  type TrendView,
} from '../../../domain/trend/trendView';
import { MAX_MARKED_EVENT_COUNT } from '../../../stores/session/chart/EventMarkerStore';
import { Button } from '../../../ui/Button';
import { Chart } from '../../../ui/chart/Chart';
import type { ReferenceLine } from '../../../ui/chart/chartModel';
import { Column } from '../../../ui/Column';
import { Text } from '../../../ui/Text';
import { LoadStatus } from '../loading/LoadStatus';
import { useIsScreenLive } from '../loading/useIsScreenLive';
import { useSessionStores } from '../storeContexts';
import { formatCrosshairCaption, formatRangeCaption } from './chartCaption';
import { CrosshairEvents } from './CrosshairEvents';
import { createSubplotModel } from './subplotModel';
import { useChartStore } from './useChartStore';

/** What the user has done to the chart since it was given `baseView`. */
interface ViewOverride {
  baseView: TrendView;
  view: TrendView;
  selectedTimeMs: number | null;
}

interface HistoryChartProps {
  /** `keys` and `baseView` must keep their identity between renders. */
  keys: readonly ParameterKey[];
  baseView: TrendView;
  plotHeight: number;
  colors?: TrendSelection['colors'];
  referenceLines?: readonly ReferenceLine[];
  includesEvents?: boolean;
  /** The latest run by default. */
  run?: RunTimes;
}

/** The recorded values of parameters. It does no work while its screen is hidden. */
export const HistoryChart = observer(function HistoryChart({
  keys,
  baseView,
  plotHeight,
  colors,
  referenceLines,
  includesEvents = false,
  run,
}: HistoryChartProps) {
  const { controllerClock, parameterStore, runStore } = useSessionStores();
  const [viewOverride, setViewOverride] = useState<ViewOverride | null>(null);
  const hasViewOverride = viewOverride?.baseView === baseView;
  const { view, selectedTimeMs } = hasViewOverride
    ? viewOverride
    : { view: baseView, selectedTimeMs: null };

  const isScreenLive = useIsScreenLive();
  const clockStepCount = controllerClock.stepCount;
  const request = useMemo(
    () => ({ keys, view, includesEvents, clockStepCount }),
    [keys, view, includesEvents, clockStepCount],
  );
  const { chartStore, retryLoad } = useChartStore(request, isScreenLive);
  const { data, loadedRequest, isCurrent, frozenKeys, currentTimeMs } = chartStore.seriesStore;
  const { alarms } = chartStore.alarmMarkerStore;
  const { events } = chartStore.eventMarkerStore;
  const isLoaded = loadedRequest === request;
  const isFollowingLive = isScreenLive && (isCurrent || !isLoaded) && view.type !== 'fixed';
  const range = getVisibleRange(view, currentTimeMs);
  const crosshairMs =
    selectedTimeMs !== null && selectedTimeMs >= range.fromMs ? selectedTimeMs : null;
  const chartState = { data, alarms, frozenKeys, range, crosshairMs, isLoaded, isFollowingLive };
  const subplots = keys
    .flatMap((key) => parameterStore.findDescriptor(key) ?? [])
    .map((parameter) => ({
      ...createSubplotModel(parameter, colors?.[parameter.key] ?? 0, chartState),
      referenceLines,
    }));

  const eventTimesMs = events
    .map(({ createdAt }) => Date.parse(createdAt))
    .filter((timeMs) => isInRange(timeMs, range));

  const interaction = {
    currentTimeMs,
    onRangeChange: (newRange: TimeRange) =>
      setViewOverride({
        baseView,
        view: createViewFromRange(newRange, currentTimeMs),
        selectedTimeMs: null,
      }),
    onSelectTime: (timeMs: number) => setViewOverride({ baseView, view, selectedTimeMs: timeMs }),
  };

  return (
    <>
      <LoadStatus isIncomplete={false} error={chartStore.error} onRetry={retryLoad} />
      <Column>
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {crosshairMs === null
            ? formatRangeCaption(range, isFollowingLive, currentTimeMs)
            : formatCrosshairCaption(crosshairMs, run ?? runStore.run, currentTimeMs)}
          {!isLoaded && ' · not loaded yet'}
        </Text>
        <Chart
          subplots={subplots}
          range={range}
          plotHeight={plotHeight}
          crosshairMs={crosshairMs}
          eventTimesMs={includesEvents ? eventTimesMs : undefined}
          interaction={interaction}
        />
        {crosshairMs !== null && (
          <CrosshairEvents events={events} crosshairRange={getCrosshairRange(crosshairMs, range)} />
        )}
        {eventTimesMs.length === MAX_MARKED_EVENT_COUNT && (
          <Text variant="caption" color="secondaryText">
            Only the newest {MAX_MARKED_EVENT_COUNT} events are marked. Zoom in for older ones.
          </Text>
        )}
      </Column>
      {hasViewOverride && (
        <Button
          label={baseView.type === 'fixed' ? 'Reset view' : 'Back to live'}
          onPress={() => setViewOverride(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
