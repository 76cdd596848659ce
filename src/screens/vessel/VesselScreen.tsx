import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { type Vessel, VESSELS } from '../../domain/settings/vessel';
import { List } from '../../ui/List';
import { RadioRow } from '../../ui/RadioRow';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { VesselSheet } from './VesselSheet';

export const VesselScreen = observer(function VesselScreen() {
  const { vesselStore } = useSessionStores();
  const restriction = useWriteRestriction('changeVessel');
  const [newVessel, setNewVessel] = useState<Vessel | null>(null);
  return (
    <SessionScreen>
      <Text color="secondaryText">
        The vessel sets the range and the default setpoint of each parameter.
      </Text>
      <ResourceView resource={vesselStore.selection}>
        {({ currentVesselId }) => (
          <List>
            {VESSELS.map((vessel) => (
              <RadioRow
                key={vessel.id}
                title={vessel.label}
                isSelected={vessel.id === currentVesselId}
                isDisabled={restriction !== null}
                onSelect={() => setNewVessel(vessel.id === currentVesselId ? null : vessel)}
              />
            ))}
          </List>
        )}
      </ResourceView>
      <RestrictionNote restriction={restriction} />
      {newVessel && <VesselSheet vessel={newVessel} onClose={() => setNewVessel(null)} />}
    </SessionScreen>
  );
});
