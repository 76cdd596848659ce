import { observer } from 'mobx-react-lite';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAppStores, useSessionStores } from '../shared/storeContexts';

export const SignOutSheet = observer(function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { sessionStore } = useAppStores();
  const { controller, parameterStore } = useSessionStores();
  return (
    <Sheet title="Sign out?" subtitle={controller.name} onClose={onClose}>
      <Text>The controller keeps running.</Text>
      {parameterStore.isProcessActive && (
        <Banner severity="warning" title="Alerts on this phone will stop." />
      )}
      <Button label="Confirm" onPress={() => void sessionStore.signOut()} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
});
