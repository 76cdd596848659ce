import { formatExactQuantity, formatQuantity, type QuantityRange } from '../quantity';
import { type ControlMode, isPump, type Parameter } from './parameter';
import { MODE_LABELS } from './parameterFormat';
import { getCommandedValue } from './parameterState';
import { getOutputRange, getValueFormat, isContactSensor } from './parameterTraits';

export type NumericField = 'setpoint' | 'output' | 'doseTimeSec';

/** A new value for one writable field of a parameter. */
export type ParameterChange =
  { field: NumericField; value: number } | { field: 'mode'; value: ControlMode };

/** A change that was sent and that the controller has not reported back. */
export interface ParameterWrite {
  change: ParameterChange;
  status: 'pending' | 'unknown' | 'notApplied';
}

export const FIELD_NOUNS: Record<ParameterChange['field'], string> = {
  setpoint: 'setpoint',
  output: 'output',
  doseTimeSec: 'dose time',
  mode: 'mode',
};

const DOSE_TIME_RANGE: QuantityRange = { min: 1, max: 60, decimalCount: 0, unit: 's' };

export function getEditableFields({ key, mode }: Parameter): NumericField[] {
  if (isContactSensor(key)) {
    return ['doseTimeSec'];
  }
  if (mode === 'profile') {
    return [];
  }
  return mode === 'manual' ? ['output', 'setpoint'] : ['setpoint'];
}

export function getFieldRange(parameter: Parameter, field: NumericField): QuantityRange {
  switch (field) {
    case 'setpoint':
      return { ...getValueFormat(parameter), min: parameter.min, max: parameter.max };
    case 'output':
      return getOutputRange(parameter.key);
    case 'doseTimeSec':
      return DOSE_TIME_RANGE;
  }
}

export function applyChange(parameter: Parameter, { field, value }: ParameterChange): Parameter {
  return { ...parameter, [field]: value, ...(field === 'output' && { manualOutput: value }) };
}

/** Formats the value that the controller reports for `field`. */
export function formatField(parameter: Parameter, field: ParameterChange['field']): string {
  if (field === 'mode') {
    return MODE_LABELS[parameter.mode];
  }
  const value = getFieldValue(parameter, field);
  // A pump's rate that was typed in mL/h can have a further decimal.
  const formatValue = isPump(parameter) ? formatExactQuantity : formatQuantity;
  return value === undefined ? 'None' : formatValue(value, getFieldRange(parameter, field));
}

export function formatChange(parameter: Parameter, change: ParameterChange): string {
  return formatField(applyChange(parameter, change), change.field);
}

export function getFieldValue<Field extends ParameterChange['field']>(
  parameter: Parameter,
  field: Field,
): Parameter[Field] {
  return { ...parameter, output: parameter.manualOutput ?? parameter.output }[field];
}

/** Returns whether `change` switches a control loop off or stops a pump. */
export function isStoppingChange(parameter: Parameter, change: ParameterChange): boolean {
  return (
    change.value === 'off' ||
    (isPump(parameter) &&
      getCommandedValue(parameter) > 0 &&
      getCommandedValue(applyChange(parameter, change)) === 0)
  );
}
