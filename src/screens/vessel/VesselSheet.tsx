import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { formatLabels } from '../../domain/parameters/parameterFormat';
import type { Vessel } from '../../domain/settings/vessel';
import { listVesselChanges } from '../../domain/settings/vesselChange';
import { createDefaultSetup, listSetupChanges } from '../../domain/setup/runSetup';
import { Banner } from '../../ui/Banner';
import { ChangeList } from '../../ui/ChangeList';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { List } from '../../ui/List';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';

export const VesselSheet = observer(function VesselSheet({
  vessel,
  onClose,
}: {
  vessel: Vessel;
  onClose: () => void;
}) {
  const { alarmLimitStore, parameterStore, runStore, setupStore, vesselStore } = useSessionStores();
  const runningLabels = formatLabels(parameterStore.runningParameters);
  // The consent covers the named control loops only, so it expires if another user starts another.
  const [consentedLabels, setConsentedLabels] = useState('');
  const hasRunningLoops = runningLabels !== '';
  const stopLoops = hasRunningLoops && consentedLabels === runningLabels;
  const vesselChange = {
    label: 'Vessel',
    oldValue: vesselStore.currentVessel?.label ?? 'Unknown',
    newValue: vessel.label,
  };
  return (
    <ConfirmationSheet
      title="Change the culture vessel?"
      resource={vesselStore.selection}
      warningResources={[alarmLimitStore.limits]}
      warnings={[
        runStore.isRunInProgress
          ? 'A run is in progress. It goes on without control until you switch each control loop on again.'
          : null,
      ]}
      restriction={
        hasRunningLoops && !stopLoops ? 'Available once you agree to stop the control loops.' : null
      }
      operation={vesselStore.createSelectOperation(vessel, { stopLoops })}
      onClose={onClose}
    >
      <ChangeList
        changes={[
          vesselChange,
          ...listVesselChanges(parameterStore.parameters, vessel),
          ...listSetupChanges(
            { alarmLimits: createDefaultSetup(vessel).alarmLimits },
            setupStore.state,
          ),
        ]}
      />

      {hasRunningLoops && (
        <Banner severity="warning" title="Control loops are running.">
          <List>
            <CheckboxRow
              title={`Stop ${runningLabels}`}
              isChecked={stopLoops}
              restriction={null}
              onToggle={() => setConsentedLabels(stopLoops ? '' : runningLabels)}
            />
          </List>
        </Banner>
      )}
    </ConfirmationSheet>
  );
});
