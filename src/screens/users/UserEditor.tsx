import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { combineFields } from '../../domain/input/formResult';
import type { ControllerUser } from '../../domain/users/user';
import type { UserAction } from '../../domain/users/userAction';
import { parsePasswordFields } from '../../domain/users/userForm';
import { ActionRow } from '../../ui/ActionRow';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { NewPasswordFields } from './NewPasswordFields';
import { RolePicker } from './RolePicker';
import { UserActionSheet } from './UserActionSheet';

export const UserEditor = observer(function UserEditor({ user }: { user: ControllerUser }) {
  const restriction = useWriteRestriction('manageUsers');
  const isDisabled = restriction !== null;
  const [action, setAction] = useState<UserAction | null>(null);
  const passwordForm = useForm({ password: '', repeatedPassword: '' }, (draft) =>
    combineFields(parsePasswordFields(draft)),
  );
  const [isPasswordReset, setIsPasswordReset] = useState(false);

  function finishReset(): void {
    passwordForm.resetForm();
    setIsPasswordReset(true);
  }
  return (
    <>
      <RestrictionNote restriction={restriction} />
      {user.locked && (
        <Banner severity="warning" title="Locked after five wrong passwords">
          <Button
            label="Unlock"
            isDisabled={isDisabled}
            onPress={() => setAction({ locked: false })}
          />
        </Banner>
      )}
      <RolePicker
        selectedRole={user.role}
        isDisabled={isDisabled}
        onSelect={(role) => setAction(role === user.role ? null : { role })}
      />
      <Card>
        <NewPasswordFields label="New password" form={passwordForm} />
        <Button
          variant="secondary"
          label="Reset password"
          isDisabled={isDisabled}
          onPress={passwordForm.submitForm}
        />
      </Card>
      {isPasswordReset && !passwordForm.hasEdits && (
        <List>
          <ActionRow
            title="The password was reset"
            warning={user.locked ? 'The account is still locked' : undefined}
            button={
              user.locked && (
                <Button
                  label="Unlock now"
                  isDisabled={isDisabled}
                  onPress={() => setAction({ locked: false })}
                />
              )
            }
          />
        </List>
      )}
      <Button
        variant="destructive"
        label="Delete user"
        isDisabled={isDisabled}
        onPress={() => setAction({ isDeletion: true })}
      />
      <UnsavedEditsGuard hasUnsavedEdits={passwordForm.hasEdits} />
      {action && <UserActionSheet user={user} action={action} onClose={() => setAction(null)} />}
      {passwordForm.submittedValue && (
        <UserActionSheet
          user={user}
          action={{ password: passwordForm.submittedValue.password }}
          onSaved={finishReset}
          onClose={passwordForm.cancelSubmit}
        />
      )}
    </>
  );
});
