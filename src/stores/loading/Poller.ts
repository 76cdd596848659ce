import type { TimerService } from '../../services/TimerService';

interface PollerOptions {
  /** Must not reject. `signal` aborts when the result is no longer needed. */
  poll: (signal: AbortSignal) => Promise<void>;
  /** Returns the time from the start of one poll to the start of the next. */
  getIntervalMs: () => number;
  timers: TimerService;
  /** Stops the poller permanently. */
  signal: AbortSignal;
}

/** Runs `poll` repeatedly, never twice at the same time. */
export class Poller {
  private pollAbortController = new AbortController();
  private latestPoll = Promise.resolve();
  private queuedPoll: Promise<void> | null = null;
  private cancelTimer?: () => void;

  constructor(private readonly options: PollerOptions) {
    options.signal.addEventListener('abort', () => {
      this.pollAbortController.abort();
      this.cancelTimer?.();
    });
  }

  /**
   * Resolves when a poll that started after this call has ended. A poll in flight completes first,
   * because frequent calls would otherwise let no response arrive on a slow link.
   */
  pollNow(): Promise<void> {
    this.queuedPoll ??= this.latestPoll.then(() => {
      this.queuedPoll = null;
      this.latestPoll = this.runPoll();
      return this.latestPoll;
    });
    return this.queuedPoll;
  }

  /** Discards a poll in flight, and starts another. */
  restartPolling(): void {
    this.pollAbortController.abort();
    void this.pollNow();
  }

  private async runPoll(): Promise<void> {
    this.cancelTimer?.();
    if (this.options.signal.aborted) {
      return;
    }
    this.pollAbortController = new AbortController();
    // Unlike `Date.now()`, this does not jump when the phone's clock is set.
    const startedAtMs = performance.now();
    await this.options.poll(this.pollAbortController.signal);
    this.scheduleNextPoll(performance.now() - startedAtMs);
  }

  private scheduleNextPoll(elapsedMs: number): void {
    const { getIntervalMs, timers, signal } = this.options;
    if (!signal.aborted) {
      this.cancelTimer = timers.startTimer(
        () => void this.pollNow(),
        Math.max(0, getIntervalMs() - elapsedMs),
      );
    }
  }
}
