import type { HonoRequest, MiddlewareHandler } from 'hono';

import type { ControllerState } from '../state';
import { HOUR_MS } from '../time';
import { RefusalError } from './RefusalError';
import { authenticateRequest } from './requireRole';

const RETENTION_MS = HOUR_MS;

interface CacheEntry {
  /** A promise, so that a retry that overlaps the first attempt waits for its response. */
  response: Promise<{ status: number; headers: Headers; body: string }>;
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

    const cacheKeys = listScopes(state, context.req).map((scope) => `${scope}\n${idempotencyKey}`);
    const entries = cacheKeys.flatMap((cacheKey) => cache.get(cacheKey) ?? []);
    const entry = entries.find(({ expiresAtMs }) => expiresAtMs > state.currentTimeMs);
    if (entry) {
      const { status, headers, body } = await entry.response;
      // The constructor refuses even an empty string with status 204.
      return new Response(body || null, { status, headers });
    }

    const response = next().then(async () => {
      const { status, headers } = context.res;
      return { status, headers: new Headers(headers), body: await context.res.clone().text() };
    });
    for (const cacheKey of cacheKeys) {
      cache.set(cacheKey, { response, expiresAtMs: state.currentTimeMs + RETENTION_MS });
    }
    await response;
  };
}

/** The header's scope covers a login, which has no user yet, and a write that revokes its own token. */
function listScopes(state: ControllerState, request: HonoRequest): string[] {
  const scopes = [`boot ${state.bootedAtMs} header ${request.header('Authorization') ?? ''}`];
  const session = authenticateRequest(state, request);
  return session instanceof RefusalError ? scopes : [...scopes, `user ${session.user.name}`];
}
