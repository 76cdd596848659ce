import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { RunDetail } from '../../domain/run/runRecord';
import { getWindowView } from '../../domain/trend/trendSelection';
import { Card } from '../../ui/Card';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useSessionStores } from '../shared/storeContexts';

/** The whole run, with the parameters that TREND shows or else the suggested ones. */
export const RunChart = observer(function RunChart({ run }: { run: RunDetail }) {
  const { startedAt, endedAt } = run;
  const selection = useSessionStores().trendSelectionStore.nonEmptySelection;
  const view = useMemo(() => getWindowView('run', { startedAt, endedAt }), [startedAt, endedAt]);

  return (
    view && (
      <Card>
        <HistoryChart
          keys={selection.keys}
          colors={selection.colors}
          baseView={view}
          run={run}
          includesEvents
          plotHeight={72}
        />
      </Card>
    )
  );
});
