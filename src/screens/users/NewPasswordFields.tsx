import type { ReactNode } from 'react';

import { PASSWORD_RULE, type PasswordDraft } from '../../domain/users/userForm';
import { PasswordField } from '../../ui/PasswordField';
import type { Form } from '../shared/forms/useForm';

/** Asks twice, because a masked typing mistake would lock the user out. */
export function NewPasswordFields({
  label,
  form,
}: {
  label: string;
  form: Pick<Form<PasswordDraft, unknown>, 'bindTextField'>;
}): ReactNode {
  return (
    <>
      <PasswordField
        label={label}
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        {...form.bindTextField('password')}
      />
      <PasswordField
        label="Repeat the password"
        autoComplete="new-password"
        {...form.bindTextField('repeatedPassword')}
      />
    </>
  );
}
