import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { combineFields } from '../../domain/input/formResult';
import type { ControllerUser } from '../../domain/users/user';
import { parsePassword, PASSWORD_RULE } from '../../domain/users/userForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PasswordField } from '../../ui/PasswordField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { RolePicker } from './RolePicker';
import { type UserAction, UserActionSheet } from './UserActionSheet';

export const UserEditor = observer(function UserEditor({ user }: { user: ControllerUser }) {
  const restriction = useWriteRestriction('admin');
  const isDisabled = restriction !== null;
  const [action, setAction] = useState<UserAction | null>(null);
  const passwordForm = useForm({ password: '' }, ({ password }) =>
    combineFields({ password: parsePassword(password) }),
  );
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
        <PasswordField
          label="New password"
          hint={PASSWORD_RULE}
          autoComplete="new-password"
          {...passwordForm.bindTextField('password')}
        />
        <Button
          variant="secondary"
          label="Reset password"
          isDisabled={isDisabled}
          onPress={passwordForm.submitForm}
        />
      </Card>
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
          action={passwordForm.submittedValue}
          onSaved={passwordForm.resetForm}
          onClose={passwordForm.cancelSubmit}
        />
      )}
    </>
  );
});
