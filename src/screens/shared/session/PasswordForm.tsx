import type { ReactNode } from 'react';

import { isApiError } from '../../../domain/errors/ApiError';
import { formatErrorMessage } from '../../../domain/errors/errorMessage';
import { combineFields } from '../../../domain/input/formResult';
import { acceptInput, rejectInput } from '../../../domain/input/parseResult';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { PasswordField } from '../../../ui/PasswordField';
import { useForm } from '../forms/useForm';
import { useAsyncAction } from '../useAsyncAction';

interface PasswordFormProps {
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
}

export function PasswordForm({ submitLabel, onSubmit }: PasswordFormProps): ReactNode {
  // An empty password is not sent, because it would count toward the lockout.
  const form = useForm({ password: '' }, ({ password }) =>
    combineFields({
      password: password === '' ? rejectInput('Enter your password.') : acceptInput(password),
    }),
  );
  const submission = useAsyncAction(async (password: string) => {
    try {
      await onSubmit(password);
    } catch (error) {
      // Another tap must not send a wrong password again.
      if (isApiError(error, 'refused')) {
        form.resetForm();
      }
      throw error;
    }
  });

  function submitPassword(): void {
    form.submitForm();
    if (form.value) {
      submission.runAction(form.value.password);
    }
  }

  return (
    <>
      <PasswordField
        label="Password"
        returnKeyType="go"
        {...form.bindTextField('password')}
        onSubmitEditing={submitPassword}
      />
      {submission.error !== null && <ErrorBanner message={formatErrorMessage(submission.error)} />}
      <Button label={submitLabel} isBusy={submission.isRunning} onPress={submitPassword} />
    </>
  );
}
