import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while an earlier call is running, so a double tap acts once. */
  runAction: (...args: Args) => void;
  isRunning: boolean;
  /** The failure of the last call, or null. */
  error: unknown;
  clearError: () => void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before React has rendered `isRunning`.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    action(...args)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
