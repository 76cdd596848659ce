import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { RunRecord } from '../../domain/run/runRecord';
import { findVessel } from '../../domain/settings/vessel';
import {
  createDefaultTemplate,
  createPreparedRun,
  createSetupChange,
  listSetupChanges,
  type RunTemplate,
} from '../../domain/setup/runSetup';
import { ChangeList } from '../../ui/ChangeList';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { useLeaveAfterRender } from '../shared/forms/useLeaveAfterRender';
import { ResourceGroupStatus } from '../shared/loading/ResourceGroupStatus';
import { RunListScreen } from '../shared/runs/RunListScreen';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';

export const PrepareRunScreen = observer(function PrepareRunScreen({
  navigation,
}: SessionScreenProps<'PrepareRun'>) {
  const { pendingSetupStore, runStore, setupStore, vesselStore } = useSessionStores();
  const [selection, setSelection] = useState<RunTemplate | null>(null);
  const openChecklist = useLeaveAfterRender(() => navigation.popTo('Run'));
  const vessel = vesselStore.currentVessel;
  const resources = [vesselStore.selection, ...setupStore.resources];
  const change = selection && {
    vesselId: selection.vesselId,
    ...createSetupChange(selection.setup, setupStore.state),
  };

  function getRestriction({ vesselId }: RunRecord): string | null {
    return vesselId === vesselStore.selection.value?.currentVesselId
      ? null
      : `Needs another vessel: ${findVessel(vesselId)?.label ?? vesselId}`;
  }

  return (
    <>
      <RunListScreen
        getRestriction={vesselStore.selection.value ? getRestriction : undefined}
        onSelect={setSelection}
        header={
          <>
            <Text color="secondaryText">
              Choose the setpoints, alarm limits and feed profiles to start from. You will see every
              change first.
            </Text>
            <ResourceGroupStatus resources={resources} />
            <List>
              <ListRow
                title="Vessel"
                value={vessel?.label}
                onPress={() => navigation.navigate('Vessel')}
              />
              {vessel && (
                <ListRow
                  title="This vessel’s defaults"
                  onPress={() => setSelection(createDefaultTemplate(vessel))}
                />
              )}
            </List>
            <SectionTitle title="Repeat an earlier run" />
          </>
        }
      />
      {change && resources.every(({ value }) => value !== null) && (
        <ConfirmationSheet
          title={`Set up as ${selection.name}?`}
          operation={setupStore.createOperation(change, {
            setting: 'Setup',
            valueText: selection.name,
          })}
          restriction={runStore.isRunInProgress ? 'A run is in progress.' : null}
          onApplied={() => {
            pendingSetupStore.setPreparedRun(createPreparedRun(selection));
            openChecklist();
          }}
          onClose={() => setSelection(null)}
        >
          <ChangeList changes={listSetupChanges(change, setupStore.state)} />
          <Text color="secondaryText">No control loop is switched on yet.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
