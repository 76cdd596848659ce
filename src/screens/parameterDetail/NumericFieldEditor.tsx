import { type ReactNode, useState } from 'react';

import { parseQuantity } from '../../domain/input/numberInput';
import { getInputError } from '../../domain/input/parseResult';
import type { Parameter } from '../../domain/parameters/parameter';
import {
  getFieldRange,
  type NumericField,
  type ParameterChange,
} from '../../domain/parameters/parameterChange';
import { formatRange } from '../../domain/quantity';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';

const FIELD_TEXT: Record<NumericField, { label: string; buttonName: string; rangeNote: string }> = {
  setpoint: { label: 'Setpoint', buttonName: 'Apply', rangeNote: 'for this vessel' },
  doseTimeSec: {
    label: 'Dose time',
    buttonName: 'Apply',
    rangeNote: 'of pumping when the sensor has contact',
  },
  output: {
    label: 'Manual output',
    buttonName: 'Apply output',
    rangeNote: 'of full output',
  },
};

interface NumericFieldEditorProps {
  parameter: Parameter;
  field: NumericField;
  text: string;
  isReadOnly: boolean;
  canApply: boolean;
  onChangeText: (text: string) => void;
  /** Called only with a valid change. */
  onApply: (change: ParameterChange) => void;
}

/** The field never holds the reported value, so a poll cannot overwrite what the user types. */
export function NumericFieldEditor({
  parameter,
  field,
  text,
  isReadOnly,
  canApply,
  onChangeText,
  onApply,
}: NumericFieldEditorProps): ReactNode {
  const [error, setError] = useState<string | null>(null);
  const range = getFieldRange(parameter, field);
  const { label, buttonName, rangeNote } = FIELD_TEXT[field];

  function editText(newText: string): void {
    setError(null);
    onChangeText(newText);
  }

  function applyText(): void {
    const result = parseQuantity(text, range);
    setError(getInputError(result));
    if (result.isValid) {
      onApply({ field, value: result.value });
    }
  }

  return (
    <NumberField
      label={label}
      unit={range.unit}
      hint={`${formatRange(range)} ${rangeNote}`}
      placeholder="New value"
      value={text}
      error={error}
      isDisabled={isReadOnly}
      onChangeText={editText}
      accessory={
        <Button
          label="Apply"
          accessibleName={buttonName}
          isDisabled={!canApply}
          onPress={applyText}
        />
      }
    />
  );
}
