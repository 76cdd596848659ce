import { ApiError, getRefusal, type Refusal } from '../domain/errors/ApiError';
import { type ApiClient, type ApiRequest, formatRoute } from './ApiClient';
import type { DownloadSource, HttpClient } from './HttpClient';

const UNAUTHORIZED_STATUS = 401;

interface SessionClientOptions {
  httpClient: HttpClient;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  getToken: () => string;
  canWrite: () => boolean;
  onUnauthorized: (refusal: Refusal) => void;
}

/** Sends the requests of one session: adds its token, and sends no write while its data is stale. */
export class SessionClient implements ApiClient {
  constructor(private readonly options: SessionClientOptions) {}

  createDownloadSource(path: string): DownloadSource {
    return this.options.httpClient.createDownloadSource(path, this.options.getToken());
  }

  async sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const { httpClient, signal, getToken, canWrite, onUnauthorized } = this.options;
    const canSend = (): boolean => !signal.aborted && (request.method === 'GET' || canWrite());
    if (!canSend()) {
      throw new ApiError('notSent', `${formatRoute(request)} needs a live session`);
    }
    const token = getToken();
    try {
      return await httpClient.sendRequest(request, {
        token,
        signal,
        canRetry: canSend,
      });
    } catch (error) {
      const refusal = getRefusal(error);
      // During the request, the session may have ended or a renewal may have replaced the token.
      const isTokenInUse = !signal.aborted && token === getToken();
      if (refusal?.status === UNAUTHORIZED_STATUS && isTokenInUse) {
        onUnauthorized(refusal);
      }
      throw error;
    }
  }
}
