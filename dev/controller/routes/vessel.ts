import type { Hono } from 'hono';
import * as v from 'valibot';

import type { Vessel } from '../../../src/domain/settings/vessel';
import { isControlLoopOff } from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { getLabel, PARAMETER_KEYS } from '../parameters';
import { recordChange } from '../records/events';
import { applyChange } from '../simulation/applyChange';
import { stopControlLoops } from '../simulation/run';
import type { ControllerState } from '../state';
import { getVessel, getVesselLimits, VESSEL_IDS } from '../vessels';

const vesselChangeSchema = v.strictObject({
  currentVesselId: v.picklist(VESSEL_IDS),
  stopLoops: v.optional(v.boolean()),
});

export function addVesselRoutes(router: Hono, state: ControllerState): void {
  router.get('/vessel', requireRole(state, 'viewer'), (context) => {
    return context.json({ currentVesselId: state.currentVesselId });
  });

  router.put('/vessel', requireRole(state, 'admin'), async (context) => {
    const { currentVesselId, stopLoops } = await parseBody(context.req, vesselChangeSchema);
    if (stopLoops) {
      stopControlLoops(state);
    } else {
      assertAllControlLoopsOff(state);
    }
    const vessel = getVessel(currentVesselId);
    const text = describeVesselChange(getVessel(state.currentVesselId), vessel);
    changeVessel(state, vessel);
    recordChange(state, context.var.user.name, text);
    return context.json({ currentVesselId });
  });
}

function assertAllControlLoopsOff(state: ControllerState): void {
  const runningKeys = PARAMETER_KEYS.filter((key) => !isControlLoopOff(state, key));
  if (runningKeys.length > 0) {
    const labels = runningKeys.map(getLabel).join(', ');
    throw new RefusalError('LOOPS_RUNNING', `Control loops are still running: ${labels}.`);
  }
}

/** Applies the vessel's ranges, setpoints and alarm limits. Every control loop must be off. */
function changeVessel(state: ControllerState, vessel: Vessel): void {
  state.currentVesselId = vessel.id;
  // A pending write could restart a control loop, or set a setpoint outside the new range.
  state.pendingWrites = [];
  for (const controlLoop of Object.values(state.controlLoops)) {
    Object.assign(controlLoop, getVesselLimits(vessel, controlLoop.key));
    applyChange(state, controlLoop.key, { setpoint: vessel.defaults[controlLoop.key].setpoint });
  }
}

/** Selecting the current vessel again is a change too, because it resets the setpoints. */
function describeVesselChange(oldVessel: Vessel, newVessel: Vessel): string {
  return oldVessel.id === newVessel.id
    ? `Vessel ${newVessel.label} reset to its default setpoints`
    : `Vessel changed from ${oldVessel.label} to ${newVessel.label}`;
}
