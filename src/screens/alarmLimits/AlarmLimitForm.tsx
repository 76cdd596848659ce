import { observer } from 'mobx-react-lite';

import type { AlarmLimit } from '../../domain/alarmLimit';
import {
  createAlarmLimitDraft,
  describeAlarmLimit,
  parseAlarmLimitDraft,
} from '../../domain/alarmLimitForm';
import { getDisabledAlarmsWarning } from '../../domain/changeWarnings';
import type { Parameter } from '../../domain/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameterTraits';
import { listChanges } from '../../domain/settingChange';
import { ChangeList } from '../../ui/ChangeList';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { SaveButton } from '../shared/SaveButton';
import { useSessionStores } from '../shared/storeContexts';
import { useForm } from '../shared/useForm';
import { useWriteRestriction } from '../shared/useWriteRestriction';
import { AlarmLimitFields } from './AlarmLimitFields';

interface AlarmLimitFormProps {
  parameter: Parameter;
  savedLimit: AlarmLimit;
}

export const AlarmLimitForm = observer(function AlarmLimitForm({
  parameter,
  savedLimit,
}: AlarmLimitFormProps) {
  const { alarmLimitStore, connectionStore } = useSessionStores();
  const restriction = useWriteRestriction('operator');
  const form = useForm(createAlarmLimitDraft(savedLimit), (draft) =>
    parseAlarmLimitDraft(draft, savedLimit, parameter),
  );
  const newLimit = form.submittedValue;
  return (
    <>
      <AlarmLimitFields parameter={parameter} form={form} isDisabled={restriction !== null} />
      <SaveButton form={form} restriction={restriction} />
      {newLimit && (
        <ConfirmationSheet
          title={`Change ${PARAMETER_TRAITS[parameter.key].noun} alarm limits?`}
          requiredRole="operator"
          resource={alarmLimitStore.limits}
          warnings={[
            getDisabledAlarmsWarning(savedLimit, newLimit, connectionStore.isRunInProgress),
          ]}
          onConfirm={() => alarmLimitStore.saveLimit(newLimit).then(form.resetForm)}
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
