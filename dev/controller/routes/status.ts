import { Hono } from 'hono';

import type { ControllerStatus } from '../../../src/domain/status';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';
import { formatOptionalTimestamp, formatTimestamp } from '../time';

export function createStatusRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/status', requireRole(state, 'viewer'), (context) => {
    const status: ControllerStatus = {
      currentTime: formatTimestamp(state.currentTimeMs),
      bootedAt: formatTimestamp(state.bootedAtMs),
      run: {
        state: state.run.state,
        startedAt: formatOptionalTimestamp(state.run.startedAtMs),
        endedAt: formatOptionalTimestamp(state.run.endedAtMs),
      },
    };
    return context.json(status);
  });

  return routes;
}
