import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { TextField } from '../../ui/TextField';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import type { Form } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { useWrite } from '../shared/writes/useWrite';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const NoteForm = observer(function NoteForm({
  form,
  onAdded,
}: {
  form: Form<{ note: string }, { note: string }>;
  onAdded: () => void;
}) {
  const { accountStore, runRecordStore } = useSessionStores();
  const restriction = useWriteRestriction('addEvent');

  const isReadOnly = useIsReadOnly('addEvent');
  const { sendWrite, isSending } = useWrite();

  function addNote(): void {
    form.submitForm();
    if (form.value) {
      sendWrite(
        runRecordStore.createNoteOperation(form.value.note, accountStore.session.userName),
        () => {
          form.resetForm();
          onAdded();
        },
      );
    }
  }
  return (
    <Card>
      <TextField
        label="Note"
        hint="For example: Induced with 0.5 mM IPTG"
        multiline
        autoCapitalize="sentences"
        isDisabled={isReadOnly || isSending}
        accessory={
          <Button
            label="Add"
            accessibleName="Add note"
            isDisabled={restriction !== null}
            isBusy={isSending}
            onPress={addNote}
          />
        }
        {...form.bindTextField('note')}
      />

      <RestrictionNote restriction={restriction} />
      <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />
    </Card>
  );
});
