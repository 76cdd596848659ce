import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { ParameterKey } from '../../domain/parameters/parameter';
import { formatField } from '../../domain/parameters/parameterChange';
import { formatLabels, MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { isContactSensor } from '../../domain/parameters/parameterTraits';
import { createDefaultSetup, listLoopsToStart } from '../../domain/setup/runSetup';
import { Button } from '../../ui/Button';
import { ChangeList } from '../../ui/ChangeList';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

/** Switches on the control loops of the prepared setup or, without one, the usual ones. */
export const StartLoopsButton = observer(function StartLoopsButton() {
  const { parameterStore, setupStore, vesselStore } = useSessionStores();
  const restriction = useWriteRestriction('changeParameter');
  const [confirmedKeys, setConfirmedKeys] = useState<ParameterKey[] | null>(null);
  const setup =
    setupStore.preparedSetup ??
    (vesselStore.currentVessel && createDefaultSetup(vesselStore.currentVessel));
  const keys = setup
    ? listLoopsToStart(setup, parameterStore.parameters).map(({ key }) => key)
    : [];
  const parameters = parameterStore.parameters.filter(({ key }) => confirmedKeys?.includes(key));

  return (
    <>
      {keys.length > 0 && (
        <Button
          label="Switch control loops on"
          isDisabled={restriction !== null}
          onPress={() => setConfirmedKeys(keys)}
        />
      )}
      {confirmedKeys && (
        <ConfirmationSheet
          title="Switch these control loops on?"
          warnings={parameters.map(({ label, value }) =>
            value === null ? `${label} has a sensor fault. Its control loop will not act.` : null,
          )}
          operation={setupStore.createOperation(
            { parameters: confirmedKeys.map((key) => ({ key, mode: 'auto' })) },
            { setting: 'Control loops', valueText: `${formatLabels(parameters)} in Auto` },
          )}
          onClose={() => setConfirmedKeys(null)}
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
            Calibrate first, and put the probes and the medium in the vessel. The substrate pumps
            stay off.
          </Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
