import { useEffect, useMemo } from 'react';

import type { TimelineQuery, TimelineStore } from '../../../stores/session/runs/TimelineStore';
import { useIsScreenLive } from '../loading/useIsScreenLive';
import { useSessionStores } from '../storeContexts';

/**
 * Keeps a timeline current while the screen is live. A change of `refreshKey` fetches new events
 * immediately. The calling component must be an observer.
 */
export function useTimeline({ from, to, kind }: TimelineQuery, refreshKey?: number): TimelineStore {
  const { controllerClock, createTimelineStore, runStore } = useSessionStores();
  const store = useMemo(
    () => createTimelineStore({ from, to, kind }),
    [createTimelineStore, from, to, kind],
  );
  const isScreenLive = useIsScreenLive();
  const { refreshIndex } = controllerClock;
  const { settingsVersion } = runStore;
  useEffect(() => store.startUpdates(), [store]);
  useEffect(() => {
    if (isScreenLive && to === undefined) {
      void store.resumeLoading();
      void store.loadNewEvents();
    }
  }, [isScreenLive, refreshIndex, refreshKey, settingsVersion, store, to]);
  return store;
}
