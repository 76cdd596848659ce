import { useEffect, useState } from 'react';

import type { ChartRequest } from '../../../stores/session/chart/ChartRequest';
import type { ChartStore } from '../../../stores/session/chart/ChartStore';
import { useSessionStores } from '../storeContexts';

/** Keeps a chart's data current while `isActive`. A new `request` object reloads it. */
export function useChartStore(
  request: ChartRequest,
  isActive: boolean,
): { chartStore: ChartStore; retryLoad: () => void } {
  const [chartStore] = useState(useSessionStores().createChartStore);
  const [retryCount, setRetryCount] = useState(0);
  useEffect(
    () => (isActive ? chartStore.startUpdates(request) : undefined),
    [chartStore, isActive, request, retryCount],
  );
  return { chartStore, retryLoad: () => setRetryCount(retryCount + 1) };
}
