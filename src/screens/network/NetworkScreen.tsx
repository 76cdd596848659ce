import type { ReactNode } from 'react';

import { SessionScreen } from '../shared/layout/SessionScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { NetworkForm } from './NetworkForm';

export function NetworkScreen(): ReactNode {
  const { networkStore } = useSessionStores();
  return (
    <SessionScreen>
      <ResourceView resource={networkStore.config}>
        {(config) => <NetworkForm savedConfig={config} />}
      </ResourceView>
    </SessionScreen>
  );
}
