import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';

import type { Resource } from '../../../stores/loading/Resource';
import { LoadStatus } from '../loading/LoadStatus';
import { useSessionStores } from '../storeContexts';

/** Reloads `resource` before a sheet's first frame, and again after a reconnect. */
export const SheetResourceStatus = observer(function SheetResourceStatus({
  resource,
}: {
  resource: Resource<unknown>;
}) {
  const { isLive } = useSessionStores().connectionStore;
  useLayoutEffect(() => {
    if (isLive) {
      void resource.loadValue();
    }
  }, [isLive, resource]);
  return (
    <LoadStatus
      isIncomplete={false}
      error={resource.error}
      onRetry={() => void resource.loadValue()}
    />
  );
});
