import { useEffect, useRef, useState } from 'react';

import { formatResponseFailure } from '../../domain/errors/errorMessage';
import type { UserMessage } from '../../domain/userMessage';
import type { ExportOptions } from '../../stores/session/exportFile';
import { usePressGuard } from '../../ui/PressGuard';
import { useAsyncAction } from './useAsyncAction';
import { useKeepScreenOn } from './useKeepScreenOn';

export interface Export<Subject> {
  /** What the running or the last export concerns. */
  subject: Subject | null;
  progress: number;
  isRunning: boolean;
  /** The failure of the last export, or null. */
  failure: UserMessage | null;
  startExport: (subject: Subject) => void;
  cancelExport: () => void;
}

/** Runs one export at a time. Unmounting, and so also signing out, cancels it. */
export function useExport<Subject>(
  runExport: (subject: Subject, options: ExportOptions) => Promise<void>,
): Export<Subject> {
  const [state, setState] = useState({ subject: null as Subject | null, progress: 0 });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { runAction, isRunning, error } = useAsyncAction(async (subject: Subject) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ subject, progress: 0 });
    try {
      await runExport(subject, {
        signal,
        onProgress: (progress) => setState({ subject, progress }),
      });
    } catch (exportError) {
      if (!signal.aborted) {
        throw exportError;
      }
    }
  });
  // iOS suspends an export when the screen locks.
  useKeepScreenOn(isRunning);
  // Cancel appears where the button that started the export was.
  usePressGuard(String(isRunning));

  const failure = {
    title: 'The export failed, and nothing was shared',
    detail:
      formatResponseFailure(error) ??
      'Check the connection and this phone’s free storage, then try again.',
  };
  return {
    ...state,
    isRunning,
    failure: error === null ? null : failure,
    startExport: runAction,
    cancelExport: () => abortController.current?.abort(),
  };
}
