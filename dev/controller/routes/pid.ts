import { Hono } from 'hono';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { describePidChange } from '../events/controlLoopTexts';
import { recordChange } from '../events/recordEvent';
import { parseParameterKey } from '../http/parsePathKey';
import { parsePidSettings } from '../http/parsePidSettings';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';

export function createPidRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/pid/:key', requireRole(state, 'operator'), (context) => {
    const key = parsePidKey(state, context.req.param('key'));
    return context.json(state.controlLoops[key].pidSettings);
  });

  routes.put('/pid/:key', requireRole(state, 'admin'), async (context) => {
    const key = parsePidKey(state, context.req.param('key'));
    const pidSettings = await parsePidSettings(context.req, key);
    const eventText = describePidChange(state.controlLoops[key], pidSettings);
    state.controlLoops[key].pidSettings = pidSettings;
    recordChange(state, context.var.session.user.name, eventText, {
      parameterKey: key,
      minimumRole: 'operator',
    });
    return context.json(pidSettings);
  });

  return routes;
}

function parsePidKey(state: ControllerState, pathSegment: string): ParameterKey {
  const key = parseParameterKey(pathSegment);
  if (!state.controlLoops[key].pidSettings) {
    throw new RefusalError('NOT_FOUND', `${PARAMETER_MODELS[key].label} has no PID settings.`);
  }
  return key;
}
