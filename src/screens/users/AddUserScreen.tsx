import { observer } from 'mobx-react-lite';

import { ROLE_LABELS } from '../../domain/users/role';
import type { NewUser } from '../../domain/users/user';
import { NAME_RULE, parseNewUser, type PasswordDraft } from '../../domain/users/userForm';
import { Card } from '../../ui/Card';
import { ChangeList } from '../../ui/ChangeList';
import { TextField } from '../../ui/TextField';
import type { SessionScreenProps } from '../routes';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { useLeaveAfterRender } from '../shared/forms/useLeaveAfterRender';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { NewPasswordFields } from './NewPasswordFields';
import { RolePicker } from './RolePicker';

const EMPTY_USER: NewUser & PasswordDraft = {
  name: '',
  password: '',
  repeatedPassword: '',
  role: 'viewer',
};

export const AddUserScreen = observer(function AddUserScreen({
  navigation,
}: SessionScreenProps<'AddUser'>) {
  const { userStore } = useSessionStores();
  const restriction = useWriteRestriction('manageUsers');
  const form = useForm(EMPTY_USER, (draft) => parseNewUser(draft, userStore.users.value ?? []));
  const newUser = form.submittedValue;

  const leaveScreen = useLeaveAfterRender(() => navigation.goBack());

  function finishAdding(): void {
    form.resetForm();
    leaveScreen();
  }

  return (
    <SessionScreen>
      <Card>
        <TextField
          label="Name"
          hint={NAME_RULE}
          autoComplete="off"
          {...form.bindTextField('name')}
        />
        <NewPasswordFields label="Password" form={form} />
      </Card>
      <RolePicker
        selectedRole={form.draft.role}
        isDisabled={false}
        onSelect={(role) => form.editDraft({ role })}
      />
      <SaveButton form={form} restriction={restriction} />
      {newUser && (
        <ConfirmationSheet
          title={`Add ${newUser.name}?`}
          operation={userStore.createAddOperation(newUser)}
          onApplied={finishAdding}
          onClose={form.cancelSubmit}
        >
          <ChangeList
            changes={[
              { label: 'Role', oldValue: 'No access', newValue: ROLE_LABELS[newUser.role] },
            ]}
          />
        </ConfirmationSheet>
      )}
    </SessionScreen>
  );
});
