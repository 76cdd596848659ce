import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { isContactSensor, PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { formatExactNumber } from '../../domain/quantity';
import { HOUR_MS } from '../../domain/time';
import type { TrendView } from '../../domain/trend/trendView';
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
  const referenceLines = isContactSensor(parameterKey)
    ? []
    : listReferenceLines(parameterKey, setpoint, limit);
  return (
    <HistoryChart
      keys={keys}
      baseView={LAST_HOUR}
      plotHeight={72}
      referenceLines={referenceLines}
    />
  );
});

function listReferenceLines(
  key: ParameterKey,
  setpoint: number,
  limit: AlarmLimit | undefined,
): ReferenceLine[] {
  const formatValue = (value: number): string =>
    formatExactNumber(value, PARAMETER_TRAITS[key].decimalCount);
  const lines: ReferenceLine[] = [
    { kind: 'setpoint', value: setpoint, label: `Setpoint ${formatValue(setpoint)}` },
  ];
  if (limit?.lowEnabled) {
    lines.push({ kind: 'limit', value: limit.low, label: `Low ${formatValue(limit.low)}` });
  }
  if (limit?.highEnabled) {
    lines.push({ kind: 'limit', value: limit.high, label: `High ${formatValue(limit.high)}` });
  }
  return lines;
}
