import { formatBaseUrl } from '../domain/connection/address';
import type { ControllerAddress } from '../domain/connection/controller';
import { ApiError } from '../domain/errors/ApiError';
import { waitForDelay } from '../domain/waitForDelay';
import type { DownloadRequest } from '../services/FileExportService';
import type { HttpRequestOptions } from '../services/HttpService';
import type { Services } from '../services/Services';
import { type ApiClient, type ApiRequest, formatRoute } from './ApiClient';
import { isServerError, parseResponse, type RawResponse } from './parseResponse';

/** Covers every attempt and the reading of the body. */
const TIMEOUT_MS = 5000;
const RETRY_DELAYS_MS = [250, 500];

export type HttpClientServices = Pick<Services, 'http' | 'device'>;

export type DownloadSource = Pick<DownloadRequest, 'url' | 'headers'>;

/** What a session adds to a request. */
interface RequestContext {
  token?: string;
  signal?: AbortSignal;
  /** Checked before each retry; false ends the request with the last response. */
  canRetry?: () => boolean;
}

/** Sends requests to one address, with the timeout, the retries and the idempotency key. */
export class HttpClient implements ApiClient {
  constructor(
    private readonly address: ControllerAddress,
    private readonly services: HttpClientServices,
  ) {}

  async sendRequest<Result>(
    request: ApiRequest<Result>,
    context: RequestContext = {},
  ): Promise<Result> {
    const abortController = new AbortController();
    const { signal } = abortController;
    const abortRequest = (): void => abortController.abort();
    const callerSignals = [request.signal, context.signal].filter(
      (callerSignal) => callerSignal !== undefined,
    );
    if (callerSignals.some(({ aborted }) => aborted)) {
      throw new ApiError('aborted', `${formatRoute(request)} was aborted before it was sent`);
    }
    callerSignals.forEach((callerSignal) => callerSignal.addEventListener('abort', abortRequest));
    try {
      const response = await Promise.race([
        this.fetchWithRetries(request, context, signal),
        rejectOnTimeoutOrAbort(formatRoute(request), signal),
      ]);
      return parseResponse(request, response);
    } finally {
      // Cancels whichever is still running: the timer or the fetch.
      abortRequest();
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

  private async fetchWithRetries<Result>(
    request: ApiRequest<Result>,
    { token, canRetry = () => true }: RequestContext,
    signal: AbortSignal,
  ): Promise<RawResponse> {
    const options: HttpRequestOptions = {
      method: request.method,
      headers: this.createHeaders(request, token),
      body: request.body && JSON.stringify(request.body),
      signal,
      redirect: 'error',
      credentials: 'omit',
    };
    let response = await this.fetchOnce(request.path, options);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (!isServerError(response)) {
        break;
      }
      await waitForDelay(delayMs, signal);
      if (signal.aborted || !canRetry()) {
        break;
      }
      response = await this.fetchOnce(request.path, options);
    }
    return response;
  }

  private async fetchOnce(path: string, options: HttpRequestOptions): Promise<RawResponse> {
    try {
      const response = await this.services.http.fetch(formatBaseUrl(this.address) + path, options);
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw new ApiError('network', `${options.method} ${path} failed: ${String(error)}`);
    }
  }

  private createHeaders(
    { method, body }: Pick<ApiRequest<unknown>, 'method' | 'body'>,
    token?: string,
  ): Record<string, string> {
    return {
      Accept: 'application/json',
      // expo/fetch ignores the `cache` option.
      'Cache-Control': 'no-cache, no-store',
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(method !== 'GET' && { 'Idempotency-Key': this.services.device.createUuid() }),
    };
  }
}

async function rejectOnTimeoutOrAbort(route: string, signal: AbortSignal): Promise<never> {
  await waitForDelay(TIMEOUT_MS, signal);
  throw signal.aborted
    ? new ApiError('aborted', `${route} was aborted`)
    : new ApiError('timeout', `${route} timed out after ${TIMEOUT_MS} ms`);
}
