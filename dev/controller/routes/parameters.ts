import { Hono } from 'hono';

import { assertModeAllowed } from '../http/interlocks';
import { parseParameterChange } from '../http/parseParameterChange';
import { parseParameterKey } from '../http/parsePathKey';
import { requireRole } from '../http/requireRole';
import { readParameter } from '../simulation/readParameter';
import type { ControllerState } from '../state';

export function createParameterRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/parameters', requireRole(state, 'viewer'), (context) => {
    const controlLoops = Object.values(state.controlLoops);
    return context.json(controlLoops.map((controlLoop) => readParameter(state, controlLoop)));
  });

  routes.put('/parameters/:key', requireRole(state, 'operator'), async (context) => {
    const key = parseParameterKey(context.req.param('key'));
    const change = await parseParameterChange(context.req, state.controlLoops[key]);
    if ('mode' in change) {
      assertModeAllowed(state, key, change.mode);
    }
    state.pendingWrites.push({
      key,
      change,
      userName: context.var.session.user.name,
      dueAtMs: state.currentTimeMs + state.writeDelayMs,
    });
    return context.body(null, 202);
  });

  return routes;
}
