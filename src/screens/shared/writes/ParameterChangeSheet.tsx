import { observer } from 'mobx-react-lite';

import { describeChangeEffect } from '../../../domain/parameters/changeEffect';
import { activatesSetpoint, listChangeWarnings } from '../../../domain/parameters/changeWarnings';
import { isPump, type Parameter } from '../../../domain/parameters/parameter';
import {
  FIELD_NOUNS,
  formatChange,
  formatField,
  type ParameterChange,
} from '../../../domain/parameters/parameterChange';
import { PARAMETER_TRAITS } from '../../../domain/parameters/parameterTraits';
import { Text } from '../../../ui/Text';
import { ValueChange } from '../../../ui/ValueChange';
import { useSessionStores } from '../storeContexts';
import { ConfirmationSheet } from './ConfirmationSheet';

interface ParameterChangeSheetProps {
  /** From the latest poll, so that the old value shows another user's change. */
  parameter: Parameter;
  change: ParameterChange;
  onApplied?: () => void;
  onClose: () => void;
}

export const ParameterChangeSheet = observer(function ParameterChangeSheet({
  parameter,
  change,
  onApplied,
  onClose,
}: ParameterChangeSheetProps) {
  const { alarmLimitStore, feedStore, parameterStore, parameterWriteStore, runStore, vesselStore } =
    useSessionStores();
  const profile =
    isPump(parameter) && change.value === 'profile'
      ? feedStore.profiles.getResource(parameter.key)
      : undefined;
  const profileSteps = profile?.value?.steps;
  const effect = describeChangeEffect(parameter, change, profileSteps ?? []);
  const warnings = listChangeWarnings({
    parameter,
    change,
    isRunInProgress: runStore.isRunInProgress,
    oxygenMode: parameterStore.findParameter('DO')?.mode,
    alarmLimit: alarmLimitStore.findLimit(parameter.key),
    vessel: vesselStore.currentVessel,
    profileSteps: profileSteps ?? [],
  });
  // Only what this change's warnings need, so that switching off never waits for a request.
  const warningResources = [
    activatesSetpoint(parameter, change) ? alarmLimitStore.limits : undefined,
    isPump(parameter) && change.value !== 'off' ? vesselStore.selection : undefined,
  ].filter((resource) => resource !== undefined);
  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[parameter.key].noun} ${FIELD_NOUNS[change.field]}?`}
      resource={profile}
      warningResources={warningResources}
      warnings={warnings}
      restriction={profileSteps?.length === 0 ? 'Save a feed profile first.' : null}
      operation={parameterWriteStore.createChangeOperation(parameter, change)}
      onApplied={onApplied}
      onClose={onClose}
    >
      <ValueChange
        oldValue={formatField(parameter, change.field)}
        newValue={formatChange(parameter, change)}
      />
      {effect !== null && <Text color="secondaryText">{effect}</Text>}
    </ConfirmationSheet>
  );
});
