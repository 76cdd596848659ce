import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Run } from '../../domain/run/status';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { type RunSection, useSessionNavigation } from '../routes';
import { VesselVolumeRow } from '../shared/runs/VesselVolumeRow';
import { useSessionStores } from '../shared/storeContexts';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { EndRunSheet } from './EndRunSheet';

/** The latest run's record, the other runs, and End run. */
export const RunLinks = observer(function RunLinks({
  run,
  hasUnsentNote,
}: {
  run: Run;
  hasUnsentNote: boolean;
}) {
  const navigation = useSessionNavigation();
  const { fillPlan } = useSessionStores().forecastStore;
  const restriction = useWriteRestriction('changeRun');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = run.state === 'running';

  function openRecord(section: RunSection): void {
    if (run.id !== undefined && navigation.isFocused()) {
      navigation.navigate('RunRecord', { runId: run.id, section });
    }
  }

  return (
    <>
      <List>
        {fillPlan && <VesselVolumeRow fillPlan={fillPlan} />}
        {run.id !== undefined && isRunning && (
          <ListRow title="Samples and growth" onPress={() => openRecord('samples')} />
        )}
        {run.id !== undefined && (
          <ListRow
            title="Summary and export"
            value={isRunning ? undefined : run.name}
            onPress={() => openRecord('summary')}
          />
        )}
        <ListRow title="Earlier runs" onPress={() => navigation.navigate('Runs')} />
        {isRunning && (
          <ActionRow
            title="Culture finished?"
            button={
              <Button
                variant="destructive"
                label="End run"
                isDisabled={restriction !== null}
                onPress={() => setIsSheetOpen(true)}
              />
            }
          />
        )}
      </List>
      {isSheetOpen && (
        <EndRunSheet
          hasUnsentNote={hasUnsentNote}
          onEnded={() => openRecord('summary')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
