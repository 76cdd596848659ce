export type ApiErrorKind =
  /** No connection, or it closed before the response was complete. */
  | 'network'
  | 'timeout'
  /** HTTP 5xx on every attempt. */
  | 'server'
  /** The body is not JSON, or does not match the route's schema. */
  | 'invalidResponse'
  /** The body exceeds the route's size limit. */
  | 'oversizedResponse'
  /** HTTP 4xx. */
  | 'refused'
  /** A write was not sent, because the app's data was not live. */
  | 'notSent'
  /** The caller's signal aborted the request. */
  | 'aborted';

export interface Refusal {
  status: number;
  /** `code` and `message` are null when the response has no valid error body. */
  code: string | null;
  message: string | null;
}

/** Every failure of a request. `message` is for programmers; users see `formatErrorMessage`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly refusal: Refusal | null = null,
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}

export function getRefusal(error: unknown): Refusal | null {
  return error instanceof ApiError ? error.refusal : null;
}
