import { useEffect } from 'react';

import type { Resource } from '../../../stores/loading/Resource';
import { useIsScreenLive } from './useIsScreenLive';

/** Loads `resource` on focus, after a reconnect and on return from the background. */
export function useReloadWhenLive<Value>(resource: Resource<Value> | null): void {
  const isScreenLive = useIsScreenLive();
  useEffect(() => {
    if (isScreenLive) {
      void resource?.loadValue();
    }
  }, [isScreenLive, resource]);
}
