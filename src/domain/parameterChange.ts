import type { ControlMode, Parameter } from './parameter';
import { MODE_LABELS } from './parameterFormat';
import { getValueFormat, isContactSensor, OUTPUT_RANGE } from './parameterTraits';
import { formatQuantity, type QuantityRange } from './quantity';

export type NumericField = 'setpoint' | 'output';

/** A new value for one writable field of a parameter. */
export type ParameterChange =
  { field: NumericField; value: number } | { field: 'mode'; value: ControlMode };

/** A change that was sent and that the controller has not reported back. */
export interface ParameterWrite {
  change: ParameterChange;
  /** `unconfirmed` once the echo timeout has passed. */
  status: 'pending' | 'unconfirmed';
}

export function getEditableFields({ key, mode }: Parameter): NumericField[] {
  if (isContactSensor(key)) {
    return [];
  }
  return mode === 'manual' ? ['output', 'setpoint'] : ['setpoint'];
}

export function getFieldRange(parameter: Parameter, field: NumericField): QuantityRange {
  switch (field) {
    case 'setpoint':
      return { ...getValueFormat(parameter), min: parameter.min, max: parameter.max };
    case 'output':
      return OUTPUT_RANGE;
  }
}

/** Formats the value that the controller reports for `field`. */
export function formatField(parameter: Parameter, field: ParameterChange['field']): string {
  return field === 'mode'
    ? MODE_LABELS[parameter.mode]
    : formatQuantity(parameter[field], getFieldRange(parameter, field));
}

export function formatChange(parameter: Parameter, { field, value }: ParameterChange): string {
  return formatField({ ...parameter, [field]: value }, field);
}

/** Compares as displayed, because a controller may echo 7.1 as the float32 7.099999904. */
export function isChangeApplied(parameter: Parameter, change: ParameterChange): boolean {
  return formatField(parameter, change.field) === formatChange(parameter, change);
}
