import { Hono } from 'hono';
import { boolean, object, string } from 'yup';

import { recordChange } from '../events/recordEvent';
import { describeVesselChange } from '../events/settingsTexts';
import { assertAllControlLoopsOff } from '../http/interlocks';
import { parseBody } from '../http/parseBody';
import { requireRole } from '../http/requireRole';
import { changeVessel } from '../simulation/changeVessel';
import { stopControlLoops } from '../simulation/stopControlLoops';
import { getVessel, VESSEL_IDS } from '../simulation/vessels';
import type { ControllerState } from '../state';

const vesselChangeSchema = object({
  currentVesselId: string().oneOf(VESSEL_IDS).required(),
  stopLoops: boolean(),
});

export function createVesselRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/vessel', requireRole(state, 'viewer'), (context) => {
    return context.json({ currentVesselId: state.currentVesselId });
  });

  routes.put('/vessel', requireRole(state, 'admin'), async (context) => {
    const { currentVesselId, stopLoops } = await parseBody(context.req, vesselChangeSchema);
    if (stopLoops) {
      stopControlLoops(state);
    } else {
      assertAllControlLoopsOff(state);
    }
    const vessel = getVessel(currentVesselId);
    const eventText = describeVesselChange(getVessel(state.currentVesselId), vessel);
    changeVessel(state, vessel);
    recordChange(state, context.var.session.user.name, eventText);
    return context.json({ currentVesselId });
  });

  return routes;
}
