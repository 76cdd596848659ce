import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Alarm } from '../../domain/alarms/alarm';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { getRunHours } from '../../domain/run/runRecord';
import { createViewAroundTime } from '../../domain/trend/trendView';
import { Card } from '../../ui/Card';
import { CompareButton } from '../shared/historyChart/CompareButton';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useChartView } from '../shared/historyChart/useChartView';
import { useSessionStores } from '../shared/storeContexts';

export const AlarmChart = observer(function AlarmChart({
  alarm,
  parameterKey,
}: {
  alarm: Alarm;
  parameterKey: ParameterKey;
}) {
  const { chartOptionsStore, controllerClock, runStore } = useSessionStores();
  const raisedAtMs = Date.parse(alarm.raisedAt);
  const [keys] = useState([parameterKey]);
  const [view] = useState(() => createViewAroundTime(raisedAtMs, controllerClock.timeMs));
  const chartView = useChartView(view);
  const isInLatestRun = getRunHours(raisedAtMs, runStore.run) !== null;
  return (
    <Card>
      <HistoryChart
        keys={keys}
        chartView={chartView}
        plotHeight={140}
        referenceLines={
          alarm.limit === null ? [] : [{ kind: 'limit', value: alarm.limit, label: 'Alarm limit' }]
        }
        options={isInLatestRun ? chartOptionsStore.options : undefined}
      />
      {isInLatestRun && <CompareButton />}
    </Card>
  );
});
