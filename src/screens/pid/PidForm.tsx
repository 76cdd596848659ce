import { observer } from 'mobx-react-lite';

import type { Parameter } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import type { PidSettings } from '../../domain/parameters/pid';
import {
  createPidDraft,
  describePid,
  getPidRanges,
  listPidWarnings,
  parsePidDraft,
  PID_LABELS,
  PID_TERMS,
  type PidTerm,
} from '../../domain/parameters/pidForm';
import { listChanges } from '../../domain/settings/settingChange';
import { Card } from '../../ui/Card';
import { ChangeList } from '../../ui/ChangeList';
import { NumberField } from '../../ui/NumberField';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

const TERM_HINTS: Record<PidTerm, string> = {
  p: 'How strongly the output reacts to a deviation. Too high makes it oscillate.',
  i: 'How quickly a lasting deviation is removed. Shorter is stronger; 0 is off.',
  d: 'Brakes fast changes, but amplifies noise. 0 is off.',
  deadband: 'Deviations smaller than this are ignored.',
};

interface PidFormProps {
  parameter: Parameter;
  savedSettings: PidSettings;
}

export const PidForm = observer(function PidForm({ parameter, savedSettings }: PidFormProps) {
  const { pidStore } = useSessionStores();
  const isReadOnly = useIsReadOnly('changePid');
  const restriction = useWriteRestriction('changePid');
  const ranges = getPidRanges(parameter);
  const form = useForm(createPidDraft(savedSettings), (draft) =>
    parsePidDraft(draft, savedSettings, ranges),
  );
  const newSettings = form.submittedValue;
  return (
    <>
      <Card>
        {PID_TERMS.map((term) => (
          <NumberField
            key={term}
            label={PID_LABELS[term]}
            unit={ranges[term].unit}
            hint={TERM_HINTS[term]}
            isDisabled={isReadOnly}
            {...form.bindTextField(term)}
          />
        ))}
      </Card>
      <SaveButton form={form} restriction={restriction} />
      {newSettings && (
        <ConfirmationSheet
          title={`Change ${PARAMETER_TRAITS[parameter.key].noun} PID?`}
          resource={pidStore.settings.getResource(parameter.key)}
          warnings={listPidWarnings(parameter, savedSettings, newSettings)}
          operation={pidStore.createSaveOperation(parameter, savedSettings, newSettings)}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        >
          <ChangeList
            changes={listChanges(
              describePid(savedSettings, ranges),
              describePid(newSettings, ranges),
            )}
          />
        </ConfirmationSheet>
      )}
    </>
  );
});
