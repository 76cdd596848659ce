import { reaction } from 'mobx';
import { useEffect } from 'react';

import type { Resource } from '../../../stores/loading/Resource';
import { useSessionStores } from '../storeContexts';
import { useIsScreenLive } from './useIsScreenLive';

/**
 * Keeps `resource` current while the screen has focus and live data. With `isVolatile`, it also
 * changes without a new settings version. The calling component must be an observer.
 */
export function useReloadWhenLive<Value>(
  resource: Resource<Value> | null,
  isVolatile = false,
): void {
  const { controllerClock, runStore } = useSessionStores();
  const isScreenLive = useIsScreenLive();

  useEffect(() => {
    if (!isScreenLive || !resource) {
      return;
    }
    void resource.loadValue();
    return reaction(
      () => ({ version: runStore.settingsVersion, refreshIndex: controllerClock.refreshIndex }),
      ({ version }, previous) => {
        const isRefreshDue = (isVolatile || resource.error !== null) && !resource.isLoading;
        if (version !== previous.version || isRefreshDue) {
          void resource.refreshValue();
        }
      },
    );
  }, [controllerClock, isScreenLive, isVolatile, resource, runStore]);
}
