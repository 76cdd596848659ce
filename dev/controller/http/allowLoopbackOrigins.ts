import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** CORS for the browser preview, which is served from another port. */
export function allowLoopbackOrigins(): MiddlewareHandler {
  return cors({
    origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
    allowHeaders: ['Accept', 'Authorization', 'Cache-Control', 'Content-Type', 'Idempotency-Key'],
  });
}
