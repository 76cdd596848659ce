import { Hono } from 'hono';
import { number, object } from 'yup';

import { describeDoseStart, describeDoseStop } from '../events/pumpTexts';
import { recordChange } from '../events/recordEvent';
import { assertDoseAllowed } from '../http/interlocks';
import { parseBody } from '../http/parseBody';
import { parsePumpKey } from '../http/parsePathKey';
import { requireRole } from '../http/requireRole';
import { startDose, stopDose } from '../pumps/dose';
import { readParameter } from '../simulation/readParameter';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';

const doseSchema = object({ durationSec: number().min(1).max(3600).required() });

export function createDoseRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.post('/parameters/:key/dose', requireRole(state, 'operator'), async (context) => {
    const key = parsePumpKey(context.req.param('key'));
    const { durationSec } = await parseBody(context.req, doseSchema);
    assertDoseAllowed(state, key, context.var.session.user.name);
    const eventText = describeDoseStart(state.controlLoops[key], durationSec);
    startDose(state, key, Math.round(durationSec * SECOND_MS));
    recordChange(state, context.var.session.user.name, eventText, { parameterKey: key });
    return context.json(readParameter(state, state.controlLoops[key]));
  });

  routes.delete('/parameters/:key/dose', requireRole(state, 'operator'), (context) => {
    const key = parsePumpKey(context.req.param('key'));
    const eventText = describeDoseStop(state.controlLoops[key], state.currentTimeMs);
    stopDose(state, key);
    recordChange(state, context.var.session.user.name, eventText, { parameterKey: key });
    return context.json(readParameter(state, state.controlLoops[key]));
  });

  return routes;
}
