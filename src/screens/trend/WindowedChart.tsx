import TimerOff from 'lucide-react-native/icons/timer-off';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import type { TrendSelection, TrendWindow } from '../../domain/trend/trendSelection';
import { LAST_HOUR_VIEW } from '../../domain/trend/trendView';
import { EmptyState } from '../../ui/EmptyState';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { TrendChart } from '../shared/historyChart/TrendChart';
import { useChartView } from '../shared/historyChart/useChartView';
import { useWindowView } from '../shared/historyChart/useWindowView';
import { useTabContentSize } from '../shared/layout/useTabContentSize';
import { useSessionStores } from '../shared/storeContexts';
import { WindowPicker } from './WindowPicker';

/** A row of controls with its gap. */
const CONTROL_ROW_HEIGHT = MIN_TOUCH_SIZE + SPACING.medium;
/** In a lower window, the picker moves into the chart's header, and the chart fills the screen. */
const MIN_STACKED_HEIGHT = 400;
const INLINE_PICKER_WIDTH = 320;

/** The time window's picker above the chart. */
export const WindowedChart = observer(function WindowedChart({
  selection,
}: {
  selection: TrendSelection;
}) {
  const { trendSelectionStore } = useSessionStores();
  const view = useWindowView(selection.window);
  const chartView = useChartView(view ?? LAST_HOUR_VIEW);
  const { width, height } = useTabContentSize();
  const isStacked = height >= MIN_STACKED_HEIGHT || width < height || view === null;

  function selectWindow(trendWindow: TrendWindow): void {
    chartView.setView(chartView.baseView);
    trendSelectionStore.setWindow(trendWindow);
  }

  const picker = (
    <WindowPicker
      selectedWindow={chartView.view === chartView.baseView ? selection.window : null}
      onSelect={selectWindow}
    />
  );
  return (
    <>
      {isStacked && picker}
      {view ? (
        <TrendChart
          selection={selection}
          chartView={chartView}
          size={{ width, height: isStacked ? height - 2 * CONTROL_ROW_HEIGHT : height }}
          headerAccessory={
            !isStacked && <View style={{ width: INLINE_PICKER_WIDTH }}>{picker}</View>
          }
        />
      ) : (
        <EmptyState
          icon={TimerOff}
          title="No run has been started"
          detail="Choose another time window, or start a run."
        />
      )}
    </>
  );
});
