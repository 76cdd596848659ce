import { when } from 'mobx';
import { useState } from 'react';

import type { Write } from '../../../stores/writes/Write';
import type { WriteOperation } from '../../../stores/writes/WriteOperation';
import { useSessionStores } from '../storeContexts';
import { useAsyncAction } from '../useAsyncAction';

interface WriteSender {
  /** `onApplied` is called whenever the controller confirms the change, even much later. */
  sendWrite: (operation: WriteOperation, onApplied?: () => void) => void;
  isSending: boolean;
  /** The last write that this hook sent. */
  write: Write | null;
}

/** Sends one write at a time. `WriteBanners` reports every outcome but immediate success. */
export function useWrite(): WriteSender {
  const { prepareWrite } = useSessionStores();
  const [write, setWrite] = useState<Write | null>(null);
  const { runAction, isRunning } = useAsyncAction(
    (operation: WriteOperation, onApplied?: () => void) => {
      const preparedWrite = prepareWrite(operation);
      setWrite(preparedWrite);
      when(
        () => preparedWrite.status === 'applied',
        () => onApplied?.(),
      );
      return preparedWrite.sendOperation(operation);
    },
  );
  return { sendWrite: runAction, isSending: isRunning, write };
}
