import { waitForDelay } from '../domain/waitForDelay';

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
  private loopAbortController = new AbortController();

  constructor(private readonly options: PollerOptions) {
    options.signal.addEventListener('abort', () => this.loopAbortController.abort());
  }

  /** Aborts a poll in flight, because its response may predate the caller's reason to poll. */
  pollNow(): void {
    if (this.options.signal.aborted) {
      return;
    }
    this.loopAbortController.abort();
    this.loopAbortController = new AbortController();
    void this.runLoop(this.loopAbortController.signal);
  }

  private async runLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const startedAtMs = Date.now();
      await this.options.poll(signal);
      // The difference is negative if the phone's clock was set back during the poll.
      const elapsedMs = Math.max(0, Date.now() - startedAtMs);
      await waitForDelay(Math.max(0, this.options.getIntervalMs() - elapsedMs), signal);
    }
  }
}
