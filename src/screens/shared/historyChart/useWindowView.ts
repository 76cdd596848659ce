import { useMemo } from 'react';

import { getWindowView, type TrendWindow } from '../../../domain/trend/trendSelection';
import type { TrendView } from '../../../domain/trend/trendView';
import { useSessionStores } from '../storeContexts';

/** Keeps its identity while the window and the run's times stay. The calling component must be an observer. */
export function useWindowView(trendWindow: TrendWindow): TrendView | null {
  const { startedAt = null, endedAt = null } = useSessionStores().runStore.run ?? {};
  return useMemo(
    () => getWindowView(trendWindow, { startedAt, endedAt }),
    [trendWindow, startedAt, endedAt],
  );
}
