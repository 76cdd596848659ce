import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import { getWindowView } from '../../../domain/trend/trendSelection';
import { LAST_HOUR_VIEW } from '../../../domain/trend/trendView';
import { TrendChart } from '../../shared/historyChart/TrendChart';
import type { Size } from '../../shared/historyChart/trendLayout';
import { useChartView } from '../../shared/historyChart/useChartView';
import { useSessionStores } from '../../shared/storeContexts';

export const BenchTrends = observer(function BenchTrends({ size }: { size: Size }) {
  const { runStore, trendSelectionStore } = useSessionStores();
  const selection = trendSelectionStore.nonEmptySelection;
  const { run } = runStore;
  const chartView = useChartView(
    useMemo(() => getWindowView(selection.window, run) ?? LAST_HOUR_VIEW, [selection.window, run]),
  );
  return <TrendChart selection={selection} chartView={chartView} size={size} />;
});
