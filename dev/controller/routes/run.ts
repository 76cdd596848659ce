import { Hono } from 'hono';
import { object, string } from 'yup';

import type { Run } from '../../../src/domain/run/status';
import { parseBody } from '../http/parseBody';
import { requireRole } from '../http/requireRole';
import { readRun } from '../run/readRun';
import { setRunState } from '../run/setRunState';
import type { ControllerState } from '../state';

const runChangeSchema = object({
  state: string<Run['state']>().oneOf(['idle', 'running']).required(),
});

export function createRunRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.put('/run', requireRole(state, 'operator'), async (context) => {
    const { state: runState } = await parseBody(context.req, runChangeSchema);
    setRunState(state, runState, context.var.session.user.name);
    return context.json(readRun(state));
  });

  return routes;
}
