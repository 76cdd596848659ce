import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/Button';
import { RenewSheet } from './RenewSheet';

export function RenewButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label="Renew" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <RenewSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
