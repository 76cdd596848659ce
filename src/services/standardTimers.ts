import type { TimerService } from './TimerService';

/** The JavaScript runtime's own timers. */
export const standardTimers: TimerService = {
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
