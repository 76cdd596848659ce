import { useEffect, useState } from 'react';

import type { ParameterKey } from '../../../domain/parameter';
import type { TrendView } from '../../../domain/trendView';
import type { ChartStore } from '../../../stores/ChartStore';
import { useSessionStores } from '../storeContexts';

/** Keeps a chart's data current while `isActive`. A new `keys` or `view` object reloads it. */
export function useChartStore(
  keys: readonly ParameterKey[],
  view: TrendView,
  isActive: boolean,
): { chartStore: ChartStore; retryLoad: () => void } {
  const [chartStore] = useState(useSessionStores().createChartStore);
  const [retryCount, setRetryCount] = useState(0);
  useEffect(
    () => (isActive ? chartStore.startUpdates(keys, view) : undefined),
    [chartStore, isActive, keys, retryCount, view],
  );
  return { chartStore, retryLoad: () => setRetryCount(retryCount + 1) };
}
