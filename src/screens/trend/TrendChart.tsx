import TimerOff from 'lucide-react-native/icons/timer-off';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getWindowView, type TrendSelection } from '../../domain/trend/trendSelection';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useSessionStores } from '../shared/storeContexts';

/** The header, the tab bar and the controls around the subplots. */
const SURROUNDING_HEIGHT = 410;
const LEGEND_HEIGHT = 24;
const MIN_PLOT_HEIGHT = 48;
const MIN_TOTAL_HEIGHT = 200;

export const TrendChart = observer(function TrendChart({
  selection,
}: {
  selection: TrendSelection;
}) {
  const { run } = useSessionStores().runStore;
  const totalHeight = Math.max(MIN_TOTAL_HEIGHT, useWindowDimensions().height - SURROUNDING_HEIGHT);
  const view = useMemo(() => getWindowView(selection.window, run), [selection.window, run]);
  if (view === null) {
    return (
      <EmptyState
        icon={TimerOff}
        title="No run has been started"
        detail="Choose another time window, or start a run."
      />
    );
  }
  return (
    <Card>
      <HistoryChart
        keys={selection.keys}
        colors={selection.colors}
        baseView={view}
        includesEvents
        plotHeight={Math.max(
          MIN_PLOT_HEIGHT,
          Math.floor(totalHeight / selection.keys.length) - LEGEND_HEIGHT,
        )}
      />
    </Card>
  );
});
