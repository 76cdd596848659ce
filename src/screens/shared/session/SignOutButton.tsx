import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/Button';
import { useSessionStores } from '../storeContexts';
import { SignOutSheet } from './SignOutSheet';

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
