import { observer } from 'mobx-react-lite';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import {
  createAlarmLimitDraft,
  describeAlarmLimit,
  parseAlarmLimitDraft,
} from '../../domain/alarms/alarmLimitForm';
import { getDisabledAlarmsWarning } from '../../domain/parameters/changeWarnings';
import type { Parameter } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { listChanges } from '../../domain/settings/settingChange';
import { ChangeList } from '../../ui/ChangeList';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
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
  const { alarmLimitStore, runStore } = useSessionStores();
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
        <ConfirmationSheet
          title={`Change ${PARAMETER_TRAITS[parameter.key].noun} alarm limits?`}
          resource={alarmLimitStore.limits}
          warnings={[getDisabledAlarmsWarning(savedLimit, newLimit, runStore.isRunInProgress)]}
          operation={alarmLimitStore.createSaveOperation(parameter, savedLimit, newLimit)}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        >
          <ChangeList
            changes={listChanges(
              describeAlarmLimit(savedLimit, parameter),
              describeAlarmLimit(newLimit, parameter),
            )}
          />
        </ConfirmationSheet>
      )}
    </>
  );
});
