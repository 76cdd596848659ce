import { Hono } from 'hono';

import { parseAlarmLimit } from '../http/parseAlarmLimit';
import { parseParameterKey } from '../http/parseParameterKey';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

export function createAlarmLimitRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/alarm-limits', requireRole(state, 'viewer'), (context) => {
    const controlLoops = Object.values(state.controlLoops);
    return context.json(controlLoops.map(({ alarmLimit }) => alarmLimit));
  });

  routes.put('/alarm-limits/:key', requireRole(state, 'operator'), async (context) => {
    const key = parseParameterKey(context.req.param('key'));
    const alarmLimit = await parseAlarmLimit(context.req, key);
    state.controlLoops[key].alarmLimit = alarmLimit;
    return context.json(alarmLimit);
  });

  return routes;
}
