import type { Hono } from 'hono';
import * as v from 'valibot';

import type { Run } from '../../../src/domain/run/status';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { setRunState } from '../simulation/run';
import type { ControllerState } from '../state';
import { formatOptionalTimestamp, formatTimestamp } from '../time';

const runChangeSchema = v.strictObject({ state: v.picklist(['idle', 'running']) });

export function addRunRoutes(router: Hono, state: ControllerState): void {
  router.get('/status', requireRole(state, 'viewer'), (context) => {
    return context.json({
      currentTime: formatTimestamp(state.currentTimeMs),
      bootedAt: formatTimestamp(state.bootedAtMs),
      run: readRun(state),
      settingsRevision: state.settingsRevision,
    });
  });

  router.put('/run', requireRole(state, 'operator'), async (context) => {
    const { state: runState } = await parseBody(context.req, runChangeSchema);
    setRunState(state, runState, context.var.user.name);
    return context.json(readRun(state));
  });
}

function readRun({ run }: ControllerState): Run {
  return {
    state: run.state,
    startedAt: formatOptionalTimestamp(run.startedAtMs),
    endedAt: formatOptionalTimestamp(run.endedAtMs),
  };
}
