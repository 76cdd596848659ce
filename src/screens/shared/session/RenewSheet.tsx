import { observer } from 'mobx-react-lite';

import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useSessionStores } from '../storeContexts';
import { PasswordForm } from './PasswordForm';

export const RenewSheet = observer(function RenewSheet() {
  const { accountStore, controller } = useSessionStores();
  const closeSheet = (): void => accountStore.setIsRenewing(false);

  return (
    <Sheet title="Renew your sign-in" subtitle={controller.name} onClose={closeSheet}>
      <Text>
        Enter the password of {accountStore.session.userName} to stay signed in for 8 hours from
        now.
      </Text>
      <PasswordForm
        submitLabel="Confirm"
        onSubmit={(password) => accountStore.renewSession(password).then(closeSheet)}
      />
      <Button variant="secondary" label="Cancel" onPress={closeSheet} />
    </Sheet>
  );
});
