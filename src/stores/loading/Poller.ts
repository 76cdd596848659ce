import { waitForDelay } from '../../domain/waitForDelay';

interface PollerOptions {
  /** Must not reject, and must discard its result once `signal` has aborted. */
  poll: (signal: AbortSignal) => Promise<void>;
  /** Returns the time from the start of one poll to the start of the next. */
  getIntervalMs: () => number;
  /** Stops the poller permanently. */
  signal: AbortSignal;
}

/** Runs `poll` repeatedly, never twice at the same time. */
export class Poller {
  private pollAbortController = new AbortController();
  private latestPoll = Promise.resolve();

  constructor(private readonly options: PollerOptions) {
    options.signal.addEventListener('abort', () => this.pollAbortController.abort());
  }

  /**
   * Aborts a poll in flight, because its response may predate the caller's reason to poll.
   * Resolves when the new poll has ended, or the one that aborted it.
   */
  async pollNow(): Promise<void> {
    if (this.options.signal.aborted) {
      return;
    }
    this.pollAbortController.abort();
    this.pollAbortController = new AbortController();
    this.latestPoll = this.runPoll(this.pollAbortController.signal);
    await this.latestPoll;
  }

  private async runPoll(signal: AbortSignal): Promise<void> {
    // Unlike `Date.now()`, this does not jump when the phone's clock is set.
    const startedAtMs = performance.now();
    await this.options.poll(signal);
    if (signal !== this.pollAbortController.signal) {
      return this.latestPoll;
    }
    void this.scheduleNextPoll(startedAtMs, signal);
  }

  private async scheduleNextPoll(startedAtMs: number, signal: AbortSignal): Promise<void> {
    const elapsedMs = performance.now() - startedAtMs;
    await waitForDelay(Math.max(0, this.options.getIntervalMs() - elapsedMs), signal);
    if (!signal.aborted) {
      await this.pollNow();
    }
  }
}
