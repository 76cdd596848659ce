import type { MiddlewareHandler } from 'hono';

const MAX_STORED_RESPONSE_COUNT = 1000;

interface StoredResponse {
  status: number;
  headers: Headers;
  /** Null if empty, because the Response constructor refuses any body with status 204. */
  body: string | null;
}

/** Applies a write once per `Idempotency-Key` and token, and repeats its response to a retry. */
export function deduplicateWrites(): MiddlewareHandler {
  // Promises are stored, so that a retry that overlaps the first attempt waits for its response.
  const responsesByCacheKey = new Map<string, Promise<StoredResponse>>();

  return async (context, next) => {
    const idempotencyKey = context.req.header('Idempotency-Key');
    if (context.req.method === 'GET' || !idempotencyKey) {
      return next();
    }

    const cacheKey = JSON.stringify([context.req.header('Authorization'), idempotencyKey]);
    const storedResponse = responsesByCacheKey.get(cacheKey);
    if (storedResponse) {
      const { status, headers, body } = await storedResponse;
      return new Response(body, { status, headers });
    }

    const response = next().then(() => copyResponse(context.res));
    responsesByCacheKey.set(cacheKey, response);
    evictOldestEntries(responsesByCacheKey);
    await response;
  };
}

async function copyResponse(response: Response): Promise<StoredResponse> {
  const body = await response.clone().text();
  return { status: response.status, headers: new Headers(response.headers), body: body || null };
}

function evictOldestEntries(cache: Map<string, unknown>): void {
  // A Map iterates in insertion order.
  for (const cacheKey of cache.keys()) {
    if (cache.size <= MAX_STORED_RESPONSE_COUNT) {
      return;
    }
    cache.delete(cacheKey);
  }
}
