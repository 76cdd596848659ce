import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Controller } from '../../domain/connection/controller';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { PasswordForm } from '../shared/session/PasswordForm';
import { useAppStores } from '../shared/storeContexts';
import { UserPicker } from './UserPicker';

interface SignInFormProps {
  controller: Controller;
  userNames: readonly string[];
  initialUserName?: string;
}

export function SignInForm({ controller, userNames, initialUserName }: SignInFormProps): ReactNode {
  const navigation = useNavigation();
  const { authenticationStore } = useAppStores();
  const [selectedName, setSelectedName] = useState(initialUserName);
  const userName = userNames.find((name) => name === selectedName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const [formKey, setFormKey] = useState(0);

  /** Discards the previous user's password and error. */
  function selectUser(name: string): void {
    if (userName !== undefined && name !== userName) {
      setFormKey(formKey + 1);
    }
    setSelectedName(name);
  }

  async function signIn(password: string): Promise<void> {
    setIsSubmitted(true);
    if (userName !== undefined) {
      await authenticationStore.signIn(
        controller,
        { userName, password },
        () => !navigation.isFocused(),
      );
    }
  }

  return (
    <>
      <UserPicker userNames={userNames} selectedName={userName} onSelect={selectUser} />
      {isSubmitted && userName === undefined && (
        <ErrorBanner message={{ title: 'Choose your user name.' }} />
      )}
      <Card>
        <PasswordForm key={formKey} submitLabel="Sign in" onSubmit={signIn} />
      </Card>
    </>
  );
}
