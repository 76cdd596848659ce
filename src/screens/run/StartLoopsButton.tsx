import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { getSensorFaultWarning } from '../../domain/parameters/changeWarnings';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { formatField } from '../../domain/parameters/parameterChange';
import { formatLabels, MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { isContactSensor } from '../../domain/parameters/parameterTraits';
import { createDefaultTemplate, createPreparedRun } from '../../domain/setup/runSetup';
import { Button } from '../../ui/Button';
import { ChangeList } from '../../ui/ChangeList';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

/** Switches on the control loops of the prepared setup or, without one, the usual ones. */
export const StartLoopsButton = observer(function StartLoopsButton() {
  const { parameterStore, pendingSetupStore, setupStore, vesselStore } = useSessionStores();
  const restriction = useWriteRestriction('changeParameter');
  const [proposedKeys, setProposedKeys] = useState<ParameterKey[] | null>(null);
  const vessel = vesselStore.currentVessel;
  const preparedRun =
    pendingSetupStore.preparedRun ?? (vessel && createPreparedRun(createDefaultTemplate(vessel)));
  if (!preparedRun) {
    return null;
  }
  const keys = preparedRun.loopKeys.filter(
    (key) => parameterStore.findParameter(key)?.mode === 'off',
  );
  const parameters = parameterStore.parameters.filter(({ key }) => proposedKeys?.includes(key));

  return (
    <>
      {keys.length > 0 && (
        <Button
          label="Switch control loops on"
          isDisabled={restriction !== null}
          onPress={() => setProposedKeys(keys)}
        />
      )}
      {proposedKeys && (
        <ConfirmationSheet
          title="Switch these control loops on?"
          warnings={parameters.map((parameter) =>
            getSensorFaultWarning({ parameter, change: { field: 'mode', value: 'auto' } }),
          )}
          operation={setupStore.createOperation(
            { parameters: proposedKeys.map((key) => ({ key, mode: 'auto' })) },
            { setting: 'Control loops', valueText: `${formatLabels(parameters)} in Auto` },
          )}
          onClose={() => setProposedKeys(null)}
        >
          <ChangeList
            changes={parameters.map((parameter) => ({
              label: parameter.label,
              oldValue: MODE_LABELS[parameter.mode],
              newValue: isContactSensor(parameter.key)
                ? 'Auto'
                : `Auto at ${formatField(parameter, 'setpoint')}`,
            }))}
          />
          <Text>
            As in {preparedRun.name}. Calibrate first, and put the probes and the medium in the
            vessel. The substrate pumps stay off.
          </Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
