import { Hono } from 'hono';

import { describeAlarmLimitChange } from '../events/controlLoopTexts';
import { recordChange } from '../events/recordEvent';
import { parseAlarmLimit } from '../http/parseAlarmLimit';
import { parseParameterKey } from '../http/parsePathKey';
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
    const eventText = describeAlarmLimitChange(state.controlLoops[key], alarmLimit);
    state.controlLoops[key].alarmLimit = alarmLimit;
    recordChange(state, context.var.session.user.name, eventText, { parameterKey: key });
    return context.json(alarmLimit);
  });

  return routes;
}
