import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo, useState } from 'react';

import type { TrendSelection } from '../../../domain/trend/trendSelection';
import { Card } from '../../../ui/Card';
import { usePressGuard } from '../../../ui/PressGuard';
import { useReloadWhenLive } from '../loading/useReloadWhenLive';
import { useSessionStores } from '../storeContexts';
import { HistoryChart } from './HistoryChart';
import { getTrendLayout, type Size } from './trendLayout';
import type { ChartView } from './useChartView';
import { useReferenceLines } from './useReferenceLines';

/** High enough for a value axis with inner ticks. */
const MIN_ENLARGED_PLOT_HEIGHT = 110;
/** An enlarged subplot has a higher title, and a legend of its reference lines. */
const ENLARGED_EXTRA_HEIGHT = 40;

interface TrendChartProps {
  selection: TrendSelection;
  chartView: ChartView;
  /** The space that the card should fill. */
  size: Size;
  headerAccessory?: ReactNode;
}

/** The selected series. A press on a title displays that series alone. */
export const TrendChart = observer(function TrendChart({
  selection: { keys, colors },
  chartView,
  size,
  headerAccessory,
}: TrendChartProps) {
  const { alarmLimitStore, chartOptionsStore } = useSessionStores();
  const [pressedId, setPressedId] = useState<string | null>(null);
  const enlargedId = keys.find((key) => key === pressedId) ?? null;
  const enlargement = useMemo(
    () => ({ enlargedId, onToggle: (id: string) => setPressedId(id === enlargedId ? null : id) }),
    [enlargedId],
  );
  useReloadWhenLive(enlargedId === null ? null : alarmLimitStore.limits);
  const referenceLines = useReferenceLines(enlargedId);
  usePressGuard(String(enlargedId));
  const { columnCount, plotHeight } = getTrendLayout(size, enlargedId === null ? keys.length : 1);
  return (
    <Card>
      <HistoryChart
        keys={keys}
        colors={colors}
        chartView={chartView}
        columnCount={columnCount}
        plotHeight={
          enlargedId === null
            ? plotHeight
            : Math.max(MIN_ENLARGED_PLOT_HEIGHT, plotHeight - ENLARGED_EXTRA_HEIGHT)
        }
        referenceLines={referenceLines}
        options={chartOptionsStore.options}
        enlargement={enlargement}
        headerAccessory={headerAccessory}
        includesEvents
      />
    </Card>
  );
});
