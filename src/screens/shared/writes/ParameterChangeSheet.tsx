import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { AlarmLimit } from '../../../domain/alarms/alarmLimit';
import { describeChangeEffect } from '../../../domain/parameters/changeEffect';
import { activatesSetpoint, listChangeWarnings } from '../../../domain/parameters/changeWarnings';
import { isPump, type Parameter } from '../../../domain/parameters/parameter';
import {
  applyChange,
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
  /** A choice that the sheet offers, and that is sent together with `change`. */
  option?: ChangeOption;
  onApplied?: () => void;
  onClose: () => void;
}

export interface ChangeOption {
  element: ReactNode;
  /** Null if the choice adds nothing to the change. */
  addition: { alarmLimit?: AlarmLimit; profileElapsedSec?: number } | null;
  /** Why the change cannot be confirmed yet. */
  restriction?: string | null;
}

export const ParameterChangeSheet = observer(function ParameterChangeSheet({
  parameter,
  change,
  option,
  ...sheetProps
}: ParameterChangeSheetProps) {
  const {
    alarmLimitStore,
    feedStore,
    forecastStore,
    parameterStore,
    parameterWriteStore,
    runStore,
    setupStore,
    vesselStore,
  } = useSessionStores();
  const { key } = parameter;
  const { alarmLimit, ...addedFields } = option?.addition ?? {};
  const changed = applyChange({ ...parameter, ...addedFields }, change);
  const profile =
    isPump(parameter) && change.value === 'profile'
      ? feedStore.profiles.getResource(parameter.key)
      : undefined;
  const steps = profile?.value?.steps ?? [];
  const effect = describeChangeEffect({ ...parameter, ...addedFields }, change, steps);
  const warnings = listChangeWarnings({
    parameter,
    change,
    isRunInProgress: runStore.isRunInProgress,
    oxygenMode: parameterStore.findParameter('DO')?.mode,
    alarmLimit: alarmLimit ?? alarmLimitStore.findLimit(key),
  });
  // Only what this change's warnings need, so that switching off never waits for a request.
  const warningResources = [
    activatesSetpoint(parameter, change) ? alarmLimitStore.limits : undefined,
    isPump(parameter) && change.value !== 'off' ? vesselStore.selection : undefined,
  ].filter((resource) => resource !== undefined);
  const operation = parameterWriteStore.createChangeOperation(parameter, change);
  const setupChange = {
    parameters: [{ key, [change.field]: change.value, ...addedFields }],
    alarmLimits: alarmLimit && [alarmLimit],
  };

  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[key].noun} ${FIELD_NOUNS[change.field]}?`}
      resource={profile}
      warningResources={warningResources}
      warnings={[
        ...warnings,
        isPump(changed) ? forecastStore.getOverfillWarning({ pump: changed, steps }) : null,
      ]}
      restriction={
        profile && steps.length === 0 ? 'Save a feed profile first.' : option?.restriction
      }
      operation={option?.addition ? setupStore.createOperation(setupChange, operation) : operation}
      {...sheetProps}
    >
      <ValueChange
        oldValue={formatField(parameter, change.field)}
        newValue={formatChange(parameter, change)}
      />
      {option?.element}
      {effect !== null && !option?.restriction && <Text color="secondaryText">{effect}</Text>}
    </ConfirmationSheet>
  );
});
