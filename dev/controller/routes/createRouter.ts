import { type Context, Hono, type Next } from 'hono';
import { cors } from 'hono/cors';

import { deduplicateWrites } from '../http/deduplicateWrites';
import { RefusalError, STATUS_BY_CODE, throwNotFound } from '../http/RefusalError';
import type { TestControls } from '../TestControls';
import { addAlarmRoutes } from './alarms';
import { addCalibrationRoutes } from './calibration';
import { addEventRoutes } from './events';
import { addLoggerRoutes } from './logger';
import { addNetworkRoutes } from './network';
import { addParameterRoutes } from './parameters';
import { addPumpRoutes } from './pumps';
import { addRunRoutes } from './run';
import { addSessionRoutes } from './sessions';
import { addSetupRoutes } from './setup';
import { addStandInRoutes } from './standIn';
import { addTrendRoutes } from './trend';
import { addUserRoutes } from './users';
import { addVesselRoutes } from './vessel';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** For the browser preview, which is served from another port. */
const allowLoopbackOrigins = cors({
  origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
  allowHeaders: ['Accept', 'Authorization', 'Cache-Control', 'Content-Type', 'Idempotency-Key'],
});

export function createRouter(testControls: TestControls): Hono {
  const { state } = testControls;
  const router = new Hono();
  router.use(disableCaching, allowLoopbackOrigins, deduplicateWrites(state));

  addSessionRoutes(router, state);
  addRunRoutes(router, state);
  addParameterRoutes(router, state);
  addPumpRoutes(router, state);
  addSetupRoutes(router, state);
  addCalibrationRoutes(router, state);
  addTrendRoutes(router, state);
  addAlarmRoutes(router, state);
  addEventRoutes(router, state);
  addUserRoutes(router, state);
  addLoggerRoutes(router, state);
  addVesselRoutes(router, state);
  addNetworkRoutes(router, state);
  addStandInRoutes(router, testControls);

  router.notFound(({ req }) => throwNotFound(`route ${req.method} ${req.path}`));
  router.onError(createErrorResponse);
  return router;
}

async function disableCaching(context: Context, next: Next): Promise<void> {
  await next();
  context.res.headers.set('Cache-Control', 'no-store');
}

function createErrorResponse(error: Error, context: Context): Response {
  if (error instanceof RefusalError) {
    return context.json({ code: error.code, message: error.message }, STATUS_BY_CODE[error.code]);
  }
  console.error(error);
  return context.text('Internal Server Error', 500);
}
