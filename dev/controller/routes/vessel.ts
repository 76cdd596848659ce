import { Hono } from 'hono';
import { boolean, object, string } from 'yup';

import { assertAllControlLoopsOff } from '../http/interlocks';
import { parseBody } from '../http/parseBody';
import { requireRole } from '../http/requireRole';
import { stopDose } from '../pumps/dose';
import { applyChange } from '../simulation/applyChange';
import { changeVessel } from '../simulation/changeVessel';
import { PARAMETER_KEYS, PUMP_KEYS } from '../simulation/parameterModels';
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
      PUMP_KEYS.forEach((key) => stopDose(state, key));
      PARAMETER_KEYS.forEach((key) => applyChange(state, key, { mode: 'off' }));
    } else {
      assertAllControlLoopsOff(state);
    }
    changeVessel(state, getVessel(currentVesselId));
    return context.json({ currentVesselId });
  });

  return routes;
}
