import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/Button';
import { SignOutSheet } from './SignOutSheet';
import { useSessionStores } from './storeContexts';

export function SignOutButton(): ReactNode {
  const { controller } = useSessionStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label="Sign out" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <SignOutSheet nextController={controller} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
