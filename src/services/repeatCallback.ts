import type { TimerService } from './TimerService';

/** Calls `callback` immediately, and then every `intervalMs` until `signal` aborts. */
export function repeatCallback(
  timers: TimerService,
  callback: () => void,
  intervalMs: number,
  signal: AbortSignal,
): void {
  let cancelTimer: () => void;
  function runCallback(): void {
    cancelTimer = timers.startTimer(runCallback, intervalMs);
    callback();
  }
  signal.addEventListener('abort', () => cancelTimer());
  runCallback();
}
