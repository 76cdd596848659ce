import { type ReactNode, useState } from 'react';

import { formatErrorMessage } from '../../../domain/errors/errorMessage';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { PasswordField } from '../../../ui/PasswordField';
import { useAsyncAction } from '../useAsyncAction';

interface PasswordFormProps {
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
}

export function PasswordForm({ submitLabel, onSubmit }: PasswordFormProps): ReactNode {
  const [password, setPassword] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const submission = useAsyncAction(onSubmit);

  function editPassword(text: string): void {
    setPassword(text);
    setInputError(null);
  }

  // An empty password is not sent, because it would count toward the lockout.
  function submitPassword(): void {
    if (password === '') {
      setInputError('Enter your password.');
    } else {
      submission.runAction(password);
    }
  }

  return (
    <>
      <PasswordField
        label="Password"
        returnKeyType="go"
        value={password}
        error={inputError}
        onChangeText={editPassword}
        onSubmitEditing={submitPassword}
      />
      {submission.error !== null && <ErrorBanner message={formatErrorMessage(submission.error)} />}
      <Button label={submitLabel} isBusy={submission.isRunning} onPress={submitPassword} />
    </>
  );
}
