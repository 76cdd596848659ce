import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { STEP_RATE_RANGE } from '../../domain/feed/feedProfile';
import { parseRate, type RateScale, type RateUnit } from '../../domain/feed/rateInput';
import { combineFields } from '../../domain/input/formResult';
import { parseQuantity, validateQuantity } from '../../domain/input/numberInput';
import type { ParseResult } from '../../domain/input/parseResult';
import { type ControlMode, isPump, type Parameter } from '../../domain/parameters/parameter';
import {
  getEditableFields,
  getFieldRange,
  type NumericField,
  type ParameterChange,
} from '../../domain/parameters/parameterChange';
import { MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { isPumpDosing } from '../../domain/parameters/parameterState';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { RateUnitPicker } from '../shared/RateUnitPicker';
import { useSessionStores } from '../shared/storeContexts';
import { StopDoseSheet } from '../shared/writes/StopDoseSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { ModeSheet } from './ModeSheet';
import { NumericFieldEditor, type NumericFieldForm } from './NumericFieldEditor';
import { ProfileScaleEditor } from './ProfileScaleEditor';

export const ControlCard = observer(function ControlCard({ parameter }: { parameter: Parameter }) {
  const writes = useSessionStores().parameterWriteStore.listWrites(parameter.key);
  const [rateUnit, setRateUnit] = useState<RateUnit>('%');
  const rateScale = isPump(parameter)
    ? { unit: rateUnit, maxFlowMlPerHour: parameter.maxFlowMlPerHour }
    : null;
  const forms = {
    setpoint: useFieldForm(parameter, 'setpoint', rateScale),
    output: useFieldForm(parameter, 'output', rateScale),
    doseTimeSec: useFieldForm(parameter, 'doseTimeSec', null),
  };
  const [proposal, setProposal] = useState<ControlMode | 'stopDose' | null>(null);
  const closeSheet = (): void => setProposal(null);
  const isPending = writes.some(({ status }) => status === 'pending');
  const restriction =
    useWriteRestriction('changeParameter') ??
    (isPending ? 'Waiting for the controller to confirm.' : null);
  const hasWrite = (field: ParameterChange['field']): boolean =>
    writes.some(({ change }) => change.field === field);

  function selectMode(mode: ControlMode): void {
    if (mode === 'off' && isPumpDosing(parameter)) {
      setProposal('stopDose');
    } else if (mode !== parameter.mode || hasWrite('mode')) {
      // Sending the reported mode again reverses an unconfirmed change that may still be applied.
      setProposal(mode);
    }
  }

  return (
    <Card>
      <SegmentedControl
        accessibleName="Mode"
        values={PARAMETER_TRAITS[parameter.key].modes}
        labels={MODE_LABELS}
        selectedValue={parameter.mode === 'unknown' ? null : parameter.mode}
        isDisabled={restriction !== null}
        onSelect={selectMode}
      />
      {isPump(parameter) &&
        (parameter.mode === 'profile' ? (
          <ProfileScaleEditor pump={parameter} canApply={restriction === null} />
        ) : (
          <RateUnitPicker unit={rateUnit} onSelect={setRateUnit} />
        ))}
      {getEditableFields(parameter).map((field) => (
        <NumericFieldEditor
          key={field}
          parameter={parameter}
          field={field}
          form={forms[field]}
          rateScale={rateScale}
          canApply={restriction === null}
        />
      ))}
      <RestrictionNote restriction={restriction} />
      {proposal === 'stopDose' && isPump(parameter) && (
        <StopDoseSheet pump={parameter} onClose={closeSheet} />
      )}
      {proposal !== null && proposal !== 'stopDose' && (
        <ModeSheet parameter={parameter} mode={proposal} onClose={closeSheet} />
      )}
      <UnsavedEditsGuard
        hasUnsavedEdits={getEditableFields(parameter).some(
          (field) => forms[field].hasEdits && !hasWrite(field),
        )}
      />
    </Card>
  );
});

/** The field never holds the reported value, so a poll cannot overwrite what the user types. */
function useFieldForm(
  parameter: Parameter,
  field: NumericField,
  rateScale: RateScale | null,
): NumericFieldForm {
  const range = getFieldRange(parameter, field);

  function parseText(text: string): ParseResult<number> {
    if (!rateScale) {
      return parseQuantity(text, range);
    }
    const rate = parseRate(text, rateScale);
    return rate.isValid
      ? validateQuantity(rate.value, { ...range, decimalCount: STEP_RATE_RANGE.decimalCount })
      : rate;
  }

  return useForm({ number: '' }, ({ number }) => combineFields({ number: parseText(number) }));
}
