import { type ReactNode, useEffect } from 'react';

import type { Pump } from '../../../domain/parameters/parameter';
import { isPumpDosing } from '../../../domain/parameters/parameterState';
import { ValueChange } from '../../../ui/ValueChange';
import { useSessionStores } from '../storeContexts';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Closes when the dose ends, so that it cannot stop the next one. */
export function StopDoseSheet({ pump, onClose }: { pump: Pump; onClose: () => void }): ReactNode {
  const { feedStore } = useSessionStores();
  const isDosing = isPumpDosing(pump);
  useEffect(() => {
    if (!isDosing) {
      onClose();
    }
  }, [isDosing, onClose]);

  return (
    <ConfirmationSheet
      title={`Stop ${pump.label} now?`}
      operation={feedStore.createStopOperation(pump)}
      onClose={onClose}
    >
      <ValueChange oldValue="Running" newValue="Off" />
    </ConfirmationSheet>
  );
}
