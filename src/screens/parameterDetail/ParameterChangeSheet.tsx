import type { ReactNode } from 'react';

import type { Parameter } from '../../domain/parameter';
import { formatChange, formatField, type ParameterChange } from '../../domain/parameterChange';
import { PARAMETER_TRAITS } from '../../domain/parameterTraits';
import { Text } from '../../ui/Text';
import { ValueChange } from '../../ui/ValueChange';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

interface ParameterChangeSheetProps {
  /** From the latest poll, so that the old value shows a colleague's change. */
  parameter: Parameter;
  change: ParameterChange;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ParameterChangeSheet({
  parameter,
  change,
  onConfirm,
  onClose,
}: ParameterChangeSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[parameter.key].noun} ${change.field}?`}
      requiredRole="operator"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ValueChange
        oldValue={formatField(parameter, change.field)}
        newValue={formatChange(parameter, change)}
      />
      {change.field === 'setpoint' && parameter.mode !== 'auto' && (
        <Text color="secondaryText">The setpoint has no effect until the mode is Auto.</Text>
      )}
    </ConfirmationSheet>
  );
}
