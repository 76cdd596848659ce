import { observer } from 'mobx-react-lite';

import type { AlarmLimit } from '../../../domain/alarms/alarmLimit';
import { describeAlarmLimit } from '../../../domain/alarms/alarmLimitForm';
import {
  getDisabledAlarmsWarning,
  listLimitWarnings,
} from '../../../domain/alarms/alarmLimitWarnings';
import type { Parameter } from '../../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../../domain/parameters/parameterTraits';
import { listChanges } from '../../../domain/settings/settingChange';
import { ChangeList } from '../../../ui/ChangeList';
import { useSessionStores } from '../storeContexts';
import { ConfirmationSheet } from './ConfirmationSheet';

interface AlarmLimitSheetProps {
  parameter: Parameter;
  savedLimit: AlarmLimit;
  newLimit: AlarmLimit;
  onApplied?: () => void;
  onClose: () => void;
}

export const AlarmLimitSheet = observer(function AlarmLimitSheet({
  parameter,
  savedLimit,
  newLimit,
  ...sheetProps
}: AlarmLimitSheetProps) {
  const { alarmLimitStore, runStore } = useSessionStores();

  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[parameter.key].noun} alarm limits?`}
      resource={alarmLimitStore.limits}
      warnings={[
        getDisabledAlarmsWarning(savedLimit, newLimit, runStore.isRunInProgress),
        ...listLimitWarnings(parameter, savedLimit, newLimit),
      ]}
      operation={alarmLimitStore.createSaveOperation(parameter, savedLimit, newLimit)}
      {...sheetProps}
    >
      <ChangeList
        changes={listChanges(
          describeAlarmLimit(savedLimit, parameter),
          describeAlarmLimit(newLimit, parameter),
        )}
      />
    </ConfirmationSheet>
  );
});
