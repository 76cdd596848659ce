import type { TimerService } from '../../services/TimerService';

interface PollerOptions<Result> {
  /** Must not reject. `signal` aborts when the result is no longer needed. */
  poll: (signal: AbortSignal) => Promise<Result>;
  /** Returns the time from the start of one poll to the start of the next. */
  getIntervalMs: () => number;
  timers: TimerService;
  /** Stops the poller permanently. */
  signal: AbortSignal;
}

/** Runs `poll` repeatedly, never twice at the same time. */
export class Poller<Result> {
  private pollAbortController = new AbortController();
  private latestPoll: Promise<Result | undefined> = Promise.resolve(undefined);
  private queuedPoll: Promise<Result | undefined> | null = null;
  private cancelTimer?: () => void;

  constructor(private readonly options: PollerOptions<Result>) {
    options.signal.addEventListener('abort', () => {
      this.pollAbortController.abort();
      this.cancelTimer?.();
    });
  }

  /**
   * Resolves with the result of a poll that starts after this call. A poll in flight completes
   * first, because frequent calls would otherwise let no response arrive on a slow link.
   */
  pollNow(): Promise<Result | undefined> {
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

  private async runPoll(): Promise<Result | undefined> {
    this.cancelTimer?.();
    if (this.options.signal.aborted) {
      return undefined;
    }
    this.pollAbortController = new AbortController();
    // Unlike `Date.now()`, this does not jump when the phone's clock is set.
    const startedAtMs = performance.now();
    const result = await this.options.poll(this.pollAbortController.signal);
    this.scheduleNextPoll(performance.now() - startedAtMs);
    return result;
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
