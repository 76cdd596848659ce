import { ApiError, isApiError } from '../domain/errors/ApiError';
import type { HttpResponse } from '../services/HttpService';
import type { TimerService } from '../services/TimerService';
import type { RawResponse } from './parseResponse';
import { readBody } from './readBody';

/** For the headers of any attempt, and then for each progress step of the body. */
const TIMEOUT_MS = 5000;
const MAX_ATTEMPT_COUNT = 3;
/** Multiplied by the number of attempts so far. */
const FAILURE_BACKOFF_MS = 250;

interface ExchangeOptions {
  /** The method and the path, for error messages. */
  route: string;
  fetchHeaders: (signal: AbortSignal) => Promise<HttpResponse>;
  /** How long an attempt can be without response headers before another is sent beside it. */
  resendDelayMs: number;
  canResend: () => boolean;
  maxResponseBytes: number;
  timers: TimerService;
}

/** The attempts of one request. They can overlap, and the first response wins. */
export class HttpExchange {
  /** Rejects with an `ApiError`. Once it has settled, no attempt or timer is left. */
  readonly response: Promise<RawResponse>;
  private resolveResponse?: (response: RawResponse) => void;
  private rejectResponse?: (error: ApiError) => void;
  private cancelTimeout?: () => void;
  private cancelResend?: () => void;
  private readonly openAttempts = new Set<AbortController>();
  private attemptCount = 0;

  constructor(private readonly options: ExchangeOptions) {
    this.response = new Promise((resolve, reject) => {
      this.resolveResponse = resolve;
      this.rejectResponse = reject;
    });
    this.restartTimeout();
    void this.runAttempt();
  }

  failExchange(error: ApiError): void {
    this.releaseResources();
    this.rejectResponse?.(error);
  }

  private async runAttempt(): Promise<void> {
    const attempt = new AbortController();
    this.openAttempts.add(attempt);
    this.attemptCount += 1;
    this.scheduleResend(this.options.resendDelayMs, null);
    try {
      const response = await this.fetchResponse(attempt);
      this.releaseResources();
      this.resolveResponse?.(response);
    } catch (error) {
      if (!attempt.signal.aborted) {
        this.closeAttempt(attempt);
        this.handleFailure(
          error instanceof ApiError
            ? error
            : new ApiError('network', `${this.options.route} failed: ${String(error)}`),
        );
      }
    }
  }

  private async fetchResponse(attempt: AbortController): Promise<RawResponse> {
    const { route, fetchHeaders, maxResponseBytes } = this.options;
    const response = await fetchHeaders(attempt.signal);
    if (attempt.signal.aborted) {
      throw new ApiError('aborted', `${route} responded to an aborted attempt`);
    }
    if (response.status >= 500) {
      throw new ApiError('server', `${route} returned HTTP ${response.status}`);
    }
    // Other attempts would compete with this body for the bandwidth.
    this.cancelOtherAttempts(attempt);
    this.restartTimeout();
    const text = await readBody(response, maxResponseBytes, () => {
      if (!attempt.signal.aborted) {
        this.restartTimeout();
      }
    });
    return { status: response.status, text };
  }

  private handleFailure(error: ApiError): void {
    if (isApiError(error, 'network', 'server') && this.attemptCount < MAX_ATTEMPT_COUNT) {
      this.scheduleResend(this.attemptCount * FAILURE_BACKOFF_MS, error);
    } else if (this.openAttempts.size === 0) {
      this.failExchange(error);
    }
  }

  /** `error` ends the exchange if the resend is not allowed and no attempt is open. */
  private scheduleResend(delayMs: number, error: ApiError | null): void {
    this.cancelResend?.();
    this.cancelResend = this.options.timers.startTimer(() => {
      if (this.attemptCount < MAX_ATTEMPT_COUNT && this.options.canResend()) {
        void this.runAttempt();
      } else if (error && this.openAttempts.size === 0) {
        this.failExchange(error);
      }
    }, delayMs);
  }

  private restartTimeout(): void {
    const { route, timers } = this.options;
    this.cancelTimeout?.();
    this.cancelTimeout = timers.startTimer(
      () => this.failExchange(new ApiError('timeout', `${route} timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
  }

  private releaseResources(): void {
    this.cancelTimeout?.();
    this.cancelOtherAttempts(null);
  }

  private cancelOtherAttempts(keptAttempt: AbortController | null): void {
    this.cancelResend?.();
    for (const attempt of this.openAttempts) {
      if (attempt !== keptAttempt) {
        this.closeAttempt(attempt);
      }
    }
  }

  private closeAttempt(attempt: AbortController): void {
    this.openAttempts.delete(attempt);
    attempt.abort();
  }
}
