import { formatBaseUrl } from '../domain/connection/address';
import type { ControllerAddress } from '../domain/connection/controller';
import { ApiError, isApiError } from '../domain/errors/ApiError';
import type { DownloadRequest } from '../services/FileExportService';
import type { HttpRequestOptions, HttpResponse } from '../services/HttpService';
import type { Services } from '../services/Services';
import { type ApiClient, type ApiRequest, formatRoute } from './ApiClient';
import { HttpExchange } from './HttpExchange';
import { parseResponse } from './parseResponse';

const MIN_RESEND_DELAY_MS = 1000;
const MAX_RESEND_DELAY_MS = 10_000;
const DEFAULT_MAX_RESPONSE_BYTES = 2_000_000;

export type HttpClientServices = Pick<Services, 'device' | 'http' | 'timers'>;

export type DownloadSource = Pick<DownloadRequest, 'url' | 'headers'>;

/** What a session adds to a request. */
interface RequestContext {
  token?: string;
  signal?: AbortSignal;
  /** Checked before each attempt after the first. */
  canResend?: () => boolean;
}

/** Sends requests to one address, with the timeout, the resends and the idempotency key. */
export class HttpClient implements ApiClient {
  private resendDelayMs = MIN_RESEND_DELAY_MS;

  constructor(
    private readonly address: ControllerAddress,
    private readonly services: HttpClientServices,
  ) {}

  async sendRequest<Result>(
    request: ApiRequest<Result>,
    context: RequestContext = {},
  ): Promise<Result> {
    const route = formatRoute(request);
    const callerSignals = [request.signal, context.signal].filter(
      (callerSignal) => callerSignal !== undefined,
    );
    if (callerSignals.some(({ aborted }) => aborted)) {
      throw new ApiError('aborted', `${route} was aborted before it was sent`);
    }
    const exchange = this.startExchange(request, context);
    const abortRequest = (): void =>
      exchange.failExchange(new ApiError('aborted', `${route} was aborted`));
    callerSignals.forEach((callerSignal) => callerSignal.addEventListener('abort', abortRequest));
    try {
      return parseResponse(request, await exchange.response);
    } catch (error) {
      // Overlapping attempts would keep an overloaded controller from recovering.
      if (isApiError(error, 'timeout')) {
        this.resendDelayMs = Math.min(MAX_RESEND_DELAY_MS, 1.5 * this.resendDelayMs);
      }
      throw error;
    } finally {
      callerSignals.forEach((callerSignal) =>
        callerSignal.removeEventListener('abort', abortRequest),
      );
    }
  }

  /** Returns what a native download needs to request `path` itself. */
  createDownloadSource(path: string, token: string): DownloadSource {
    return {
      url: formatBaseUrl(this.address) + path,
      headers: { ...this.createHeaders({ method: 'GET' }, token), Accept: 'text/csv' },
    };
  }

  private startExchange<Result>(
    request: ApiRequest<Result>,
    { token, canResend = () => true }: RequestContext,
  ): HttpExchange {
    const options = {
      method: request.method,
      headers: this.createHeaders(request, token),
      body: request.body && JSON.stringify(request.body),
      redirect: 'error',
      credentials: 'omit',
    } as const;
    return new HttpExchange({
      route: formatRoute(request),
      fetchHeaders: (signal) => this.fetchHeaders(request.path, { ...options, signal }),
      resendDelayMs: this.resendDelayMs,
      canResend,
      maxResponseBytes: request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES,
      timers: this.services.timers,
    });
  }

  private async fetchHeaders(path: string, options: HttpRequestOptions): Promise<HttpResponse> {
    const sentAtMs = performance.now();
    const response = await this.services.http.fetch(formatBaseUrl(this.address) + path, options);
    this.resendDelayMs = Math.max(MIN_RESEND_DELAY_MS, 2 * (performance.now() - sentAtMs));
    return response;
  }

  private createHeaders(
    {
      method,
      body,
      idempotencyKey,
    }: Pick<ApiRequest<unknown>, 'method' | 'body' | 'idempotencyKey'>,
    token?: string,
  ): Record<string, string> {
    return {
      Accept: 'application/json',
      // expo/fetch ignores the `cache` option.
      'Cache-Control': 'no-cache, no-store',
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(method !== 'GET' && {
        'Idempotency-Key': idempotencyKey ?? this.services.device.createUuid(),
      }),
    };
  }
}
