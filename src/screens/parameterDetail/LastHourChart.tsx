import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { AlarmLimit } from '../../domain/alarmLimit';
import type { ParameterKey } from '../../domain/parameter';
import { isContactSensor } from '../../domain/parameterTraits';
import { HOUR_MS } from '../../domain/time';
import type { TrendView } from '../../domain/trendView';
import type { ReferenceLine } from '../../ui/chart/chartModel';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useSessionStores } from '../shared/storeContexts';

const LAST_HOUR: TrendView = { type: 'trailing', durationMs: HOUR_MS };

/** Takes primitives, so that a poll does not re-render the chart of a hidden screen. */
export const LastHourChart = observer(function LastHourChart({
  parameterKey,
  setpoint,
}: {
  parameterKey: ParameterKey;
  setpoint: number;
}) {
  const limit = useSessionStores().alarmLimitStore.findLimit(parameterKey);
  const keys = useMemo(() => [parameterKey], [parameterKey]);
  const referenceLines = isContactSensor(parameterKey) ? [] : listReferenceLines(setpoint, limit);
  return (
    <HistoryChart
      keys={keys}
      baseView={LAST_HOUR}
      plotHeight={72}
      referenceLines={referenceLines}
    />
  );
});

function listReferenceLines(setpoint: number, limit: AlarmLimit | undefined): ReferenceLine[] {
  const lines: ReferenceLine[] = [{ kind: 'setpoint', value: setpoint }];
  if (limit?.lowEnabled) {
    lines.push({ kind: 'limit', value: limit.low });
  }
  if (limit?.highEnabled) {
    lines.push({ kind: 'limit', value: limit.high });
  }
  return lines;
}
