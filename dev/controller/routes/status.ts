import { Hono } from 'hono';

import type { ControllerStatus } from '../../../src/domain/run/status';
import { requireRole } from '../http/requireRole';
import { readRun } from '../run/readRun';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';

export function createStatusRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/status', requireRole(state, 'viewer'), (context) => {
    const status: ControllerStatus & { settingsRevision: number } = {
      currentTime: formatTimestamp(state.currentTimeMs),
      bootedAt: formatTimestamp(state.bootedAtMs),
      run: readRun(state),
      settingsRevision: state.settingsRevision,
    };
    return context.json(status);
  });

  return routes;
}
