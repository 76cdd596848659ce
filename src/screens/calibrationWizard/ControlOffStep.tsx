import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Parameter } from '../../domain/parameters/parameter';
import type { ParameterChange } from '../../domain/parameters/parameterChange';
import { MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { useSessionStores } from '../shared/storeContexts';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { STEP_TEXTS } from './stepTexts';
import type { Wizard } from './useWizard';
import { WizardStep } from './WizardStep';

const SWITCH_OFF: ParameterChange = { field: 'mode', value: 'off' };

interface ControlOffStepProps {
  wizard: Wizard;
  parameter: Parameter;
  initialReferenceValue: number;
}

/** Starts the calibration before the user moves the probe, so that moving it raises no alarm. */
export const ControlOffStep = observer(function ControlOffStep({
  wizard,
  parameter,
  initialReferenceValue,
}: ControlOffStepProps) {
  const { parameterWriteStore } = useSessionStores();
  const writeRestriction = useWriteRestriction('calibrate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOff = parameter.mode === 'off';
  const isPending = parameterWriteStore.findWrite(parameter.key)?.status === 'pending';
  return (
    <WizardStep
      wizard={wizard}
      title={
        isOff
          ? `${parameter.label} control is off`
          : `Switch ${PARAMETER_TRAITS[parameter.key].noun} control off`
      }
      instruction={STEP_TEXTS.controlOff.instruction}
      restriction={isOff ? null : 'Available once control is off.'}
      onNext={() => wizard.store.startStep(initialReferenceValue).then(wizard.goToNextStep)}
    >
      <List>
        <ActionRow
          title={`Mode: ${MODE_LABELS[parameter.mode]}`}
          button={
            !isOff && (
              <Button
                label="Switch off"
                isDisabled={writeRestriction !== null}
                isBusy={isPending}
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        />
      </List>

      {isSheetOpen && (
        <ParameterChangeSheet
          parameter={parameter}
          change={SWITCH_OFF}

          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </WizardStep>
  );
});
