import type { HonoRequest, MiddlewareHandler } from 'hono';

import type { ControllerState } from '../state';
import { HOUR_MS } from '../time';
import { RefusalError } from './RefusalError';
import { authenticateRequest } from './requireRole';

const RETENTION_MS = HOUR_MS;

interface StoredResponse {
  status: number;
  headers: Headers;
  /** Null if empty, because the Response constructor refuses any body with status 204. */
  body: string | null;
}

interface CacheEntry {
  /** A promise, so that a retry that overlaps the first attempt waits for its response. */
  response: Promise<StoredResponse>;
  expiresAtMs: number;
}

/** Applies a write once per `Idempotency-Key` and user, and repeats its response to a retry. */
export function deduplicateWrites(state: ControllerState): MiddlewareHandler {
  const cache = new Map<string, CacheEntry>();

  return async (context, next) => {
    const idempotencyKey = context.req.header('Idempotency-Key');
    if (context.req.method === 'GET' || !idempotencyKey) {
      return next();
    }

    evictExpiredEntries(cache, state.currentTimeMs);
    const cacheKeys = listScopes(state, context.req).map((scope) => `${scope}\n${idempotencyKey}`);
    const entry = cacheKeys.map((cacheKey) => cache.get(cacheKey)).find(Boolean);
    if (entry) {
      const { status, headers, body } = await entry.response;
      return new Response(body, { status, headers });
    }

    const response = next().then(() => copyResponse(context.res));
    for (const cacheKey of cacheKeys) {
      cache.set(cacheKey, { response, expiresAtMs: state.currentTimeMs + RETENTION_MS });
    }
    await response;
  };
}

/** The header's scope covers a login, which has no user yet, and a write that revokes its own token. */
function listScopes(state: ControllerState, request: HonoRequest): string[] {
  const headerScope = `boot ${state.bootedAtMs} header ${request.header('Authorization') ?? ''}`;
  const session = authenticateRequest(state, request);
  return session instanceof RefusalError
    ? [headerScope]
    : [headerScope, `user ${session.user.name}`];
}

async function copyResponse(response: Response): Promise<StoredResponse> {
  const body = await response.clone().text();
  return { status: response.status, headers: new Headers(response.headers), body: body || null };
}

function evictExpiredEntries(cache: Map<string, CacheEntry>, timeMs: number): void {
  // A Map iterates in insertion order, which is also the order of expiry.
  for (const [cacheKey, { expiresAtMs }] of cache) {
    if (expiresAtMs > timeMs) {
      return;
    }
    cache.delete(cacheKey);
  }
}
