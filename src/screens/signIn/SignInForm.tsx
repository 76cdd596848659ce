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
  const [userName, setUserName] = useState(userNames.find((name) => name === initialUserName));
  const [isSubmitted, setIsSubmitted] = useState(false);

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
      <UserPicker userNames={userNames} selectedName={userName} onSelect={setUserName} />
      {isSubmitted && userName === undefined && (
        <ErrorBanner message={{ title: 'Choose your user name.' }} />
      )}
      <Card>
        <PasswordForm submitLabel="Sign in" onSubmit={signIn} />
      </Card>
    </>
  );
}
