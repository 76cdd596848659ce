import type { TimerService } from './TimerService';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  timers: TimerService,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) {
      resolve();
      return;
    }
    const endDelay = (): void => {
      cancelTimer();
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const cancelTimer = timers.startTimer(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);
  });
}
