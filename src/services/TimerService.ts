/** Timers for polls and timeouts, which must also fire while the app runs in the background. */
export interface TimerService {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}
