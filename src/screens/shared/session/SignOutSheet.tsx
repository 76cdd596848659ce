import { observer } from 'mobx-react-lite';

import type { Controller } from '../../../domain/connection/controller';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useAppStores, useSessionStores } from '../storeContexts';

interface SignOutSheetProps {
  /** The controller whose Sign-in screen opens afterwards. */
  nextController: Controller;
  onClose: () => void;
}

export const SignOutSheet = observer(function SignOutSheet({
  nextController,
  onClose,
}: SignOutSheetProps) {
  const { authenticationStore } = useAppStores();
  const { controller, parameterStore } = useSessionStores();
  return (
    <Sheet
      title={
        nextController.id === controller.id ? 'Sign out?' : `Switch to ${nextController.name}?`
      }
      onClose={onClose}
    >
      <Text>
        You will be signed out of {controller.name}, which keeps running. Unsaved edits are lost.
      </Text>
      {parameterStore.isProcessActive && (
        <Banner severity="warning" title="Alerts on this phone will stop." />
      )}
      <Button label="Confirm" onPress={() => void authenticationStore.signOut(nextController)} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
});
