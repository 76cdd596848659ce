import { useLayoutEffect, useState } from 'react';

import type { Severity } from '../../../domain/alarms/severity';
import { ConcurrentChangeError } from '../../../domain/errors/ConcurrentChangeError';
import { formatConcurrentChange } from '../../../domain/errors/errorMessage';
import { listChanges } from '../../../domain/settings/settingChange';
import type { UserMessage } from '../../../domain/userMessage';
import type { WriteOperation } from '../../../stores/writes/WriteOperation';
import { usePressGuard } from '../../../ui/PressGuard';
import { useAppStores } from '../storeContexts';
import { useWrite } from './useWrite';

interface Confirmation {
  confirmWrite: () => void;
  cancelWrite: () => void;
  isSending: boolean;
  /** The failure of the write or, before one, a change of what the sheet displays. */
  problem: (UserMessage & { severity: Severity }) | null;
}

/** The state of a sheet that confirms `operation`. The calling component must be an observer. */
export function useConfirmation(
  operation: WriteOperation,
  onApplied: (() => void) | undefined,
  onClose: () => void,
): Confirmation {
  const { writeStore } = useAppStores();
  const { sendWrite, isSending, write } = useWrite();
  // The first operation's, because an option on the sheet can replace it by one with a wider basis.
  const [{ getBasis, oldSettings = {} }] = useState(operation);
  const basis = JSON.stringify(getBasis?.());
  const [initialBasis] = useState(basis);
  // A parameter's screen and tile display its write while the echo is pending.
  const isDone = !isSending && (write?.status === 'applied' || write?.status === 'pending');

  usePressGuard(basis);
  useLayoutEffect(
    () => (write ? writeStore.displayInSheet(write) : undefined),
    [write, writeStore],
  );
  useLayoutEffect(() => {
    if (isDone) {
      onClose();
    }
  }, [isDone, onClose]);

  function cancelWrite(): void {
    // A request in flight cannot be recalled, so the sheet stays open to show its outcome.
    if (isSending) {
      return;
    }
    if (write?.status === 'rejected') {
      writeStore.dismissWrite(write);
    }
    onClose();
  }

  function getProblem(): Confirmation['problem'] {
    if (isSending || isDone) {
      return null;
    }
    if (write && !(write.status === 'rejected' && write.error instanceof ConcurrentChangeError)) {
      return { severity: 'critical', ...write.message };
    }
    return write || basis !== initialBasis
      ? {
          severity: 'warning',
          ...formatConcurrentChange(listChanges(oldSettings, operation.oldSettings ?? {})),
        }
      : null;
  }

  return {
    confirmWrite: () => sendWrite(operation, onApplied),
    cancelWrite,
    isSending,
    problem: getProblem(),
  };
}
