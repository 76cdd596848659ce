import { observer } from 'mobx-react-lite';

import type { Parameter } from '../../domain/parameters/parameter';
import { getFieldRange, type NumericField } from '../../domain/parameters/parameterChange';
import { formatRange } from '../../domain/quantity';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import type { Form } from '../shared/forms/useForm';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';
import { useIsReadOnly } from '../shared/writes/useWriteRestriction';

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

export type NumericFieldForm = Form<{ number: string }, { number: number }>;

interface NumericFieldEditorProps {
  parameter: Parameter;
  field: NumericField;
  form: NumericFieldForm;
  canApply: boolean;
}

export const NumericFieldEditor = observer(function NumericFieldEditor({
  parameter,
  field,
  form,
  canApply,
}: NumericFieldEditorProps) {
  const isReadOnly = useIsReadOnly('changeParameter');
  const range = getFieldRange(parameter, field);
  const { label, buttonName, rangeNote } = FIELD_TEXT[field];

  return (
    <>
      <NumberField
        label={label}
        unit={range.unit}
        hint={`${formatRange(range)} ${rangeNote}`}
        placeholder="New value"
        isDisabled={isReadOnly}
        accessory={
          <Button
            label="Apply"
            accessibleName={buttonName}
            isDisabled={!canApply}
            onPress={form.submitForm}
          />
        }
        {...form.bindTextField('number')}
      />
      {form.submittedValue && (
        <ParameterChangeSheet
          parameter={parameter}
          change={{ field, value: form.submittedValue.number }}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        />
      )}
    </>
  );
});
