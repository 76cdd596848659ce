export interface HttpRequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'error';
  credentials: 'omit';
}

export interface HttpResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  /** Null for a response without content. */
  body: ReadableStream<Uint8Array> | null;
}

/** The subset of the Fetch API that the app uses. */
export interface HttpService {
  fetch: (url: string, options: HttpRequestOptions) => Promise<HttpResponse>;
}
