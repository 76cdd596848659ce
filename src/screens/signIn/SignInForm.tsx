import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Controller } from '../../domain/controller';
import { formatErrorMessage } from '../../domain/errorMessage';
import type { Credentials } from '../../domain/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { List } from '../../ui/List';
import { PasswordField } from '../../ui/PasswordField';
import { RadioRow } from '../../ui/RadioRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useAppStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';

interface SignInFormProps {
  controller: Controller;
  userNames: readonly string[];
  initialUserName?: string;
}

export function SignInForm({ controller, userNames, initialUserName }: SignInFormProps): ReactNode {
  const navigation = useNavigation();
  const { sessionStore } = useAppStores();
  const [userName, setUserName] = useState(userNames.find((name) => name === initialUserName));
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const signIn = useAsyncAction((credentials: Credentials) =>
    sessionStore.signIn(controller, credentials, () => !navigation.isFocused()),
  );

  function selectUser(name: string): void {
    setUserName(name);
    signIn.clearError();
  }

  function editPassword(text: string): void {
    setPassword(text);
    setIsSubmitted(false);
  }

  // An empty password is not sent, because it would count toward the lockout.
  function submitCredentials(): void {
    setIsSubmitted(true);
    if (userName !== undefined && password !== '') {
      signIn.runAction({ userName, password });
    }
  }

  return (
    <>
      <SectionTitle title="User" />
      <List>
        {userNames.map((name) => (
          <RadioRow
            key={name}
            title={name}
            isSelected={name === userName}
            onSelect={() => selectUser(name)}
          />
        ))}
      </List>
      {isSubmitted && userName === undefined && (
        <ErrorBanner message={{ title: 'Choose your user name.' }} />
      )}
      <Card>
        <PasswordField
          label="Password"
          returnKeyType="go"
          value={password}
          error={isSubmitted && password === '' ? 'Enter your password.' : null}
          onChangeText={editPassword}
          onSubmitEditing={submitCredentials}
        />
        {signIn.error !== null && <ErrorBanner message={formatErrorMessage(signIn.error)} />}
        <Button label="Sign in" isBusy={signIn.isRunning} onPress={submitCredentials} />
      </Card>
    </>
  );
}
