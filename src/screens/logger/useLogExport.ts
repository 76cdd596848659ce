import { useEffect, useRef, useState } from 'react';

import { useSessionStores } from '../shared/storeContexts';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useKeepScreenOn } from '../shared/useKeepScreenOn';

export interface LogExport {
  /** The file of the running or the last export. */
  fileName: string | null;
  receivedBytes: number;
  isRunning: boolean;
  /** The failure of the last export, or null. */
  error: unknown;
  startExport: (fileName: string) => void;
  cancelExport: () => void;
}

/** Runs one export at a time. Unmounting, and so also signing out, cancels it. */
export function useLogExport(): LogExport {
  const { loggerStore } = useSessionStores();
  const [progress, setProgress] = useState({ fileName: null as string | null, receivedBytes: 0 });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { runAction, isRunning, error } = useAsyncAction(async (fileName: string) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress({ fileName, receivedBytes: 0 });
    try {
      await loggerStore.exportFile(fileName, {
        signal,
        onProgress: (receivedBytes) => setProgress({ fileName, receivedBytes }),
      });
    } catch (exportError) {
      if (!signal.aborted) {
        throw exportError;
      }
    }
  });
  // iOS suspends a download when the screen locks.
  useKeepScreenOn(isRunning);

  return {
    ...progress,
    isRunning,
    error,
    startExport: runAction,
    cancelExport: () => abortController.current?.abort(),
  };
}
