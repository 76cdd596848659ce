import type { ReactNode } from 'react';

import {
  DEFAULT_CONTROLLER_PORT,
  getImpliedPort,
  parseAddressDraft,
  parseHostInput,
} from '../../domain/connection/addressInput';
import type { ControllerAddress } from '../../domain/connection/controller';
import { isApiError } from '../../domain/errors/ApiError';
import { formatConnectErrorMessage } from '../../domain/errors/errorMessage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import type { SignedOutScreenProps } from '../routes';
import { MobileDataHint } from '../shared/discovery/MobileDataHint';
import { useForm } from '../shared/forms/useForm';
import { useAppStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';

export function ManualEntryScreen({ navigation }: SignedOutScreenProps<'ManualEntry'>): ReactNode {
  const { discoveryStore } = useAppStores();
  const form = useForm({ host: '', port: '' }, parseAddressDraft);
  const connection = useAsyncAction(async (address: ControllerAddress) => {
    const controller = await discoveryStore.identifyController({
      ...address,
      addressSource: 'typed',
    });
    if (navigation.isFocused()) {
      navigation.navigate('SignIn', { controller });
    }
  });

  const hostInput = parseHostInput(form.draft.host);
  const failedAddress = connection.error === null ? null : form.submittedValue;

  function submitAddress(): void {
    form.submitForm();
    if (form.value) {
      connection.runAction(form.value);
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
          isDisabled={connection.isRunning}
          {...form.bindTextField('host')}
          onSubmitEditing={submitAddress}
        />
        <NumberField
          label="Port"
          hint="Optional"
          keyboardType="number-pad"
          placeholder={String(
            hostInput.isValid ? getImpliedPort(hostInput.value) : DEFAULT_CONTROLLER_PORT,
          )}
          isDisabled={connection.isRunning}
          {...form.bindTextField('port')}
        />
      </Card>
      {failedAddress && (
        <ErrorBanner message={formatConnectErrorMessage(connection.error, failedAddress)} />
      )}
      {failedAddress && isApiError(connection.error, 'network', 'timeout') && <MobileDataHint />}
      <Button label="Connect" isBusy={connection.isRunning} onPress={submitAddress} />
    </Screen>
  );
}
