import { type ReactNode, useState } from 'react';

import type { Alarm } from '../../domain/alarms/alarm';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { createViewAroundTime } from '../../domain/trend/trendView';
import { Card } from '../../ui/Card';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useSessionStores } from '../shared/storeContexts';

export function AlarmChart({
  alarm,
  parameterKey,
}: {
  alarm: Alarm;
  parameterKey: ParameterKey;
}): ReactNode {
  const { controllerClock } = useSessionStores();
  const [keys] = useState([parameterKey]);
  const [view] = useState(() =>
    createViewAroundTime(Date.parse(alarm.raisedAt), controllerClock.timeMs),
  );
  return (
    <Card>
      <HistoryChart
        keys={keys}
        baseView={view}
        plotHeight={140}
        referenceLines={
          alarm.limit === null ? [] : [{ kind: 'limit', value: alarm.limit, label: 'Alarm limit' }]
        }
      />
    </Card>
  );
}
