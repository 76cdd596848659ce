import { observer } from 'mobx-react-lite';

import { formatWriteErrorMessage } from '../../domain/errors/errorMessage';
import { combineFields } from '../../domain/input/formResult';
import { parseNote } from '../../domain/run/event';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { TextField } from '../../ui/TextField';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const NoteForm = observer(function NoteForm() {
  const { accountStore, eventLogStore } = useSessionStores();
  const restriction = useWriteRestriction('operator');
  const form = useForm({ note: '' }, ({ note }) => combineFields({ note: parseNote(note) }));
  const submission = useAsyncAction(async () => {
    form.submitForm();
    if (form.value) {
      await eventLogStore.addNote(form.value.note);
      form.resetForm();
    }
  });
  return (
    <Card>
      <TextField
        label="Note"
        hint="For example: Sample 3, OD600 4.2"
        autoCapitalize="sentences"
        isDisabled={!accountStore.hasRole('operator') || submission.isRunning}
        accessory={
          <Button
            label="Add"
            accessibleName="Add note"
            isDisabled={restriction !== null}
            isBusy={submission.isRunning}
            onPress={submission.runAction}
          />
        }
        {...form.bindTextField('note')}
      />
      {submission.error !== null && (
        <ErrorBanner message={formatWriteErrorMessage(submission.error)} />
      )}
      <RestrictionNote restriction={restriction} />
      <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />
    </Card>
  );
});
