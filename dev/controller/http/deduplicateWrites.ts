import type { MiddlewareHandler } from 'hono';

const MAX_STORED_RESPONSE_COUNT = 1000;

/** Applies a write once per `Idempotency-Key` and token, and repeats its response to a retry. */
export function deduplicateWrites(): MiddlewareHandler {
  // Promises are stored, so that a retry that overlaps the first attempt waits for its response.
  const responsesByCacheKey = new Map<string, Promise<Response>>();

  return async (context, next) => {
    const idempotencyKey = context.req.header('Idempotency-Key');
    if (context.req.method === 'GET' || !idempotencyKey) {
      return next();
    }

    const cacheKey = JSON.stringify([context.req.header('Authorization'), idempotencyKey]);
    const storedResponse = responsesByCacheKey.get(cacheKey);
    if (storedResponse) {
      return (await storedResponse).clone();
    }

    const response = next().then(() => context.res.clone());
    responsesByCacheKey.set(cacheKey, response);
    evictOldestEntries(responsesByCacheKey);
    await response;
  };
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
