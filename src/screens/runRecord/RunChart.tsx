import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { RunDetail } from '../../domain/run/runRecord';
import { getRunView } from '../../domain/trend/trendSelection';
import { Card } from '../../ui/Card';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { SelectParametersButton } from '../shared/historyChart/SelectParametersButton';
import { useChartView } from '../shared/historyChart/useChartView';
import { useSessionStores } from '../shared/storeContexts';

/** The whole run, with the parameters that TREND shows or else the suggested ones. */
export const RunChart = observer(function RunChart({ run }: { run: RunDetail }) {
  const { chartOptionsStore, trendSelectionStore } = useSessionStores();
  const selection = trendSelectionStore.nonEmptySelection;
  const { startedAt, endedAt } = run;
  const chartView = useChartView(
    useMemo(() => getRunView(startedAt, endedAt), [startedAt, endedAt]),
  );
  return (
    <Card>
      <HistoryChart
        keys={selection.keys}
        colors={selection.colors}
        chartView={chartView}
        run={run}
        options={{ ...chartOptionsStore.options, comparedRun: null, showsRunHours: true }}
        includesEvents
        plotHeight={72}
      />
      <SelectParametersButton selection={selection} />
    </Card>
  );
});
