import type { GenericSchema } from 'valibot';

import type { HttpRequestOptions } from '../services/HttpService';

export interface ApiRequest<Result> {
  method: HttpRequestOptions['method'];
  /** Includes the query; variable parts are already percent-encoded. */
  path: string;
  body?: object;
  responseSchema: GenericSchema<unknown, Result>;
  /** Replaces the default limit of the response body. */
  maxResponseBytes?: number;
  /** Replaces the new key that a write otherwise gets. */
  idempotencyKey?: string;
  /** Lets a write be sent although the connection is not live, such as in the background. */
  isAlwaysSafe?: boolean;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Resolves with the validated response body, or rejects with an `ApiError`. */
  sendRequest: <Result>(request: ApiRequest<Result>) => Promise<Result>;
}

export function formatRoute<Result>({ method, path }: ApiRequest<Result>): string {
  return `${method} ${path}`;
}

/** Returns a client whose requests `signal` aborts. */
export function bindSignal(client: ApiClient, signal: AbortSignal): ApiClient {
  return { sendRequest: (request) => client.sendRequest({ ...request, signal }) };
}
