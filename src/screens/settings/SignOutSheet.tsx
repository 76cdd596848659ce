import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAppStores, useSessionStores } from '../shared/storeContexts';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { sessionStore } = useAppStores();
  const { controller } = useSessionStores();
  return (
    <Sheet title="Sign out?" subtitle={controller.name} onClose={onClose}>
      <Text>The controller keeps running.</Text>
      <Button label="Confirm" onPress={() => void sessionStore.signOut()} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
