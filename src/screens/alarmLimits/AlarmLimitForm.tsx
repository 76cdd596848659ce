import { observer } from 'mobx-react-lite';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import { createAlarmLimitDraft, parseAlarmLimitDraft } from '../../domain/alarms/alarmLimitForm';
import type { Parameter } from '../../domain/parameters/parameter';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { AlarmLimitSheet } from '../shared/writes/AlarmLimitSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { AlarmLimitFields } from './AlarmLimitFields';

interface AlarmLimitFormProps {
  parameter: Parameter;
  savedLimit: AlarmLimit;
}

export const AlarmLimitForm = observer(function AlarmLimitForm({
  parameter,
  savedLimit,
}: AlarmLimitFormProps) {
  const isReadOnly = useIsReadOnly('changeAlarmLimits');
  const restriction = useWriteRestriction('changeAlarmLimits');
  const form = useForm(createAlarmLimitDraft(savedLimit, parameter), (draft) =>
    parseAlarmLimitDraft(draft, savedLimit, parameter),
  );
  const newLimit = form.submittedValue;
  return (
    <>
      <AlarmLimitFields parameter={parameter} form={form} isDisabled={isReadOnly} />
      <SaveButton form={form} restriction={restriction} />
      {newLimit && (
        <AlarmLimitSheet
          parameter={parameter}
          savedLimit={savedLimit}
          newLimit={newLimit}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        />
      )}
    </>
  );
});
