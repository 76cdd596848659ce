/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) {
      resolve();
      return;
    }
    const endDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);
  });
}
