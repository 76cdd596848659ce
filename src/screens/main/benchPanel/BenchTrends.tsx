import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { MINUTE_MS } from '../../../domain/time';
import { LAST_HOUR_VIEW } from '../../../domain/trend/trendView';
import { TrendChart } from '../../shared/historyChart/TrendChart';
import type { Size } from '../../shared/historyChart/trendLayout';
import { useChartView } from '../../shared/historyChart/useChartView';
import { useWindowView } from '../../shared/historyChart/useWindowView';
import { useSessionStores } from '../../shared/storeContexts';

/** An unattended display must not stay at a time that someone once tapped. */
const RETURN_TO_LIVE_DELAY_MS = MINUTE_MS;

export const BenchTrends = observer(function BenchTrends({ size }: { size: Size }) {
  const { trendSelectionStore } = useSessionStores();
  const selection = trendSelectionStore.nonEmptySelection;
  const chartView = useChartView(useWindowView(selection.window) ?? LAST_HOUR_VIEW);
  const returnToLive = useLatestCallback(() => chartView.setView(chartView.baseView));
  useEffect(() => {
    const timer = setTimeout(returnToLive, RETURN_TO_LIVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chartView.view, chartView.crosshair, returnToLive]);
  return <TrendChart selection={selection} chartView={chartView} size={size} />;
});
