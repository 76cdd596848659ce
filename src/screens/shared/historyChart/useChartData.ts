import { useEffect, useMemo, useState } from 'react';

import { isParameterKey } from '../../../domain/parameters/parameter';
import { getRunRange, type RunRecord } from '../../../domain/run/runRecord';
import type { Run } from '../../../domain/run/status';
import type { Timestamp } from '../../../domain/time';
import type { TrendKey } from '../../../domain/trend/trendSelection';
import type { TrendView } from '../../../domain/trend/trendView';
import type { Comparison } from '../../../stores/session/chart/ChartRequest';
import type { ChartStore } from '../../../stores/session/chart/ChartStore';
import { useIsScreenLive } from '../loading/useIsScreenLive';
import { useSessionStores } from '../storeContexts';
import type { RunSources } from './chartState';
import { useSampleSource } from './useSampleSource';

export type ChartedRun = Pick<Run, 'id' | 'startedAt' | 'endedAt'>;

interface ChartDataRequest {
  keys: readonly TrendKey[];
  view: TrendView;
  includesEvents: boolean;
  run: ChartedRun | undefined;
  comparedRun: RunRecord | null;
}

interface ChartData {
  chartStore: ChartStore;
  sources: RunSources;
  comparisonSources: RunSources | null;
  retryLoad: () => void;
}

const NO_DATA = { seriesByKey: {}, bucketMs: 1 };

/** Keeps a chart's data current while its screen is live. The calling component must be an observer. */
export function useChartData({
  keys,
  view,
  includesEvents,
  run,
  comparedRun,
}: ChartDataRequest): ChartData {
  const { controllerClock, createChartStore } = useSessionStores();
  const [chartStore] = useState(createChartStore);
  const [retryCount, setRetryCount] = useState(0);
  const isScreenLive = useIsScreenLive();
  const clockStepCount = controllerClock.stepCount;
  const request = useMemo(
    () => ({ keys: keys.filter(isParameterKey), view, includesEvents, clockStepCount }),
    [keys, view, includesEvents, clockStepCount],
  );
  const startedAt = run?.startedAt;
  const comparison = useMemo(
    () => createComparison(startedAt, comparedRun),
    [startedAt, comparedRun],
  );
  useEffect(
    () => (isScreenLive ? chartStore.startUpdates(request, comparison) : undefined),
    [chartStore, comparison, isScreenLive, request, retryCount],
  );

  const hasSamples = request.keys.length < keys.length;
  const samples = useSampleSource(hasSamples ? run?.id : undefined, 0);
  const comparedSamples = useSampleSource(
    hasSamples ? comparedRun?.id : undefined,
    comparison?.offsetMs ?? 0,
  );
  const { seriesStore, comparisonStore } = chartStore;
  return {
    chartStore,
    sources: {
      parameters: { ...(seriesStore.data ?? NO_DATA), isLoaded: seriesStore.hasLoaded(request) },
      samples,
    },
    comparisonSources: comparison && {
      parameters: {
        ...(comparisonStore.data ?? NO_DATA),
        isLoaded: comparisonStore.hasLoaded(request, comparison),
      },
      samples: comparedSamples,
    },
    retryLoad: () => setRetryCount(retryCount + 1),
  };
}

function createComparison(
  startedAt: Timestamp | null | undefined,
  comparedRun: RunRecord | null,
): Comparison | null {
  if (!startedAt || !comparedRun) {
    return null;
  }
  const runRange = getRunRange(comparedRun, Date.parse(startedAt));
  return { runRange, offsetMs: Date.parse(startedAt) - runRange.fromMs };
}
