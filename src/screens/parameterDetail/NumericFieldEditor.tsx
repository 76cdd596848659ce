import { observer } from 'mobx-react-lite';

import { formatOtherUnit, getRateRange, type RateScale } from '../../domain/feed/rateInput';
import type { Parameter } from '../../domain/parameters/parameter';
import { getFieldRange, type NumericField } from '../../domain/parameters/parameterChange';
import { formatRange } from '../../domain/quantity';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import type { Form } from '../shared/forms/useForm';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';
import { useIsReadOnly } from '../shared/writes/useWriteRestriction';
import { SetpointSheet } from './SetpointSheet';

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
  /** Null unless `parameter` is a pump. */
  rateScale: RateScale | null;
  canApply: boolean;
}

export const NumericFieldEditor = observer(function NumericFieldEditor({
  parameter,
  field,
  form,
  rateScale,
  canApply,
}: NumericFieldEditorProps) {
  const isReadOnly = useIsReadOnly('changeParameter');
  const otherUnitText = rateScale && formatOtherUnit(form.draft.number, rateScale);
  const range = rateScale ? getRateRange(rateScale) : getFieldRange(parameter, field);
  const { label, buttonName, rangeNote } = FIELD_TEXT[field];

  return (
    <>
      <NumberField
        label={label}
        unit={range.unit}
        hint={
          otherUnitText ??
          `${formatRange(rateScale ? { ...range, decimalCount: 1 } : range)} ${rangeNote}`
        }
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
      {form.submittedValue && field === 'setpoint' && (
        <SetpointSheet
          parameter={parameter}
          setpoint={form.submittedValue.number}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        />
      )}
      {form.submittedValue && field !== 'setpoint' && (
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
