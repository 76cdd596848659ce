import type { ReactNode } from 'react';

import type { SessionScreenProps } from '../routes';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { SampleForm } from './SampleForm';

export function SampleScreen({
  route: {
    params: { runId, eventId },
  },
}: SessionScreenProps<'Sample'>): ReactNode {
  const resource = useSessionStores().runRecordStore.details.getResource(runId);
  return (
    <SessionScreen>
      <ResourceView resource={resource}>
        {(run) => <SampleForm run={run} eventId={eventId} />}
      </ResourceView>
    </SessionScreen>
  );
}
