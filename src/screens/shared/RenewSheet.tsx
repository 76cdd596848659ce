import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PasswordForm } from './PasswordForm';
import { useSessionStores } from './storeContexts';

export const RenewSheet = observer(function RenewSheet({ onClose }: { onClose: () => void }) {
  const { accountStore, controller } = useSessionStores();

  async function renewSession(password: string): Promise<void> {
    await accountStore.renewSession(password);
    onClose();
  }

  return (
    <Sheet title="Renew your sign-in" subtitle={controller.name} onClose={onClose}>
      <Text>
        Enter the password of {accountStore.session.userName} to stay signed in for 8 hours from
        now.
      </Text>
      <PasswordForm submitLabel="Confirm" onSubmit={renewSession} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
});
