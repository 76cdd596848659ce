import type { ReactNode } from 'react';

import { MINUTE_MS } from '../../domain/time';
import type { Sample } from '../../domain/trend/trend';
import { createSeries } from '../../domain/trend/trendSeries';
import { Chart } from '../../ui/chart/Chart';

/** At this scale a stable reading looks flat. */
const MIN_SPAN_IN_DRIFTS = 5;

interface SampleChartProps {
  samples: readonly Sample[];
  maxDrift: number;
}

export function SampleChart({ samples, maxDrift }: SampleChartProps): ReactNode {
  const fromMs = samples[0]?.timeMs ?? 0;
  const toMs = Math.max(fromMs + MINUTE_MS, samples.at(-1)?.timeMs ?? 0);
  const subplot = {
    id: 'readings',
    label: 'Recent readings',
    valueText: '',
    accessibleName: 'Chart of the recent readings',
    colorIndex: 2,
    series: createSeries(samples),
    bucketMs: 1,
    minSpan: MIN_SPAN_IN_DRIFTS * maxDrift,
  };
  return (
    <Chart
      subplots={[subplot]}
      range={{ fromMs, toMs }}
      plotHeight={90}
      calculateTicks={() => []}
    />
  );
}
