import { type ReactNode, useState } from 'react';

import {
  DEFAULT_CONTROLLER_PORT,
  getImpliedPort,
  parseHostInput,
  resolveAddress,
} from '../../domain/connection/addressInput';
import type { ControllerAddress } from '../../domain/connection/controller';
import { isApiError } from '../../domain/errors/ApiError';
import { formatConnectErrorMessage } from '../../domain/errors/errorMessage';
import { getInputError } from '../../domain/input/parseResult';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import type { SignedOutScreenProps } from '../routes';
import { MobileDataHint } from '../shared/discovery/MobileDataHint';
import { useAppStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';

export function ManualEntryScreen({ navigation }: SignedOutScreenProps<'ManualEntry'>): ReactNode {
  const { discoveryStore } = useAppStores();
  const [input, setInput] = useState({ host: '', port: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const connection = useAsyncAction(async (address: ControllerAddress) => {
    const controller = await discoveryStore.identifyController({
      ...address,
      addressSource: 'typed',
    });
    if (navigation.isFocused()) {
      navigation.navigate('SignIn', { controller });
    }
  });

  const hostInput = parseHostInput(input.host);
  const address = hostInput.isValid ? resolveAddress(hostInput.value, input.port) : null;

  function editInput(edit: Partial<typeof input>): void {
    setInput({ ...input, ...edit });
    setIsSubmitted(false);
    connection.clearError();
  }

  function submitAddress(): void {
    setIsSubmitted(true);
    if (address?.isValid) {
      connection.runAction(address.value);
    }
  }

  return (
    <Screen>
      <Card>
        <TextField
          label="Host"
          hint="The controller’s IP address or name, such as 192.168.1.20"
          keyboardType="url"
          returnKeyType="go"
          value={input.host}
          error={isSubmitted ? getInputError(hostInput) : null}
          isDisabled={connection.isRunning}
          onChangeText={(host) => editInput({ host })}
          onSubmitEditing={submitAddress}
        />
        <NumberField
          label="Port"
          hint="Optional"
          keyboardType="number-pad"
          placeholder={String(
            hostInput.isValid ? getImpliedPort(hostInput.value) : DEFAULT_CONTROLLER_PORT,
          )}
          value={input.port}
          error={isSubmitted && address ? getInputError(address) : null}
          isDisabled={connection.isRunning}
          onChangeText={(port) => editInput({ port })}
        />
      </Card>
      {connection.error !== null && address?.isValid && (
        <ErrorBanner message={formatConnectErrorMessage(connection.error, address.value)} />
      )}
      {isApiError(connection.error, 'network', 'timeout') && <MobileDataHint />}
      <Button label="Connect" isBusy={connection.isRunning} onPress={submitAddress} />
    </Screen>
  );
}
