import { type Context, Hono, type Next } from 'hono';

import { allowLoopbackOrigins } from './http/allowLoopbackOrigins';
import { deduplicateWrites } from './http/deduplicateWrites';
import { RefusalError } from './http/RefusalError';
import { createAlarmLimitRoutes } from './routes/alarmLimits';
import { createAlarmRoutes } from './routes/alarms';
import { createCalibrationRoutes } from './routes/calibration';
import { createDoseRoutes } from './routes/doses';
import { createEventRoutes } from './routes/events';
import { createFeedProfileRoutes } from './routes/feedProfiles';
import { createInfoRoutes } from './routes/info';
import { createLoggerRoutes } from './routes/logger';
import { createNetworkRoutes } from './routes/network';
import { createParameterRoutes } from './routes/parameters';
import { createPidRoutes } from './routes/pid';
import { createRunRoutes } from './routes/run';
import { createSessionRoutes } from './routes/session';
import { createStandInRoutes, type TestControls } from './routes/standIn';
import { createStatusRoutes } from './routes/status';
import { createTrendRoutes } from './routes/trend';
import { createUserRoutes } from './routes/users';
import { createVesselRoutes } from './routes/vessel';
import type { ControllerState } from './state';

export function createRouter(state: ControllerState, testControls: TestControls): Hono {
  const router = new Hono();
  router.use(disableCaching, allowLoopbackOrigins(), deduplicateWrites(state));

  router.route('/', createInfoRoutes(state));
  router.route('/', createSessionRoutes(state));
  router.route('/', createStatusRoutes(state));
  router.route('/', createRunRoutes(state));
  router.route('/', createParameterRoutes(state));
  router.route('/', createPidRoutes(state));
  router.route('/', createDoseRoutes(state));
  router.route('/', createFeedProfileRoutes(state));
  router.route('/', createCalibrationRoutes(state));
  router.route('/', createTrendRoutes(state));
  router.route('/', createAlarmRoutes(state));
  router.route('/', createAlarmLimitRoutes(state));
  router.route('/', createEventRoutes(state));
  router.route('/', createUserRoutes(state));
  router.route('/', createLoggerRoutes(state));
  router.route('/', createVesselRoutes(state));
  router.route('/', createNetworkRoutes(state));
  router.route('/', createStandInRoutes(testControls));

  router.notFound(({ req: { method, path } }) => {
    throw new RefusalError('NOT_FOUND', `This controller has no route ${method} ${path}.`);
  });
  router.onError(createErrorResponse);
  return router;
}

async function disableCaching(context: Context, next: Next): Promise<void> {
  await next();
  context.res.headers.set('Cache-Control', 'no-store');
}

function createErrorResponse(error: Error, context: Context): Response {
  if (error instanceof RefusalError) {
    return context.json({ code: error.code, message: error.message }, error.status);
  }
  console.error(error);
  return context.text('Internal Server Error', 500);
}
