import TimerOff from 'lucide-react-native/icons/timer-off';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import {
  getWindowView,
  type TrendSelection,
  type TrendWindow,
} from '../../domain/trend/trendSelection';
import { LAST_HOUR_VIEW } from '../../domain/trend/trendView';
import { EmptyState } from '../../ui/EmptyState';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { TrendChart } from '../shared/historyChart/TrendChart';
import { useChartView } from '../shared/historyChart/useChartView';
import { useTabContentSize } from '../shared/layout/useTabContentSize';
import { useSessionStores } from '../shared/storeContexts';
import { WindowPicker } from './WindowPicker';

/** A row of controls with its gap. */
const CONTROL_ROW_HEIGHT = MIN_TOUCH_SIZE + SPACING.medium;
/** In a lower window, the chart takes the space of the buttons below it. */
const MIN_HEIGHT_WITH_BUTTONS = 500;

/** The time window's picker above the chart. */
export const WindowedChart = observer(function WindowedChart({
  selection,
}: {
  selection: TrendSelection;
}) {
  const { runStore, trendSelectionStore } = useSessionStores();
  const { run } = runStore;
  const view = useMemo(() => getWindowView(selection.window, run), [selection.window, run]);
  const chartView = useChartView(view ?? LAST_HOUR_VIEW);
  const { width, height } = useTabContentSize();
  const controlRowCount = height >= MIN_HEIGHT_WITH_BUTTONS ? 2 : 1;

  function selectWindow(trendWindow: TrendWindow): void {
    chartView.setView(chartView.baseView);
    trendSelectionStore.setWindow(trendWindow);
  }

  return (
    <>
      <WindowPicker
        selectedWindow={chartView.view === chartView.baseView ? selection.window : null}
        onSelect={selectWindow}
      />
      {view ? (
        <TrendChart
          selection={selection}
          chartView={chartView}
          size={{ width, height: height - controlRowCount * CONTROL_ROW_HEIGHT }}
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
