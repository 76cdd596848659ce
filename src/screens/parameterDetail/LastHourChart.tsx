import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import type { ParameterKey } from '../../domain/parameters/parameter';
import { LAST_HOUR_VIEW } from '../../domain/trend/trendView';
import { HistoryChart } from '../shared/historyChart/HistoryChart';
import { useChartView } from '../shared/historyChart/useChartView';
import { useReferenceLines } from '../shared/historyChart/useReferenceLines';

export const LastHourChart = observer(function LastHourChart({
  parameterKey,
  plotHeight,
}: {
  parameterKey: ParameterKey;
  plotHeight: number;
}) {
  const keys = useMemo(() => [parameterKey], [parameterKey]);
  const chartView = useChartView(LAST_HOUR_VIEW);
  const referenceLines = useReferenceLines(parameterKey);
  return (
    <HistoryChart
      keys={keys}
      chartView={chartView}
      plotHeight={plotHeight}
      referenceLines={referenceLines}
    />
  );
});
