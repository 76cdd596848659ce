import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import type { ParameterDescriptor, ParameterKey } from '../../domain/parameters/parameter';
import { getValueFormat, isContactSensor } from '../../domain/parameters/parameterTraits';
import { formatExactNumber } from '../../domain/quantity';
import { HOUR_MS } from '../../domain/time';
import type { TrendView } from '../../domain/trend/trendView';
import type { ReferenceLine } from '../../ui/chart/chartModel';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useSessionStores } from '../shared/storeContexts';

const LAST_HOUR: TrendView = { type: 'trailing', durationMs: HOUR_MS };

/** Primitives, so that a poll does not re-render the chart of a hidden screen. */
interface LastHourChartProps {
  parameterKey: ParameterKey;
  /** Null while a feed profile replaces it. */
  setpoint: number | null;
}

export const LastHourChart = observer(function LastHourChart({
  parameterKey,
  setpoint,
}: LastHourChartProps) {
  const { alarmLimitStore, parameterStore } = useSessionStores();
  const keys = useMemo(() => [parameterKey], [parameterKey]);
  const parameter = parameterStore.findDescriptor(parameterKey);
  const referenceLines =
    parameter && !isContactSensor(parameterKey)
      ? listReferenceLines(parameter, setpoint, alarmLimitStore.findLimit(parameterKey))
      : [];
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
  parameter: ParameterDescriptor,
  setpoint: number | null,
  limit: AlarmLimit | undefined,
): ReferenceLine[] {
  const formatValue = (value: number): string =>
    formatExactNumber(value, getValueFormat(parameter).decimalCount);
  const lines: ReferenceLine[] = [];
  if (setpoint !== null) {
    lines.push({ kind: 'setpoint', value: setpoint, label: `Setpoint ${formatValue(setpoint)}` });
  }
  if (limit?.lowEnabled) {
    lines.push({ kind: 'limit', value: limit.low, label: `Low ${formatValue(limit.low)}` });
  }
  if (limit?.highEnabled) {
    lines.push({ kind: 'limit', value: limit.high, label: `High ${formatValue(limit.high)}` });
  }
  return lines;
}
