import { getSessionEndReason, type SessionEndReason } from '../domain/connection/sessionEnd';
import { ApiError } from '../domain/errors/ApiError';
import { type ApiClient, type ApiRequest, formatRoute } from './ApiClient';
import type { DownloadSource, HttpClient } from './HttpClient';

interface SessionClientOptions {
  httpClient: HttpClient;
  /** Aborts at sign-out. */
  signal: AbortSignal;
  /** Returns null once the controller has refused the last token. */
  getToken: () => string | null;
  canWrite: () => boolean;
  onTokenRefusal: (reason: SessionEndReason) => void;
}

/** Sends the requests of one session: adds its token, and sends no write while the connection is not live. */
export class SessionClient implements ApiClient {
  constructor(private readonly options: SessionClientOptions) {}

  createDownloadSource(path: string): DownloadSource {
    const token = this.options.getToken();
    if (token === null) {
      throw new ApiError('notSent', `GET ${path} needs a session`);
    }
    return this.options.httpClient.createDownloadSource(path, token);
  }

  async sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const { httpClient, signal, getToken, canWrite, onTokenRefusal } = this.options;
    const canSend = (): boolean =>
      !signal.aborted && (request.method === 'GET' || request.isAlwaysSafe === true || canWrite());
    const token = getToken();
    if (token === null || !canSend()) {
      throw new ApiError('notSent', `${formatRoute(request)} needs a live session`);
    }

    try {
      return await httpClient.sendRequest(request, {
        token,
        signal,
        canResend: canSend,
      });
    } catch (error) {
      const reason = getSessionEndReason(error);
      // During the request, the session may have ended or a renewal may have replaced the token.
      const isTokenInUse = !signal.aborted && token === getToken();
      if (reason !== null && isTokenInUse) {
        onTokenRefusal(reason);
      }
      throw error;
    }
  }
}
