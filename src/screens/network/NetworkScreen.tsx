import type { ReactNode } from 'react';

import { ResourceView } from '../shared/ResourceView';
import { SessionScreen } from '../shared/SessionScreen';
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
