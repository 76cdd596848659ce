import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { AddSampleButton } from '../shared/runs/AddSampleButton';
import { TimelineScreen } from '../shared/runs/TimelineScreen';
import { useSessionStores } from '../shared/storeContexts';
import { RunActions } from './RunActions';
import { RunPreparation } from './RunPreparation';

export const RunScreen = observer(function RunScreen() {
  const { runRecordStore, runStore } = useSessionStores();
  const [addedNoteCount, setAddedNoteCount] = useState(0);
  const { run, isRunInProgress } = runStore;
  // Loaded here, so that the sample form also opens during an outage.
  useReloadWhenLive(runRecordStore.latestRun);

  return (
    <TimelineScreen
      run={run}
      refreshKey={addedNoteCount}
      header={
        <>
          {isRunInProgress ? (
            <Column>
              {run?.name !== undefined && (
                <Text role="heading" variant="title">
                  {run.name}
                </Text>
              )}
              <Text color="secondaryText">{runStore.runSummary}</Text>
            </Column>
          ) : (
            <RunPreparation />
          )}
          {isRunInProgress && run?.id !== undefined && <AddSampleButton runId={run.id} />}
          <RunActions run={run} onNoteAdded={() => setAddedNoteCount((count) => count + 1)} />
        </>
      }
    />
  );
});
